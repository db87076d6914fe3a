// A row from another app or a table has no id, so its stored check-in is found by what it holds.
import { toClockTime, toLocalDate } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { TIME_IF_NONE } from "@/domain/import/incoming";
import { memoize } from "@/domain/import/memoize";
import { holdsNote } from "./fillIn";
import type { NameOf } from "./namesakes";
import { type Likeness, type Pair, pairOff, type Unpaired } from "./pairOff";

export const isEdited = (checkIn: MoodEntry) =>
    checkIn.updatedAt !== checkIn.createdAt;

/**
 * True for an imported check-in that was never edited. One sign is a `createdAt` on
 * a whole minute, since the form stores milliseconds.
 */
export const isAsImported = (checkIn: MoodEntry) =>
    !isEdited(checkIn) &&
    (checkIn.localTime === null ||
        checkIn.intensity === null ||
        checkIn.createdAt.endsWith(":00.000Z"));

const day: Likeness = each => each.localDate;
const moment: Likeness = each => `${each.localDate} ${each.localTime}`;
const momentAndMood: Likeness = each => `${moment(each)} ${each.mood}`;

/** A number stands for each different note, so that years of writing are not copied into keys. */
function momentAndNote(): Likeness {
    let notes = 0;
    const numberOf = memoize<string | null, number>(() => (notes += 1));
    return each => `${moment(each)} ${numberOf(each.note)}`;
}

export function momentNoteAndTags(nameOf: NameOf): Likeness {
    const withNote = momentAndNote();
    return each =>
        `${withNote(each)} ${[...new Set(each.tagIds.map(nameOf))].sort()}`;
}

/** The day that a row without a time was imported for, even if it has been moved since. */
const dayImportedFor: Likeness = each => {
    if (!isEdited(each)) return each.localDate;
    const created = new Date(each.createdAt);
    if (toClockTime(created) === TIME_IF_NONE) return toLocalDate(created);
    return each.localTime === null ? each.localDate : null;
};

const hasTime = ({ theirs }: Pair) => theirs.localTime !== null;

const lacksATime = ({ ours, theirs }: Pair) =>
    ours.localTime === null || theirs.localTime === null;

const isComparable = (pair: Pair) =>
    lacksATime(pair) && isAsImported(pair.ours);

const notesAgree = ({ ours, theirs }: Pair) =>
    holdsNote(theirs.note, ours.note) || holdsNote(ours.note, theirs.note);

const sharesWriting = (pair: Pair) =>
    Boolean(pair.ours.note && pair.theirs.note) && notesAgree(pair);

/** One may have more than the other, but nothing in them differs. */
function agrees(pair: Pair, nameOf: NameOf): boolean {
    const ourTags = pair.ours.tagIds.map(nameOf);
    const theirTags = pair.theirs.tagIds.map(nameOf);
    return (
        pair.ours.mood === pair.theirs.mood &&
        notesAgree(pair) &&
        (ourTags.every(tag => theirTags.includes(tag)) ||
            theirTags.every(tag => ourTags.includes(tag)))
    );
}

function surePairs(unpaired: Unpaired, nameOf: NameOf): Pair[] {
    const withTags = momentNoteAndTags(nameOf);
    return [
        pairOff(unpaired, each => `${withTags(each)} ${each.mood}`),
        // The date and time decide. The rest only picks among several in one minute.
        ...[withTags, momentAndNote(), momentAndMood, moment].map(likeness =>
            pairOff(unpaired, likeness, hasTime)
        ),
        // A check-in that was moved to another time keeps its `createdAt`.
        pairOff(
            unpaired,
            each => each.createdAt,
            pair => hasTime(pair) && isEdited(pair.ours)
        ),
        pairOff(unpaired, day, pair => lacksATime(pair) && sharesWriting(pair)),
        pairOff(unpaired, moment, pair => agrees(pair, nameOf)),
    ].flat();
}

/** Takes out each row that is stored already, with its check-in. */
export function matchRows(unpaired: Unpaired, nameOf: NameOf): Pair[] {
    const sure = surePairs(unpaired, nameOf);

    // Two diaries often have the same mood on a day, and an edited check-in can
    // hold anything. Such pairs count only if the file as a whole is the same diary.
    const rest = {
        ours: new Set(unpaired.ours),
        theirs: new Set(unpaired.theirs),
    };
    const likely = [
        ...pairOff(
            rest,
            day,
            pair =>
                isComparable(pair) &&
                pair.ours.mood === pair.theirs.mood &&
                notesAgree(pair)
        ),
        ...pairOff(
            rest,
            dayImportedFor,
            pair => lacksATime(pair) && isEdited(pair.ours)
        ),
    ];
    const differing = pairOff(rest, day, isComparable);
    if (differing.length > sure.length + likely.length) return sure;
    for (const { ours, theirs } of likely) {
        unpaired.ours.delete(ours);
        unpaired.theirs.delete(theirs);
    }
    return [...sure, ...likely];
}

/** Takes out each row without a time that meets a different check-in on its day, with the one that it could replace. */
export function matchClashes(unpaired: Unpaired): Pair[] {
    const inOrderOfChoice = [
        (ours: MoodEntry) => ours.localTime === null && !isEdited(ours),
        isEdited,
        isAsImported,
        () => true,
    ];
    return inOrderOfChoice.flatMap(isChosen =>
        pairOff(
            unpaired,
            dayImportedFor,
            pair => !hasTime(pair) && isChosen(pair.ours)
        )
    );
}
