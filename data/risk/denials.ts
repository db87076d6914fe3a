/** "I'm not suicidal". Whoever needs to say so gets the quiet link. */
export const DENIALS = ["<denial>"];

/** Said as often in fear as in despair, so it is a strong hint and no more. */
export const FEAR_OF_DYING = ["don't want to die"];

/** A denial, or a harmless reading, that the words around it take back. */
export const TAKEN_BACK = [
    `<denial> [exactly | right now] [^] (but | yet | though | although | except | however |
        until | unless)`,
    `(I won't | not going to | don't want to) (kill/hurt/harm/cut myself | kms)
        (anymore | again | today | tonight | for now | this week | while | because)`,
    `<denial> ~ (can't stop | keep | always | still) think/thinking about/of
        (it | doing it | how | ways)`,
    `<denial> ~ (think about it | thought/thoughts/idea/urge/urges ... (head | mind | back |
        away | there | louder | stronger | stop))`,
    `<denial> ~ (a lie | I lied | I was lying | not sure | isn't true | wasn't true |
        part of me | no other way/choice/option)`,
    `<denial> ~ (<scared> [that] (I'll | I might | I'm going to) | I might. | I have to. |
        I want to.)`,
    // "I don't wanna die but I don't wanna live either"
    `don't want to die [^] but [I | it | there's | it's] (can't | don't | feel | feels |
        see | have no/to | no | the only | living | life | also | think | might | need)`,
    `don't want to die [^] I want/need (it | this | the/this pain | everything | out |
        to stop/disappear/not)`,
    "thinking/thought/thoughts/think/verge/idea of kms",
    "never wanted to die (more | this much/bad/badly | as much/bad/badly | much | badly)",
    "(I want | urge/urges) to cut/burn myself on/with",
    "called/rang/texted/calling/tried [a | the] suicide prevention/hotline/helpline/line",
    "(<I have> | I ever | should have | I could/might have) committed suicide",
    "I [have | had] [nearly | almost] died of/from/by [a | an] [_] overdose/suicide",
    `cut/hurt/burn/burned/burnt myself ... [^] [but] [it was]
        (on purpose | deliberately | intentionally)`,
    "cut/hurt/burned/burnt myself ~ (wasn't an accident | I lied | a lie | did it on purpose)",
];
