import {
    type NavigationAction,
    useNavigation,
    usePreventRemove,
} from "@react-navigation/native";
import { useRef, useState } from "react";

/** Holds back any way of leaving a screen that has unsaved changes, so that it can ask first. */
export function useLeaveGuard(hasChanges: boolean) {
    const navigation = useNavigation();
    const [held, setHeld] = useState<NavigationAction | null>(null);
    const isLifted = useRef(false);

    usePreventRemove(hasChanges, ({ data }) => {
        if (isLifted.current) navigation.dispatch(data.action);
        else setHeld(data.action);
    });

    return {
        isAsking: held !== null,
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
