import type { Context } from "@/actions/context";
import { readWithFreshReports } from "@/actions/reports/refreshWeeklyReports";
import { countRecords } from "@/database/repositories/exportSelection";
import type { DateRange } from "@/domain/dates/localDate";
import type { RecordCounts } from "@/domain/export/scope";

/** How many records of each type an export of these dates would hold. */
export function countExport(
    context: Context<"clock">,
    range: DateRange | null
): Promise<RecordCounts> {
    return readWithFreshReports(context, tx => countRecords(tx, range));
}
