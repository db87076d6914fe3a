import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import {
    markSuggestionAnswered,
    markSuggestionShown,
} from "@/database/repositories/pastSuggestions";
import { answeredByOpening } from "@/domain/home/chooseSuggestion";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Suggestion } from "@/domain/home/suggestion";
import { useAction } from "@/hooks/actions/useAction";
import { useDatabase } from "@/hooks/contexts";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";

/** If one of these notes cannot be written, the suggestion only comes again, so nothing is said. */
const ignoreFailure = () => {};

/** Remembers that this kind of suggestion was seen on `day`. */
export function useNoteShown(kind: Suggestion["kind"], day: LocalDate) {
    const db = useDatabase();
    const isVisible = useIsVisible();
    useEffect(() => {
        if (isVisible) markSuggestionShown(db, kind, day).catch(ignoreFailure);
    }, [day, db, isVisible, kind]);
}

/** Opens or dismisses the suggestion that was chosen on `day`. */
export function useSuggestionAnswers(suggestion: Suggestion, day: LocalDate) {
    const { kind, occasion, opens } = suggestion;
    const navigation = useNavigation();
    const db = useDatabase();
    const dismissing = useAction(() =>
        markSuggestionAnswered(db, kind, occasion)
    );

    function open() {
        const [route, params] = opens;
        navigation.dispatch(CommonActions.navigate(route, params));
        const answered = answeredByOpening(suggestion, day);
        if (answered)
            markSuggestionAnswered(db, kind, answered).catch(ignoreFailure);
    }

    return { open, dismiss: () => dismissing.run() };
}
