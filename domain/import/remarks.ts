import type { LeftOut } from "@/domain/archive/format";
import { describeLeftOut } from "@/domain/backup/backupSize";
import type { LocalDate } from "@/domain/dates/localDate";
import { countOfEntity, ENTITIES } from "@/domain/entities/entities";
import { capitalise, countOf, listOf } from "@/domain/text/wording";
import { COUNTED_NAMES } from "./importedEntities";
import type { PastImport } from "./pastImport";
import type { FileContents } from "./readFile";
import type { ImportSummary } from "./summary";

/** "412 check-ins", "63 entries" and so on, for each kind that is added. */
export function additionsIn({ added }: ImportSummary): string[] {
    return COUNTED_NAMES.filter(name => added[name] > 0).map(
        name => ENTITIES[name].addedAs ?? countOfEntity(name, added[name])
    );
}

const checkIns = (count: number) => countOf(count, "check-in");

export function previewTitleOf(summary: ImportSummary): string {
    const [addition] = additionsIn(summary);
    const { filledIn, replacing } = summary.rows;
    if (addition) return `${capitalise(addition)} to add`;
    if (replacing > 0) return `${checkIns(replacing)} to replace`;
    if (filledIn > 0) return `${checkIns(filledIn)} to fill in`;
    return summary.changesAnything ? "Changes to add" : "Nothing new to add";
}

function describeWork(additions: string, filledIn: number, replaced: number) {
    const parts = [
        additions !== "" && `added ${additions}`,
        filledIn > 0 && `filled in ${checkIns(filledIn)}`,
        replaced > 0 && `replaced ${checkIns(replaced)}`,
    ].filter(part => typeof part === "string");
    return `${capitalise(listOf(parts) || "your records are up to date")}.`;
}

/** "Added 12 check-ins and filled in 400 check-ins." */
export function describeImport(summary: ImportSummary): string {
    const { filledIn, replacing } = summary.rows;
    return describeWork(listOf(additionsIn(summary)), filledIn, replacing);
}

export function describePastImport({ added, filledIn, replaced }: PastImport) {
    return describeWork(added > 0 ? checkIns(added) : "", filledIn, replaced);
}

/** What removing an import will do. */
export function describeRemoval({ added, filledIn, replaced }: PastImport) {
    return [
        added > 0 && `The ${checkIns(added)} that it added will be deleted.`,
        filledIn > 0 && `What it filled in on ${checkIns(filledIn)} will go.`,
        replaced > 0 &&
            `The ${checkIns(replaced)} that it replaced will come back.`,
    ]
        .filter(Boolean)
        .join(" ");
}

/** How many of an import's check-ins its removal left alone, by the reason. */
export type KeptCheckIns = { edited: number; inLaterImport: number };

export function describeKept({ edited, inLaterImport }: KeptCheckIns) {
    const kept = [
        edited > 0 && `${checkIns(edited)} that you edited`,
        inLaterImport > 0 &&
            `${checkIns(inLaterImport)} that a later import filled in or replaced`,
    ].filter(part => typeof part === "string");
    return kept.length > 0
        ? `The import was removed, apart from ${listOf(kept)}`
        : "The import was removed";
}

export function remarkOnLeftOut(leftOut: LeftOut): string {
    return `This backup had no room for ${describeLeftOut(leftOut)}. If you have an older backup, restore that too.`;
}

/** What a user should know before importing, beyond the counts. */
export function remarksOn(
    contents: FileContents,
    { alreadyPresent, updated, rows, figures, leftOut }: ImportSummary,
    today: LocalDate
): string[] {
    const diary = contents.kind === "diary" ? contents.diary : null;
    const count = (records: number) =>
        countOf(records, diary ? "check-in" : "record");
    const remarks = [
        leftOut && remarkOnLeftOut(leftOut),
        alreadyPresent > 0 &&
            `You already have ${count(alreadyPresent)} from this file. Nothing will be doubled.`,
        rows.filledIn > 0 &&
            `The file has more for ${count(rows.filledIn)} that you imported before. Missing notes, tags, feelings and amounts will be filled in.`,
        rows.overruled > 0 &&
            `The file differs from ${count(rows.overruled)} that you have. Your edits, moods and notes here will stay.`,
        updated > 0 &&
            `${count(updated)} will be updated, because the file has a newer edit.`,
        figures.span &&
            figures.span.to > today &&
            "Some dates are after today. Those check-ins will show when their day comes.",
        diary?.app === "Moonpond" &&
            "A table brings only check-ins. For everything else, import the JSON file or a backup.",
        contents.kind === "archive" &&
            !contents.incoming.hasNotes &&
            "This file was exported without notes, so it brings no entries, conversations or CBT sessions.",
    ];
    return remarks.filter(remark => typeof remark === "string");
}
