// A `.daylio` file is a zip whose `backup.daylio` is JSON in base64.
import { toByteArray } from "base64-js";
import { z } from "zod";
import { calendarDate } from "@/domain/dates/calendar";
import { clockTimeOf } from "@/domain/dates/localDate";
import { MINUTES_PER_HOUR } from "@/domain/dates/minutes";
import { MOODS } from "@/domain/entities/moodEntry";
import { Refusal } from "@/domain/errors/Refusal";
import { type Details, inEveryOrder } from "@/domain/import/diary";
import type { LeftBehind } from "@/domain/import/skipped";
import { decodeText, startOf } from "@/domain/import/text";
import { htmlToText, noteFrom } from "@/domain/import/values/notes";
import {
    amountMeasured,
    HOURS,
    type Measure,
} from "@/domain/import/values/numbers";
import { countOf } from "@/domain/text/wording";
import {
    attachmentsLeftBehind,
    type Format,
    type ListReader,
    optionalList,
    optionalText,
} from "./format";

/** Base64 of a JSON object always starts like this. */
const BASE64_OBJECT = /^e[wy][A-Za-z0-9+/]{30}/;

const number = z.number().catch(NaN);
const named = z.object({ id: z.number(), name: optionalText });

const scaleSchema = named.extend({
    text_scale: z
        .object({ values: optionalList(named.extend({ order: number })) })
        .catch({ values: [] }),
    number_scale: z.object({ max: z.number().optional() }).catch({}),
});

const scaleValueSchema = z.object({
    id_scale: number,
    id_text_scale_value: number,
    number_value: number,
    /** In minutes. */
    time_value: number,
});

const entrySchema = z.object({
    year: number,
    /** From 0. */
    month: number,
    day: number,
    hour: z.int().min(0).max(23).nullable().catch(null),
    minute: z.int().min(0).max(59).catch(0),
    mood: number,
    tags: optionalList(z.number()),
    scaleValues: optionalList(scaleValueSchema),
    assets: optionalList(z.unknown()),
    note_title: optionalText,
    note: optionalText,
});

const backupSchema = z.object({
    customMoods: z.array(
        z.object({
            id: z.number(),
            custom_name: optionalText,
            mood_group_id: number,
        })
    ),
    tags: optionalList(named.extend({ id_tag_group: number })),
    tag_groups: optionalList(named),
    scales: optionalList(scaleSchema),
    goals: optionalList(z.unknown()),
    dayEntries: z.array(entrySchema),
});

type Backup = z.infer<typeof backupSchema>;
type ScaleValue = z.infer<typeof scaleValueSchema>;

const byId = <Item extends { id: number }>(items: Item[]) =>
    new Map(items.map(item => [item.id, item]));

function parseBackup(bytes: Uint8Array): Backup {
    try {
        const json = toByteArray(decodeText(bytes).replace(/\s/g, ""));
        return backupSchema.parse(JSON.parse(decodeText(json)));
    } catch {
        throw new Refusal(
            "This Daylio backup can't be read. In Daylio, export your entries as CSV and import that instead."
        );
    }
}

/** A named step counts as its place on the scale, as in Daylio's CSV. */
function measureOf(
    given: ScaleValue,
    scale: z.infer<typeof scaleSchema>
): Measure {
    const steps = [...scale.text_scale.values].sort(
        (a, b) => a.order - b.order
    );
    const place = steps.findIndex(({ id }) => id === given.id_text_scale_value);
    if (place >= 0) return { value: place + 1, unit: "", top: steps.length };
    return Number.isNaN(given.number_value)
        ? { value: given.time_value / MINUTES_PER_HOUR, unit: HOURS }
        : { value: given.number_value, unit: "", top: scale.number_scale.max };
}

function readerOf(backup: Backup): ListReader<Backup["dayEntries"][number]> {
    const { dayEntries, goals } = backup;
    const moods = byId(backup.customMoods);
    const scales = byId(backup.scales);
    const groups = byId(backup.tag_groups);
    const tags = byId(
        backup.tags.map(tag => ({
            ...tag,
            group: groups.get(tag.id_tag_group)?.name,
        }))
    );

    function amountsOf(given: ScaleValue): Details["amounts"] {
        const scale = scales.get(given.id_scale);
        const measure = scale && measureOf(given, scale);
        return measure && Number.isFinite(measure.value)
            ? [
                  {
                      amount: amountMeasured(scale.name, measure),
                      value: measure.value,
                  },
              ]
            : [];
    }

    /** Daylio's groups of moods run from 1, the best, to 5, as ours do. */
    function moodOf(id: number) {
        const mood = moods.get(id);
        if (!mood) return [];
        return (
            MOODS[mood.mood_group_id - 1] ?? [
                mood.custom_name.trim() || `Mood ${id}`,
            ]
        );
    }

    const lost = (
        count: number,
        thing: string,
        detail: string
    ): LeftBehind[] =>
        count > 0 ? [{ title: countOf(count, thing), detail }] : [];
    const unread = dayEntries
        .flatMap(entry => entry.scaleValues)
        .filter(given => amountsOf(given).length === 0);

    return {
        items: dayEntries,
        isBackup: true,
        leftBehind: [
            ...attachmentsLeftBehind(
                dayEntries.filter(entry => entry.assets.length > 0).length
            ),
            ...lost(
                goals.length,
                "goal",
                "Daylio's goals aren't imported, but their tags are."
            ),
            ...lost(
                unread.length,
                "scale value",
                "These can't be read from a backup. Daylio's CSV export has them."
            ),
        ],
        read(entry) {
            const date = calendarDate(entry.year, entry.month + 1, entry.day);
            return [
                {
                    date: inEveryOrder(date),
                    writtenDate: date ?? "",
                    localTime:
                        entry.hour === null
                            ? null
                            : clockTimeOf(entry.hour, entry.minute),
                    mood: moodOf(entry.mood),
                    tags: entry.tags.flatMap(id => tags.get(id) ?? []),
                    amounts: entry.scaleValues.flatMap(amountsOf),
                    note: noteFrom(
                        htmlToText(entry.note_title),
                        htmlToText(entry.note)
                    ),
                },
            ];
        },
    };
}

export const daylioBackup: Format = {
    app: "Daylio",
    inZip: { checkIns: ["backup.daylio"] },
    fromBytes: bytes =>
        BASE64_OBJECT.test(startOf(bytes))
            ? readerOf(parseBackup(bytes))
            : null,
};
