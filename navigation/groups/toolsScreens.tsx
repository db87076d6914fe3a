import { Stack } from "../Stack";

export const toolsScreens = <Stack.Group>{null}</Stack.Group>;
