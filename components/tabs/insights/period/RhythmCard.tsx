import type { ReactNode } from "react";
import { Text } from "@/components/common/text/Text";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import type { RhythmWords } from "@/domain/patterns/rhythms/rhythmWording";

type Props = {
    /** The title, unless there is a rhythm that the page has not told yet. */
    subject: string;
    words: RhythmWords;
    /** What the page opens with. */
    headline?: string;
    /** Says which days the chart rests on. */
    basis?: string;
    children?: ReactNode;
};

export function RhythmCard({
    subject,
    words,
    headline,
    basis,
    children,
}: Props) {
    const { claim, detail } = words;
    return (
        <TitledCard
            title={claim && claim !== headline ? claim : subject}
            sentence={detail}
        >
            {children}
            {basis ? (
                <Text variant="caption" soft>
                    {basis}
                </Text>
            ) : null}
        </TitledCard>
    );
}
