import { useEffect, useState } from "react";
import { z } from "zod";
import { stateValue } from "@/database/repositories/storedValue";
import { useActionContext } from "@/hooks/contexts";
import { useStateValue } from "@/hooks/records/useStateValue";
import { useMomentStore } from "@/stores/momentStore";

const chosenRegion = stateValue("crisisRegion", z.string());

/** Whose numbers the crisis card shows. It waits for nothing, and works when the database does not. */
export function useCrisisRegion() {
    const { db, clock, locale } = useActionContext();
    const stored = useStateValue(chosenRegion).data;
    const [justChosen, setJustChosen] = useState<string | null>(null);

    useEffect(
        () =>
            useMomentStore.setState({
                soughtHelpAt: clock.now(),
                milestone: null,
            }),
        [clock]
    );

    return {
        regionCode: justChosen ?? stored ?? locale.region(),
        onChooseRegion(code: string) {
            setJustChosen(code);
            chosenRegion.write(db, code).catch(() => {});
        },
    };
}
