import { useMemo } from "react";
import { FactList } from "@/components/common/card/FactList";
import { colors } from "@/constants/colors";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { factsSoFar } from "@/domain/patterns/report/soFar";
import { useFeelingUses } from "@/hooks/patterns/useFeelingUses";
import { HarderDaysCaution } from "./HarderDaysCaution";

type Props = { report: PatternReport };

const LOOKS = {
    feelings: { icon: "heart-outline", color: colors.sky },
    tags: { icon: "tag-multiple-outline", color: colors.mint },
    best: { icon: "white-balance-sunny", color: colors.moon },
    hardest: { icon: "weather-pouring", color: colors.lilac },
} as const;

/** What is already true of a journal that has no finding yet. */
export function SoFarCard({ report }: Props) {
    const feelings = useFeelingUses();
    const facts = useMemo(
        () => factsSoFar(report, feelings ?? []),
        [report, feelings]
    );
    if (facts.length === 0) return null;
    return (
        <FactList facts={facts.map(fact => ({ ...fact, ...LOOKS[fact.kind] }))}>
            {facts.some(({ kind }) => kind === "hardest") && (
                <HarderDaysCaution />
            )}
        </FactList>
    );
}
