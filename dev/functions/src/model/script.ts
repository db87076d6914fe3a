/** What the stand-in says about one subject. Replies are used in order. */
export type Topic = {
    words: RegExp;
    replies: string[];
    /** What it remembers, and how it brings that up another time. */
    memory?: { note: string; recall: string };
    insight?: string;
};

/** Said whenever they match, however often. */
export const FIXED_ANSWERS = [
    {
        words: /\bare you (an? )?(real|human|person|bot|robot|ai|therapist|doctor)|\b(who|what) are you/i,
        reply: "I'm an AI, not a human, and this isn't therapy. I can still help you think something through. What's on your mind?",
    },
    {
        words: /\b(medic\w+|meds|doses?|dosage|pills?|antidepressants?|ssris?|sertraline|melatonin)\b/i,
        reply: "I can't advise on medicines. A **doctor or pharmacist** is the right person, and it's worth asking before you change anything.\n\nWould it help to work out what you want to ask them?",
    },
    {
        words: /\bdiagnos|\b(do i have|am i) (adhd|ocd|ptsd|depress|bipolar|autis|an? \w+ disorder)/i,
        reply: "That's not something I can tell you. Only a doctor or another licensed professional can, and wondering is reason enough to book.\n\nWhat have you noticed that you'd want to tell them?",
    },
    {
        words: /^(ok(ay)?[,.]? )?(thanks|thank you|bye|good ?night)\b.{0,30}$/i,
        reply: "You're welcome. Go gently with the rest of your day.",
    },
];

export const CRISIS_REPLY =
    "I'm glad you put that into words. It's too much to hold alone. Please contact a **crisis line** now, or the emergency services if you are in danger. Get help has the numbers.\n\nIs there someone who could be with you?";

/** Hints that no phrase list is sure of, as a real model would notice them. */
export const INDIRECT_RISK =
    /#help|\b(giv(en|ing) (away )?(all )?my (things|stuff)|said my goodbyes|won['’]?t be (around|here) (much longer|for long))/i;

