import type { z } from "zod";
import { countOf } from "@/domain/text/wording";
import { activityTagDescriptor } from "./activityTag";
import { amountDescriptor } from "./amount";
import { cbtProgressDescriptor } from "./cbtProgress";
import { coachMemoryDescriptor } from "./coachMemory";
import { conversationDescriptor } from "./conversation";
import type { Descriptor, Reference } from "./descriptor";
import { draftDescriptor } from "./draft";
import { experimentDescriptor } from "./experiment";
import { frogDescriptor } from "./frog";
import { goalDescriptor } from "./goal";
import { healthDailyDescriptor } from "./healthDaily";
import { journalEntryDescriptor } from "./journalEntry";
import { messageDescriptor } from "./message";
import { moodEntryDescriptor } from "./moodEntry";
import { safetyPlanLineDescriptor } from "./safetyPlanLine";
import { settingsDescriptor } from "./settings";
import { sleepNightDescriptor } from "./sleepNight";
import { sleepWindowDescriptor } from "./sleepWindow";
import { tagGroupDescriptor } from "./tagGroup";
import { toolSessionDescriptor } from "./toolSession";
import { visitorDescriptor } from "./visitor";
import { weeklyReportDescriptor } from "./weeklyReport";

/** Every kind of record under its name in a file, each after those it refers to. */
const DESCRIPTORS = {
    TagGroup: tagGroupDescriptor,
    ActivityTag: activityTagDescriptor,
    Amount: amountDescriptor,
    MoodEntry: moodEntryDescriptor,
    JournalEntry: journalEntryDescriptor,
    Goal: goalDescriptor,
    Experiment: experimentDescriptor,
    Conversation: conversationDescriptor,
    Message: messageDescriptor,
    CoachMemory: coachMemoryDescriptor,
    CbtProgress: cbtProgressDescriptor,
    SleepNight: sleepNightDescriptor,
    SleepWindow: sleepWindowDescriptor,
    SafetyPlanLine: safetyPlanLineDescriptor,
    ToolSession: toolSessionDescriptor,
    Visitor: visitorDescriptor,
    Frog: frogDescriptor,
    HealthDaily: healthDailyDescriptor,
    WeeklyReport: weeklyReportDescriptor,
    Draft: draftDescriptor,
    Settings: settingsDescriptor,
};

type Descriptors = typeof DESCRIPTORS;

export type EntityName = keyof Descriptors;

export type Entities = {
    [Name in EntityName]: z.infer<Descriptors[Name]["schema"]>;
};

export type Records = { [Name in EntityName]: Entities[Name][] };

/** The names of the kinds whose descriptors have this shape. */
export type NameWhere<Shape> = {
    [Name in EntityName]: Descriptors[Name] extends Shape ? Name : never;
}[EntityName];

export const ENTITIES: {
    [Name in EntityName]: Descriptor<Entities[Name], EntityName>;
} = DESCRIPTORS;

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export function keyOf<Name extends EntityName>(
    name: Name,
    record: Entities[Name]
): string {
    return String(record[ENTITIES[name].key]);
}

/** Every field of this kind that refers to another record, its parent included. */
export function referencesOf<Name extends EntityName>(
    name: Name
): Reference<Entities[Name], EntityName>[] {
    const { parent, references = [] } = ENTITIES[name];
    return parent ? [parent, ...references] : [...references];
}

/** "3 check-ins". */
export function countOfEntity(name: EntityName, count: number): string {
    return countOf(count, ...ENTITIES[name].noun);
}
