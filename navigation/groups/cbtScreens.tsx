import { Stack } from "../Stack";

export const cbtScreens = <Stack.Group>{null}</Stack.Group>;
