import type { LocalDate } from "../../domain/dates/localDate";
import type { Mood } from "../../domain/entities/moodEntry";

export type HomeRoutes = {
    CheckIn: { mood?: Mood; date?: LocalDate } | undefined;
    EditCheckIn: { id: string };
    History: { date?: LocalDate } | undefined;
    CheckInSearch: { tagId?: string } | undefined;
    Crisis: { isUrgent?: boolean } | undefined;
    Settings: undefined;
    Tags: undefined;
};
