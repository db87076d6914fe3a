export type InsightsRoutes = {
    /** `id` is a tag's id or the name of a health value. */
    Pattern: { id: string };
    PatternDays: { id: string };
    AllPatterns: undefined;
    EarlySigns: undefined;
    HowPatternsWork: undefined;
};
