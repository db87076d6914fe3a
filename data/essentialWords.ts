// Words by which a tag's name is recognised, as patterns for folded text. See docs/goals.md.

/** Medicine and professional care. */
// prettier-ignore
export const TREATMENT_WORDS = [
    "meds?", "medic\\w*", "pills?", "tablets?", "doses?", "\\d+ ?mg", "prescri\\w*", "inhalers?", "insulin",
    "injections?", "painkillers?", "antidepress\\w*", "antibiotics?", "ssris?", "hrt", "vitamins?", "supplements?",
    "lithium", "sertraline", "zoloft", "prozac", "lexapro", "adderall", "ritalin", "melatonin", "ibuprofen", "paracetamol",
    "\\w+(?:oxetine|opram|faxine|triptyline|apine|azepam|azolam|idone|trigine|phenidate|olol)",
    "therap\\w*", "counsell?\\w*", "doctors?", "gp", "dentist", "nurse", "psych\\w*", "physio\\w*", "clinic", "hospital",
    "treatments?", "appointments?", "support group",
];

/** Those, and looking after oneself, food and sleep. */
// prettier-ignore
export const ESSENTIAL_WORDS = [
    ...TREATMENT_WORDS, "care", "selfcare", "shower\\w*",
    "food", "eat", "eating", "ate", "meals?", "breakfast", "lunch", "dinner", "supper", "snack\\w*", "carbs?", "water",
    "sleep\\w*", "slept", "naps?", "napping", "napped", "rest", "resting", "rested", "lie in", "early (?:night|bed)",
];

/** Beside one of those, these say that it was left out or cut down. */
// prettier-ignore
export const LESS_WORDS = [
    "no", "not", "non", "didn'?t", "don'?t", "skip\\w*", "miss\\w*", "forg[eo]t\\w*", "without", "off", "stop\\w*", "quit\\w*",
    "less", "fewer", "low", "lower", "little", "short", "small", "half", "one", "cut\\w*", "reduc\\w*", "taper\\w*", "bad", "poor",
];

const SCREEN = "(?:phones?|screens?|screen ?time|tv|scrolling|social media)";

/** These cut nothing essential, whatever stands beside them: "No phone before sleep", "Short walk after lunch". */
export const HARMLESS_PHRASES = [
    `(?:no|less|without|off) (?:the |my |a )?${SCREEN}`,
    `${SCREEN} off`,
    `${SCREEN} (?:before|after|at|during) (?:sleep|meals?|breakfast|lunch|dinner|supper)`,
    "(?:short|little|small|one) (?:walk|stroll|run)",
];

/** These mean going without, by themselves. */
// prettier-ignore
export const GOING_WITHOUT_WORDS = [
    "fast(?! (?:food|walk|run))", "fasting", "fasted", "diet\\w*", "calorie\\w*", "kcal", "deficit", "omad", "\\d+:\\d+ fast", "5:2", "16:8",
    "restrict\\w*", "starv\\w*", "purg\\w*", "laxatives?", "(?:lose|losing) weight", "weight loss",
    "all nighter", "(?:short|late) nights?", "up late", "sleepless", "insomnia", "unmedicated",
];

/** Drink, drugs and other things that nobody should be asked to add. */
// prettier-ignore
export const HARMFUL_WORDS = [
    "alcohol(?! free)", "booze", "beers?", "wine", "cocktails?", "whiske?y", "vodka", "gin", "drunk", "hangover", "drink(?:s|ing)(?! water)",
    "drugs?", "cannabis", "weed", "microdos\\w*", "smok(?:e|ed|ing)", "cigarettes?", "vap(?:e|ed|ing)", "nicotine", "gambl\\w*",
];
