import type { Topic } from "./topic";

export const SOMEONE =
    /\bmy ((best )?(mum|mom|mother|dad|father|parents|sister|brother|gran\w*|nan|aunt|uncle|family|partner|wife|husband|(boy|girl)?friends?|(flat|room|house)mate|son|daughter|kids?|children|baby|toddler|boss|manager|colleague|dog|cat)(-in-law)?)\b/;

/** For a message that names no subject. The first that matches wins. */
export const FEELINGS = {
    worry: {
        words: /\b(anxi|(?<!no )worr|stop thinking|keep (thinking|replaying)|nervous|panic|dread|scared|afraid|terrified|overthink|racing|on edge)/,
        replies: [
            "Worry can make a maybe feel like a fact.\n\nIf you had to put the fear in one sentence, what would it be?",
            "A worried mind goes straight to the worst case.\n\nWhat would the **most likely** case look like?",
        ],
        step: "Start with your body: a minute of **box breathing**, under Tools. Then write the worry down, with a time to come back to it.\n\nIs there one part that you can act on today?",
        note: "When you worry, your mind goes to the worst case first.",
        insight:
            "Much of this is about what might happen, more than what has. Naming the worry so clearly is already a step back from it.",
    },
    strain: {
        words: /\b(overwhelm|(too|a bit) much|so much to do|stress|pressure|burn(t|ed)? ?out|exhaust|drained|tired|no energy|can't (cope|do this))/,
        replies: [
            "It sounds as though you're running on very little.\n\nWhat is taking the most out of you?",
            "When everything feels urgent, rest is the first thing to go.\n\nWhat could you drop, delay or hand to someone else this week?",
        ],
        step: "Empty it all on to paper, circle **one** thing, and let the rest wait its turn.\n\nWhich one would bring the most relief?",
        note: "You tend to take on a lot at once.",
        insight:
            "There is a lot of doing here and very little rest. You may need less on the list, more than a better way through it.",
    },
    anger: {
        words: /\b(angry|anger|furious|annoy|frustrat|irritat|mad\b|unfair|fed up|sick of|resent|pissed)/,
        replies: [
            "That sounds maddening. Anger often stands guard over something that matters.\n\nWhat was the last straw?",
            "There is often another feeling underneath, such as hurt or tiredness.\n\nWhat did you need that you didn't get?",
        ],
        step: "Let your body come down before you act: a brisk walk, or write the message and **don't send it**.\n\nWhat do you want to be different afterwards?",
        note: "Frustration can build up in you.",
        insight:
            "The anger here seems to mark a line that was crossed. What was it protecting?",
    },
    guilt: {
        words: /\b(guilt|ashamed|shame|embarrass|regret|my fault|mistake|(messed|screwed) up|let \w+ down|apologi)/,
        replies: [
            "That's an uncomfortable one to sit with. It also shows that you care how you affect people.\n\nWhich moment do you keep replaying?",
            "You're judging it with what you know **now**.\n\nWhat did you know at the time?",
        ],
        step: "If something can be put right, do it once and simply. After that, replaying it helps nobody.\n\nIs there anything to put right?",
        note: "You tend to replay things that you regret.",
        insight:
            "The regret here points to a standard that you care about. What would making peace with it look like?",
    },
    lowMood: {
        words: /\b(sad|low|(?<!(calm|slow|wind|sat|sit|lie|it) )down|(feel|feeling|felt|bit) (flat|off|lost)|empty|numb|cry|cried|crying|awful|terrible|horrible|miserable|depress\w+|unhappy|upset|hurt|hopeless|pointless|meh|rubbish|crap|shit|sucks|bad|worse|worst|rough|(hard|long|tough) (day|week|time))\b/,
        replies: [
            "I'm sorry it's been heavy. You don't have to tidy it up for me.\n\nWhat has today been like?",
            "No wonder that has worn you down.\n\nWhich part is still with you now?",
            "A low mood hides whatever doesn't match it.\n\nWas there any moment that was a little less heavy?",
        ],
        step: "Keep it small: some daylight, something to eat, or a message to someone easy. If this has lasted for weeks, please tell a doctor too.\n\nWhat could you manage in the next ten minutes?",
        note: "You have had some low days.",
        insight:
            "This was a heavy day, and you still stopped to put it into words. That is a quiet way of looking after yourself.",
    },
    friction: {
        words: /\b(ignor(es|ed|ing) me|(never|n't) (listen|understand|repl|text|help me)|critici|jealous|boundar|say no\b|relationship|lied to|rude|drifting)/,
        replies: [
            "It's the people close to us who can get under our skin the most.\n\nWhat do you wish were different with {them}?",
            "It's easy to fill in what someone else must be thinking.\n\nWhat have they actually said or done?",
        ],
        step: 'Pick a calm moment and keep it to one thing: "When this happens, I feel… and I\'d like…"\n\nHow would you finish that?',
        note: "Things have been strained with someone close.",
        insight:
            "This relationship seems to matter enough to be worth the discomfort. What haven't you said yet?",
    },
} satisfies Record<string, Topic>;

export const GOOD_NEWS: Topic = {
    words: /\b(good(?! (enough|morning|evening|afternoon))|great|happy|proud|grateful|thankful|excited|looking forward|lovely|amazing|wonderful|brilliant|fantastic|awesome|nice|fun|relieved|relaxed|enjoy\w*|laughed|(feel|feeling|felt|much|bit) better|(went|going|doing|slept|sleeping|did)( \w+)? well|promot(ed|ion)|got (the job|engaged|a raise)|(passed|finished) my|days in a row|went for a (run|walk|swim))\b/,
    replies: [
        "That's good to hear, and worth slowing down for.\n\nWhich moment would you most like to keep?",
        "Good things are easy to put down to luck.\n\nWhat did **you** do that helped it go that way?",
        "It tends to last longer when it's shared.\n\nWho would be glad to hear about it?",
    ],
    step: "Put it in a **gratitude entry** while the details are fresh, to read on a harder day.\n\nHow could you make room for more of it?",
    note: "You like to stop and notice what went well.",
    insight:
        "What lifts you here is specific, which means that it can happen again. Which part could you make room for this week?",
};
