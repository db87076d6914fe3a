import type { LeftOut } from "@/domain/archive/format";
import { type LocalDate, toInstant } from "@/domain/dates/localDate";
import type { Records } from "@/domain/entities/entities";
import { type MoodEntry, scoreOf } from "@/domain/entities/moodEntry";
import { mapInSteps } from "@/domain/work/inSteps";
import type { Progress } from "@/domain/work/progress";
import type { Diary, ImportAnswers } from "./diary";
import { noRecords } from "./importedEntities";
import type { MessagePage } from "./messagePage";
import { createNamedRecords } from "./namedRecords";
import { settleDiary, type SettledRow } from "./settleDiary";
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
    onClash?: ImportAnswers["onClash"];
    leftOut?: LeftOut;
    skipped: Skipped[];
};

export const TIME_IF_NONE = "12:00";
const MS_PER_PART_OF_DAY = 1000;

/**
 * Gives a function that dates each row in turn. Rows without a time are dated
 * moments apart at noon, so that they keep their order within the day.
 */
function creationTimer() {
    const untimedSoFar = new Map<LocalDate, number>();
    return ({ localDate, localTime, partOfDay }: SettledRow): string => {
        if (localTime) return toInstant(localDate, localTime).toISOString();
        const earlier = untimedSoFar.get(localDate) ?? 0;
        untimedSoFar.set(localDate, earlier + 1);
        const noon = toInstant(localDate, TIME_IF_NONE).getTime();
        return new Date(
            noon + partOfDay * MS_PER_PART_OF_DAY + earlier
        ).toISOString();
    };
}

export async function incomingFromDiary(
    diary: Diary,
    answers: ImportAnswers,
    nextId: () => string,
    progress: Progress
): Promise<Incoming> {
    const { checkIns: rows, skipped } = settleDiary(diary, answers);
    const madeIds = new Set<string>();

    function makeId() {
        const id = nextId();
        madeIds.add(id);
        return id;
    }

    const named = createNamedRecords(diary.records, makeId);
    const creationTimeOf = creationTimer();
    const checkIns = await mapInSteps(rows, progress, (row): MoodEntry => {
        const { localDate, localTime, mood, intensity, note, own } = row;
        const createdAt = own?.createdAt ?? creationTimeOf(row);
        const updatedAt = own?.updatedAt ?? createdAt;
        const { tagIds, feelings, amounts } = named.fieldsFor(row, {
            localDate,
            updatedAt,
        });
        return {
            id: own?.id ?? makeId(),
            createdAt,
            localDate,
            localTime,
            mood,
            moodScore: scoreOf(mood),
            intensity,
            note,
            updatedAt,
            tagIds,
            feelings,
            amounts,
        };
    });

    return {
        records: { ...noRecords(), ...named.list(), MoodEntry: checkIns },
        messagePages: [],
        madeIds,
        onClash: answers.onClash,
        hasNotes: checkIns.some(checkIn => checkIn.note !== null),
        skipped,
    };
}
