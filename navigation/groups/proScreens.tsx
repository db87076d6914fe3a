import { Stack } from "../Stack";

export const proScreens = <Stack.Group>{null}</Stack.Group>;
