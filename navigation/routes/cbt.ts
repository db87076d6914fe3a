export type CbtRoutes = {
    Programme: { programId: string };
};
