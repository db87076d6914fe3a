import type { FrogPose } from "./Frog";
import type { PROPS } from "./props";
import type { Weather } from "./Sky";

type Prop = keyof typeof PROPS;

/** The frog's pose, the sky, the thing beside the frog, and a smaller one behind it. */
type Scene = [FrogPose, Weather, Prop, Prop?];

/** A scene for each empty or finished state. */
export const SCENES = {
    // Journal
    noEntries: ["good", "moon", "book", "quill"],
    noGratitude: ["good", "dawn", "flowers", "quill"],
    noReflection: ["calm", "crescent", "book", "tea"],
    noGoalEntries: ["good", "dawn", "signpost", "quill"],
    newGoal: ["good", "dawn", "sprout", "can"],
    pausedGoal: ["calm", "crescent", "sprout", "hourglass"],

    // Coach
    noConversations: ["good", "moon", "bubbles", "tea"],
    newChat: ["good", "crescent", "tea", "reeds"],
    newChatAboutRecord: ["calm", "moon", "tea", "letter"],
    coachPaused: ["calm", "cloud", "bubbles", "hourglass"],
    noMemory: ["calm", "crescent", "jar", "quill"],

    // Tools
    noPastTools: ["calm", "moon", "pinwheel", "reeds"],
    breathed: ["calm", "crescent", "pinwheel", "tea"],
    grounded: ["calm", "moon", "stones", "reeds"],
    noThoughts: ["okay", "crescent", "tangle"],
    untangled: ["calm", "moon", "yarn", "tea"],
    noWorries: ["calm", "moon", "jar", "reeds"],
    worryLogged: ["calm", "crescent", "jarOfCloud", "reeds"],
    sessionDone: ["good", "dawn", "flag", "book"],
    sessionDoneQuietly: ["calm", "crescent", "tea", "book"],
    noNights: ["calm", "crescent", "hourglass"],
    noAnswers: ["calm", "cloud", "book"],

    // Insights
    noCheckIns: ["calm", "moon", "telescope", "reeds"],
    quietPeriod: ["calm", "crescent", "reeds"],
    noFeelings: ["calm", "crescent", "hearts"],
    noReports: ["calm", "dawn", "letter", "hourglass"],
    noReport: ["okay", "cloud", "letter"],
    nothingToCompare: ["okay", "cloud", "telescope"],
    beingTested: ["good", "moon", "dice", "sprout"],
    experimentBrighter: ["good", "dawn", "flowers", "dice"],
    experimentEnded: ["calm", "moon", "book", "dice"],
    noExperiment: ["calm", "crescent", "dice", "hourglass"],

    // Searches
    noRecordFound: ["okay", "crescent", "magnifier", "book"],
    noConversationFound: ["okay", "moon", "magnifier", "bubbles"],
    noPatternFound: ["okay", "cloud", "magnifier", "stones"],
    noTagFound: ["okay", "moon", "magnifier", "tag"],

    // Elsewhere
    imported: ["good", "dawn", "boat", "book"],
    recoveryCodeReady: ["great", "dawn", "key"],
    deleted: ["calm", "crescent", "boat", "reeds"],
    failed: ["calm", "cloud", "umbrella", "reeds"],
    limitReached: ["calm", "moon", "tea", "hourglass"],
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;
