import { StyleSheet, View } from "react-native";
import { Loaded } from "@/components/common/states/Loaded";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { spacing } from "@/constants/layout";
import { listProgrammes } from "@/domain/cbt/content/catalogue";
import { useProgress } from "@/hooks/cbt/useProgress";
import { ProgrammeTile } from "./ProgrammeTile";

export function ProgrammeGrid() {
    const progress = useProgress();
    return (
        <>
            <SectionTitle title="CBT programmes" />
            <Loaded query={progress}>
                {progressIn => (
                    <View style={styles.grid}>
                        {listProgrammes().map(programme => (
                            <ProgrammeTile
                                key={programme.id}
                                progress={progressIn(programme)}
                            />
                        ))}
                    </View>
                )}
            </Loaded>
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
