import { StyleSheet, View } from "react-native";
import type { Week } from "@/actions/reports/readWeek";
import { Chip } from "@/components/common/chip/Chip";
import { spacing } from "@/constants/layout";
import { formatWeek } from "@/domain/dates/format";
import { type LocalDate, weekOf } from "@/domain/dates/localDate";
import { useToday } from "@/hooks/contexts";

type Props = Pick<Week, "earlier" | "later"> & {
    onStep: (weekStart: LocalDate) => void;
};

/** Buttons to the previous and the next report. */
export function WeekSteps({ earlier, later, onStep }: Props) {
    const today = useToday();
    const stepTo = (weekStart: LocalDate, name: string) => {
        const label = formatWeek(weekOf(weekStart), today);
        return {
            label,
            spokenLabel: `${name}, ${label}`,
            onPress: () => onStep(weekStart),
        };
    };
    return (
        <View style={styles.steps}>
            {earlier && (
                <Chip
                    icon="chevron-left"
                    {...stepTo(earlier, "Earlier report")}
                />
            )}
            {later && (
                <View style={styles.later}>
                    <Chip
                        endIcon="chevron-right"
                        {...stepTo(later, "Later report")}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    steps: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    later: { maxWidth: "100%", marginLeft: "auto" },
});
