import { countOf } from "@/domain/text/wording";
import type { EntityName } from "./entities";

const NOUNS: Record<EntityName, [one: string, many?: string]> = {
    ActivityTag: ["tag"],
    MoodEntry: ["check-in"],
    JournalEntry: ["entry", "entries"],
    Conversation: ["conversation"],
    Message: ["message"],
    CoachMemory: ["coach memory", "coach memories"],
    CbtProgress: ["CBT record"],
    ToolSession: ["calming tool"],
    HealthDaily: ["day of health data", "days of health data"],
    WeeklyReport: ["weekly report"],
    Settings: ["set of settings", "sets of settings"],
};

/** "3 check-ins". */
export function countOfEntity(name: EntityName, count: number): string {
    return countOf(count, ...NOUNS[name]);
}
