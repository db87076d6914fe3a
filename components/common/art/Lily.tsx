import { memo } from "react";
import Closed from "@/assets/art/lily-closed.svg";
import Open from "@/assets/art/lily.svg";

type Props = {
    /** Its width. */ size: number;
    /** A milestone still to come. */ closed?: boolean;
};

export const LILY_ASPECT = 52 / 72;

export const Lily = memo(function Lily({ size, closed }: Props) {
    const Drawing = closed ? Closed : Open;
    return (
        <Drawing
            width={size}
            height={size * LILY_ASPECT}
            style={{ flexShrink: 0 }}
            aria-hidden
        />
    );
});
