import { sql } from "drizzle-orm";
import { mkdir, readFile, stat, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { buildExport } from "@/actions/export/buildExport";
import { openImport, unlockImport } from "@/actions/import/openImport";
import { previewImport } from "@/actions/import/previewImport";
import { runImport } from "@/actions/import/runImport";
import { listTags } from "@/database/repositories/activityTags";
import { listAmounts } from "@/database/repositories/amounts";
import { moodEntries } from "@/database/schema/records";
import { Refusal } from "@/domain/errors/Refusal";
import { EVERYTHING } from "@/domain/export/scope";
import {
    type DateOrder,
    type Diary,
    type ImportAnswers,
    type MoodChoice,
    NO_ANSWERS,
    type WrittenMood,
} from "@/domain/import/diary";
import { namedMoods } from "@/domain/import/moods";
import { type OpenTable, readOpenTable } from "@/domain/import/openTable";
import { ONE_TO_FIVE } from "@/domain/import/scale";
import { figuresOf } from "@/domain/import/summary";
import { readHeading } from "@/domain/import/table/headings";
import { guessFace, levelNamed } from "@/domain/import/values/words";
import { noProgress } from "@/domain/work/progress";
import { testContext } from "@/test/builders/context";
import { nodeCipher } from "@/test/fakes/nodeCipher";

type InspectOptions = {
    asProposed?: boolean;
    moods?: ReadonlyMap<string, MoodChoice>;
    otherMoods?: MoodChoice;
    dateOrder?: DateOrder;
    code?: string;
    exportTo?: string;
};

type Context = Awaited<ReturnType<typeof testContext>>;

async function open(context: Context, path: string, options: InspectOptions) {
    const file = await stat(path).catch(() => null);
    if (!file?.isFile()) throw new Refusal(`There is no file at ${path}.`);
    const source = await openImport(context, {
        name: basename(path),
        size: file.size,
        read: () => readFile(path),
    });
    if (source.kind === "table") return readAsProposed(source, options);
    if (source.kind !== "locked") return source;
    const { code } = options;
    if (!code)
        throw new Refusal("This backup needs its recovery code: pass --code.");
    return unlockImport({ ...context, cipher: nodeCipher }, source, code);
}

/** Without `--as-proposed`, the date and the mood must be under headings that say so. */
function readAsProposed(open: OpenTable, { asProposed }: InspectOptions) {
    const guessed = open.columns.find(
        ({ role, name }) =>
            (role === "date" &&
                !readHeading(name).mentions(
                    "date",
                    "year",
                    "month",
                    "day",
                    "time"
                )) ||
            (role === "mood" && !readHeading(name).mentions("mood", "feelings"))
    );
    if (guessed && !asProposed) {
        throw new Refusal(
            `“${guessed.name}” is proposed as the ${guessed.role} column. To accept that, pass --as-proposed.`
        );
    }
    return readOpenTable(open, open.columns, noProgress);
}

/** A feeling only suggests a face, unlike a name such as "good". */
const isGuess = ({ name }: WrittenMood) =>
    !levelNamed(name) && guessFace(name) !== undefined;

/** The diary with every proposal that is open to doubt turned back into a question. */
function withoutGuesses(diary: Diary): Diary {
    const { dates, moods, scale } = diary;
    return {
        ...diary,
        dates: dates.isSettled ? dates : { ...dates, proposal: null },
        moods: moods.map(mood =>
            isGuess(mood) ? { ...mood, proposal: null } : mood
        ),
        scale:
            diary.app || isDeepStrictEqual(scale, ONE_TO_FIVE) ? scale : null,
    };
}

function answersFor(diary: Diary, options: InspectOptions): ImportAnswers {
    const unknown = new Set(
        namedMoods(diary, NO_ANSWERS).filter(
            mood => !mood.proposal || isGuess(mood)
        )
    );
    const moods = new Map<string, MoodChoice>();
    for (const mood of diary.moods) {
        const choice =
            options.moods?.get(mood.name) ??
            (unknown.has(mood) && options.otherMoods);
        if (choice) moods.set(mood.name, choice);
    }
    return { ...NO_ANSWERS, dateOrder: options.dateOrder ?? null, moods };
}

async function writeExports(context: Context, folder: string) {
    await mkdir(folder, { recursive: true });
    for (const format of ["json", "csv"] as const) {
        const file = await buildExport(context, { format, scope: EVERYTHING });
        await writeFile(join(folder, file.name), file.bytes);
    }
}

async function previewFile(
    context: Context,
    path: string,
    options: InspectOptions
) {
    const source = await open(context, path, options);
    if (source.kind === "diary" && !options.asProposed)
        source.diary = withoutGuesses(source.diary);
    const answers =
        source.kind === "diary"
            ? answersFor(source.diary, options)
            : NO_ANSWERS;
    return previewImport(context, source, answers);
}

/** Imports a file into an empty database, and describes what that then holds. */
export async function inspectFile(
    path: string,
    now: Date,
    options: InspectOptions = {}
) {
    const context = await testContext(now.toISOString());
    // Each stage's records can leave memory as soon as the next is done with them.
    const skipped = await previewFile(context, path, options)
        .then(preview => runImport(context, preview))
        .then(({ summary }) => summary.skipped);
    if (options.exportTo) await writeExports(context, options.exportTo);

    const stored = await context.db
        .select()
        .from(moodEntries)
        .orderBy(sql`rowid`);
    const tags = await listTags(context.db);
    const tagNames = new Map(tags.map(({ id, name }) => [id, name]));
    const amounts = await listAmounts(context.db);
    const amountNames = new Map(amounts.map(({ id, name }) => [id, name]));
    const { distinctDays, span, longestStreak, moodMix } = figuresOf(stored);
    return {
        imported: stored.length,
        skipped: skipped.map(({ record, reason }) => ({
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
        entries: stored.map(checkIn => ({
            localDate: checkIn.localDate,
            time: checkIn.localTime,
            mood: checkIn.mood,
            tags: checkIn.tagIds.map(id => tagNames.get(id)),
            note: checkIn.note,
            feelings: checkIn.feelings,
            amounts: Object.fromEntries(
                Object.entries(checkIn.amounts).map(([id, value]) => [
                    amountNames.get(id),
                    value,
                ])
            ),
        })),
    };
}
