import { useRef, useState } from "react";
import type { Context } from "@/actions/context";
import { latestWins } from "@/domain/work/latestWins";
import { useActionContext } from "@/hooks/contexts";

/** State that is written to the database on every change. */
export function useAutosaved<Value>(
    initial: Value,
    save: (context: Context<"clock">, value: Value) => Promise<void>
) {
    const context = useActionContext();
    const [value, setValue] = useState(initial);
    const [isUnsaved, setIsUnsaved] = useState(false);
    const [write] = useState(() =>
        latestWins((next: Value) => save(context, next))
    );

    const latest = useRef(initial);

    function change(update: (value: Value) => Value) {
        const next = update(latest.current);
        latest.current = next;
        setValue(next);
        void write(next).then(isSaved => setIsUnsaved(!isSaved));
    }

    return { value, change, isUnsaved, retry: () => change(same => same) };
}
