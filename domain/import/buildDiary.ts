import { countEach } from "@/domain/lists/countEach";
import { excerpt } from "@/domain/text/clip";
import { nameKey } from "@/domain/text/names";
import { countOf, shortList } from "@/domain/text/wording";
import { mapInSteps } from "@/domain/work/inSteps";
import type { Progress } from "@/domain/work/progress";
import { findDateOrder } from "./dateOrder";
import {
    type Details,
    type Diary,
    type DiaryRow,
    hasDate,
    NO_DATE,
} from "./diary";
import type { Reader, RowFields } from "./formats/format";
import { MAX_DETAILS, MAX_ROWS, MAX_TAGS, PastLimit } from "./limits";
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

const EMPTY_ROW: Required<RowFields> = {
    kind: "check-in",
    date: NO_DATE,
    writtenDate: "",
    localTime: null,
    unreadTime: "",
    partOfDay: 0,
    mood: [],
    intensity: null,
    tags: [],
    feelings: [],
    amounts: [],
    note: null,
    own: null,
};

/** Gives a function that takes names, and refuses once too many differ. */
function nameCounter(things: string) {
    const spellings = new Set<string>();
    const keys = new Set<string>();
    return (name: string) => {
        if (spellings.has(name)) return;
        spellings.add(name);
        if (name.trim() && keys.add(nameKey(name)).size > MAX_TAGS)
            throw new PastLimit(
                MAX_TAGS,
                things,
                "If a column holds writing, import it as a note."
            );
    };
}

/** Gives a function that takes each row, and refuses as soon as a limit is passed. */
function limitChecker() {
    const countTag = nameCounter("tags");
    const countFeeling = nameCounter("feelings");
    const countAmount = nameCounter("amounts");
    let rows = 0;
    let details = 0;
    return ({ tags, feelings, amounts }: Details) => {
        rows += 1;
        details += tags.length + feelings.length + amounts.length;
        if (rows > MAX_ROWS) throw new PastLimit(MAX_ROWS, "rows");
        if (details > MAX_DETAILS) throw new PastLimit(MAX_DETAILS, "values");
        for (const { name } of tags) countTag(name);
        for (const name of feelings) countFeeling(name);
        for (const { amount } of amounts) countAmount(amount.name);
    };
}

function unreadTimesIn(rows: readonly DiaryRow[]): LeftBehind[] {
    const times = rows
        .filter(({ unreadTime, mood }) => unreadTime && mood.length > 0)
        .map(row => row.unreadTime);
    if (times.length === 0) return [];
    const examples = [...new Set(times)].map(time => quoted(excerpt(time, 30)));
    return [
        {
            title: `${countOf(times.length, "check-in")} will have no time of day`,
            detail: `${shortList(examples)} can't be read as a time on the clock.`,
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
            const row = {
                ...EMPTY_ROW,
                ...fields,
                source: {
                    record: index + 1,
                    place: `Check-in ${index + 1}`,
                    excerpt: fields.writtenDate ?? "",
                    ...source.describe?.(item),
                },
            };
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
        leftBehind: [...(source.leftBehind ?? []), ...unreadTimesIn(dated)],
    };
}
