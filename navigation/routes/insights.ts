export type InsightsRoutes = {
    HowPatternsWork: undefined;
};
