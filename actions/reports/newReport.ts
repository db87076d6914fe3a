import type { Queries } from "../../database/database";
import { stateValue } from "../../database/repositories/storedValue";
import { listReports } from "../../database/repositories/weeklyReports";
import type { LocalDate } from "../../domain/dates/localDate";
import { localDateField } from "../../domain/entities/fields";
import type { Context } from "../context";

const newestSeen = stateValue("reports.newestSeen", localDateField);

/** The Monday of the newest report, until it has been opened or put away. */
export async function findNewReport(db: Queries): Promise<LocalDate | null> {
    const [newest] = await listReports(db, { limit: 1, offset: 0 });
    const seen = await newestSeen.read(db);
    return newest && newest.weekStart > (seen ?? "") ? newest.weekStart : null;
}

export function markReportSeen(
    { db }: Context,
    weekStart: LocalDate
): Promise<void> {
    return db.transaction(async tx => {
        if (weekStart === (await findNewReport(tx)))
            await newestSeen.write(tx, weekStart);
    });
}
