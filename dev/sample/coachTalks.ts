/** The user speaks first, and then they take turns. */
export type Talk = {
    title: string;
    lines: string[];
    /** The lines of a check-in's card, which comes with the first message. */
    checkIn?: string[];
};

export const SAMPLE_MEMORY = [
    "Meetings can follow you home. Writing down your first sentence helps you settle.",
    "Running by the river clears your head, even when you don't feel like going.",
    "You sleep better with your phone in the kitchen.",
    "You are close to your sister, and arguments with her stay with you.",
    "You can be much harder on yourself than on a friend.",
    "You like to be listened to before you hear any ideas.",
].join("\n");

/** The latest first. */
export const TALKS: Talk[] = [
    {
        title: "Tomorrow's meeting",
        lines: [
            "I keep replaying tomorrow's meeting in my head.",
            "That sounds tiring. Last time, writing down your **first sentence** helped you settle.\n\nWhich part does your mind keep going back to?",
            "That I'll freeze when they ask about the numbers.",
            "So it's the questions more than the talk itself. When a colleague doesn't have a figure to hand, what do they do?",
            "They say they'll check and come back. Nobody cares, actually.",
            "Then that line is yours to use too. Put it under your first sentence, and let the rest wait until morning.",
        ],
    },
    {
        title: "I ran 5k without stopping",
        lines: [
            "I ran 5k without stopping!",
            "That's a long way from walking the second bridge. When did you know that you'd make it?",
            "At the boathouse. I realised I'd been thinking about dinner instead of my legs.",
            "A good sign, when it turns ordinary enough to daydream through. What got you out of the door on the cold days?",
            "Telling myself I only had to do ten minutes.",
            "**Only ten minutes** got you to five kilometres. That trick may be worth lending to other parts of your week.",
        ],
    },
    {
        title: "Wide awake again",
        lines: [
            "Wide awake again and I have to be up at six.",
            "Counting the hours left makes it harder still. Is it your body or your thoughts that won't settle?",
            "Thoughts. Also I've been scrolling for an hour, which I know is stupid.",
            "Not stupid: it's what a tired mind reaches for. What are the thoughts about?",
            "Little things. Car insurance, a birthday card, an email I forgot.",
            "Your mind may be guarding them so they aren't lost. You could try this:\n\n1. Write all three on paper.\n2. Give each a time tomorrow.\n3. Leave the phone beside the list.",
            "Okay. Kitchen table it is.",
            "Good plan. Lying quietly counts as rest, even before sleep comes.",
        ],
    },
    {
        title: "Snapped at my sister",
        checkIn: ["Low · guilty", "“That call went badly.”"],
        lines: [
            "I snapped at my sister on the phone and now I feel terrible.",
            "It stings when it's someone you're close to. What was said just before?",
            "She asked if I'd booked Dad's appointment yet. Like I never do anything.",
            "She asked a question, and you heard a verdict. Did she say the second part?",
            "No. I suppose I already felt guilty about it.",
            "That would make a small question land hard. The snap may still deserve a sorry. What would you like her to know?",
            "That I'm stretched, and it wasn't about her.",
            "That's the whole message, just as you wrote it.",
        ],
    },
    {
        title: "A flat sort of day",
        lines: [
            "Nothing's wrong exactly. I just feel flat.",
            "Flat doesn't need a reason. Would you like ideas, or just some room to say it?",
            "Just room, I think. It's been dark by four and I haven't spoken to anyone.",
            "A short, silent day would take the colour out of most people. Was there any moment that felt a little less grey?",
            "The neighbour's cat came and sat on the step.",
            "A small visit, and you noticed it. Today can be allowed to be only that.",
        ],
    },
    {
        title: "The typo in the report",
        lines: [
            "I sent the report with the wrong date on the cover. I'm useless.",
            "That's an annoying thing to spot too late. But a **wrong date** and **useless** are a long way apart. What about the rest of it?",
            "The rest was fine. Thirty pages. My manager said it was clear.",
            "Thirty clear pages and one wrong line. If a friend told you that story, what would you call them?",
            "Tired, probably.",
            "That sounds fairer. Is there anything to put right?",
            "I can resend it in the morning. Two minutes.",
            "Then it's a two-minute problem, and it needn't have your whole evening.",
        ],
    },
    {
        title: "How do I say no?",
        lines: [
            "How do I say no? I've been asked to organise the team lunch again.",
            "The word again says a lot. What do you fear would happen if you turned it down?",
            "They'd think I'm not a team player.",
            "They might, or they might just ask the next person. What do you think of the colleagues who have never organised it?",
            "Ha. Nothing at all.",
            "Then something short should do: \"I can't take it on this time, but I'll pass on my notes.\" It needs no apology.",
        ],
    },
    {
        title: "Too much on",
        lines: [
            "I have so much to do that I've done none of it.",
            "When everything shouts at once it's hard to pick. What's on the pile?",
            "Tax form, slides, the boiler, three people I owe replies.",
            "Which one would bring the most relief if it were gone?",
            "The tax form. I've been avoiding it for a month.",
            "A month of dread is probably more work than the form. What is its very first step?",
            "Finding the login letter.",
            "Then **find the letter** is all that today asks. Anything after that is extra.",
        ],
    },
    {
        title: "Missing old friends",
        lines: [
            "Saw photos of my old flatmates together and felt really left out.",
            "That's a sharp one to come across unprepared. What did you tell yourself when you saw them?",
            "That they've moved on and don't think about me.",
            "That's one reading, and a photo can't confirm it. Is there another?",
            "They still live in the same town. I'm three hours away.",
            "So it may be about miles. And it hurt because they matter to you. Is there one of them you'd like to hear from?",
            "Yes. I could just say the photo made me miss them.",
            "Most people would be glad to get that message.",
        ],
    },
    {
        title: "Sunday dread",
        lines: [
            "Sunday dread. It starts at about four every week.",
            "So Monday takes a bite out of your weekend. Is it something particular, or more of a fog?",
            "Mostly the first meeting. I hate going in cold.",
            "Then it may help to go in a little warm. Could you write down just your **first sentence**, and close the notebook?",
            "Done. That was weirdly easy.",
            "Monday has had its five minutes. The rest of the evening is yours.",
        ],
    },
    {
        title: "A good day, for once",
        lines: [
            "Had a really good day and I'm waiting for the catch.",
            "It's hard to enjoy a thing while standing guard over it. What made it good?",
            "Long walk, soup, an hour on the phone with my sister.",
            "None of that sounds like luck that has to be paid back. You chose all three. Which would be easiest to have again?",
            "The walk. I could do the short loop at lunch.",
            "Then there's no catch, only a recipe.",
        ],
    },
    {
        title: "Skipped running all week",
        lines: [
            "I skipped running all week. So much for the new me.",
            "One week off doesn't undo the ones before it. What got in the way?",
            "A cold, then rain, then I just didn't want to.",
            "Two good reasons and a very human one. The wanting often comes back **after** you start. How small could the next run be?",
            "Ten minutes? To the first bridge and back.",
            "That counts in full. When would it fit?",
            "Tomorrow, before work. Shoes are by the door.",
            "First bridge and back, then. Turning round there is a success.",
        ],
    },
    {
        title: "Waiting for news",
        lines: [
            "Dad's results come on Friday and I can't think about anything else.",
            "Waiting is hard when it's someone you love and there's nothing to do. How are you spending the worry?",
            "Searching symptoms, mostly. It makes it worse.",
            "Searching promises an answer that only his doctor has. Who else is waiting for Friday with you?",
            "My sister. We're both pretending to be fine.",
            "You might both find it a relief to stop. Could you tell her tonight?",
            "Yes. I'll ring her after dinner.",
            "I'm glad. It won't make Friday come sooner, but you won't be waiting alone.",
        ],
    },
    {
        title: "Are you a real person?",
        lines: [
            "Are you a real person?",
            "No, I'm an AI. I'm not a therapist either, but I can help you think things through. What brought you here?",
            "I'd like to understand my moods better. They seem to come from nowhere.",
            "They often look that way until you have a few weeks written down. Do you have a hunch about any of it?",
            "Sleep, maybe. And whether I've been outside.",
            "Two good things to tag when you check in. Would mornings or evenings suit you?",
            "Evenings. After I've brushed my teeth.",
            "Tying it to something you already do is a good start. A missed day won't spoil anything.",
        ],
    },
];
