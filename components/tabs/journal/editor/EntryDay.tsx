import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { DatePicker } from "@/components/common/calendar/DatePicker";
import { TitleButton } from "@/components/common/header/TitleButton";
import { Sheet } from "@/components/common/overlay/Sheet";
import { formatDate } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import type { JournalForm } from "@/domain/journal/journalForm";
import { useToday } from "@/hooks/contexts";

type Props = { control: Control<JournalForm>; saved: JournalEntry | null };

/** The editor's title is the entry's day, and a tap changes it. */
export function EntryDay({ control, saved }: Props) {
    const today = useToday();
    const [isChoosing, setIsChoosing] = useState(false);
    const { field } = useController({ control, name: "movedTo" });
    const usualDay = saved?.localDate ?? today;
    const day = field.value ?? usualDay;

    function choose(date: LocalDate) {
        field.onChange(date === usualDay ? null : date);
        setIsChoosing(false);
    }

    return (
        <>
            <TitleButton
                heading={saved ? "Edit entry" : "New entry"}
                title={day === today ? "Today" : formatDate(day, "medium")}
                action="Change the day"
                onPress={() => setIsChoosing(true)}
            />
            {isChoosing && (
                <Sheet
                    title="Which day is it about?"
                    onClose={() => setIsChoosing(false)}
                >
                    <DatePicker value={day} onChange={choose} />
                </Sheet>
            )}
        </>
    );
}
