/** What Pro adds. Anything that is not named here is free. */
export const FEATURES = [
    "insights",
    "experiments",
    "reports",
    "health",
    "export",
    "allSessions",
    "unlimitedCoach",
    "unlimitedJournal",
    "support",
] as const;

export type Feature = (typeof FEATURES)[number];

/** What the user tried to use. "anotherInsight" is a second insight on one journal entry. */
export type PaywallReason = Feature | "anotherInsight";
