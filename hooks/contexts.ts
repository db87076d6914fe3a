import {
    type Context as ReactContext,
    createContext,
    use,
    useMemo,
} from "react";
import type { Context } from "@/actions/context";
import type { Database } from "@/database/database";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Services } from "@/services/services";

export const ServicesContext = createContext<Services | null>(null);
export const DatabaseContext = createContext<Database | null>(null);
export const StartOverContext = createContext<(() => Promise<void>) | null>(
    null
);
export const TodayContext = createContext<LocalDate | null>(null);
export const TextScaleContext = createContext(1);
export const HiddenByLockContext = createContext(false);

export function useProvided<Value>(context: ReactContext<Value | null>): Value {
    const value = use(context);
    if (value === null) throw new Error("A provider from app/ is missing");
    return value;
}

export const useServices = () => useProvided(ServicesContext);

export const useDatabase = () => useProvided(DatabaseContext);

/** Erases the database, the reminder and all that screens hold, then opens a fresh install. */
export const useStartOver = () => useProvided(StartOverContext);

/** Changes at midnight, also after a night in the background. */
export const useToday = () => useProvided(TodayContext);

/** The system's text size, up to 2. */
export const useTextScale = () => use(TextScaleContext);

/** True when text is so large that rows should stack. */
export const useIsLargeText = () => useTextScale() > 1.3;

/** True while the lock hides the app. Nothing may be drawn or spoken then. */
export const useIsHiddenByLock = () => use(HiddenByLockContext);

export function useActionContext(): Context<keyof Services> {
    const db = useDatabase();
    const services = useServices();
    return useMemo(() => ({ db, ...services }), [db, services]);
}
