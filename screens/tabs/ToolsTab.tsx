import { useNavigation } from "@react-navigation/native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { ExerciseCard } from "@/components/tabs/tools/cbt/exercises/ExerciseCard";
import { BREATHING_KINDS } from "@/domain/tools/breathing";
import { useHasPastTools } from "@/hooks/tools/usePastTools";
import { EqualColumns } from "@/components/common/card/EqualColumns";
import { TabHeader } from "@/components/common/header/TabHeader";
import { Screen } from "@/components/common/screen/Screen";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { BreathingCard } from "@/components/tabs/tools/breathing/BreathingCard";
import { ProgrammeGrid } from "@/components/tabs/tools/cbt/programme/ProgrammeGrid";
import { GroundingCard } from "@/components/tabs/tools/grounding/GroundingCard";
import { SafetyPlanCard } from "@/components/tabs/tools/safetyPlan/SafetyPlanCard";
import { WhatHelpedRow } from "@/components/tabs/tools/helped/WhatHelpedRow";

export function ToolsTab() {
    const navigation = useNavigation();
    const pastToolsButton = useHasPastTools() && (
        <TextButton
            small
            icon="history"
            label="Past tools"
            onPress={() => navigation.navigate("PastTools")}
        />
    );
    return (
        <Screen
            tab
            header={<TabHeader title="Tools" right={pastToolsButton} />}
        >
            <SectionTitle title="Breathe" />
            <EqualColumns>
                {BREATHING_KINDS.map(kind => (
                    <BreathingCard key={kind} kind={kind} />
                ))}
            </EqualColumns>
            <GroundingCard />
            <WhatHelpedRow />
            <SectionTitle title="On your mind" />
            <EqualColumns>
                <ExerciseCard exercise="untangle" />
                <ExerciseCard exercise="worry-log" />
            </EqualColumns>
            <SafetyPlanCard />
            <ProgrammeGrid />
        </Screen>
    );
}
