import { MoodFace } from "@/components/common/art/MoodFace";
import { IconDisc } from "@/components/common/icon/IconDisc";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import type { Card, CardKind } from "@/domain/coach/cards/card";
import { MOODS } from "@/domain/entities/moodEntry";

const LOOKS: Record<CardKind, { name: IconName; color: string }> = {
    checkIn: { name: "emoticon-outline", color: colors.sky },
    entry: { name: "book-open-variant", color: colors.lilac },
    insight: { name: "creation", color: colors.moon },
    pattern: { name: "chart-timeline-variant", color: colors.mint },
    report: { name: "calendar-week", color: colors.sky },
    thoughtRecord: { name: "head-lightbulb", color: colors.lilac },
};

const SIZE = 36;

/** A check-in's face, or the icon of any other kind of card. */
export function CardPicture({ card: { kind, lines } }: { card: Card }) {
    const mood =
        kind === "checkIn" &&
        MOODS.find(each => lines[0]?.toLowerCase().startsWith(each));
    return mood ? (
        <MoodFace mood={mood} size={SIZE} />
    ) : (
        <IconDisc {...LOOKS[kind]} size={SIZE} />
    );
}
