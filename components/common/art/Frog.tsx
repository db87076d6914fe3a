import { memo } from "react";
import Awful from "@/assets/art/frog-awful.svg";
import Calm from "@/assets/art/frog-calm.svg";
import Good from "@/assets/art/frog-good.svg";
import Great from "@/assets/art/frog-great.svg";
import Low from "@/assets/art/frog-low.svg";
import Okay from "@/assets/art/frog-okay.svg";
import type { Mood } from "@/domain/entities/moodEntry";

export type FrogPose = Mood | "calm";

type Props = { pose: FrogPose; /** Its width. */ size: number };

export const FROG_ASPECT = 146 / 120;
const POSES = {
    great: Great,
    good: Good,
    okay: Okay,
    low: Low,
    awful: Awful,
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