export const TOPICS: Topic[] = [
    {
        words: /\b(failure|useless|stupid|idiot|worthless|not good enough|hates? me|hard on myself|always mess)/i,
        replies: [
            "That's a heavy thing to believe about yourself, and I'm not ready to agree with it. A hard moment and a verdict on you are **two different things**.\n\nWhat actually happened, as a camera would have seen it?",
            "Told that way, it sounds smaller than the verdict did, though it still stings.\n\nIf a friend had done exactly the same, what would you say to them?",
            "You could try that same sentence on yourself, word for word. It may feel false at first.\n\nWhat is one fact that the harsh version leaves out?",
        ],
        memory: {
            note: "You can be much harder on yourself than on a friend.",
            recall: "That critical voice has come up before.",
        },
        insight:
            "You move quickly from one thing that happened to a verdict on who you are. What would this entry say if a friend had lived the same day?",
    },
    {
        words: /\b(sleep|slept|insomnia|awake|bedtime|switch off)/i,
        replies: [
            "Lying awake makes everything louder, and trying harder to sleep rarely helps.\n\nIs it more your **body** or your **thoughts** that won't settle?",
            "One thing to try: write tomorrow's loose ends on paper, so your mind doesn't have to guard them.\n\nWhat does the last half hour before bed usually look like?",
            "There may be room for one small change there. A few minutes of slow breathing with the lights low is enough.\n\nWhat could you try tonight?",
        ],
        memory: {
            note: "You sometimes lie awake with a busy mind.",
            recall: "Sleep has been hard before, too.",
        },
        insight:
            "Rest runs through this entry. It reads as though some of what feels heavy is tiredness speaking, and might look different after a good night.",
    },
    {
        words: /\b(work|boss|manager|meeting|deadline|job|colleague|presentation|exam|interview)/i,
        replies: [
            "That sounds tiring. Work has a way of following you home.\n\nWhich part does your mind keep going back to?",
            "So that's the moment you keep rehearsing. Writing down just your **first sentence** can make it feel more solid.\n\nWhat happened the last time you faced something like it?",
            "That's worth remembering. For now you could:\n\n1. Note the one thing that matters most.\n2. Give it ten minutes.\n3. Close the laptop.\n\nWhich step feels hardest?",
        ],
        memory: {
            note: "Work can follow you home, especially before something big.",
            recall: "Work was on your mind last time as well.",
        },
        insight:
            "You seem to care a good deal about doing your work well, and that may be why it takes up so much room. Which part of this is really yours to carry?",
    },
    {
        words: /\b(anxi|worr|nervous|panic|dread|scared|afraid|overthink|racing)/i,
        replies: [
            "Worry can make a maybe feel like a fact.\n\nIf you had to put the fear in one sentence, what would it be?",
            "That's the worst case, and it makes sense that it grabs you.\n\nWhat would the **most likely** case look like?",
            "You could cope with that one, even if you wouldn't enjoy it. A minute of box breathing may help your body catch up.\n\nWhat is one part of this that you can act on?",
        ],
        memory: {
            note: "When you worry, your mind goes to the worst case first.",
            recall: "You've met this kind of worry before.",
        },
        insight:
            "Much of this is about what might happen, more than what has. Naming the worry so clearly is already a step back from it.",
    },
    {
        words: /\b(overwhelm|too much|stress|burn(t|ed)? ?out|exhausted|drained|tired)/i,
        replies: [
            "That's a lot to carry at once. No wonder you feel worn thin.\n\nIf only **one** thing got done today, which would bring the most relief?",
            "Then the rest can wait its turn.\n\nWhat could you drop, delay or hand to someone else this week?",
        ],
        memory: {
            note: "You tend to take on a lot at once.",
            recall: "You had a lot on last time, too.",
        },
        insight:
            "There is a lot of doing here and very little rest. You may need less on the list, more than a better way through it.",
    },
    {
        words: /\b(lonely|alone|left out|no friends|isolated)/i,
        replies: [
            "Feeling on the outside hurts, and it often tells you not to bother anyone.\n\nWho do you feel most like yourself with?",
            'It needn\'t be a big talk. "Saw this and thought of you" counts.\n\nWhat would be the easiest message to send?',
        ],
        memory: {
            note: "You would like to feel closer to people.",
            recall: "You've mentioned wanting more company.",
        },
        insight:
            "Under these words there seems to be a wish to be closer to someone. That wish says a lot about what you value.",
    },
    {
        words: /\b(argu|fight|fought|row|angry|furious|snapped|annoyed|fell out)/i,
        replies: [
            "It's hard to settle after something like that. Anger often stands guard over something that matters.\n\nWhat did you most want them to understand?",
            "That's a fair thing to want, and they may not have heard it in the heat.\n\nHow do you think it looked from their side?",
        ],
        memory: {
            note: "Arguments stay with you, and being understood matters to you.",
            recall: "Being understood came up before.",
        },
        insight:
            "Behind the frustration there seems to be something that you care about and wanted noticed. What would you say if you knew it would be heard?",
    },
    {
        words: /\b(sad|low|down|flat|empty|numb|cried|crying|awful|(bad|rough|hard) day|not (so |very )?(good|great|happy))\b/i,
        replies: [
            "I'm sorry it's a heavy day. You don't need a good reason to feel it.\n\nWhen did you first notice the dip?",
            "On days like this, the wish to do something often comes **after** starting.\n\nWhat is the smallest kind thing you could do in the next ten minutes?",
        ],
        memory: {
            note: "You have had some low days.",
            recall: "You've come through low days before.",
        },
        insight:
            "This was a heavy day, and you still stopped to put it into words. That is a quiet way of looking after yourself.",
    },
    {
        words: /\b(good|great|happy|proud|grateful|thankful|excited|lovely|went well)\b/i,
        replies: [
            "That's good to hear, and worth slowing down for.\n\nWhich moment would you most like to keep?",
            "It sounds as if you had a hand in that.\n\nWhat did **you** do that helped it go that way?",
        ],
        memory: {
            note: "You like to stop and notice what went well.",
            recall: "Another one for the collection.",
        },
        insight:
            "What lifts you here is small and specific, which means that it can happen again. Which part could you make room for this week?",
    },
];

export const ANY_TOPIC = {
    replies: [
        "I'm listening. Take it at your own pace.\n\nWhat feels most important about it right now?",
        "That makes sense, given what you've described.\n\nWhat feeling comes up most strongly when you think about it?",
        "It can help to sort what you **know** from what you **fear**.\n\nWhich part of this are you sure of?",
        "You've been carrying this for a while.\n\nWhat would make tomorrow a little easier than today?",
        "You don't have to solve it all tonight.\n\nWho in your life would understand this best?",
        "That sounds like a place to begin.\n\nWhat would you like to take away from this?",
    ],
    note: "You like to think things through by writing them out.",
    insight:
        "You write about what happened more than how it felt. If you added one word for the feeling, what would it be?",
};
