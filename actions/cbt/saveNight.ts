import type { Queries } from "../../database/database";
import { putProgress } from "../../database/repositories/cbtProgress";
import { ongoingRecord } from "../../domain/cbt/ongoingRecord";
import {
    type DiaryNight,
    nightIdOf,
    SLEEP_DIARY,
} from "../../domain/cbt/sleep/night";
import type { Clock } from "../../services/clock/clock";

/** A morning has one night: saving it again replaces it. */
export function saveNight(
    { db, clock }: { db: Queries; clock: Clock },
    { morning, night }: DiaryNight
): Promise<void> {
    const fields = { ...SLEEP_DIARY, id: nightIdOf(morning), answers: night };
    return putProgress(db, ongoingRecord(fields, clock.now(), morning));
}
