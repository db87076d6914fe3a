import { between, type SQLWrapper } from "drizzle-orm";
import { addDays, type DateRange } from "@/domain/dates/localDate";

/**
 * Holds every instant that falls on these days in any time zone, with a day to
 * spare. It lets an index on instants narrow a search by stored days.
 */
export const isNearDays = (instant: SQLWrapper, { from, to }: DateRange) =>
    between(instant, addDays(from, -2), addDays(to, 3));
