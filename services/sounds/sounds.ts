import type { Tone } from "@/domain/tools/breathing";

export type Sound = Tone | "rain";

export interface Sounds {
    /**
     * Plays a tone once, or the rain without end, and returns what fades it out. If
     * the phone cannot play it, there is only silence.
     */
    play(sound: Sound): () => void;
}
