import { Stack } from "../Stack";

export const dataScreens = <Stack.Group>{null}</Stack.Group>;
