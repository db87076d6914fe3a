import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import { useHasSafetyPlan } from "@/hooks/safetyPlan/useSafetyPlan";

/**
 * For the crisis card, if there is a plan. It needs the navigator, so the lock
 * screen's card cannot hold it.
 */
export function SafetyPlanLink() {
    const navigation = useNavigation();
    if (!useHasSafetyPlan()) return null;
    return (
        <RowGroup>
            <Row
                icon="foot-print"
                color={colors.rose}
                title="Your safety plan"
                detail="What you wrote for a time like this"
                onPress={() =>
                    navigation.navigate("SafetyPlan", { isFromCard: true })
                }
            />
        </RowGroup>
    );
}
