/** Every threshold of the method. docs/patterns.md gives what they achieve. */
export const RULES = {
    /** With fewer paired days: "Need more data". */
    minDays: 14,
    /** With a smaller |r|: "No clear link". */
    minR: 0.2,

    /** Days with a tag and days without it, or days on which a number is not its median. */
    minDaysEachWay: 5,
    /** Separate runs of days with a tag. */
    minStretches: 3,
    /** The quick score, r × √days, that a tag without a link needs to be tested. */
    minQuickScore: 1.5,

    /** A day is compared with this many calendar days either side. */
    nearbyDays: 14,
    /** From this many check-in days, each weekday is allowed for, and not only weekends. */
    eachWeekdayFrom: 120,
    /** The share of a number's values that is pulled in at each end. */
    extremeShare: 0.02,
    /** A next-day p-value is multiplied by this. */
    nextDayPenalty: 4,
    /** The share of a next-day slope that must remain with yesterday's mood held fixed. */
    nextDayShare: 0.5,
    /** With less of its slope left among days with any tag, a tag is tested on those too. */
    taggedDaysShare: 0.9,
    /** With less than this left, it may just be the days with tags. */
    taggedDaysCaveatShare: 0.5,

    /** The q-value at which a result passes by itself. */
    likelyQ: 0.01,
    /** The q-value that is enough when `company` separate results reach it. */
    inCompanyQ: 0.05,
    company: 3,
    /** The q-value up to which a result that was shown last time stays. */
    stayQ: 0.1,
    solidQ: 0.001,
    solidDays: 28,
    solidDaysEachWay: 8,

    /** How many of the strongest results may explain another. */
    rivals: 10,
    rivalOverlap: 0.2,
    /** The p-value that a result must keep with its rival held fixed. */
    survivesRivalP: 0.01,
    weekendOverlap: 0.3,
    /** The share of r that weekends must account for to be named. */
    weekendShare: 1 / 3,

    /** In mood points. Noisy effects are pulled towards zero by this. */
    typicalEffect: 0.6,
    /** In mood points. A smaller gap is not told. */
    minGap: 0.1,
    /** The chance that an effect lies outside its range. */
    outsideRange: 0.05,
    /** In check-in days. A longer wait for an early sign to settle is not estimated. */
    longestWait: 730,
    /** In check-in days. After these, a link that is getting nowhere is no longer early. */
    firstMonths: 180,
} as const;
