import type { Seeder } from "./sample";

export const seedJournal: Seeder = async () => {};
