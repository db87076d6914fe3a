import { formatDate } from "@/domain/dates/format";
import { daysBetween, type LocalDate } from "@/domain/dates/localDate";

const MOST_DAYS_COUNTED = 60;

export function describeLastBackup(
    day: LocalDate | null,
    today: LocalDate
): string {
    if (day === null) return "No backup yet";
    const daysAgo = daysBetween(day, today);
    if (daysAgo <= 0) return "Last made today";
    if (daysAgo === 1) return "Last made yesterday";
    return daysAgo <= MOST_DAYS_COUNTED
        ? `Last made ${daysAgo} days ago`
        : `Last made on ${formatDate(day, "medium")}`;
}
