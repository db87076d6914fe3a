import { EvidenceMeter } from "@/components/tabs/insights/patterns/EvidenceMeter";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { colors } from "@/constants/colors";
import { hasGap } from "@/domain/patterns/finding";
import {
    isEarlySign,
    type Pattern,
} from "@/domain/patterns/report/patternReport";
import { caveatsOf, outlookOf } from "@/domain/patterns/report/reasoning";
import { Point } from "./Point";

type Props = { pattern: Pattern };

function titleFor(pattern: Pattern): string {
    if (hasGap(pattern.lead)) return "A smaller or rarer difference";
    return isEarlySign(pattern) ? "What would settle it" : "Where it stands";
}

/** Why a pattern is not a headline, and the doubts about it. Nothing for a clean headline. */
export function Standing({ pattern }: Props) {
    const caveats = caveatsOf(pattern);
    const outlook = outlookOf(pattern);
    return (
        <>
            {outlook !== null && (
                <TitledCard title={titleFor(pattern)} sentence={outlook}>
                    <EvidenceMeter pattern={pattern} />
                </TitledCard>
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
