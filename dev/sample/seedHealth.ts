import type { Seeder } from "./sample";

export const seedHealth: Seeder = async () => {};
