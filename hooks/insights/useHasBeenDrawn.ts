import { useEffect, useState } from "react";

/** True once a whole frame has passed with this content on screen. */
export function useHasBeenDrawn(content: object | null | undefined): boolean {
    const [drawn, setDrawn] = useState<typeof content>();
    useEffect(() => {
        // The first callback comes before the frame, the second after it.
        let frame = requestAnimationFrame(() => {
            frame = requestAnimationFrame(() => setDrawn(content));
        });
        return () => cancelAnimationFrame(frame);
    }, [content]);
    return Boolean(content) && drawn === content;
}
