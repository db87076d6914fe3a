import { useState } from "react";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

/** Each tap moves on a line. A new first line starts the frog afresh. */
export function useFrogTalk(lines: readonly string[]) {
    const [first] = lines;
    const [talk, setTalk] = useState({ first, taps: 0 });
    const taps = talk.first === first ? talk.taps : 0;
    const words: string | undefined = lines[taps % lines.length];
    useAnnounce(taps > 0 ? words : null);

    return { words, next: () => setTalk({ first, taps: taps + 1 }) };
}
