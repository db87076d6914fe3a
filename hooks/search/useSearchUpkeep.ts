import { useEffect } from "react";
import { SEARCHED, storeFoldedCopies } from "@/database/textSearch";
import { useDatabase } from "@/hooks/contexts";
import { afterWrites } from "@/hooks/records/afterWrites";

/** Long enough for the screen that follows a launch or a save to be drawn first. */
const DELAY_MS = 2000;

const TABLES = Object.values(SEARCHED).map(({ table }) => table);

/** Stores folded copies of new text, shortly after launch and after each write. */
export function useSearchUpkeep() {
    const db = useDatabase();
    useEffect(() => {
        // If this fails, searches are still right, only slower.
        const store = () => void storeFoldedCopies(db).catch(() => {});
        return afterWrites(db, TABLES, DELAY_MS, store);
    }, [db]);
}
