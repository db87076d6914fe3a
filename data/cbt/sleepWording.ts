import type { NightReading } from "@/domain/cbt/sleep/night";
import type { SleepWarning } from "@/domain/cbt/sleep/sleepPlan";
import type { WindowChange } from "@/domain/cbt/sleep/windowAdvice";
import type { Sleepiness } from "@/domain/entities/sleepNight";
import type { EndReason } from "@/domain/entities/sleepWindow";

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
        "That is more time awake than there was between lights out and final waking. If you never slept, switch on “I didn't sleep at all”.",
};

export const WINDOW_REASONS: Record<WindowChange, string> = {
    shorter:
        "That is under 85%, so this is a little less time in bed than you have been having.",
    same: "That is between 85% and 90%, so your time in bed stays as it is.",
    longer: "That is over 90%, so you get 15 minutes more in bed.",
    atFloor:
        "A window is never shorter than six hours, so allow yourself at least this long. If you still sleep badly, talk to a doctor.",
};

export const WINDOW_ENDINGS: Record<EndReason, string> = {
    replaced: "A new window took its place.",
    stopped: "You stopped it.",
    "usual-hours": "You chose your usual hours instead.",
    "programme-finished": "It ended with the programme.",
    condition: "It ended when your safety answers changed.",
    "warning-sign": "It ended after a warning sign.",
    "dozed-off": "It ended after you dozed off by day.",
};

export const SLEEP_WARNINGS: Record<SleepWarning, string> = {
    "dozed-off":
        "Your diary shows that you dozed off in the day. Stop any sleep window or getting up at night, go back to your usual hours and ask a doctor. Never drive when sleepy.",
    "warning-sign":
        "You reported a warning sign. Stop any sleep window or getting up at night, go back to your usual hours and ask a doctor soon.",
};

export const WARNING_SIGNS_AGAIN =
    "Dozing off in the day, a marked drop in mood, or unusually high energy on little sleep. Tell a doctor even if it has passed.";

export const ADVICE_WITHDRAWN =
    "Getting up at night and keeping a sleep window may not be safe for you now, so that advice is left out. Keep your usual hours, and ask a doctor first.";

export const VERY_SLEEPY =
    "Don't drive or use machinery while you are this sleepy. Nap if safety needs it, and ask a doctor if it goes on.";

export const WINDOW_REMINDER =
    "Never drive when sleepy. Stop and ask a doctor after dozing off by day, a marked drop in mood or unusually high energy.";
