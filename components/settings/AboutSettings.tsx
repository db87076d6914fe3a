import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Text } from "@/components/common/text/Text";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { LegalLinks } from "@/components/pro/LegalLinks";
import { colors } from "@/constants/colors";

export function AboutSettings() {
    const navigation = useNavigation();
    return (
        <>
            <RowGroup title="Help">
                <ClearOfToasts>
                    <Row
                        icon="lifebuoy"
                        color={colors.rose}
                        title="Crisis help"
                        detail="Emergency and crisis numbers"
                        onPress={() => navigation.navigate("Crisis")}
                    />
                </ClearOfToasts>
            </RowGroup>
            <LegalLinks />
            <Text variant="caption" soft center>
                Moonpond {Constants.expoConfig?.version} is a self-help tool,
                not a medical service. Check with a doctor before any medical
                decision.
            </Text>
        </>
    );
}
