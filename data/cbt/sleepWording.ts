import type { NightReading, Sleepiness } from "@/domain/cbt/sleep/night";
import type { WindowChange } from "@/domain/cbt/sleep/sleepWindow";

export const SLEEPINESS_LABELS: Record<Sleepiness, string> = {
    alert: "Alert",
    "a-little-sleepy": "A little sleepy",
    "very-sleepy": "Very sleepy",
    "dozed-off": "I dozed off",
};

export const NIGHT_PROBLEMS: Partial<Record<NightReading["status"], string>> = {
    outOfOrder:
        "These times are out of order. Check each one, from getting into bed to getting out.",
    tooLong: "That is over 16 hours in bed. Check the first and last times.",
    tooMuchAwake:
        "That is more time awake than there was between lights out and final waking.",
};

export const WINDOW_REASONS: Record<WindowChange, string> = {
    shorter:
        "That is under 85%, so this is a little less time in bed than you have been having.",
    same: "That is between 85% and 90%, so your time in bed stays as it is.",
    longer: "That is over 90%, so you get 15 minutes more in bed.",
    atFloor:
        "A window is never shorter than six hours, so allow yourself at least this long. If you still sleep badly, talk to a doctor.",
};

export const DOZED_OFF =
    "Your diary shows that you dozed off in the day. Stop any sleep window or getting up at night, go back to your usual hours and ask a doctor. Never drive when sleepy.";

export const VERY_SLEEPY =
    "Don't drive or use machinery while you are this sleepy. Nap if safety needs it, and ask a doctor if it goes on.";

export const WINDOW_REMINDER =
    "Never drive when sleepy. Stop and ask a doctor after dozing off by day, a marked drop in mood or unusually high energy.";
