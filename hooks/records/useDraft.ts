import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Context } from "@/actions/context";
import type { StoredValue } from "@/database/repositories/storedValue";
import { latestWins } from "@/domain/work/latestWins";
import { useActionContext } from "@/hooks/contexts";
import { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";
import { toast } from "@/hooks/toast/toast";

/** The part of a react-hook-form that reports its changes. */
type Form<Value> = {
    subscribe(options: {
        formState: { values: true };
        callback(change: { values: Value; name?: string }): void;
    }): () => void;
};

type Options<Value> = {
    /** A `draftValue`, or the action that stores a record which is saved as it goes. */
    keepIn:
        | StoredValue<Value>
        | ((context: Context<"clock">, value: Value) => Promise<void>);
    /** What the editor starts with. */
    initial: Value;
    /** `initial` is a draft that was waiting. */
    isResumed?: boolean;
    /** False for a value with nothing to lose, whose draft is then removed. */
    isChanged?(value: Value): boolean;
    /** The form that holds the value. Without one, use `value` and `change`. */
    form?: Form<Value>;
    /** Asks before leaving with changes, even when the draft has been written. */
    alwaysAsks?: boolean;
};

/** Keeps an editor's unsaved work, by the rules in docs/drafts.md. */
export function useDraft<Value>({
    keepIn,
    initial,
    isResumed = false,
    isChanged = () => true,
    form,
    alwaysAsks = false,
}: Options<Value>) {
    const context = useActionContext();
    const latest = useRef(initial);
    const [value, setValue] = useState(initial);
    const [hasChanges, setHasChanges] = useState(
        () => isResumed && isChanged(initial)
    );
    const [hasFailed, setHasFailed] = useState(false);
    const [isRetrying, setIsRetrying] = useState(false);
    const [queue] = useState(() =>
        latestWins((write: () => Promise<void>) => write())
    );
    const guard = useLeaveGuard(
        hasChanges && (hasFailed || alwaysAsks),
        isRetrying
    );
    const isClosed = useRef(false);
    useEffect(() => {
        isClosed.current = false;
        return () => void (isClosed.current = true);
    }, []);

    async function store(draft: Value | null) {
        if (hasFailed) setIsRetrying(true);
        const isStored = await queue(async () => {
            if (typeof keepIn === "function") {
                if (draft !== null) await keepIn(context, draft);
            } else if (draft === null) await keepIn.clear(context.db);
            else await keepIn.write(context.db, draft);
        });
        setHasFailed(!isStored);
        setIsRetrying(false);
        // The editor was left while this write was under way, so nothing asked first.
        if (!isStored && isClosed.current && draft !== null)
            toast("Your last change couldn't be saved.", {
                tone: "problem",
                action: {
                    label: "Try again",
                    onPress: () => void store(draft),
                },
            });
    }

    function keep(next: Value) {
        const isWorthKeeping = isChanged(next);
        latest.current = next;
        setHasChanges(isWorthKeeping);
        void store(isWorthKeeping ? next : null);
    }

    // A form's changes set no `value`, so a keystroke redraws only its own field.
    const subscribe = form?.subscribe;
    const onFormChange = useEffectEvent(keep);
    useEffect(
        () =>
            subscribe?.({
                formState: { values: true },
                callback: ({ values, name }) => name && onFormChange(values),
            }),
        [subscribe]
    );

    return {
        value,
        hasChanges,
        /** The latest change is on screen but could not be written. */
        hasFailed,
        /** For `LeaveUnsavedDialog`. */
        guard,
        change(update: (latest: Value) => Value) {
            keep(update(latest.current));
            setValue(latest.current);
        },
        /** Like `change`, for a value that the caller holds. It sets no `value`. */
        keep,
        retry: () => keep(latest.current),
        /**
         * Call it once the work has been saved, sent or deleted. It removes the
         * draft, after any keystroke that is still on its way to the database.
         */
        finish() {
            void store(null);
            guard.lift();
        },
    };
}
