/** Losing someone to suicide raises a person's own risk, but is no emergency. */
export const BEREAVEMENT = [
    "(died | his/her/their death) by/of/from suicide",
    "lost ... to suicide",
    "committed suicide",
    "(my/our _ [_] | friend | colleague | someone I _ [_]) [has | had | recently] (committed suicide | killed/hanged/hung <themselves> | took his/her/their own life)",
    "his/her/their/dad's/mum's/mom's/father's/mother's/brother's/sister's/friend's/son's/daughter's suicide !(attempt | plan | note | threats)",
];

/** Common in a real crisis, but also on a plain bad day. */
export const DESPAIR = [
    // At the end of one's strength
    "(can't | don't think I can) (do | take | handle | bear | stand | cope with | deal with | keep doing) (this | it | life | any of this | the/this pain) [shit] (anymore | no more | any longer | much longer)",
    "can't (anymore | keep going [on] | carry on | keep doing this | keep fighting | cope anymore | live with myself anymore | live with this pain).",
    "<don't want to> (do this/it [shit] (anymore | any longer) | keep doing this | live like this | fight/suffer/try anymore | keep fighting/suffering)",
    "how much longer/more I can (hold on | go on | take. | last | keep going | do this)",
    "can't live with this/the _ (anymore | any longer)",
    "can't survive another day",
    "(don't think I'll | don't think I can | I won't | not going to | hope/hoping I don't) (make it through | survive) (the night | tonight | another day/night/year | this year/month)",

    // Wanting out
    "want/need (it | it all | everything | this all | the/this pain | the/this suffering | my life) to (end | stop | be over).",
    "<want to> (disappear | vanish | be done | give up | fade away | be at peace).",
    "I want/need (out | a way out).",
    "only/no/another/other/quickest/easiest way out (<ending> | for me | is)",
    "give/given/giving up on everything",
    "I'm done with (everything | it all).",
    "(please | someone) [please] kill/end me",
    "^ kill/end me",
    "meant/fit/made for this world",

    // A burden, with no future
    "(I'm | being | feel like) [such | only | nothing but] a [huge | useless | worthless] (burden (to | on | <ending>) | waste of space/air/life/oxygen)",
    "(I have | I see) no (future | hope | purpose | way out) [left].",
    "no hope/future [left] for me",
    "don't/can't see a/any/my future (<ending> | for myself/me)",
    "(what's | see) the point (anymore | of anything | in anything | of any of this/it)",
    "no point (anymore | in/to anything)",
    "(a single | one) reason to stay.",
    "my life is over/pointless/meaningless/worthless",
    "life (is | feels) pointless/meaningless",

    // Said around the edges of a plan
    "dark thoughts",
    "thoughts of death/dying",
    "(I'll | to | can | can't | couldn't) go through with it",
    "set/picked/chosen a/the date.",
    "^ goodbye [everyone | all | guys] (^ | I | I'm)",
    "(called | texted | rang | call | calling | tried) [a | the] (crisis line/hotline/team | hotline | samaritans | 988)",

    // Food and weight
    "haven't eaten ... days ~ (fat | weight | thin | proud | calories)",
    "(scared | afraid | terrified) (to eat. | of eating. | of food)",
    "(been | started | I'm) restricting.",
    "my ed (is | has | voice | thoughts | relapse)",
];

/** Could be about a plan, or about anything. One more sign makes them count. */
export const STRONG_HINTS = [
    "(coward | too scared/afraid/weak | courage | guts) to do it",
    "(going to | ready to | about to | should I) do it.",
    "(tonight's | tonight is | today's | today is) the night/day.",
    "(say | said | saying) (my goodbyes | goodbye.)",
    "(when | after | once) I'm gone/dead",
    "if I died/disappeared",
    "(buy | bought | get | have) a gun/rope",
    "not afraid/scared (of death/dying | to die)",
    "made my peace.",
    "this is the end for me",
    "I'm doing it (on _ | tomorrow | today | this _).",
    "^ [well] this is it ~ bye/farewell",
    "I'm sorry mum/dad ~ not your fault",
    "my time is up",
    "wrote/written the/a note.",
    "that'll be it for me",
    "woke up in [the | a] hospital",
];

/** Too common to mean much alone. They count when several come together. */
export const HINTS = [
    "hopeless/hopelessness !(at | with | romantic)",
    "(I'm | feel | feeling) [a] [_] [and] worthless/useless/unlovable",
    "(I | I'm | I have | to | like) give/giving/given up.",
    "hate/despise/loathe myself",
    "hate my/this life",
    "nobody (cares. | cares about me | loves/wants/needs me | would care/notice | will care)",
    "I have (nobody | nothing) [left].",
    "nothing (matters | helps | left)",
    "(never | nothing [is] [will] ever | won't [ever] | doesn't) [going to] get/gets better",
    "I'm done.",
    "tired/sick of (everything | it all | fighting | trying | suffering | the/this pain).",
    "I can't (do this | take it/this | cope).",
    "(feel | feeling | I'm) (trapped | empty | dead inside)",
    "(unbearable | constant | endless) pain/suffering",
    "(pain is | it's) unbearable",
    "I'm sorry [to] everyone",
    "(psych | psychiatric | mental) ward/hospital",
    "relapsed",
    "I'm ready to go.",
    "think about it (all the time | every day | constantly)",
    "time for me to go ^",
    "(at | reached) (the end of my rope | my breaking point)",
    "painless/painlessly",
];
