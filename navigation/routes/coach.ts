export type CoachRoutes = {
    Privacy: undefined;
};
