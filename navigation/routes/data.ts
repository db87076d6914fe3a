export type DataRoutes = {
    YourData: undefined;
};
