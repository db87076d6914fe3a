/** Every threshold of the method. docs/patterns.md gives what they achieve. */
export const RULES = {
    /** With fewer paired days: "Need more data". */
    minDays: 14,
    /** With a smaller |r|: "No clear link". */
    minR: 0.2,

    /** Links are tested on only this many of the latest check-in days. */
    recentDays: 730,
    /** Days with a tag, and days without it. */
    minDaysEachWay: 5,
    /** Separate runs of days with a tag. */
    minStretches: 3,

    /** A day is compared with this many calendar days either side. */
    nearbyDays: 14,
    /** A next-day p-value is multiplied by this. */
    nextDayPenalty: 4,

    /** The q-value at which a link becomes a headline. */
    likelyQ: 0.01,
    /** The q-value up to which a headline stays one. */
    stayQ: 0.1,
    solidQ: 0.001,
    solidDays: 28,
    solidDaysEachWay: 8,

    /** How many of the strongest links may explain another. */
    rivals: 5,
    rivalOverlap: 0.2,
    /** The p-value that a link must keep with its rival held fixed. */
    survivesRivalP: 0.01,
    weekendOverlap: 0.3,
    /** The share of r that weekends must account for to be named. */
    weekendShare: 1 / 3,
    /** The share of the slope that must remain among days with any tag. */
    taggedDaysShare: 0.8,

    /** In mood points. Noisy effects are pulled towards zero by this. */
    typicalEffect: 0.6,
    /** The chance that an effect lies outside its range. */
    outsideRange: 0.05,
} as const;
