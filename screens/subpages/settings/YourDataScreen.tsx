import { useNavigation } from "@react-navigation/native";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { BackupRow } from "@/components/settings/backup/BackupRow";
import { ExportSection } from "@/components/settings/export/ExportSection";
import { PastImports } from "@/components/settings/import/PastImports";
import { colors } from "@/constants/colors";
import { useAccess } from "@/hooks/pro/useAccess";

export function YourDataScreen() {
    const navigation = useNavigation();
    const canExport = useAccess().can("export");
    return (
        <Screen
            header={<PageHeader title="Your data" />}
            footer={!canExport && <CalmShortcuts />}
        >
            <ExportSection />
            <RowGroup title="Always free">
                <Row
                    icon="tray-arrow-down"
                    color={colors.sky}
                    title="Import a file"
                    detail="From Moonpond, Daylio or a spreadsheet"
                    onPress={() => navigation.navigate("Import")}
                />
                <BackupRow />
            </RowGroup>
            <PastImports />
        </Screen>
    );
}
