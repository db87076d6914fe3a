import { splitList, unescapeText } from "@/domain/archive/csvCells";
import { moodEntrySchema } from "@/domain/entities/moodEntry";
import type { Diary, DiaryRow } from "@/domain/import/diary";
import { noteFrom } from "@/domain/import/notes";
import { withoutControls } from "@/domain/import/text";
import type { Cells } from "./columns";
import { readLevel } from "./moods";

type Details = Pick<
    DiaryRow,
    "intensity" | "tags" | "feelings" | "amounts" | "note" | "own"
>;

const ownSchema = moodEntrySchema.pick({
    id: true,
    createdAt: true,
    updatedAt: true,
});

/** `namedAmounts` lists "Coffee: 2" in the order of the ids in `amounts`. */
function readOwnAmounts(cell: Cells): Details["amounts"] {
    const ids = Array.from(
        cell("amounts").matchAll(/"([^"]+)":/g),
        ([, id]) => id
    );
    return splitList(unescapeText(cell("namedAmounts"))).flatMap(
        (text, index) => {
            const [, name, digits] = /^(.+): (\S+)$/.exec(text) ?? [];
            const value = Number(digits);
            return name && Number.isFinite(value)
                ? { id: ids[index], name, value }
                : [];
        }
    );
}

/** Our own text is exactly what was typed, so it holds no markup to remove. */
function readOwnDetails(cell: Cells): Details {
    const own = ownSchema.safeParse({
        id: unescapeText(cell("id")),
        createdAt: cell("createdAt"),
        updatedAt: cell("updatedAt"),
    });
    return {
        intensity: readLevel(cell("intensity")),
        tags: splitList(unescapeText(cell("tags"))),
        feelings: splitList(unescapeText(cell("feelings"))).filter(Boolean),
        amounts: readOwnAmounts(cell),
        note: unescapeText(cell("note")) || null,
        own: own.data ?? null,
    };
}

export function detailsReader(
    format: Diary["format"],
    rows: readonly Cells[]
): (cell: Cells) => Details {
    if (format === "moonpond-csv") return readOwnDetails;
    // People who type their own table list things with commas.
    const isTyped =
        format === "csv" && !rows.some(cell => cell("tags").includes("|"));
    const isOurScale = rows.every(
        cell => cell("intensity") === "" || readLevel(cell("intensity"))
    );
    return cell => ({
        intensity: isOurScale ? readLevel(cell("intensity")) : null,
        tags: withoutControls(cell("tags")).split(isTyped ? /[,;]/ : "|"),
        note: noteFrom(cell("title"), cell("note")),
        feelings: [],
        amounts: [],
        own: null,
    });
}
