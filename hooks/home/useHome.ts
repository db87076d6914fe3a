import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import {
    HOME_SOURCES,
    readHome,
    KEYSTROKE_TABLES,
} from "@/actions/home/readHome";
import { touchesAny } from "@/database/changes";
import type { Queries } from "@/database/database";
import type { LocalDate } from "@/domain/dates/localDate";
import { chooseSuggestion } from "@/domain/home/chooseSuggestion";
import { morningAfterWords } from "@/domain/home/morningAfter";
import { isHardMoment } from "@/domain/mood/hardMoment";
import { useDatabase, useToday } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useAccess } from "@/hooks/pro/useAccess";
import { renewReads } from "@/hooks/records/recordCache";
import { useRecords } from "@/hooks/records/useRecords";
import { useMomentStore } from "@/stores/momentStore";

const HOME_KEY = "home";

export const homeRead = (today: LocalDate) => ({
    key: [HOME_KEY, today],
    from: HOME_SOURCES,
    keepPrevious: true,
    read: (db: Queries) => readHome(db, today),
});

/**
 * Home stays mounted under every editor, and must not be read again for each
 * keystroke. It catches up with typing once the tabs are in front again.
 */
function useCatchUpAfterTyping() {
    const cache = useQueryClient();
    const db = useDatabase();
    const navigation = useNavigation();

    useEffect(() => {
        const tabs = navigation.getParent();
        let isBehind = false;
        function catchUp() {
            if (!isBehind || !tabs?.isFocused()) return;
            isBehind = false;
            renewReads(cache, { queryKey: [HOME_KEY] });
        }
        const stopWatchingFocus = tabs?.addListener("focus", catchUp);
        const stopWatchingWrites = db.onChange(written => {
            // A save has Home read again anyway, and that read includes the typing.
            if (touchesAny(written, HOME_SOURCES)) isBehind = false;
            else if (touchesAny(written, KEYSTROKE_TABLES)) isBehind = true;
            catchUp();
        });
        return () => {
            stopWatchingFocus?.();
            stopWatchingWrites();
        };
    }, [cache, db, navigation]);
}

/** Home's records, and what it suggests at this moment. */
export function useHome() {
    const today = useToday();
    const now = useNow();
    const canOpenReports = useAccess().can("reports");
    const soughtHelpAt = useMomentStore(state => state.soughtHelpAt);
    const { data, isError, isPending, refetch } = useRecords(homeRead(today));
    useCatchUpAfterTyping();

    const status = { isError, isPending, refetch };
    // If the read failed, this could be a hard moment, so Home treats it as one and
    // puts help first.
    if (!data || isError)
        return {
            ...status,
            data: null,
            suggestion: null,
            morningAfter: null,
            isHardMoment: isError,
        };

    const isHard = isHardMoment({ latest: data.latest, soughtHelpAt }, now);
    return {
        ...status,
        data,
        isHardMoment: isHard,
        morningAfter: morningAfterWords(data.latest, now),
        suggestion: chooseSuggestion({
            ...data,
            now,
            canOpenReports,
            isHardMoment: isHard,
        }),
    };
}
