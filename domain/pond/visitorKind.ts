export const PLACES = ["pad", "water", "bank", "air"] as const;
export type Place = (typeof PLACES)[number];

/** The ways of looking after yourself that visitors come for. None depends on mood, the coach or Pro. */
export type Deed =
    | "checkInDays"
    | "daysSinceFirst"
    | "returns"
    | "feelings"
    | "entries"
    | "breathingSeconds"
    | "groundings"
    | "tools"
    | "thoughts"
    | "cbtSessions"
    | "goalWeeks";

export type DeedCounts = Partial<Record<Deed, number>>;

export type VisitorKind = {
    name: string;
    /** Follows its name: "sailed in". */
    arrival: string;
    place: Place;
    /** Reaching any one of these brings it. */
    needs: DeedCounts;
    /** Why it came. */
    reason: string;
    /** What would bring it. */
    hint: string;
    line: string;
};
