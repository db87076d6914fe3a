import {
    PLAN_PARTS,
    type PlanPart,
    type SafetyPlanLine,
} from "@/domain/entities/safetyPlanLine";

/** A line as it is shown and typed. */
export type PlanRow = { text: string; phone: string };

export type Plan = Record<PlanPart, PlanRow[]>;

/** How much of the plan was written on one day. It holds none of the words. */
export type PlanDay = Pick<
    SafetyPlanLine,
    "localDate" | "localTime" | "createdAt"
> & {
    lineCount: number;
};

export const BLANK_ROW: PlanRow = { text: "", phone: "" };

/** The same for two lines that say the same in the same part. */
export const wordingOf = (
    line: Pick<SafetyPlanLine, "part" | "text" | "phone">
) => JSON.stringify([line.part, line.text.trim(), line.phone?.trim() ?? ""]);

/** A line that was written on two phones is shown once. */
export function planOf(lines: SafetyPlanLine[]): Plan {
    const distinct = [
        ...new Map(lines.map(line => [wordingOf(line), line])).values(),
    ];
    const rowsIn = (part: PlanPart) =>
        distinct
            .filter(line => line.part === part)
            .map(({ text, phone }) => ({ text, phone: phone ?? "" }));
    return Object.fromEntries(
        PLAN_PARTS.map(part => [part, rowsIn(part)])
    ) as Plan;
}

/** What there is to store: every row with a word or a number in it. */
export function linesOf(plan: Plan) {
    return PLAN_PARTS.flatMap(part =>
        plan[part]
            .map(row => ({
                part,
                text: row.text.trim(),
                phone: row.phone.trim() || null,
            }))
            .filter(({ text, phone }) => text || phone)
            .map((line, position) => ({ ...line, position }))
    );
}

export const isWritten = (plan: Plan) => linesOf(plan).length > 0;
