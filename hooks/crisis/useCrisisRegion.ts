import { use } from "react";
import { chosenRegion } from "@/database/repositories/crisisState";
import { DatabaseContext, useServices } from "@/hooks/contexts";
import { useMomentStore } from "@/stores/momentStore";

/**
 * The country whose numbers the crisis card shows. The user's choice was read
 * at launch, so the card's first frame is right and waits for nothing.
 */
export function useCrisisRegion() {
    const { locale } = useServices();
    // The card also opens when the database does not.
    const db = use(DatabaseContext);
    const chosen = useMomentStore(state => state.crisisRegion);

    return {
        regionCode: chosen ?? locale.region(),
        chooseRegion(code: string) {
            useMomentStore.setState({ crisisRegion: code });
            if (db) chosenRegion.write(db, code).catch(() => {});
        },
    };
}
