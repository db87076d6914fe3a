// A list that is read by the day has at least 30 lines, or pairs with one whose
// length shares no factor with its own. So no month hears a line twice.

/** Before the day's first check-in. */
export const GREETINGS = [
    "There you are. How is today treating you?",
    "I saved you the dry end of the lily pad.",
    "Any kind of day is welcome here.",
    "What's the weather like in there today?",
    "Come and sit. The water's calm.",
    "I was just watching the ripples. And you?",
    "One face is enough. No need to explain.",
    "Hello, you. What sort of day is it?",
    "The reeds have had their say. Your turn.",
    "No right answers here. Only yours.",
    "I've been practising my listening.",
    "Pull up a lily pad. How are things?",
    "Take a breath first. I'll wait.",
    "Big day or small day? I like both.",
    "It's quiet here. Room for whatever it is.",
    "I've had a swim. What have you been up to?",
    "Shall we light a firefly?",
    "You can be exactly as you are here.",
    "I kept an eye out for you. Two, in fact.",
    "Not sure how you feel? A guess will do.",
    "Let your shoulders drop. Now, how are you?",
    "Same old pond, brand new day. How is it?",
    "A minute for yourself? I have plenty.",
    "If today were water, is it still or choppy?",
    "Ribbit. That's frog for how are you.",
    "Nothing to catch up on. Just today.",
    "I like this part, when you come by.",
    "What's been taking up room in your head?",
    "Come as you are. I'm a bit damp myself.",
    "The moon asked after you. So do I.",
    "Slow or busy, I'd like to hear.",
];

/** After a check-in, and for a tap. */
export const MUSINGS = [
    "Thanks for stopping by. I like the company.",
    "Noticing how you are is no small thing.",
    "Muddy water clears when you let it sit.",
    "I did nothing for an hour. I recommend it.",
    "I used to be a tadpole. Things change.",
    "Have you had some water? I'm a big fan.",
    "Lilies grow out of mud. I often think of that.",
    "The moon has phases, and nobody minds.",
    "I hop, then I rest. Mostly I rest.",
    "Ripples go a long way from one small stone.",
    "You don't have to sort it all out today.",
    "I tried counting the stars. Lost my place.",
    "Reeds bend in the wind, then stand back up.",
    "Unclench your jaw. Mine is very wide, so I know.",
    "It's nice, just sitting here with you.",
    "A thought can float past like a leaf.",
    "Fireflies rest between their flashes.",
    "Small hops still cross the pond.",
    "I sang last night. The reeds were polite.",
    "Rain or shine, it all fills the pond.",
    "Talk to yourself as you would to a friend.",
    "I breathe through my skin. You do it your way.",
    "What's one sound that you can hear just now?",
    "Even a lily closes up for the night.",
    "There's no prize for hurrying. I asked.",
    "I found a very good pebble today.",
    "You made a minute for yourself. I saw.",
    "Deep water moves slowly. So may you.",
    "Someone might like to hear from you today.",
    "The far bank can wait until tomorrow.",
    "A pond is mostly waiting. I'm good at it.",
];

/**
 * After something that the frog has noticed. `{visitor}` is one who sits at the
 * pond. It may follow a private entry, so nobody here watches, reads or tells.
 */
export const ASIDES = [
    "The {visitor} is impressed.",
    "Good for you.",
    "It all adds up.",
    "That's time for you.",
    "The {visitor} is smiling.",
    "It makes ripples.",
    "Quietly done.",
    "I noticed.",
    "The {visitor} approves.",
    "Hop by hop.",
    "That was you.",
    "Worth a ribbit.",
    "The {visitor} is pleased.",
    "No small thing.",
    "The reeds take a bow.",
    "At your own pace.",
    "The {visitor} is proud.",
    "That counts.",
    "Time well spent.",
    "Good to see.",
    "The {visitor} likes that.",
    "Every bit matters.",
    "Gently does it.",
    "The moon is beaming.",
    "The {visitor} is glad.",
    "I'm glad of it.",
    "You made room for it.",
    "Drop by drop.",
    "The {visitor} cheers.",
    "I like that.",
    "Just so you know.",
];

/** After a low or awful check-in. */
export const HARD_DAY_OPENINGS = [
    "That sounds hard.",
    "A heavy one.",
    "Thank you for telling me.",
    "I hear you.",
    "I'm sorry it's like this.",
];

/** After a hard day's opening, and alone for a tap. */
export const COMPANY = [
    "I'll sit here with you.",
    "Nothing to fix right now.",
    "We can just be quiet.",
    "One breath at a time.",
    "I'm staying right here.",
    "Go gently with yourself.",
    "There's no hurry here.",
];

/** After some days away. */
export const WELCOMES_BACK = [
    "It's good to see you.",
    "Hello again.",
    "There you are.",
    "Welcome back.",
    "Oh, it's you!",
];

/** After a welcome back. */
export const REASSURANCES = [
    "I kept your place.",
    "I'm where you left me.",
    "Nothing to catch up on.",
    "Today is all we need.",
    "Come and sit a while.",
    "Any day is a fine day for it.",
    "The water's still calm.",
];
