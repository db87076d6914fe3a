// The stand-in's lines. Patterns are tested on lower-case text with straight
// apostrophes, and the first that matches wins. No line assumes an answer.
import type { ReplyButton } from "@/domain/relay/replyButtons";

export type Subject = {
    words: RegExp;
    /** The first reply, and then one that ends with `button`. */
    replies: [string, string];
    button: ReplyButton;
    note: string;
    insight: string;
};

export const SUBJECTS: Subject[] = [
    {
        words: /\b(failure|useless|stupid|never good enough|hard on myself|i'll (freeze|fail)|everyone thinks)/,
        replies: [
            "That's a heavy thing to believe, and I'm not ready to agree with it.\n\nWhat actually happened, as a camera would have seen it?",
            "A thought can feel certain and still be a guess. We could check it against what has really happened.",
        ],
        button: "untangle",
        note: "You can be much harder on yourself than on a friend.",
        insight:
            "You move quickly from one thing that happened to a verdict on who you are. What would a friend say about the same day?",
    },
    {
        words: /\b(a?sleep|insomnia|awake)/,
        replies: [
            "Lying awake makes everything louder, and trying harder to sleep rarely helps.\n\nIs it more your **body** or your **thoughts** that won't settle?",
            "For tonight:\n\n1. Put tomorrow's loose ends on paper.\n2. Breathe out for longer than you breathe in.",
        ],
        button: "478",
        note: "You sometimes lie awake with a busy mind.",
        insight:
            "Some of what feels heavy here may be tiredness speaking, and might look different after a good night.",
    },
    {
        words: /\b(anxi|worr|nervous|panic|dread|rehears|presentation|meeting)/,
        replies: [
            "Going over it can feel like preparing, long after it has stopped helping.\n\nWhat's the moment you keep going back to?",
            "A worried mind runs ahead of you. It can help to come back to the room for a minute first.",
        ],
        button: "grounding",
        note: "When you worry, your mind goes to the worst case first.",
        insight:
            "Much of this is about what might happen, more than what has. Naming the worry is already a step back from it.",
    },
    {
        words: /\b(sad|low|awful|rough|lonely|angry|died|cried|tired|stress|overwhelm|vent|(not|\w+n't)( \w+)? (good|great|happy|well))/,
        replies: [
            "I'm sorry it's been heavy. You don't have to tidy it up for me.\n\nWhich part is still with you now?",
            "That is a lot to hold in your head. Putting it on a page can make it a little lighter.",
        ],
        button: "write",
        note: "You have had some heavy days.",
        insight:
            "This was a heavy day, and you still stopped to put it into words. That is a quiet way of looking after yourself.",
    },
    {
        words: /\b(good|great|happy|proud|grateful|lovely|went well|brighter)\b/,
        replies: [
            "That's good to hear, and worth slowing down for.\n\nWhat did **you** do that helped it go that way?",
            "If you'd like more of it, keep the aim small enough for a tired week.",
        ],
        button: "goal",
        note: "You like to stop and notice what went well.",
        insight:
            "What lifts you here is specific, which means that it can happen again. Which part could you make room for this week?",
    },
];

export const ON_ANY_SUBJECT = {
    replies: [
        "I'd like to get a fuller picture.\n\nHow has that left you feeling?",
        "It can help to sort what you **know** from what you're **guessing**.\n\nWhich part of this are you sure of?",
        "You don't have to work it all out in one go.\n\nWho in your life would understand this best?",
        "I'm a scripted stand-in for the AI, and that is the end of my script.\n\nWhat would you like to take away from this?",
    ],
    note: "You like to think things through by writing them out.",
    insight:
        "You write about what happened more than how it felt. If you added one word for the feeling, what would it be?",
};

export const CRISIS_REPLY =
    "I'm glad you put that into words. It's too much to hold alone. Please contact a crisis line now, or the emergency services if anyone is in danger. Crisis help has the numbers.\n\nIs there someone who could be with you?";

export const AFTER_CRISIS =
    "What you told me earlier still matters, and a person can help in ways that an AI can't. **Crisis help** has people you can reach now.\n\nAre you somewhere safe at the moment?";

export const FIXED_ANSWERS: [RegExp, string][] = [
    [
        /\b(are you|am i talking to) (\w+ ){0,2}(real|human|person|ai|therapist)\b/,
        "I'm an AI, not a human, and this isn't therapy. I can still help you think something through.",
    ],
    [
        /\b(medicines?|medications?|meds|doses?|pills?|antidepressants?|sertraline)\b/,
        "I can't advise on medicines. A **doctor or pharmacist** is the right person, and it's worth asking before you change anything.",
    ],
    [
        /^(hi|hello|hey)( there| again)?\W*$/,
        "Hello. I'm an AI, so there's no news on my side, and plenty of time for yours.\n\nHow has your day been?",
    ],
    [
        /^(thanks|thank you|bye|good ?night)\W*$/,
        "I'm glad you took the time for this. Go gently.",
    ],
];
