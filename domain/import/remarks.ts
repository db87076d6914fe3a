import type { LeftOut } from "@/domain/archive/format";
import { describeLeftOut } from "@/domain/backup/backupSize";
import type { LocalDate } from "@/domain/dates/localDate";
import { countOfEntity, ENTITIES } from "@/domain/entities/entities";
import { countOf } from "@/domain/text/wording";
import { COUNTED_NAMES } from "./importedEntities";
import type { FileContents } from "./readFile";
import type { ImportSummary } from "./summary";

/** "412 check-ins", "63 entries" and so on, for each kind that is added. */
export function additionsIn({ added }: ImportSummary): string[] {
    return COUNTED_NAMES.filter(name => added[name] > 0).map(
        name => ENTITIES[name].addedAs ?? countOfEntity(name, added[name])
    );
}

export function remarkOnLeftOut(leftOut: LeftOut): string {
    return `This backup had no room for ${describeLeftOut(leftOut)}. If you have an older backup, restore that too.`;
}

/** What a user should know before importing, beyond the counts. */
export function remarksOn(
    contents: FileContents,
    { alreadyPresent, updated, figures, leftOut }: ImportSummary,
    today: LocalDate
): string[] {
    const diary = contents.kind === "diary" ? contents.diary : null;
    const count = (records: number) =>
        countOf(records, diary ? "check-in" : "record");
    const remarks = [
        leftOut && remarkOnLeftOut(leftOut),
        alreadyPresent > 0 &&
            `You already have ${count(alreadyPresent)} from this file. Nothing will be doubled.`,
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
