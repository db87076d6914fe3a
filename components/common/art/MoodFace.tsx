import { memo } from "react";
import Awful from "@/assets/art/face-awful.svg";
import Good from "@/assets/art/face-good.svg";
import Great from "@/assets/art/face-great.svg";
import Low from "@/assets/art/face-low.svg";
import Okay from "@/assets/art/face-okay.svg";
import { colors, moodColors } from "@/constants/colors";
import type { Mood } from "@/domain/entities/moodEntry";

type Props = {
    mood: Mood;
    size: number;
    /** For a face that is not chosen. */ grey?: boolean;
};

const FACES = { great: Great, good: Good, okay: Okay, low: Low, awful: Awful };

export const MoodFace = memo(function MoodFace({ mood, size, grey }: Props) {
    const Face = FACES[mood];
    return (
        <Face
            width={size}
            height={size}
            color={grey ? colors.notChosen : moodColors[mood]}
            style={{ flexShrink: 0 }}
            aria-hidden
        />
    );
});
