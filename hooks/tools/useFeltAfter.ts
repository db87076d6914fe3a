import { useState } from "react";
import { setFeltAfter } from "@/database/repositories/toolSessions";
import type { FeltAfter } from "@/domain/entities/toolSession";
import { useDatabase, useServices } from "@/hooks/contexts";

/**
 * The answer shows at once, so "Worse" brings help even if it cannot be stored.
 * Every tap is written, in order, which `useAction` would not do.
 */
export function useFeltAfter(sessionId: string) {
    const db = useDatabase();
    const { haptics } = useServices();
    const [felt, setFelt] = useState<FeltAfter | null>(null);
    const [hasFailed, setHasFailed] = useState(false);
    return {
        felt,
        problem: hasFailed
            ? "Your answer couldn't be saved. Tap it to try again."
            : null,
        choose(answer: FeltAfter) {
            haptics.tick();
            setFelt(answer);
            setFeltAfter(db, sessionId, answer).then(
                () => setHasFailed(false),
                () => setHasFailed(true)
            );
        },
    };
}
