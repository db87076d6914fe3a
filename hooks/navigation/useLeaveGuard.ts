import {
    type NavigationAction,
    useNavigation,
    usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

/**
 * Holds back any way of leaving a screen that has unsaved changes, so that it can
 * ask first. While `isSaving`, the question waits to see whether it is needed.
 */
export function useLeaveGuard(hasChanges: boolean, isSaving = false) {
    const navigation = useNavigation();
    const [held, setHeld] = useState<NavigationAction | null>(null);
    const isLifted = useRef(false);

    usePreventRemove(hasChanges, ({ data }) => {
        if (isLifted.current) navigation.dispatch(data.action);
        else setHeld(data.action);
    });

    useEffect(() => {
        if (held && !hasChanges) navigation.dispatch(held);
    }, [hasChanges, held, navigation]);

    return {
        isAsking: held !== null && hasChanges && !isSaving,
        stay: () => setHeld(null),
        leave() {
            setHeld(null);
            if (held) navigation.dispatch(held);
        },
        /** Lets the user leave without a question, once the changes are saved. */
        lift() {
            isLifted.current = true;
        },
    };
}
