import type { Database } from "@/database/database";
import type { Services } from "@/services/services";

/** An action's first argument: the database and the services that it names. */
export type Context<Needs extends keyof Services = never> = {
    db: Database;
} & Pick<Services, Needs>;
