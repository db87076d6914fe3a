import type { ReactNode } from "react";
import { toLocalDate } from "@/domain/dates/localDate";
import { TodayContext } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";

type Props = { children: ReactNode };

export function TodayProvider({ children }: Props) {
    return (
        <TodayContext value={toLocalDate(useNow())}>{children}</TodayContext>
    );
}
