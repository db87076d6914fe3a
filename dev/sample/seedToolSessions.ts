import type { Seeder } from "./sample";

export const seedToolSessions: Seeder = async () => {};
