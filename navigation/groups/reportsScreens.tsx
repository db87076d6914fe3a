import { Stack } from "../Stack";

export const reportsScreens = <Stack.Group>{null}</Stack.Group>;
