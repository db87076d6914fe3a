/** What Pro adds. Anything that is not named here is free. */
export const FEATURES = [
    "insights",
    "reports",
    "health",
    "export",
    "allSessions",
    "unlimitedCoach",
    "unlimitedJournal",
    "support",
] as const;

export type Feature = (typeof FEATURES)[number];

/** What the user was reaching for. The journal has two limits. */
export type PaywallReason = Feature | "anotherInsight";
