import { useMemo } from "react";
import { View } from "react-native";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { colors } from "@/constants/colors";
import {
    goesWithHarderDays,
    type PatternReport,
} from "@/domain/patterns/report/patternReport";
import { labelOf } from "@/domain/patterns/report/patternWording";
import { watchedIn } from "@/domain/patterns/report/soFar";
import { FindingRow } from "./FindingRow";
import { HarderDaysCaution } from "./HarderDaysCaution";
import { TIER_COLORS } from "./patternLook";

type Props = { report: PatternReport };

/** What may yet become a finding. */
export function WatchedCard({ report }: Props) {
    const watched = useMemo(() => watchedIn(report), [report]);
    if (watched.length === 0) return null;
    return (
        <TitledCard title="Being watched">
            <View>
                {watched.map(({ pattern: { subject, lead }, detail }) => (
                    <FindingRow
                        key={subject.id}
                        subject={subject}
                        name={subject.name}
                        detail={detail}
                        color={colors.textSoft}
                        pill={{
                            label: labelOf(lead),
                            color: lead.tier
                                ? TIER_COLORS.early
                                : colors.textSoft,
                        }}
                    />
                ))}
            </View>
            {watched.some(({ pattern }) => goesWithHarderDays(pattern)) && (
                <HarderDaysCaution />
            )}
        </TitledCard>
    );
}
