// How We Feel has feelings where other apps have a mood, so each is matched to a
// face. Its columns for health and weather vary, and are proposed like any table's.
import { splitCell } from "@/domain/import/columns/column";
import { headingKey } from "@/domain/import/table/headings";
import {
    cellAt,
    cellFinder,
    hasHeadings,
    placesOf,
    type TableRow,
} from "@/domain/import/table/table";
import { fold } from "@/domain/import/text";
import { noteFrom } from "@/domain/import/values/notes";
import { readWhen } from "@/domain/import/values/when";
import { capitalise } from "@/domain/text/wording";
import type { Format } from "./format";

const WRITING = ["notes", "reflections", "takeaways"];
/** Newer exports repeat each feeling and tag as the app's own key for it. */
const FOR_THE_APP = /^(?:locale|(?:mood|tags)keys?)$/;
/** What an empty list of reflections is exported as. */
const NO_WRITING = "[]";

export const howWeFeel: Format = {
    app: "How We Feel",
    fromTable(table, today) {
        const tagColumns = table.headings.flatMap((heading, index) => {
            const [, group] =
                /^tags ?\((people|places|events)\)$/.exec(fold(heading)) ?? [];
            return group ? { index, group: capitalise(group) } : [];
        });
        if (tagColumns.length < 2 || !hasHeadings(table, "date", "mood"))
            return null;
        const cell = cellFinder(table);
        const listsOf = (row: TableRow) => ({
            feelings: splitCell(cell(row, "mood"), "semicolons"),
            tags: tagColumns.flatMap(({ index, group }) =>
                splitCell(cellAt(row, index), "semicolons").map(name => ({
                    name,
                    group,
                }))
            ),
        });
        return {
            listsOf,
            columns: [
                ...placesOf(table, ["date", "mood", ...WRITING]),
                ...tagColumns.map(({ index }) => index),
                ...table.headings.flatMap((heading, index) =>
                    FOR_THE_APP.test(headingKey(heading)) ? index : []
                ),
            ],
            read(row) {
                const { feelings, tags } = listsOf(row);
                const writing = WRITING.map(key => cell(row, key));
                return [
                    {
                        ...readWhen(cell(row, "date"), "", today),
                        mood: feelings,
                        feelings,
                        tags,
                        note: noteFrom(
                            ...writing.filter(text => text !== NO_WRITING)
                        ),
                    },
                ];
            },
        };
    },
};
