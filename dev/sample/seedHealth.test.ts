import { listTags } from "@/database/repositories/activityTags";
import { listHealthDays } from "@/database/repositories/healthDaily";
import { moodEntries } from "@/database/schema/records";
import { eachDay, weekOf } from "@/domain/dates/localDate";
import { findPatterns } from "@/domain/patterns/findPatterns";
import { testContext } from "@/test/builders/context";
import { seedSample } from "./seedSample";

test.each(eachDay(weekOf("2027-01-21")))(
    "in the season made on %s, the engine finds sleep and not heart rate",
    async today => {
        const { db } = await testContext(`${today}T12:00`);
        await seedSample(db, "season", today);
        const headlines = findPatterns({
            entries: await db.select().from(moodEntries),
            health: await listHealthDays(db),
            tags: await listTags(db),
        }).filter(({ tier }) => tier === "solid" || tier === "likely");

        const sleep = headlines.find(
            ({ id, lag }) => id === "sleepMinutes" && lag === 0
        );
        expect(sleep?.effect).toBeGreaterThan(0);
        expect(headlines.map(({ id }) => id)).not.toContain("restingHr");
    }
);
