import type { ReactNode } from "react";
import { toLocalDate } from "@/domain/dates/localDate";
import { TodayContext } from "@/hooks/app/contexts";
import { useNow } from "@/hooks/app/useNow";

type Props = { children: ReactNode };

export function TodayProvider({ children }: Props) {
    return (
        <TodayContext value={toLocalDate(useNow())}>{children}</TodayContext>
    );
}
