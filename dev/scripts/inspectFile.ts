import { sql } from "drizzle-orm";
import { mkdir, readFile, stat, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { buildExport } from "@/actions/export/buildExport";
import { openImport, unlockImport } from "@/actions/import/openImport";
import { previewImport } from "@/actions/import/previewImport";
import { runImport } from "@/actions/import/runImport";
import { listTags } from "@/database/repositories/activityTags";
import { moodEntries } from "@/database/schema/records";
import type { Mood } from "@/domain/entities/moodEntry";
import { Refusal } from "@/domain/errors/Refusal";
import { EVERYTHING } from "@/domain/export/scope";
import {
    type DateOrder,
    type Diary,
    type ImportAnswers,
    moodQuestionsOf,
    NO_ANSWERS,
} from "@/domain/import/diary";
import { figuresOf } from "@/domain/import/summary";
import { testContext } from "@/test/builders/context";
import { nodeCipher } from "@/test/fakes/nodeCipher";

type InspectOptions = {
    moods?: ReadonlyMap<string, Mood>;
    otherMoods?: Mood;
    dateOrder?: DateOrder;
    code?: string;
    exportTo?: string;
};

type Context = Awaited<ReturnType<typeof testContext>>;

async function open(context: Context, path: string, code?: string) {
    const file = await stat(path).catch(() => null);
    if (!file?.isFile()) throw new Refusal(`There is no file at ${path}.`);
    const source = await openImport(context, {
        name: basename(path),
        size: file.size,
        read: () => readFile(path),
    });
    if (source.kind !== "locked") return source;
    if (!code)
        throw new Refusal("This backup needs its recovery code: pass --code.");
    return unlockImport({ ...context, cipher: nodeCipher }, source, code);
}

function answersFor(diary: Diary, options: InspectOptions): ImportAnswers {
    const moods = new Map<string, Mood>();
    for (const { name } of moodQuestionsOf(diary)) {
        const mood = options.moods?.get(name) ?? options.otherMoods;
        if (mood) moods.set(name, mood);
    }
    return { dateOrder: options.dateOrder ?? null, moods };
}

async function writeExports(context: Context, folder: string) {
    await mkdir(folder, { recursive: true });
    for (const format of ["json", "csv"] as const) {
        const file = await buildExport(context, { format, scope: EVERYTHING });
        await writeFile(join(folder, file.name), file.bytes);
    }
}

/** Imports a file into an empty database, and describes what that then holds. */
export async function inspectFile(
    path: string,
    now: Date,
    options: InspectOptions = {}
) {
    const context = await testContext(now.toISOString());
    const source = await open(context, path, options.code);
    const answers =
        source.kind === "diary"
            ? answersFor(source.diary, options)
            : NO_ANSWERS;
    const preview = await previewImport(context, source, answers);
    const { summary } = await runImport(context, preview);
    if (options.exportTo) await writeExports(context, options.exportTo);

    const stored = await context.db
        .select()
        .from(moodEntries)
        .orderBy(sql`rowid`);
    const tags = await listTags(context.db);
    const tagNames = new Map(tags.map(({ id, name }) => [id, name]));
    const { distinctDays, span, longestStreak, moodMix } = figuresOf(stored);
    return {
        imported: stored.length,
        skipped: summary.skipped.map(({ record, reason }) => ({
            record,
            reason,
        })),
        distinctDays,
        firstDay: span?.from ?? null,
        lastDay: span?.to ?? null,
        longestStreak,
        moodCounts: Object.fromEntries(
            moodMix.map(({ mood, count }) => [mood, count])
        ),
        entries: stored.map(({ localDate, localTime, mood, tagIds, note }) => ({
            localDate,
            time: localTime,
            mood,
            tags: tagIds.map(id => tagNames.get(id)),
            note,
        })),
    };
}
