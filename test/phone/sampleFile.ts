import { openDatabase } from "@/database/openDatabase";
import { seedSample } from "@/dev/sample/seedSample";
import { toLocalDate } from "@/domain/dates/localDate";
import { systemClock } from "@/services/clock/clock";
import { nodeDatabaseFile } from "@/test/fakes/nodeDatabaseFile";

/** A database that opens on the four-month sample. */
export const sampleFile = {
    async open() {
        const connection = await nodeDatabaseFile().open();
        const db = await openDatabase(
            { open: async () => connection },
            systemClock
        );
        await seedSample(db, "season", toLocalDate(systemClock.now()));
        return connection;
    },
    async keepSpareKey() {},
};
