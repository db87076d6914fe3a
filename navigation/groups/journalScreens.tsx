import { Stack } from "../Stack";

export const journalScreens = <Stack.Group>{null}</Stack.Group>;
