import { StyleSheet, View } from "react-native";
import { EvidenceMeter } from "@/components/tabs/insights/patterns/EvidenceMeter";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { isHeadline } from "@/domain/patterns/finding";
import {
    isEarlySign,
    type Pattern,
} from "@/domain/patterns/report/patternReport";
import {
    caveatsOf,
    outlookOf,
    testsPassed,
} from "@/domain/patterns/report/reasoning";
import { Point } from "./Point";

type Props = { pattern: Pattern };

/** The case for a pattern and the doubts about it. */
export function Reasoning({ pattern }: Props) {
    const { lead } = pattern;
    const caveats = caveatsOf(pattern);
    const outlook = outlookOf(pattern) ?? undefined;
    return (
        <>
            {isHeadline(lead) ? (
                <TitledCard title="Why this looks real" sentence={outlook}>
                    <View style={styles.tests}>
                        {testsPassed(lead).map(test => (
                            <Point
                                key={test}
                                icon="check-circle"
                                color={colors.mint}
                                text={test}
                            />
                        ))}
                    </View>
                </TitledCard>
            ) : (
                outlook !== undefined && (
                    <TitledCard
                        title={
                            isEarlySign(pattern)
                                ? "What would settle it"
                                : "Where it stands"
                        }
                        sentence={outlook}
                    >
                        <EvidenceMeter pattern={pattern} />
                    </TitledCard>
                )
            )}
            {caveats.length > 0 && (
                <TitledCard title="What else may explain it">
                    {caveats.map(({ doubt, remedy }) => (
                        <Point
                            key={doubt}
                            icon="help-circle"
                            color={colors.lilac}
                            text={doubt}
                            detail={remedy}
                        />
                    ))}
                </TitledCard>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    tests: { gap: spacing.sm },
});
