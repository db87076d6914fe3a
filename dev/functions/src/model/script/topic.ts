/**
 * What the stand-in says about one thing. It cannot understand an answer, so
 * no line assumes one. `{them}` is the last person or pet that was mentioned.
 */
export type Topic = {
    /** Tested on lower-case text with straight apostrophes. */
    words: RegExp;
    /** Used in order. */
    replies: string[];
    /** Given when the replies run out, or when advice is asked for. */
    step: string;
    note: string;
    insight: string;
};

export const ANY_TOPIC: Omit<Topic, "words"> = {
    replies: [
        "I'd like to get a fuller picture.\n\nHow has that left you feeling?",
        "Let's stay with that for a moment.\n\nWhich part of it matters most to you?",
        "It can help to sort what you **know** from what you're **guessing**.\n\nWhich part of this are you sure of?",
        "Some of this may be in your hands, and some not.\n\nWhich part is yours to decide?",
        "You don't have to work it all out in one go.\n\nWho in your life would understand this best?",
        "Try looking back on this from a month ahead.\n\nWhat would you be glad you had done?",
        "We've covered some ground.\n\nWhat would you like to take away from this?",
    ],
    step: "When the way forward isn't clear, make it smaller:\n\n1. Write the problem in one sentence.\n2. Underline the part that is up to you.\n3. Give that part ten minutes.\n\nWhat would your sentence be?",
    note: "You like to think things through by writing them out.",
    insight:
        "You write about what happened more than how it felt. If you added one word for the feeling, what would it be?",
};
