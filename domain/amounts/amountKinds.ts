import { type Amount, SCALE_TOP } from "@/domain/entities/amount";
import { formatCount } from "@/domain/text/wording";

type KindRules = {
    name: string;
    min: number;
    max: number;
    isWhole: boolean;
    /** How a new amount of this kind treats several check-ins in a day. */
    perDay: Amount["perDay"];
};

const LARGEST = 9_999_999;

export const KIND_RULES: Record<Amount["kind"], KindRules> = {
    count: {
        name: "Count",
        min: 0,
        max: LARGEST,
        isWhole: true,
        perDay: "sum",
    },
    hours: { name: "Hours", min: 0, max: 24, isWhole: false, perDay: "sum" },
    scale: {
        name: `0 to ${SCALE_TOP}`,
        min: 0,
        max: SCALE_TOP,
        isWhole: false,
        perDay: "average",
    },
    number: {
        name: "Number",
        min: -LARGEST,
        max: LARGEST,
        isWhole: false,
        perDay: "average",
    },
};

/** The most digits that can be typed after the decimal point. */
export const MOST_DECIMALS = 3;

export function toMostDecimals(value: number): number {
    return Number(value.toFixed(MOST_DECIMALS));
}

export function fitsKind(kind: Amount["kind"], value: number): boolean {
    const { min, max, isWhole } = KIND_RULES[kind];
    return (
        value >= min && value <= max && (!isWhole || Number.isInteger(value))
    );
}

/** "a number from 0 to 24". */
export function describeRange(kind: Amount["kind"]): string {
    const { min, max, isWhole } = KIND_RULES[kind];
    return `a ${isWhole ? "whole number" : "number"} from ${formatCount(min)} to ${formatCount(max)}`;
}
