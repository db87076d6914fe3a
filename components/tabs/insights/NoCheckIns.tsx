import { useNavigation } from "@react-navigation/native";
import { Scene } from "@/components/common/art/Scene";
import { TextButton } from "@/components/common/buttons/TextButton";
import { EmptyState } from "@/components/common/states/EmptyState";
import { RULES } from "@/domain/patterns/rules";

export function NoCheckIns() {
    const navigation = useNavigation();
    return (
        <EmptyState
            art={<Scene name="noCheckIns" />}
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
