/** What each rhythm needs. docs/insights.md gives the reasons and the measured rates. */
export const RHYTHM_RULES = {
    /** The least difference worth telling, in mood points. */
    minGap: 0.1,
    maxP: 0.01,
    /** For weekends and for evenings. */
    minWeeks: 8,
    evening: {
        morningHours: { from: 5, until: 12 },
        eveningHours: { from: 17, until: 24 },
        minDaysWithBoth: 14,
    },
    season: { minDays: 30, minYears: 2, minFreedom: 4, minAgreement: 0.8 },
    /** `minT` is about twice the textbook bar, because a good month tends to follow a good month. */
    year: { minDaysInMonth: 8, minMonths: 10, minT: 4.5, minGap: 0.2 },
} as const;
