export type ToolsRoutes = {
    Breathing: undefined;
    Grounding: undefined;
};
