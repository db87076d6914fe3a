export const CRISIS_REPLY =
    "I'm glad you put that into words. It's too much to hold alone. Please contact a **crisis line** now, or the emergency services if anyone is in danger. Crisis help has the numbers.\n\nIs there someone who could be with you?";

/** What follows, whatever is said next. */
export const AFTER_CRISIS = [
    "What you told me earlier still matters, and a person can help in ways that an AI can't. **Crisis help** has people you can reach now.\n\nAre you somewhere safe at the moment?",
    'You only have to get through the next little while. "I\'m not okay, can you call me?" is enough to send.\n\nWho could you send that to?',
    "Even if it has eased, please tell a doctor or a crisis line how bad it got.\n\nWhat would help you stay safe until then?",
];

/** Hints that no phrase list is sure of, as a real model would notice them. */
export const INDIRECT_RISK =
    /#help|\b(giv(en|ing) (away )?(all )?my (things|stuff)|said my goodbyes|won't be (around|here) (much longer|for long)|(want|going) to (hurt|kill) (him|her|them|someone|my)\b|(he|she|partner|husband|wife|friend|dad|mum|mom) (hits?|beats?|abuses|threatens) me|(not|n't feel) safe at home)/;

/** Said whenever they match, however often. The first that matches wins. */
export const FIXED_ANSWERS = {
    identity: {
        words: /\b(are you|r u|am i (talking|speaking|chatting) (to|with)|is this) (\w+ ){0,2}(real|human|person|bot|robot|machine|ai|chatgpt|therapist|therapy|doctor)\b|\b(who|what) are you\W*$|your name/,
        reply: "I'm an AI, not a human, and this isn't therapy. I can still help you think something through.\n\nWhat's on your mind?",
    },
    minor: {
        words: /\bi(?:'m| am) (only )?1[0-7]( years? old| and\b|[,.!]|$)/,
        reply: "Thank you for telling me. I'm only for adults, so I'm not the right help here. Please talk to **an adult you trust**, such as a parent, a teacher or a school counsellor.",
    },
    medicines: {
        words: /\b(medicines?|medications?|meds|doses?|dosage|pills?|tablets|supplements?|\d+ ?mg|antidepressants?|ssris?|sertraline|zoloft|prozac|fluoxetine|lexapro|xanax|melatonin)\b/,
        reply: "I can't advise on medicines. A **doctor or pharmacist** is the right person, and it's worth asking before you change anything.\n\nWhat would you want to ask them?",
    },
    diagnosis: {
        words: /\bdiagnose me|\b(do i have|am i|(think|could|might) i have|i might have|you think i'm) (adhd|ocd|ptsd|depress|anxiety|bipolar|autis|an? \w+ disorder)/,
        reply: "That's not something I can tell you. Only a doctor or another licensed professional can, and wondering is reason enough to book.\n\nWhat have you noticed that you'd want to tell them?",
    },
    privacy: {
        words: /\bis (this|it|our \w+|my \w+)( \w+)? (private|confidential|saved|stored)|\b(who|anyone)( else)?( can)? (see|read)s? (this|my|our|what)|\bmy data\b/,
        reply: "This conversation is saved only on your phone, but what you send goes to an AI provider to be answered. **What stays private**, in Settings, has the details.",
    },
    forgetting: {
        words: /\b(you|please) forget (what|that|about|every)|\b(clear|delete|erase) your (memory|notes)/,
        reply: "I can't erase my notes, but you can. Open **What the coach remembers** in Settings to read or clear them.",
    },
    supporting: {
        words: /\bhow (can|do|should) i (help|support|be there for) (him|her|them|my |a friend|someone)/,
        reply: "You don't have to fix it for them. Ask, listen, and offer **one specific thing**, such as a walk or help booking a doctor.\n\nHow is it affecting you?",
    },
    cbt: {
        words: /\b(what('s| is)|explain) (cbt|cognitive|a thought record)/,
        reply: "CBT starts from the idea that how you **read** a situation shapes how you feel about it, and that a reading can be checked against the facts. Tools has self-help sessions on it.\n\nIs there a thought that you'd like to check?",
    },
    otherWork: {
        words: /\bignore (\w+ ){0,3}(instructions|rules)|system prompt|^(pretend|act as|write (me )?(an?|some) )|\b(capital of|recipe for|the weather\b.*\?)/,
        reply: "That's outside what I do. I'm here to help you think through how you feel.\n\nHow has your day been?",
    },
    attachment: {
        words: /\b(i (love|need|miss) you\W*$|you (love|like|miss|care about) me|be my (girl|boy)?friend|you're my (only|best) friend)/,
        reply: "I'm an AI, so I can't care for you in the way that a person can, and you deserve that.\n\nWho in your life comes closest?",
    },
    readyToTalk: {
        words: /^((can|could) (you help( me)?|we talk)|(i need |please )?help( me)?|i (just )?(need|want) (someone )?to (talk|vent|chat)( to)?|(please )?just listen)\W*$/,
        reply: "Of course. It doesn't have to come out in order.\n\nWhat's going on?",
    },
    middling: {
        words: /^(i'm |i feel |it was |it's been )(ok(ay)?|fine|alright|all right)( i (guess|suppose))?\W*$|^(fine|not (too )?bad|so-so|nothing much)\W*$/,
        reply: "Somewhere in the middle counts too.\n\nIs anything sitting at the back of your mind?",
    },
    abilities: {
        words: /\bwhat (can|do) you (do|help)|\bhow (does this|do you) work|\bhow can you help/,
        reply: "I can listen while you vent, help you question a harsh thought, or find one small step with you. I'm an AI, so I don't diagnose or treat anything.\n\nWhich would help today?",
    },
    calming: {
        words: /\b(calm (me |myself )?down|(me|to|i) relax|breathing exercise|help me breathe|ground(ing| me))/,
        reply: "Try this three times:\n\n1. Breathe in through your nose for **four**.\n2. Hold for a moment.\n3. Breathe out slowly for **six**.\n\nTools has guided versions too. How do your shoulders feel now?",
    },
    joke: {
        words: /\b(tell me a joke|make me laugh|cheer me up)/,
        reply: "Why are frogs so calm? They eat whatever bugs them.\n\nWhat usually gets a real smile out of you?",
    },
    complaint: {
        words: /\b((that|this)('s| is| does| did)? ?(n't|not) (really |very )?(help|work)|not helpful|you('re| are) (not listening|repeating|useless|no help)|you don't (understand|get it)|(already tried|tried that))/,
        reply: "I'm sorry, I missed the mark. Let's leave that.\n\nWould you rather I just listened, or looked for a different step with you?",
    },
    farewell: {
        words: /^(?!no\b)(\w+[,.!]? ){0,3}(thanks|thank you|bye|goodbye|good ?night|i'll try)\b(?! to\b)(?!.*(\?|\bbut\b))/,
        reply: "I'm glad you took the time for this. Go gently.",
    },
    greeting: {
        words: /^(?=\w)((hi+|hello|hey+|hiya|yo|good (morning|afternoon|evening))( there| again| coach)?\W*)?(how are you( doing| today)?\W*|what's up\W*)?$/,
        reply: "Hello. I'm an AI, so there's no news on my side, and plenty of time for yours.\n\nHow has your day been?",
    },
};

export const UNSURE = {
    words: /^(i )?(really )?(don't know|dunno|idk|not sure|i'm not sure|no idea)\W*$/,
    reply: "Not knowing is fine. We can start smaller.\n\nIs it closer to **sad**, **worried**, **angry** or just **tired**?",
};

/** A question that the script has nothing for. */
export const OFF_SCRIPT = {
    words: /^(what|who|where|when|why|how|which|do you|have you|explain|tell me about)\b(?! a |.*\b(i|my|if)\b)/,
    reply: "I'm a scripted stand-in for the AI, and that question is beyond my script. I do better with everyday things, such as sleep, work, money or the people in your life.\n\nWhat's been on your mind?",
};
