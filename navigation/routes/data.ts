export type DataRoutes = {
    YourData: undefined;
    Backup: undefined;
};
