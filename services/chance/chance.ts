import { getRandomBytes } from "expo-crypto";

export interface Chance {
    /** Tosses a fair coin this many times. */
    tosses(count: number): boolean[];
}

export const deviceChance: Chance = {
    tosses: count => Array.from(getRandomBytes(count), byte => byte % 2 === 1),
};
