import { Stack } from "../Stack";

export const importScreens = <Stack.Group>{null}</Stack.Group>;
