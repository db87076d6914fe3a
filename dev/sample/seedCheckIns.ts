import { insertMany } from "@/database/insertMany";
import { listTags } from "@/database/repositories/activityTags";
import { activityTags, amounts, moodEntries } from "@/database/schema/records";
import { addDays, clockTimeOf, toInstant } from "@/domain/dates/localDate";
import { NEW_TAG_DEFAULTS } from "@/domain/entities/activityTag";
import {
    type Mood,
    type MoodEntry,
    scoreOf,
} from "@/domain/entities/moodEntry";
import { moodNearest } from "@/domain/mood/moodScale";
import { CUSTOM_TAG_NAMES, NOTES } from "./checkInWords";
import { sampleFeelingsAndAmounts } from "./feelingsAndAmounts";
import { isUntidy, type SampleDay, type Seeder } from "./sample";
import { UNTIDY_HABITS, type UntidyHabit } from "./untidyHabits";

/** In a tidy sample, the tags after these stand for no habit, and turn up by chance. */
const HABIT_TAGS = 10;
/** In the untidy sample, for evening, afternoon and morning. */
const TIME_OF_DAY_LIFTS = [0.12, 0, -0.12];

export const seedCheckIns: Seeder = async (
    tx,
    { size, days, today, random }
) => {
    const since = addDays(today, -size.days);
    await tx.update(activityTags).set({ since });
    const builtIn = await listTags(tx);
    const own: Pick<UntidyHabit, "name" | "began" | "archived">[] = isUntidy(
        size
    )
        ? UNTIDY_HABITS.filter(
              ({ name }) => !builtIn.some(tag => tag.name === name)
          )
        : CUSTOM_TAG_NAMES.slice(0, size.tags - builtIn.length).map(name => ({
              name,
          }));
    const custom = own.map(({ name, began = size.days, archived = false }) => ({
        id: random.id(),
        name,
        ...NEW_TAG_DEFAULTS,
        builtIn: false,
        archived,
        since: addDays(today, -began),
        updatedAt: toInstant(since).toISOString(),
    }));
    await insertMany(tx, activityTags, custom);
    const tags = [...builtIn, ...custom];
    const strays = isUntidy(size) ? [] : tags.slice(HABIT_TAGS);
    const lifts = isUntidy(size) ? TIME_OF_DAY_LIFTS : [];

    let latestNotes: string[] = [];
    function freshNote(mood: Mood): string {
        const note = random.pick(
            NOTES[mood].filter(each => !latestNotes.includes(each))
        );
        latestNotes = [...latestNotes.slice(-1), note];
        return note;
    }

    function checkInsOn(day: SampleDay, count: number): MoodEntry[] {
        const dayTags = tags.filter(tag => day.habits.includes(tag.name));
        if (strays.length > 0 && random.chance(0.4))
            dayTags.push(random.pick(strays));

        return Array.from({ length: count }, (_, slot) => {
            const localTime = clockTimeOf(
                random.between(19, 22) - slot * 6,
                random.between(0, 59)
            );
            const createdAt = toInstant(day.date, localTime).toISOString();
            const mood = moodNearest(
                random.normal(day.mood + (lifts[slot] ?? 0), 0.25)
            );
            return {
                id: random.id(),
                createdAt,
                localDate: day.date,
                localTime,
                mood,
                moodScore: scoreOf(mood),
                intensity: random.between(2, mood === "okay" ? 3 : 5),
                tagIds: dayTags
                    .filter((_tag, index) => index % count === slot)
                    .map(tag => tag.id),
                note: random.chance(0.45) ? freshNote(mood) : null,
                updatedAt: createdAt,
                feelings: [],
                amounts: {},
            };
        });
    }

    const extras = sampleFeelingsAndAmounts(
        toInstant(since).toISOString(),
        days
    );
    await insertMany(tx, amounts, extras.amounts);

    const logged = days.filter(day => day.hasCheckIn);
    const dueBy = (index: number) =>
        Math.round((index * size.checkIns) / logged.length);
    await insertMany(
        tx,
        moodEntries,
        logged.flatMap((day, index) =>
            extras.fillIn(day, checkInsOn(day, dueBy(index + 1) - dueBy(index)))
        )
    );
};
