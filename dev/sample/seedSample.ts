import { claimCelebration } from "@/actions/streak/claimCelebration";
import type { Database } from "@/database/database";
import { updateSettings } from "@/database/repositories/settings";
import { storeFoldedCopies } from "@/database/textSearch";
import type { LocalDate } from "@/domain/dates/localDate";
import { liveDays } from "./liveDays";
import { createRandom } from "./random";
import { SAMPLE_SIZES, type SampleName } from "./sample";
import { seedCbt } from "./seedCbt";
import { seedCheckIns } from "./seedCheckIns";
import { seedConversations } from "./seedConversations";
import { seedExercises } from "./seedExercises";
import { seedExperiments } from "./seedExperiments";
import { seedGoals } from "./seedGoals";
import { seedHealth } from "./seedHealth";
import { seedJournal } from "./seedJournal";
import { seedPond } from "./seedPond";
import { seedReports } from "./seedReports";
import { seedSafetyPlan } from "./seedSafetyPlan";
import { seedTagGroups } from "./seedTagGroups";
import { seedToolSessions } from "./seedToolSessions";

const SEEDERS = [
    seedCheckIns,
    seedHealth,
    seedConversations,
    seedJournal,
    seedToolSessions,
    seedCbt,
    seedReports,
    seedTagGroups,
    seedExercises,
    seedSafetyPlan,
    seedExperiments,
    seedGoals,
    seedPond,
];
const SEED = 11;

/** Fills a fresh database with sample records that end yesterday. */
export function seedSample(
    db: Database,
    name: SampleName,
    today: LocalDate
): Promise<void> {
    const size = SAMPLE_SIZES[name];
    const days = liveDays(size, today, createRandom(SEED));

    return db.transaction(async tx => {
        for (const [index, seed] of SEEDERS.entries()) {
            await seed(tx, {
                size,
                days,
                today,
                random: createRandom(SEED + index + 1),
            });
        }
        await storeFoldedCopies(tx);
        await claimCelebration(tx, today);
        await updateSettings(tx, { disclaimerAccepted: true });
    });
}
