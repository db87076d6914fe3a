import { z } from "zod";
import {
    type Amount,
    amountDescriptor,
    amountSchema,
} from "@/domain/entities/amount";
import { lengthOf } from "@/domain/text/length";
import { isSameName, tidyName } from "@/domain/text/names";
import { isInvisible } from "@/domain/text/spacing";
import { KIND_RULES } from "./amountKinds";

/** What the user decides about an amount. */
export type AmountForm = Pick<
    Amount,
    "name" | "kind" | "unit" | "perDay" | "icon"
>;

export const BLANK_AMOUNT: AmountForm = {
    name: "",
    kind: "count",
    unit: null,
    perDay: "sum",
    icon: null,
};

export const READY_AMOUNTS = {
    sleep: {
        name: "Hours slept",
        kind: "hours",
        unit: null,
        perDay: "average",
        icon: "sleep",
    },
    coffee: {
        name: "Coffee",
        kind: "count",
        unit: null,
        perDay: "sum",
        icon: "coffee",
    },
    energy: {
        name: "Energy",
        kind: "scale",
        unit: null,
        perDay: "average",
        icon: "lightning-bolt",
    },
    pain: {
        name: "Pain",
        kind: "scale",
        unit: null,
        perDay: "average",
        icon: "bandage",
    },
} satisfies Record<string, AmountForm>;

/** An imported name or unit is never cut, so it may stay as long as it is. */
export function amountLimitsFor({ name, unit }: AmountForm) {
    return {
        name: Math.max(24, lengthOf(name)),
        unit: Math.max(12, lengthOf(unit ?? "")),
    };
}

export function amountFormSchema(limits: ReturnType<typeof amountLimitsFor>) {
    return amountSchema
        .pick({ kind: true, perDay: true, icon: true })
        .extend({
            name: z
                .string()
                .overwrite(tidyName)
                .refine(name => !isInvisible(name), "Give the amount a name.")
                .max(
                    limits.name,
                    `A name holds up to ${limits.name} characters.`
                ),
            unit: z.string().overwrite(tidyName).nullable(),
        })
        .overwrite(form => {
            const hasUnit =
                form.kind === "number" && !isInvisible(form.unit ?? "");
            return hasUnit ? form : { ...form, unit: null };
        })
        .refine(({ unit }) => lengthOf(unit ?? "") <= limits.unit, {
            path: ["unit"],
            error: `A unit holds up to ${limits.unit} characters.`,
        });
}

export function isSameAmount(one: AmountForm, other: AmountForm): boolean {
    return (
        amountDescriptor.sameWhen(one) === amountDescriptor.sameWhen(other) &&
        isSameName(one.name, other.name)
    );
}

/** The ready-made amounts that the user does not have yet. */
export function readyToPick(amounts: readonly Amount[]): AmountForm[] {
    return Object.values(READY_AMOUNTS).filter(
        ready => !amounts.some(amount => isSameAmount(amount, ready))
    );
}

/** "Count · adds up" or "kg · averaged". */
export function describeSetUp({ kind, unit, perDay }: AmountForm): string {
    return `${unit ?? KIND_RULES[kind].name} · ${perDay === "sum" ? "adds up" : "averaged"}`;
}
