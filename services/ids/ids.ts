import { randomUUID } from "expo-crypto";

export interface Ids {
    next(): string;
}

export const randomIds: Ids = { next: () => randomUUID() };
