import { Stack } from "../Stack";

export const coachScreens = <Stack.Group>{null}</Stack.Group>;
