import { memo } from "react";
import Calm from "@/assets/art/frog-calm.svg";
import Close from "@/assets/art/frog-close.svg";
import Good from "@/assets/art/frog-good.svg";
import Great from "@/assets/art/frog-great.svg";
import Low from "@/assets/art/frog-low.svg";
import Okay from "@/assets/art/frog-okay.svg";
import type { Mood } from "@/domain/entities/moodEntry";

/** "Close" keeps someone company on a hard day. */
export type FrogPose = Mood | "calm" | "close";

type Props = { pose: FrogPose; /** Its width. */ size: number };

export const FROG_ASPECT = 146 / 120;
const POSES = {
    great: Great,
    good: Good,
    okay: Okay,
    low: Low,
    awful: Close,
    close: Close,
    calm: Calm,
};

export const Frog = memo(function Frog({ pose, size }: Props) {
    const Drawing = POSES[pose];
    return (
        <Drawing
            width={size}
            height={size * FROG_ASPECT}
            style={{ flexShrink: 0 }}
            aria-hidden
        />
    );
});
