export type ImportRoutes = {
    Import: undefined;
};
