import { MINUTES_PER_HOUR } from "@/domain/dates/minutes";
import { scaleInHeading } from "@/domain/import/scale";
import type { Table } from "@/domain/import/table/table";
import {
    amountMeasured,
    groupMarksIn,
    HOURS,
    MINUTES,
    readMeasure,
    unitNamed,
} from "@/domain/import/values/numbers";
import { partOfDayNamed } from "@/domain/import/values/words";
import { commonest } from "@/domain/lists/countEach";
import { capitalise } from "@/domain/text/wording";
import { type Column, inWords } from "./column";
import { profileOf } from "./profile";

const ENDS_IN_RANGE = / \d+ ?(?:-|to) ?\d+$/;
const ENDS_IN_BRACKETS = /^(.+?) ?[([（]([^()[\]]{1,12})[)\]）]$/;

/** Splits "Weight (kg)" into a name and a unit. A range such as "(1-10)" is neither. */
export function nameAndUnitOf(column: Column) {
    const whole = capitalise(inWords(column.name)).replace(ENDS_IN_RANGE, "");
    const [, name, inside = ""] = ENDS_IN_BRACKETS.exec(whole) ?? [];
    if (name && scaleInHeading(inside)) return { name, unit: "" };
    const isUnit =
        !/[\d\s]/.test(inside) && partOfDayNamed(inside) === undefined;
    return name && isUnit
        ? { name, unit: unitNamed(inside) }
        : { name: whole, unit: "" };
}

/** "cup" and "cups" are one unit. */
const isSameUnit = (a: string, b: string) =>
    a.slice(0, 3).toLowerCase() === b.slice(0, 3).toLowerCase();

/**
 * Gives a function that reads a column's cells as one amount, or null for a cell
 * that is not one. `sharesName` is true for "Pain (head)" beside "Pain (back)".
 */
export function amountReader(
    table: Table,
    column: Column,
    sharesName: boolean
) {
    const { heading, values } = profileOf(
        table.rows,
        column.index,
        column.name
    );
    const groupMarks = groupMarksIn(values, table.separator);
    const measures = values.flatMap(
        value => readMeasure(value, groupMarks) ?? []
    );
    const headed = sharesName
        ? { name: capitalise(inWords(column.name)), unit: "" }
        : nameAndUnitOf(column);
    const unit =
        headed.unit ||
        (heading.mentions("hours")
            ? HOURS
            : commonest(measures.flatMap(each => each.unit || []))) ||
        "";
    const top =
        scaleInHeading(column.name)?.best ??
        commonest(measures.map(each => each.top));
    const amount = amountMeasured(headed.name, unit ? { unit } : { top });

    return (cell: string) => {
        const measure = readMeasure(cell, groupMarks);
        if (!measure) return null;
        const { value, unit: written } = measure;
        if (written === MINUTES && unit === HOURS)
            return { amount, value: value / MINUTES_PER_HOUR };
        if (written === HOURS && unit === MINUTES)
            return { amount, value: value * MINUTES_PER_HOUR };
        return !written || isSameUnit(written, unit) ? { amount, value } : null;
    };
}
