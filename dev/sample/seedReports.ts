import type { Seeder } from "./sample";

export const seedReports: Seeder = async () => {};
