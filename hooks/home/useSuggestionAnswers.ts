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

/** Opens or dismisses the suggestion that was chosen on `day`, and remembers that a monthly one was seen. */
export function useSuggestionAnswers(suggestion: Suggestion, day: LocalDate) {
    const { kind, occasion, isMonthly, opens } = suggestion;
    const navigation = useNavigation();
    const db = useDatabase();
    const isVisible = useIsVisible();
    const dismissing = useAction(() =>
        markSuggestionAnswered(db, kind, occasion)
    );

    useEffect(() => {
        if (isMonthly && isVisible)
            markSuggestionShown(db, kind, day).catch(ignoreFailure);
    }, [day, db, isMonthly, isVisible, kind]);

    function open() {
        const [route, params] = opens;
        navigation.dispatch(CommonActions.navigate(route, params));
        const answered = answeredByOpening(suggestion, day);
        if (answered)
            markSuggestionAnswered(db, kind, answered).catch(ignoreFailure);
    }

    return { open, dismiss: () => dismissing.run() };
}
