import { useState } from "react";
import type { Shape } from "@/domain/journal/entryShape";

/**
 * A text as the parts of its shape. It is split again only when it changes from
 * outside, so that words never jump to another field while they are typed.
 */
export function useParts(
    shape: Shape,
    text: string,
    onChange: (text: string) => void
) {
    const [typed, setTyped] = useState(() => shape.split(text));
    const parts = shape.join(typed) === text ? typed : shape.split(text);

    function change(index: number, part: string) {
        const next = parts.map((old, at) => (at === index ? part : old));
        setTyped(next);
        onChange(shape.join(next));
    }
    return [parts, change] as const;
}
