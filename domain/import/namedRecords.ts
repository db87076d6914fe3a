import { dailyValuesOf } from "@/domain/amounts/dailyAmounts";
import {
    type ActivityTag,
    NEW_TAG_DEFAULTS,
} from "@/domain/entities/activityTag";
import { type Amount, amountDescriptor } from "@/domain/entities/amount";
import { NEVER_EDITED } from "@/domain/entities/mergeRules";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { TagGroup } from "@/domain/entities/tagGroup";
import { firstSpellings, strictNameKey, tidyName } from "@/domain/text/names";
import type { Details, Diary, DiaryAmount, DiaryTag } from "./diary";
import { memoize } from "./memoize";
import { withoutControls } from "./text";

type Use = Pick<MoodEntry, "localDate" | "updatedAt">;

const tidy = (name: string) => tidyName(withoutControls(name));

/** A name keeps the spelling that it first had. */
function tidySpellings() {
    const spell = firstSpellings();
    return memoize((name: string) => spell(tidy(name)));
}

const byName = <Item extends { name: string }>(items: Item[] = []) =>
    new Map(items.map(item => [strictNameKey(item.name), item]));

/**
 * Turns the names in a diary's rows into tags, groups and amounts. Each is made
 * on its first use, unless the file holds it as a whole record.
 */
export function createNamedRecords(
    given: Diary["records"],
    makeId: () => string
) {
    // Which tag "KIR" is depends on all the others, so `mergeByName` decides that.
    const keyOf = memoize((name: string) => strictNameKey(tidy(name)));
    const givenTags = byName(given.ActivityTag);
    const tags = new Map<string, ActivityTag>();
    const groups = byName<TagGroup>(given.TagGroup);
    const amounts = new Map(given.Amount?.map(amount => [amount.id, amount]));
    const feelingFor = tidySpellings();
    const groupNameFor = tidySpellings();
    const amountNameFor = tidySpellings();

    function groupIdFor(written = "") {
        const name = groupNameFor(written);
        if (name === "") return null;
        const group = groups.get(keyOf(name)) ?? {
            id: makeId(),
            name,
            position: null,
            updatedAt: NEVER_EDITED,
        };
        groups.set(keyOf(name), group);
        return group.id;
    }

    function tagIdFor(
        { name, group }: DiaryTag,
        { localDate, updatedAt }: Use
    ) {
        const key = keyOf(name);
        const whole = givenTags.get(key);
        if (whole) return whole.id;
        const tag = tags.get(key) ?? {
            id: makeId(),
            name: tidy(name),
            builtIn: false,
            archived: false,
            since: localDate,
            updatedAt,
            ...NEW_TAG_DEFAULTS,
            groupId: groupIdFor(group),
        };
        if (localDate < tag.since) tag.since = localDate;
        tags.set(key, tag);
        return tag.id;
    }

    const amountFor = memoize((written: DiaryAmount) => {
        const fields: Amount = {
            id: written.id ?? "",
            name: amountNameFor(written.name) || "Amount",
            kind: written.kind ?? "number",
            unit: written.unit ?? null,
            perDay: written.perDay ?? "average",
            icon: null,
            // No amount is on the check-in form until the user has chosen it.
            archived: true,
            position: null,
            updatedAt: NEVER_EDITED,
        };
        const key =
            fields.id || amountDescriptor.sameWhen(fields) + fields.name;
        const amount = amounts.get(key) ?? {
            ...fields,
            id: fields.id || makeId(),
        };
        amounts.set(key, amount);
        return amount;
    });

    /** Several values of one amount, such as a day's doses, become one as a day's would. */
    function valuesFor(written: Details["amounts"], { localDate }: Use) {
        const lists = new Map<Amount, number[]>();
        for (const { amount, value } of written) {
            const values = lists.get(amountFor(amount)) ?? [];
            values.push(value);
            lists.set(amountFor(amount), values);
        }
        const result: MoodEntry["amounts"] = {};
        for (const [amount, values] of lists) {
            const each = (value: number) => ({
                localDate,
                amounts: { [amount.id]: value },
            });
            const value =
                values.length > 1
                    ? dailyValuesOf(amount, values.map(each)).get(localDate)
                    : values[0];
            if (value !== undefined) result[amount.id] = value;
        }
        return result;
    }

    return {
        /** The fields of a check-in that has these details. */
        fieldsFor: (details: Details, use: Use) => ({
            tagIds: [
                ...new Set(
                    details.tags
                        .filter(tag => keyOf(tag.name))
                        .map(tag => tagIdFor(tag, use))
                ),
            ],
            feelings: [
                ...new Set(details.feelings.filter(keyOf).map(feelingFor)),
            ],
            amounts: valuesFor(details.amounts, use),
        }),
        list: () => ({
            TagGroup: [...groups.values()],
            ActivityTag: [...(given.ActivityTag ?? []), ...tags.values()],
            Amount: [...amounts.values()],
        }),
    };
}
