import { useEffect } from "react";
import { touchesAny } from "@/database/changes";
import { SEARCHED, storeFoldedCopies } from "@/database/textSearch";
import { useDatabase } from "@/hooks/contexts";

/** Long enough for the screen that follows a launch or a save to be drawn first. */
const DELAY_MS = 2000;

const TABLES = Object.values(SEARCHED).map(({ table }) => table);

/** Stores folded copies of new text, shortly after launch and after each write. */
export function useSearchUpkeep() {
    const db = useDatabase();
    useEffect(() => {
        // If this fails, searches are still right, only slower.
        const store = () => void storeFoldedCopies(db).catch(() => {});
        let timer = setTimeout(store, DELAY_MS);
        const stopWatching = db.onChange(written => {
            if (!touchesAny(written, TABLES)) return;
            clearTimeout(timer);
            timer = setTimeout(store, DELAY_MS);
        });
        return () => {
            stopWatching();
            clearTimeout(timer);
        };
    }, [db]);
}
