// Tells a column of tags or feelings from a column of writing.
import { faceOfFeeling } from "@/domain/import/values/words";
import { sumOf } from "@/domain/lists/sumOf";
import { wordsIn } from "@/domain/text/spacing";
import { type Split, splitCell } from "./column";
import { isMostly, type Profile } from "./profile";

const LONGEST_LABEL = { characters: 32, words: 3 };
/** The end of a sentence, or a long run of a script that has no spaces. */
const PROSE = /\s\S+[.!?]$|[。！？]|[\u3040-\u9fff]{7}/;
/** More different labels than this, without a heading that says tags, are short notes. */
const MOST_LABELS = 150;
const FEW_LABELS = 12;

const isLabel = (text: string) =>
    text.length <= LONGEST_LABEL.characters &&
    wordsIn(text).length <= LONGEST_LABEL.words &&
    !PROSE.test(text);

export const holdsLabels = (profile: Profile, split: Split) =>
    isMostly(profile, value => splitCell(value, split).every(isLabel));

export function proposeSplit({ heading, values }: Profile): Split {
    const cells = values.map(value => value.toLowerCase());
    const has = (mark: RegExp) => cells.some(cell => mark.test(cell));
    const listsBy = (split: Split) =>
        cells
            .map(cell => splitCell(cell, split))
            .filter(pieces => pieces.length > 1);
    if (has(/\|/)) return "bars";

    const isList = heading.mentions("tags", "feelings", "mood");
    if (has(/[;；]/)) return isList && has(/,/) ? "commas" : "semicolons";
    // In "Leeds, UK" and "York, UK" every cell has two pieces, each always in its own place.
    const lists = listsBy("commas");
    const firsts = new Set(lists.map(([first]) => first));
    const isOneName =
        lists.length === cells.length &&
        lists.every(pieces => pieces.length === 2 && !firsts.has(pieces[1]));
    if (lists.length > 0 && (isList || !isOneName)) return "commas";

    // These marks are also found inside names, so each piece must stand alone somewhere.
    const whole = new Set(cells);
    const found = (["pluses", "slashes", "spaces"] as const).find(split => {
        const pieces = listsBy(split).flat();
        return (
            pieces.length > 0 &&
            pieces.every(piece => whole.has(piece) || /^#\S+$/.test(piece))
        );
    });
    return found ?? (isList ? "commas" : "nothing");
}

export function proposeTextRole(
    profile: Profile,
    split: Split
): "feelings" | "tags" | "note" {
    const { heading, counts, values } = profile;
    if (heading.is("note", "title")) return "note";
    const labels = new Set(
        values.flatMap(value => splitCell(value.toLowerCase(), split))
    );
    const uses = sumOf(
        counts,
        ([value, count]) => count * splitCell(value, split).length
    );
    const repeats = labels.size <= 0.8 * uses;

    if (!holdsLabels(profile, split))
        return heading.is("tags") && (repeats || /^tags?$/i.test(heading.text))
            ? "tags"
            : "note";
    if (heading.mentions("note", "title")) return "note";
    if (heading.mentions("feelings", "mood")) return "feelings";
    if (heading.mentions("tags")) return "tags";
    const areFeelings = isMostly(profile, value =>
        splitCell(value, split).some(faceOfFeeling)
    );
    if (areFeelings && !heading.mentions("measure", "duration"))
        return "feelings";

    const areSingleWords = isMostly(profile, value =>
        splitCell(value, split).every(label => !/\s/.test(label))
    );
    return labels.size <=
        (repeats ? MOST_LABELS : areSingleWords ? FEW_LABELS : 0)
        ? "tags"
        : "note";
}
