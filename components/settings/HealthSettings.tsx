import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { colors } from "@/constants/colors";
import { HealthLinkRows } from "./health/HealthLinkRows";

export function HealthSettings() {
    const navigation = useNavigation();
    return (
        <HealthLinkRows title="Health">
            <Row
                icon="shoe-print"
                color={colors.rose}
                title="What is read"
                detail="Steps, sleep and resting heart rate"
                onPress={() => navigation.navigate("HealthLink")}
            />
        </HealthLinkRows>
    );
}
