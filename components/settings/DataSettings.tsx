import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { BackupRow } from "./backup/BackupRow";
import { DeleteAllRow } from "./deleteAll/DeleteAllRow";
import { SummaryRow } from "./summary/SummaryRow";

export function DataSettings() {
    const navigation = useNavigation();
    return (
        <RowGroup title="Your data">
            <Row
                icon="swap-vertical"
                title="Export or import"
                detail="Spreadsheets, JSON and Daylio"
                onPress={() => navigation.navigate("YourData")}
            />
            <SummaryRow />
            <BackupRow />
            <DeleteAllRow />
        </RowGroup>
    );
}
