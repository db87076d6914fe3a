import { insertMany } from "@/database/insertMany";
import { spendQuota } from "@/database/repositories/quota";
import { journalEntries } from "@/database/schema/records";
import {
    addDays,
    clockTimeOf,
    toInstant,
    weekOf,
} from "@/domain/dates/localDate";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import { JOURNAL_TEXTS } from "./journalWords";
import type { Seeder } from "./sample";

export const seedJournal: Seeder = async (tx, { size, today, random }) => {
    const texts = Array.from(
        { length: Math.ceil(size.entries / JOURNAL_TEXTS.length) },
        () => JOURNAL_TEXTS
    )
        .flat()
        .slice(0, size.entries);

    const entries = texts.map((text, index): JournalEntry => {
        const localDate = addDays(
            today,
            -1 - Math.floor((index * size.days) / size.entries)
        );
        const time = clockTimeOf(random.between(19, 22), random.between(0, 59));
        const createdAt = toInstant(localDate, time).toISOString();
        return {
            id: random.id(),
            title: null,
            insight: null,
            ...text,
            createdAt,
            localDate,
            weekStart: weekOf(localDate).from,
            insightAt: text.insight ? createdAt : null,
            insightOutdated: false,
            updatedAt: createdAt,
            writtenOn: localDate,
            localTime: time,
        };
    });
    await insertMany(tx, journalEntries, entries);

    for (const { weekStart } of entries)
        if (weekStart === weekOf(today).from)
            await spendQuota(tx, "journalEntries", weekStart);
};
