import { sizes, spacing } from "@/constants/layout";
import { useIsNarrow } from "./useIsNarrow";

const EDGE_TO_EDGE = {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: (sizes.smallPhone - 7 * sizes.touch) / 2,
};

/** A style for a card with seven days to tap in a row. On a small phone they need the whole width. */
export const useRoomForWeek = () => useIsNarrow() && EDGE_TO_EDGE;
