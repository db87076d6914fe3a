import type { Seeder } from "./sample";

export const seedConversations: Seeder = async () => {};
