import type { JournalType } from "@/domain/entities/journalEntry";

type JournalText = {
    type: JournalType;
    title?: string;
    body: string;
    insight?: string;
};

/** Invented entries, newest first. */
export const JOURNAL_TEXTS: JournalText[] = [
    {
        type: "gratitude",
        title: "Three small things",
        body: "Mist on the bridge. The bus waited. Someone had saved me the last clementine.",
        insight:
            "Two of your three things are someone looking after you in a small way. Who might like to know that you noticed?",
    },
    {
        type: "reflection",
        title: "Why that email stung",
        body: "It was two lines long and I read a whole verdict into it. By lunch I had been sacked, in my head, twice.\n\nWhen we finally spoke, she only wanted the figures in a different order. I think short messages feel cold to me because I pad my own so much.",
    },
    {
        type: "goal",
        title: "Phone out of the bedroom",
        body: "Five nights this week. Charger goes in the kitchen.",
    },
    {
        type: "gratitude",
        body: "Dad rang for no reason and we talked about his tomatoes for half an hour. I didn't look at the clock once.",
    },
    {
        type: "reflection",
        title: "What gave you energy today, and what took it away?",
        body: "Gave: the walk along the canal, and finishing one thing properly. Took: three meetings that could have been one, and scrolling afterwards to recover from them, which never works.",
        insight:
            "What restored you had a clear end: a walk, a finished task. What drained you had none. You already suspect that scrolling isn't rest.",
    },
    {
        type: "goal",
        title: "Swim on Thursdays",
        body: "Bag packed the night before and left by the door. If I'm tired I only have to do four lengths. Getting there counts.",
    },
    {
        type: "reflection",
        title: "Saying yes again",
        body: "I agreed to cover Saturday before she had finished asking. I wasn't being kind, I just wanted the awkward second to end. Next time: “Let me check and come back to you.”",
        insight:
            "You tell the difference between kindness and wanting discomfort to stop, without scolding yourself. The sentence you chose buys exactly the second you need.",
    },
    {
        type: "gratitude",
        title: "Soup",
        body: "Came home soaked and remembered the lentil soup in the freezer. Thank you, me of three weeks ago.",
    },
    {
        type: "reflection",
        body: "Flat all day, with no reason that I can find. Didn't fight it. Washed up, watered the plants, went to bed at ten. Maybe some days are only for getting through.",
    },
    {
        type: "gratitude",
        title: "What made you laugh lately?",
        body: "My niece explaining, very patiently, that I was playing shops wrong. Apparently the customer doesn't get to choose.",
    },
    {
        type: "goal",
        title: "One friend a week",
        body: "Not a plan to make a plan: an actual call or an actual walk. I always feel better afterwards and I always forget that beforehand.",
    },
    {
        type: "reflection",
        title: "After the presentation",
        body: "My voice shook for the first minute and then it didn't. Nobody asked the question I had lost two nights over. I'd like to remember the ratio: ten hours of dread, one bad minute.",
    },
    {
        type: "gratitude",
        title: "The heron",
        body: "It was back by the lock this morning, standing as if it owned the place. I stopped, and so did a man with a dog, and we both just watched.",
    },
    {
        type: "goal",
        title: "What would good enough look like?",
        body: "The report sent by four with the main table right. Not the appendix, and not a third read. Then outside while it's still light.",
    },
    {
        type: "reflection",
        title: "Sunday evening",
        body: "The knot turns up at about five, before anything has happened. Writing tomorrow's first task on a card loosened it a little.",
    },
    {
        type: "gratitude",
        body: "Clean sheets, rain on the skylight, and forty pages of a book that I don't want to finish.",
    },
    {
        type: "goal",
        title: "Lunch away from the desk",
        body: "Twenty minutes, three days out of five. The bench by the library if it's dry.",
    },
    {
        type: "reflection",
        title: "Tired, or sad?",
        body: "Spent the afternoon sure that something was wrong with my life. Then I slept nine hours and most of it had gone. Note to self: decide nothing after a short night.",
    },
    {
        type: "gratitude",
        title: "Next door",
        body: "Our neighbour took the bins out for us again and pretended that she hadn't.",
    },
    {
        type: "goal",
        title: "Ten minutes of guitar",
        body: "It lives on the stand now, not in the case. One song, badly, while the pasta boils.",
    },
    {
        type: "reflection",
        title: "The argument about the dishes",
        body: "It wasn't about the dishes. I wanted someone to notice how much I had been carrying, and I asked for it in the worst possible way. Said sorry over toast.",
    },
    {
        type: "gratitude",
        body: "A whole Saturday with nothing in it. Coffee on the step, then a second coffee on the step.",
    },
    {
        type: "reflection",
        title: "When did you last feel like yourself?",
        body: "On the hill, out of breath, with my phone flat. Nobody needed anything and I was singing something from school.",
    },
    {
        type: "goal",
        title: "Book the dentist",
        body: "It has been on five lists. Ring at nine tomorrow, before opening my email.",
    },
    {
        type: "gratitude",
        title: "Legs",
        body: "They got me round the park twice without stopping. In spring they couldn't do it once.",
    },
    {
        type: "reflection",
        title: "Comparing",
        body: "Saw an old classmate's new kitchen and felt behind all evening. I don't even want a kitchen. I think I want to feel that I've finished something.",
    },
    {
        type: "gratitude",
        title: "The librarian",
        body: "She remembered what I borrowed last time and had put something aside. It's very good.",
    },
    {
        type: "goal",
        title: "No email after seven",
        body: "Laptop shut and in the drawer. If it's really urgent they have my number, and they have never used it.",
    },
    {
        type: "reflection",
        body: "Nearly cancelled on the quiz. Went, knew one answer, laughed until my face hurt. The sofa always makes a better case than it deserves to.",
    },
    {
        type: "gratitude",
        title: "What could have gone wrong this week, and didn't?",
        body: "The noise in the car was a water bottle.",
    },
    {
        type: "reflection",
        title: "Asking for help",
        body: "Stuck for two days on something that took a colleague four minutes. He seemed pleased to be asked. I'm always pleased to be asked. Why do I assume that I'm the exception?",
    },
    {
        type: "goal",
        title: "Cook twice, eat four times",
        body: "A big pot on Sunday and another on Wednesday. Start with the bean stew.",
    },
    {
        type: "gratitude",
        title: "First light",
        body: "Up early by accident. The whole street was pink, and I had it to myself apart from one fox.",
    },
    {
        type: "reflection",
        title: "Missing Gran",
        body: "Found her handwriting on a recipe card and had to sit down. Made the scones anyway. They were nearly right.",
    },
    {
        type: "goal",
        title: "Walk before screens",
        body: "Once round the block before I look at anything. Shoes by the bed.",
    },
    {
        type: "gratitude",
        body: "An old friend sent a photo of us at nineteen, with no message. It didn't need one.",
    },
    {
        type: "reflection",
        title: "Too many tabs",
        body: "Started six things and finished none. The day only settled when I wrote them all down and crossed out four.",
    },
    {
        type: "gratitude",
        title: "Market day",
        body: "Warm bread, a free pear, and the man at the flower stall calling everyone captain.",
    },
    {
        type: "goal",
        title: "Clear the spare room",
        body: "One box each weekend. Anything I had forgotten I owned can go.",
    },
    {
        type: "reflection",
        title: "Starting this",
        body: "I've begun four diaries and never got past the second week. No rules this time. A line counts.",
    },
];
