import type { Context } from "@/actions/context";
import {
    deleteProgress,
    putProgress,
} from "@/database/repositories/cbtProgress";
import { ongoingRecord } from "@/domain/cbt/ongoingRecord";
import {
    type DiaryNight,
    isBlankNight,
    nightIdOf,
    SLEEP_DIARY,
} from "@/domain/cbt/sleep/night";

/** A morning has one night: saving it again replaces it, and a blank one removes it. */
export function saveNight(
    { db, clock }: Context<"clock">,
    { morning, night }: DiaryNight
): Promise<void> {
    const fields = { ...SLEEP_DIARY, id: nightIdOf(morning), answers: night };
    if (isBlankNight(night)) return deleteProgress(db, fields.id);
    return putProgress(db, ongoingRecord(fields, clock.now(), morning));
}
