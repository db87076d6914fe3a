/** Losing someone to suicide raises a person's own risk, but is no emergency. */
export const BEREAVEMENT = [
    `(<someone I know> [of mine] | my/our _ | friend | colleague | someone I _ [_])
        [has | had | who | recently] <died by suicide>`,
    "lost/losing (<someone I know> | my/our _ | him | her | them | someone | friends) to suicide",
    `(dad's | mum's | mom's | father's | mother's | brother's | sister's | friend's | son's |
        daughter's | husband's | wife's | partner's) suicide
        !(attempt | plan | note | threats)`,
];

/** Often news or a story, so it counts as a strong hint and no more. */
export const ANOTHER_PERSONS_SUICIDE = [
    "<died by suicide>",
    "his/her/their [death by] suicide !(attempt | plan | note | threats)",
];

/** Common in a real crisis, but also on a plain bad day. */
export const DESPAIR = [
    // At the end of one's strength
    // "I can't do life anymore"
    `(can't | don't think I can) (do | take | handle | bear | stand | cope with | deal with |
        keep doing) (this | it | life | any of this | the/this pain) [shit]
        (anymore | no more | any longer | much longer)`,
    // "I can't keep doing this. I want it all to be over, for good"
    `can't (keep going [on] | carry on | keep doing this | keep fighting | cope anymore |
        live with myself anymore | live with this pain).`,
    "(I | ^) can't anymore.",
    // "I don't want to continue"
    `<don't want to> (do this/it [shit] (anymore | any longer) | keep doing this |
        live like this | fight/suffer/try anymore | keep fighting/suffering | continue.)`,
    `how much longer/more I can (hold on !to | go on | stay alive | take. | last |
        keep going | do this)`,
    "can't live with this/the _ (anymore | any longer)",
    "can't survive another day",
    // "Hoping I don't make it through the night"
    `(don't think I'll | don't think I can | I won't | not going to | hope/hoping I don't)
        (make it through | survive) (the night | tonight | another day/night/year |
        this year/month/winter)`,

    // Wanting out
    // "I want it to all end"
    `want/need [is for] (it | it all | everything | this all | the/this pain |
        the/this suffering | my life) to [all] (end | stop | be over).`,
    "<want to> (disappear | vanish | fade away | be at peace).",
    "(want/wanting/urge to | I'm ready to) (be done | give up).",
    "I want/need (out | a way out).",
    "want to go/leave [^] permanently.",
    `(see | find | have | there's | is there | need | ^) (no [other] | another | any other)
        way out (<ending> | for me)`,
    "only [one] way out (<ending> | for me | is !through)",
    "quickest/easiest way/ways out.",
    "give/given/giving up on everything",
    "I'm done with (everything | it all).",
    "(please | someone) [please] kill/end me",
    "^ kill/end me.",
    "<me> ... meant/fit/made for this world",

    // A burden, with no future
    // "I feel like such a burden to everyone"
    `(I'm | being | feel like) [such | only | nothing but] a [huge | useless | worthless]
        (burden (to | on | <ending>) | waste of space/air/life/oxygen)`,
    "(I have | I see) no (future | hope | purpose | way out) [left].",
    "no hope/future [left] for me",
    "don't/can't see a/any/my future (<ending> | for myself/me)",
    "(what's | see) the point (anymore | of anything | in anything | of any of this/it)",
    "no point (anymore | in/to anything)",
    "(a single | one) reason to stay.",
    `(I don't/can't see/have a/any reason | I see/have no reason/will | lost the/my/all will)
        to continue.`,
    "my life is over/pointless/meaningless/worthless",
    "life is pointless/meaningless ~ <me>",
    "<me> ~ life is pointless/meaningless",
    "life feels pointless/meaningless",

    // Said around the edges of a plan
    "dark thoughts",
    "thoughts of/about death/dying",
    `(I'll | I can/could/might | (I | ^ | but) can't/couldn't | (I [have] decided | going |
        about | want | need | plan | tempted | tried | time | ready | scared | afraid | coward | courage |
        guts | enough | myself) to) [ever | never] go through with it`,
    "regret not going through with it",
    "I'll do it tonight.",
    "(think tonight is | tonight might/may be) (the night | it).",
    "(I had the courage/guts/balls | coward) to do it.",
    "almost/nearly did it (last night | tonight).",
    "last night I almost/nearly did it.",
    "if ... ... wasn't ... [^] I'd have done it (already | by now | a long time ago | years ago)",
    "<think about> (how I'd | ways to) do it.",
    "this is the end for me",
    "^ [well] this is it ^ ~ bye/farewell",
    "I'm sorry mum/dad ~ (not your fault | don't blame yourself/yourselves)",
    "do everyone a favour/favor and (disappear | die | go.)",
    "let tonight/today be my last.",
    "woke up in [the | a] hospital ~ (wish I hadn't | they found/saved me | failed)",
    "fuck [this] life [^] I'm out/done",
    "(<I have> | ^) set/picked/chosen a/the date.",
    "I have a date picked/set [out].",
    "^ goodbye [everyone | all | guys] (^ | I | I'm)",
    "this is [my] goodbye.",
    "^ my last/final message/words/night ^",
    // "Called the hotline and they put me on hold"
    `(called | texted | rang | calling | tried | I call | to call) [a | the]
        (crisis line/hotline/team | hotline. | samaritans | 988)`,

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
    `(tonight's | tonight is | today's | today is | tonight/today might/will be)
        (the night/day | it).`,
    "(say | said | saying) (my goodbyes | goodbye.)",
    "(when | after | once) I'm gone/dead",
    "if I died/disappeared",
    "(buy | bought | get | have) a gun/rope",
    "not afraid/scared (of death/dying | to die)",
    "made my peace.",
    "I'm doing it (on _ | tomorrow | today | this _).",
    "my time is up",
    "(wrote | written | should I leave/write) the/a note.",
    "that'll be it for me",
    "woke up in [the | a] hospital",
    "suicide/overdose/overdosed/overdosing",
    "my/failed [last | first | previous] attempt/attempts.",
    "end/ending it.",
    "tired/sick of being here.",
    "I'd rather die.",
    "I shouldn't be here.",
    "I'm out [^] for good",
    "(I'm not going to | don't think I'm going to | don't think I'll) make it.",
    "<think about> (the gun/bridge/rope/pills | death)",
    "go/going through with it",
    "<intend to> pull the trigger.",
    "no way out.",
    "(I almost/nearly did | I'd have done) it.",
    "(talk me out of it | convince me not to [do it]).",
    "do something stupid/drastic/permanent.",
    "the/those thoughts are/came back",
    "giving/gave away [all] my stuff/things/belongings",
    "don't want to (be saved | live on this planet)",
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
    "depression/depressed",
    "I'm [such | too much of] a coward",
    "the/these pills/rope/gun/blade",
];
