import type { LeftOut } from "@/domain/archive/format";
import { toInstant } from "@/domain/dates/localDate";
import { type ActivityTag, UNARRANGED } from "@/domain/entities/activityTag";
import type { Amount } from "@/domain/entities/amount";
import type { Records } from "@/domain/entities/entities";
import { NEVER_EDITED } from "@/domain/entities/mergeRules";
import { type MoodEntry, scoreOf } from "@/domain/entities/moodEntry";
import { nameKey, tidyName } from "@/domain/text/names";
import { mapInSteps } from "@/domain/work/inSteps";
import type { Progress } from "@/domain/work/progress";
import { type Diary, type ImportAnswers, settleDiary } from "./diary";
import { noRecords } from "./importedEntities";
import type { MessagePage } from "./messagePage";
import type { Skipped } from "./skipped";

/** Whatever the file was, it comes down to this before it is compared with what is stored. */
export type Incoming = {
    /** Every kind but messages, whose list here is empty. */
    records: Records;
    messagePages: MessagePage[];
    /** Ids that the file did not have, and that therefore match nothing. */
    madeIds: ReadonlySet<string>;
    /** False when notes were left out, so that a blank one is not an edit. */
    hasNotes: boolean;
    leftOut?: LeftOut;
    skipped: Skipped[];
};

const TIME_IF_NONE = "12:00";

export async function incomingFromDiary(
    diary: Diary,
    answers: ImportAnswers,
    nextId: () => string,
    progress: Progress
): Promise<Incoming> {
    const { checkIns: rows, skipped } = settleDiary(diary, answers);
    const madeIds = new Set<string>();
    const tags = new Map<string, ActivityTag>();
    const amounts = new Map<string, Amount>();

    function makeId() {
        const id = nextId();
        madeIds.add(id);
        return id;
    }

    function tagIdFor(name: string, { localDate, updatedAt }: MoodEntry) {
        const key = nameKey(name);
        if (key === "") return [];
        const tag = tags.get(key) ?? {
            id: makeId(),
            name: tidyName(name),
            builtIn: false,
            archived: false,
            since: localDate,
            updatedAt,
            ...UNARRANGED,
        };
        if (localDate < tag.since) tag.since = localDate;
        tags.set(key, tag);
        return tag.id;
    }

    function amountIdFor(name: string, id?: string) {
        const key = id ?? nameKey(name);
        const amount = amounts.get(key) ?? {
            id: id ?? makeId(),
            name: tidyName(name),
            kind: "number",
            unit: null,
            perDay: "average",
            icon: null,
            // No amount is on the check-in form until the user has chosen it.
            archived: true,
            position: null,
            updatedAt: NEVER_EDITED,
        };
        amounts.set(key, amount);
        return amount.id;
    }

    const checkIns = await mapInSteps(rows, progress, row => {
        const { localDate, localTime, mood, intensity, note, own } = row;
        const createdAt =
            own?.createdAt ??
            toInstant(localDate, localTime ?? TIME_IF_NONE).toISOString();
        const checkIn: MoodEntry = {
            id: own?.id ?? makeId(),
            createdAt,
            localDate,
            localTime,
            mood,
            moodScore: scoreOf(mood),
            intensity,
            tagIds: [],
            note,
            updatedAt: own?.updatedAt ?? createdAt,
            feelings: row.feelings,
            amounts: Object.fromEntries(
                row.amounts.map(({ id, name, value }) => [
                    amountIdFor(name, id),
                    value,
                ])
            ),
        };
        const tagIds = row.tags.flatMap(name => tagIdFor(name, checkIn));
        return { ...checkIn, tagIds: [...new Set(tagIds)] };
    });

    return {
        records: {
            ...noRecords(),
            ActivityTag: [...tags.values()],
            Amount: [...amounts.values()],
            MoodEntry: checkIns,
        },
        messagePages: [],
        madeIds,
        hasNotes: checkIns.some(checkIn => checkIn.note !== null),
        skipped,
    };
}
