import { countEach } from "@/domain/lists/countEach";
import { excerpt } from "@/domain/text/clip";
import { countOf, shortList } from "@/domain/text/wording";
import { mapInSteps } from "@/domain/work/inSteps";
import type { Progress } from "@/domain/work/progress";
import { findDateOrder } from "./dateOrder";
import { type Diary, type DiaryRow, hasDate, NO_DATE } from "./diary";
import type { Reader, RowFields } from "./formats/format";
import { limitChecker } from "./limits";
import { listMoods } from "./moods";
import { proposeScale } from "./scale";
import type { LeftBehind } from "./skipped";
import { quoted } from "./text";
import { proposeMood } from "./values/words";

/** A file's items, which are a table's rows or a JSON list, and how to read them. */
type Source<Item> = Reader<Item> & {
    app: Diary["app"];
    items: readonly Item[];
    /** Where the user will find an item, and enough of it to recognise. */
    describe?(item: Item): Pick<DiaryRow["source"], "place" | "excerpt">;
};

/** Built field by field, because a row made with spread syntax takes twice the memory. */
function rowOf(fields: RowFields, source: DiaryRow["source"]): DiaryRow {
    return {
        source,
        kind: fields.kind ?? "check-in",
        date: fields.date ?? NO_DATE,
        writtenDate: fields.writtenDate ?? "",
        localTime: fields.localTime ?? null,
        unreadTime: fields.unreadTime ?? "",
        partOfDay: fields.partOfDay ?? 0,
        mood: fields.mood ?? [],
        intensity: fields.intensity ?? null,
        tags: fields.tags ?? [],
        feelings: fields.feelings ?? [],
        amounts: fields.amounts ?? [],
        note: fields.note ?? null,
        own: fields.own ?? null,
    };
}

function unreadTimesIn(
    rows: readonly DiaryRow[],
    column?: string
): LeftBehind[] {
    const times = rows
        .filter(({ unreadTime, mood }) => unreadTime && mood.length > 0)
        .map(row => row.unreadTime);
    if (times.length === 0) return [];
    const examples = [...new Set(times)].map(time => quoted(excerpt(time, 30)));
    return [
        {
            title: `${countOf(times.length, "check-in")} will have no time of day`,
            detail: `${column ? `Under ${quoted(column)}, ` : ""}${shortList(examples)} can't be read as a time on the clock.`,
        },
    ];
}

/** Reads every item, and works out what to ask or propose about dates and moods. */
export async function buildDiary<Item>(
    source: Source<Item>,
    progress: Progress
): Promise<Diary> {
    const checkLimits = source.isBackup ? null : limitChecker();
    const rows: DiaryRow[] = [];
    await mapInSteps(source.items, progress, (item, index) => {
        for (const fields of source.read(item)) {
            const { place, excerpt } = source.describe?.(item) ?? {
                place: `Check-in ${index + 1}`,
                excerpt: fields.writtenDate ?? "",
            };
            const row = rowOf(fields, { record: index + 1, place, excerpt });
            checkLimits?.(row);
            rows.push(row);
        }
    });

    // A total or a repeated header has no date, and must raise no question.
    const dated = rows.filter(row => hasDate(row.date));
    const moods = listMoods(
        countEach(
            dated.flatMap(({ mood }) => (Array.isArray(mood) ? mood : []))
        ),
        source.proposeMood ?? proposeMood
    );
    const hasNumbers = moods.some(({ value }) => value !== null);
    return {
        app: source.app,
        rows,
        dates: findDateOrder(dated),
        moods,
        scale: hasNumbers ? (source.proposeScale ?? proposeScale)(moods) : null,
        records: source.records ?? {},
        leftBehind: [
            ...(source.leftBehind ?? []),
            ...unreadTimesIn(dated, source.timeColumn),
        ],
    };
}
