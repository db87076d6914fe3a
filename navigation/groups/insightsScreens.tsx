import { Stack } from "../Stack";

export const insightsScreens = <Stack.Group>{null}</Stack.Group>;
