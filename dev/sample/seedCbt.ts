import type { Seeder } from "./sample";

export const seedCbt: Seeder = async () => {};
