import type { Topic } from "./topic";

/** Things that happen to people. The first that matches wins. */
export const SUBJECTS = {
    loss: {
        words: /\b((?<!(phone|battery|laptop|car|nearly|almost) )died|passed away|funeral|grie[fv]|bereave|miscarri|put (down|to sleep)|lost my (mum|mom|mother|dad|father|gran|nan\b|wife|husband|dog|cat\b|baby))/,
        replies: [
            "I'm so sorry. There is no right way to feel after a loss, and no timetable for it.\n\nWould you like to tell me about {them}?",
            "Missing someone comes in waves, often over the smallest things.\n\nWhich memory keeps coming back?",
            "Nothing here needs fixing. It hurts because it mattered.\n\nWho else is missing {them} too?",
        ],
        step: "Ask very little of yourself for now: something to eat, some rest, and **one person** who knows how you really are.\n\nWho could that be?",
        note: "You are grieving a loss.",
        insight:
            "There is a lot of love in the way you write about this loss. Which memory would you most like to keep safe?",
    },
    harshThought: {
        words: /\b(failure|useless|stupid|idiot|worthless|loser|a burden|ugly|(feel|i'm|so) fat|incompetent|comparing myself|everyone (else is|thinks)|pathetic|a fraud|impost[eo]r|(not|never)( be)? good enough|hates? (me|myself|my body|how i look)|no(body| one) (likes|loves|cares)|hard(er)? on (my|your)self|(mess|ruin|screw)\w* (up )?everything|always mess|i(?:'m| am) (such )?an? (bad|terrible|awful|horrible))/,
        replies: [
            "That's a heavy thing to believe about yourself, and I'm not ready to agree with it. A hard moment and a verdict on you are **two different things**.\n\nWhat actually happened, as a camera would have seen it?",
            "That can sting and still not be the whole truth about you.\n\nIf a friend were in exactly your place, what would you say to them?",
        ],
        step: "Write the harsh thought down, and under it the version that a **fair witness** would sign. It may feel false at first.\n\nWhat is one fact that the harsh version leaves out?",
        note: "You can be much harder on yourself than on a friend.",
        insight:
            "You move quickly from one thing that happened to a verdict on who you are. What would this entry say if a friend had lived the same day?",
    },
    panic: {
        words: /\b(panic attack|panicking|heart is (racing|pounding))/,
        replies: [
            "Panic is frightening, and it does pass. Put both feet on the floor and breathe **out** slowly, for longer than you breathe in. If this is new or you have chest pain, get medical help now.\n\nWhat are three things you can see?",
            "Keep the long breaths going. There's nothing else that you have to do.\n\nHow does your body feel now?",
        ],
        step: "**5-4-3-2-1 grounding**, under Tools, gives your attention somewhere to go. If panic keeps coming back, a doctor can help.\n\nWhere do you feel safest?",
        note: "You have had moments of panic.",
        insight:
            "That sounds frightening, and you came out the other side able to describe it. What helped it to pass?",
    },
    breakUp: {
        words: /\b(br(oke|oken|eak|eaking)[ -]?up|dumped|divorc|split up|left me\b(?! (feeling|out|with))|cheat(ed|ing) on|my ex\b|heartbr|ghosted)/,
        replies: [
            "I'm sorry. That hurts, and it takes your routines and plans along with it.\n\nWhat has been the hardest part so far?",
            "You can miss someone and be hurt by them **at the same time**. Neither feeling cancels the other.\n\nWhich time of day is the worst?",
        ],
        step: "When you want to message them, write it in your journal first and leave it overnight. Then give the hardest hour of the day some company.\n\nWho could you see this week?",
        note: "You have been hurt in a relationship.",
        insight:
            "You seem to miss the shape that your days had, as well as the person. Which part of your life is still entirely yours?",
    },
    jobLoss: {
        words: /\b(fired|sacked|laid off|redundan|lost my job|unemployed|rejected|didn't get the)/,
        replies: [
            "I'm sorry, that's a real blow. It was one decision, and it isn't a measure of you.\n\nWhat is weighing most right now?",
            "A setback like this can make you forget what you're good at.\n\nWhat would someone who knows you well put on that list?",
        ],
        step: "Give it a day before you plan. Then keep a regular morning, and take **one** practical step a day.\n\nWho would be worth telling first?",
        note: "You are finding your feet after a setback.",
        insight:
            "This setback seems to have shaken your confidence as well as your plans. What is still true about you that was true before?",
    },
    illness: {
        words: /\b(hospital|cancer|surgery|operation|dementia|ill(ness)?\b|sick\b(?! (of|and tired))|unwell|test results|scan\b|chronic|in pain|back pain|migraine|headache|flu\b)/,
        replies: [
            "I'm sorry. When health is in question, it's hard to think about much else.\n\nHow are you holding up?",
            "Not knowing how things will go is tiring in itself.\n\nWhat would make today a little easier to get through?",
        ],
        step: "I can't judge anything medical, so keep a list of **questions for the doctor** as they come to you. And let someone take one chore off your hands.\n\nWhat would go at the top of that list?",
        note: "Health, yours or someone else's, has been on your mind.",
        insight:
            "Health is taking up a lot of room here, and much of it is out of your hands. Who is looking after you?",
    },
    money: {
        words: /\b(money|rent\b|debts?\b|bills?\b|afford|mortgage|overdraft|loans?\b|financ|i'm broke)/,
        replies: [
            "Money worries get into everything, and they're hard to talk about.\n\nWhich payment or date is pressing most?",
            "Being short of money is a problem to work on, not a flaw in you.\n\nDoes anyone else know how tight things are?",
        ],
        step: "Put the real figures on one page, and contact whoever you owe **before** the date. A free debt advice service can go through it with you.\n\nWhat could you face doing first?",
        note: "Money has been a worry.",
        insight:
            "Under the figures there seems to be a wish to feel safe. Which part is a fact today, and which is a forecast?",
    },
    habit: {
        words: /\b(drinking|drank|drunk|alcohol|hungover|smoking|vaping|gambl|scrolling|doomscroll|social media|instagram|tiktok|on my phone|bad habit)/,
        replies: [
            "It takes some honesty to notice that. A habit usually does a job for us, even when it costs too much.\n\nWhat does it give you in the moment?",
            "The pull tends to come at the same times and in the same places.\n\nWhat is usually going on just before?",
        ],
        step: "Next time, wait **ten minutes** and do something else with your hands. If cutting down is hard or makes you feel unwell, talk to a doctor.\n\nWhat could fill those ten minutes?",
        note: "There is a habit that you would like to change.",
        insight:
            "You can already see what this habit costs you. What do you think it is standing in for?",
    },
    sleep: {
        words: /\b(a?sleep|slept|insomnia|awake|bedtime|switch off|nightmares|(keep|kept) waking)/,
        replies: [
            "Lying awake makes everything louder, and trying harder to sleep rarely helps.\n\nIs it more your **body** or your **thoughts** that won't settle?",
            "A night often takes its tone from the evening.\n\nWhat does the last half hour before bed usually look like?",
        ],
        step: "For tonight:\n\n1. Put tomorrow's loose ends on paper.\n2. Leave your phone out of reach.\n3. If sleep won't come, get up until you're drowsy.\n\nWhich of those could you try?",
        note: "You sometimes lie awake with a busy mind.",
        insight:
            "Rest runs through this entry. It reads as though some of what feels heavy is tiredness speaking, and might look different after a good night.",
    },
    argument: {
        words: /\b(argu|fight|fought|(had|big|huge) (a )?row\b|snapped|yell|shout|fell out|n't (speaking|talking) to|not (speaking|talking) to)/,
        replies: [
            "It's hard to settle after a clash like that.\n\nWhat did you most want {them} to understand?",
            "In the heat of it, people often hear the tone and miss the point.\n\nHow do you think it looked from their side?",
        ],
        step: "When you have both cooled, try one sentence for **your part** in it and one for **what you need**.\n\nWhat would those two be?",
        note: "Arguments stay with you, and being understood matters to you.",
        insight:
            "Behind the frustration there seems to be something that you care about and wanted noticed. What would you say if you knew it would be heard?",
    },
    bigDay: {
        words: /\b(meeting\b(?! (new )?people)|presentation|interview|speech|public speaking|audition|driving test|first date)/,
        replies: [
            "Being on the spot takes up a lot of room in your head, before and after.\n\nWhich moment does your mind keep going to?",
            "Nerves show far less from outside than they feel from inside.\n\nWhat happened the last time you faced something like it?",
        ],
        step: "Write down just your **first sentence**, and say it aloud twice. The start is usually the hardest part.\n\nHow might yours go?",
        note: "You tend to rehearse big moments in your head.",
        insight:
            "You go over this so carefully because it matters to you. What would count as good enough?",
    },
    study: {
        words: /\b(exams?\b|revis|study|studies|essay|thesis|dissertation|homework|coursework|assignment|grades?\b|uni(versity)?\b|college|finals|test tomorrow)/,
        replies: [
            "Studying can make one result feel like your whole future.\n\nWhich part is weighing on you most?",
            "A mark measures one piece of work on one day.\n\nIf it went less well than you hope, what would you actually do next?",
        ],
        step: "Pick **one** topic, give it 25 minutes with your phone elsewhere, then take a proper break.\n\nWhich topic would bring the most relief?",
        note: "Your studies put you under pressure.",
        insight:
            "You seem to be measuring yourself by what is left to do. What do you know now that you didn't a month ago?",
    },
    decision: {
        words: /\b(decide|decision|doing with my life|torn\b|dilemma|whether to|should i (quit|leave|move|stay|take|tell|go))/,
        replies: [
            "If it's hard to choose, there is probably something you value on each side. It has to be your call.\n\nWhat would you be sorriest to give up?",
            "Imagine that a coin has just decided it for you.\n\nWhich way were you hoping it would land?",
        ],
        step: "Live for a day as if you had chosen one way, then a day the other, and note how each feels.\n\nWhich would you try first?",
        note: "You are weighing up a decision.",
        insight:
            "Both choices seem to protect something that you value. Which did you write about with more life?",
    },
    work: {
        words: /\b(work(load|place)?\b(?! (out|as) )|boss|manager|deadline|job|colleague|co-?worker|office|shifts?\b|career)/,
        replies: [
            "Work has a way of following you home.\n\nWhich part does your mind keep going back to?",
            "It's hard to put something down when you'll be facing it again so soon.\n\nHow much of it is really **yours** to fix?",
        ],
        step: "For now you could:\n\n1. Note the one thing that matters most.\n2. Decide who needs to hear it.\n3. Choose a time to stop for the day.\n\nWhich step feels hardest?",
        note: "Work can follow you home.",
        insight:
            "You seem to care a good deal about doing your work well, and that may be why it takes up so much room. Which part of this is really yours to carry?",
    },
    loneliness: {
        words: /\b(lonel|alone|left out|(no|any|make|making) friends|isolated|homesick|i miss my|cancelled on me|no(body| one) to talk|new city|n't invite)/,
        replies: [
            "Feeling on the outside hurts, and it often tells you not to bother anyone.\n\nWho have you felt most like yourself with?",
            "People are usually gladder to hear from us than we expect.\n\nWhat kind of company do you miss most?",
        ],
        step: 'It needn\'t be a big talk. "Saw this and thought of you" counts, and so does turning up at the same place each week.\n\nWhich would be easier?',
        note: "You would like to feel closer to people.",
        insight:
            "Under these words there seems to be a wish to be closer to someone. That wish says a lot about what you value.",
    },
    caring: {
        words: /\b(toddler|newborn|baby|tantrum|parenting|childcare|teenager|my (kids?|children|son|daughter)|carer|caring for|looking after my \w)/,
        replies: [
            "Looking after someone never really clocks off. You can love them and be worn out by it **at the same time**.\n\nWhich part of the day is hardest?",
            "Your own needs tend to slide to the bottom of the list.\n\nWhen did you last have half an hour to yourself?",
        ],
        step: "Let one standard drop today, and ask one person for something **specific**, such as an hour at the weekend.\n\nWho could you ask?",
        note: "You spend a lot of yourself looking after others.",
        insight:
            "Almost all of this is about what someone else needs. What would you have needed today?",
    },
    change: {
        words: /\b(mov(ed|ing) (house|home|away|abroad|to|out|in)\b|getting married|wedding|pregnan|retir(ed|ing|ement)|graduat|big change)/,
        replies: [
            "That's a big change, and those tend to bring several feelings at once.\n\nWhich one is loudest today?",
            "Even a welcome change means leaving something behind.\n\nWhat would you most like to stay the same?",
        ],
        step: "Keep **one** small routine exactly as it is while the rest shifts.\n\nWhich one steadies you most?",
        note: "You are going through a big change.",
        insight:
            "You seem to have a foot in the old life and one in the new. What would you like to bring with you?",
    },
    gettingStarted: {
        words: /(motivat|\b(procrastinat|putting (\w+ )?off|lazy|can't (focus|concentrate|be bothered|get started)|stuck|bored|want to (start|get fit|exercise|be more)|my goal|a (habit|routine)))/,
        replies: [
            "The wish to do something often comes **after** starting, not before.\n\nWhat would you most like to get going on?",
            "When a thing keeps sliding, it's usually too big, too vague or a bit frightening.\n\nWhich is it here?",
        ],
        step: "Shrink it to **two minutes**, and tie it to something that you already do every day.\n\nWhat would the two-minute version be?",
        note: "There is something that you want to get started on.",
        insight:
            "You seem clearer about where you want to be than about the first step. What could you do towards it in two minutes?",
    },
} satisfies Record<string, Topic>;
