import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { welcomeVisitor } from "@/actions/pond/welcomeVisitor";
import type { Visitor } from "@/domain/entities/visitor";
import { hasRoomToday, stillToCome } from "@/domain/pond/arrivals";
import { useActionContext } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";
import { whenQuiet } from "@/hooks/records/whenQuiet";
import { useMomentStore } from "@/stores/momentStore";
import { useNextStepStore } from "@/stores/nextStepStore";

/** Long enough for the tabs to be preloaded at launch, and for a milestone to open first. */
const PAUSE_MS = 400;

/** Looks for a visitor each time that Home comes to rest, or its records change, with nothing over it. */
export function useArrivals(
    home: { visitors: readonly Visitor[] } | null,
    isHardMoment: boolean
) {
    const cache = useQueryClient();
    const context = useActionContext();
    const now = useNow();
    const isVisible = useIsVisible();
    const { milestone, soughtHelpAt } = useMomentStore();
    const hasNextStep = useNextStepStore(state => state.checkInId !== null);
    const isOpen =
        home !== null &&
        isVisible &&
        !isHardMoment &&
        !milestone &&
        !hasNextStep &&
        stillToCome(home.visitors).length > 0 &&
        hasRoomToday(home.visitors, now);

    // If it fails, the visitor is still due the next time.
    const look = useEffectEvent(
        () => void welcomeVisitor(context, soughtHelpAt).catch(() => {})
    );
    useEffect(() => {
        if (isOpen) return whenQuiet(cache, () => look(), PAUSE_MS);
    }, [cache, isOpen, home]);
}
