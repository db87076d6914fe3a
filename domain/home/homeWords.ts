import type { Mood } from "@/domain/entities/moodEntry";
import { milestoneAfter } from "@/domain/streak/milestones";
import type { Streak } from "@/domain/streak/streak";
import { countOf, formatCount } from "@/domain/text/wording";

/** The pond holds no more than these. */
const FULL_OF_FIREFLIES = 30;
const NEARLY = ["One more", "Two more", "Three more"];

export function greetingAt(hour: number): string {
    if (hour < 4) return "Still awake?";
    if (hour < 12) return "Good morning";
    return hour < 18 ? "Good afternoon" : "Good evening";
}

type Occasion = {
    moodToday: Mood | undefined;
    isHardMoment: boolean;
    /** From `morningAfterWords`. */
    morningAfter: string | null;
};

/** What the frog says: no guilt about a missed day, and no cheer at a bad one. */
export function frogWords(
    { length, best }: Streak,
    { moodToday, isHardMoment, morningAfter }: Occasion
): string {
    // Today's mood is then from the small hours, and no longer news.
    if (moodToday && morningAfter) return morningAfter;
    if (moodToday === "awful")
        return "That sounds really hard. I'll sit here with you.";
    if (moodToday === "low") return "A heavy one. Thank you for telling me.";
    if (isHardMoment) return "I'm here with you. Take your time.";
    if (morningAfter) return morningAfter;
    if (best === 0) return "Hello! Each day you check in lights a firefly.";
    if (length === 0) return "It's good to see you. I kept your place.";
    if (length > FULL_OF_FIREFLIES)
        return `${formatCount(length)} days together. The pond is glowing.`;

    const fireflies = `${countOf(length, "firefly", "fireflies")} so far.`;
    const nextLily = milestoneAfter(best);
    const nearly = nextLily && NEARLY[nextLily - length - 1];
    if (nearly) return `${fireflies} ${nearly} and a lily opens.`;
    return `${fireflies} ${moodToday ? "Thanks for stopping by." : "Shall we light another?"}`;
}
