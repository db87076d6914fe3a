import { useNavigation } from "@react-navigation/native";
import { RULES } from "../../../domain/patterns/rules";
import { FrogOnPad } from "../../common/art/FrogOnPad";
import { TextButton } from "../../common/buttons/TextButton";
import { EmptyState } from "../../common/states/EmptyState";

export function NoCheckIns() {
    const navigation = useNavigation();
    return (
        <EmptyState
            art={
                <FrogOnPad pose="calm" icon="chart-timeline-variant-shimmer" />
            }
            title="Still water, for now"
            message={`Your chart starts with your first check-in. After ${RULES.minDays} days of them, Moonpond looks for what goes with your mood.`}
            action={{
                label: "Check in",
                onPress: () => navigation.navigate("CheckIn"),
            }}
        >
            <TextButton
                label="Import your history"
                onPress={() => navigation.navigate("Import")}
            />
        </EmptyState>
    );
}
