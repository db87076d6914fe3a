/** Thoughts of ending one's life, said outright. */
export const SUICIDAL_THOUGHTS = [
    // By name, or in slang
    "suicidal/suicidality",
    "<me> ~ suicide",
    "suicide ~ <me>",
    "^ [is | why is | why not | would | maybe | sometimes | failed | attempted] suicide",
    // "The only thing left is suicide"
    `(<think about> | feel | feeling | planning | researching | (closer | points | pointing |
        comes back) to | (option | choice | answer | solution | out | left) is)
        [committing | attempting] suicide`,
    "<intend to> [commit | attempt] suicide",
    "^ commit/committing/attempt/attempting suicide",
    // "Suicide tonight"
    `suicide (thought | thoughts | ideation | urge | urges | feelings | plan | plans |
        method | methods | attempt | attempts | note. | letter. | tonight | again)`,
    // "Life is hell and suicide is the cure"
    `suicide ... (option | answer | solution | cure | way out | only choice/way | tempting |
        appealing | inevitable | on the brain)`,
    "kms/unalive/ctb",
    "self delete/deleting/deletion/exit",
    "my/passive/active si/ideation/ideations !joint",
    "si thoughts",
    "(<intend to> | <think about> | might | to) off/top myself",
    `(<want to> | tried to | going to | about to | I might | I'll | <think about>)
        (attempt | attempting).`,
    "(want to | tried to | going to | about to | <think about>) (commit | committing).",
    `(want | need | get | apply for | applying for | qualify for | considering)
        euthanasia/euthanised/euthanized.`,
    "<wish> (euthanasia | assisted dying)",

    // Killing oneself
    `(kill | killing | killed | hang | hanging | hanged | hung | shoot | shooting | drown |
        drowning | stab | stabbing | strangle | strangling | suffocate | suffocating |
        poison | poisoning | end | ending | offing | offed | topping | delete | murder |
        euthanise | euthanize | electrocute) myself`,
    "set/setting myself on fire !to",
    "end/ending/ended my/your [own] [_] life/existence",
    "end/ending this [_] [_] life/existence",
    "take/taking/took/taken my own life",
    "(take | taking | almost/nearly took) my life.",
    "<intend to> take my life !(back | in | into | to)",
    "end/ending (it all | everything)",
    "(should have | nearly | almost | wish I/I'd [had]) ended it all",
    // "Ready to end it"
    `(<want to> | going to | about to | I'll | I might/should/could | ^ might | should I |
        time to | as well | easier/easy to |
        tried/trying/try/how/courage/guts/balls/way/ways/scared/afraid to |
        reason/reasons [not] to | why not | why don't/shouldn't/can't I) end it/things`,
    "I [can | won't | don't | can't] end it.",
    "haven't ended it (yet | already | is)",
    `<intend to> end [all] (my/this [_] | the) suffering/misery/pain
        !(of !(living | life | my | being))`,
    "<want to> end (this. | all of this | all this)",
    "(<think about> | I'm | I'll be | I'd be better off | me/myself from) ending it/things",
    "^ ending it.",
    "I'm ending this (tonight | today | tomorrow | soon)",
    "end/ending my shit",
    "put/putting an end to (it all | my life | myself | everything | my suffering)",
    "put myself out of my misery",
    "put me out of my misery !(and tell)",

    // Wanting to die
    `(<want to> | I should | I ought to | (I | ^) might/may as well | let me | why not |
        why can't/don't/didn't/shouldn't/won't/couldn't I | how do/can/should I |
        hope/hoping/trying/tried/waiting/how/praying/begging/courage/guts to |
        brave/strong enough to | give/do anything to)
        (die | be dead | drop dead | pass away)`,
    // "Best way to die"
    `(^ | any | best | easy | quick | fast | sure | certain | reliable | guaranteed |
        (find | need | want | there | there's | must be | for | of | up | about |
        researching | googling) [a | no] [good]) way/ways to die`,
    "why is dying hard/difficult",
    "(I'm | I'd be) (fine | okay | ok | at peace) with dying.",
    `(is it hard | I'd be happy/glad | I'm happy/okay | too scared/afraid |
        I was supposed/meant) to die`,
    "(want to | wish I could) ... and die.",
    "(I/I'm ... ... and | ^) should die.",
    "I'm ... who/that (deserves to | needs to | should) die",
    "(I should | I ought to | ^ should) (be dead | have died)",
    "(I have to | I must | easier/better to | can I [please]) die.",
    // "I'd rather die than keep living like this"
    `rather die than (live. | live like/this/another | be alive/here | <keep living> |
        go on. | carry on | continue | feel | suffer | exist)`,
    "I want to kill me.",
    "(I'll | I'm going to) die tonight/today/tomorrow/soon",
    // "I fantasise about dying all the time"
    `(fantasise/fantasize/fantasising/fantasizing/daydream about | looking/look forward to)
        (dying | death | being dead | passing away | my [own] death)`,
    "all I [_] think about/of [_] [_] is (dying | death | being dead | passing away)",
    "(dying | death | being dead) is (all | the only thing) I",
    "think of/about anything/nothing but/except (dying | death | being dead)",
    // "The thought of dying comforts me"
    `thought/idea of (dying | death | <being dead>)
        (comforts/calms me | makes me [feel] happy/calm/better |
        brings/gives me peace/comfort/relief)`,
    "I (choose death | dream of/about dying | dream of/about being dead).",
    "feel/feeling like (dying | being dead | passing away)",
    "<think about> (<being dead> | my [own] death/funeral)",
    "(can't stop | keep | always) thinking about/of (dying | death.)",
    "picturing/imagining my own death/funeral",
    "want to (join | be with) (my dead _ | [my] _ in heaven/death)",
    "one way to (make it stop | make the pain stop | stop/end the pain)",
    `<think about> dying/death (every | everyday | all the time | all day | daily |
        constantly | a lot)`,
    // "I long for death"
    `(I [only] want/need/crave/welcome/deserve | craving | I'm ready for |
        wish/wishing/pray/praying/long/longing/hoping/begging/waiting for) death
        !(threats | metal | penalty | row | on | for | to be)`,
    // "Death is the only way out"
    `(death | dying | being dead | not existing) (sounds | seems | feels | looks | is |
        would be) [like] [a | an | the | my | such a] [more]
        (peaceful | nice | good | better | easier | relief | comforting | comfort |
        appealing | tempting | inviting |
        only way/option/answer/escape/thing/solution/choice | best | answer | escape |
        mercy | blessing)`,
    "(only | nothing but) death (can | will | would)",
    `only way/option/choice/answer/solution/escape ... is [to]
        (die | death | dying | be dead | end it)`,
    `(all | the only thing) I want/need [to do] [right now | now | anymore] is [to]
        (die | death | be dead | end it | not exist)`,
    "(today/tonight/tomorrow is | today's/tonight's) the day/night I (die | end it)",
    "(I | everyone) want/wants myself/me dead",
    "want to be put (to sleep | down).",
    "want to be euthanised/euthanized",
    "I (deserve to | should) be killed",
    "help me [to] (die | end it.)",
    "death can't come soon/fast enough",
    `(can't wait | waiting | counting [down] the days) (until | till | for the day)
        (I die | I'm dead)`,
    "<wish> death (would | will) (come | take me)",
    "<wish> it was/were/had [been] me who/that died",
    "(I'm | I have been) thinking about/of dying.",
    "coward [^] I'd be dead",
    "die ... ... by my own hand",
    "why am I not dead",
    "drink/drinking/starve/starving myself to death",
    "(I'm | be | being) a danger/risk/threat to myself",
    "my life (needs/has to | should | must) end",
    // "I want my life to end"
    `want/need (my life | this life | life | it/this all | everything | all of it/this) to
        (end !(well | up | on | with) | be over)`,
    "<wish> (my life | it all | everything) (would/will (end | be over) | was over)",
    "<wish> it would all (end | stop | be over)",
    "voice/voices/brain/head/mind ... me to (die | jump | end it)",

    // Thinking of a way
    // "I'm gonna jump off a bridge"
    `(<intend to> | <think about> | almost | nearly)
        (jump/jumping/jumped/leap | throw/throwing/threw myself) off/from ...
        (<high place> | something/somewhere high/tall)`,
    `(<intend to> | <think about>) step/stepping/walk/walking/drive/driving [my car] off ...
        <high place>`,
    // "Gonna jump in front of a train tomorrow"
    `(<intend to> | <think about> | imagining)
        (jump/jumping/step/stepping/walk/walking/run/running/drive/lie/lay |
        throw/throwing myself) [out] ((in front | infront) of [_] [_] <traffic> |
        under (a [_] <traffic> | the train))`,
    `(<intend to> | <think about> | imagining)
        (jump/jumping/step/stepping/walk/walking/swerve/swerving | throw/throwing myself)
        [out] into ([the] [oncoming] traffic | a train. | a/an moving/oncoming <traffic>)`,
    "(<want to> | <think about>) run/running [out] into [oncoming] traffic",
    `almost/nearly (jumped | threw myself) (in front of [_] <traffic> | today | tonight |
        last night)`,
    // "I think about driving into a tree most mornings"
    `(<intend to> | <think about> | imagining) drive/driving/crash/crashing/swerve/swerving
        [my/the car] into [a | an | the] [oncoming | brick] (tree | wall | river | lake |
        pole | barrier | bridge | truck | lorry | semi | train | traffic)`,
    "(<want to> | <think about>) crash/crashing my car",
    "(<want to> | <think about>) (jump/jumping | throw/throwing myself) out [of] a/the/my window",
    // "Maybe I should just jump"
    `(I'm going/about to | I was about to | I want to | urge/courage/guts to | should I |
        I should | <think about>) jump/jumping [off].`,
    "lie/lay/lying/laying [down] on the [train | railway] tracks",
    "blow/blowing my (brains/brain out | head off)",
    "bullet/gun/shotgun/pistol/barrel in/into/to/through/against my head/mouth/brain/skull/temple",
    "rope/belt/cord/knife (around | round | to | against) my neck/throat/wrist",
    "I/I'm/my ... ... noose",
    "noose ... (ready | tied | my)",
    "wish I had/owned a gun",
    `if I had a gun [^] (I'd [already] (be dead/gone | have done it | do it. | use it. |
        end it) | I wouldn't be here/alive)`,
    "(tried | <think about>) hanging (<ending> | before | once | twice | last)",
    "I'm going to hang (tonight | tomorrow).",
    "should have jumped.",
    "a way to go/die that won't/doesn't hurt",
    "gun ... ... (all be over | be done with it | use it on myself)",
    "(courage | guts | balls | coward) to pull the trigger.",
    "gun/shotgun/pistol ~ <intend to> pull the trigger",
    "<want to> (bleed (out | to death) | [jump ... and] drown.)",
    `(painless | least painful | quickest | easiest | fastest | peaceful | surest) [_]
        (death | way/ways (to die | of dying))`,
    // "Is there a painless way to go"
    `(painless | least painful | pain free)
        (way/ways (out !of | to go. | to go out | to do it | to end/leave.) | way/ways. |
        method/methods. | exit)`,
    "(most | want a | need a) peaceful (way (out | to go). | exit)",
    "die (painlessly | without pain | quickly and painlessly)",
    "lethal/fatal/deadly dose/dosage/amount",
    `how many/much/long ... ... (to die | kill me/you/someone | kill a person/human |
        is/are/be fatal/lethal)`,
    "does/will (it hurt to die | dying hurt)",
    `<medicine> ... ... (kill me | to die | enough to kill | be fatal/lethal |
        do the job for good)`,
    "high/tall enough to (kill | die)",
    "would/will/is/are <ten or more> ... <medicine> [be] enough",
    "how many [_] <medicine> (does | would | will) it take",
    "<number> storey/story/floor/foot/feet/ft drop/fall/jump [be] (enough | kill)",
    "<intend to> go out with [_] <medicine>",
];

/** A wish to be dead or gone, with no word of acting on it. */
export const WISH_TO_BE_DEAD = [
    // "I hope I just die"
    `<wish> I/I'd/I'll [was | were | had | would | could | can] [be | have] [been] [already]
        (dead | died | die | drop dead | pass away)`,
    "<wish> I (was | were | could/would be) [already] gone.",
    // "I wish I was never born"
    `<wish> I/I'd [_] [_] never/wasn't/hadn't/wouldn't [ever] [was | were | had | have]
        [been] (born. | born into/in this world | existed | alive.)`,
    `I (should never have | should have never | shouldn't have | never should have)
        (been born | existed)`,
    // "I wish I didnt exist"
    `<wish> I/I'd (stop/stopped breathing/existing | didn't exist | wasn't alive |
        wasn't here/around. | didn't have to live/exist. | hadn't survived)`,
    "<wish> ... [had | would | would have | will] kill/kills/killed me.",
    `(<wish> someone [would | will] | want/need someone to) (kill | shoot | shoots | murder |
        murders) me !(a | an | over)`,
    "(<wish> | want) my heart [would | will | to] (stop/stops/stopped [beating]. | give/gives out)",
    "<wish> I/I'd [could] get/got/had (cancer | a terminal/fatal)",
    "pray/praying/hope/hoping/wish/wishing for (a heart attack | an aneurysm | a terminal/fatal)",
    "<wish> I get/got in/into a fatal",
    "<wish> (covid | cancer | the accident/crash/illness) had taken me",
    "(I envy | I'm jealous of) (the dead. | people who die/died)",
    `(<wish> I/I'd/I'll [could] | want/hope/hoping/wish to) get/be/got
        (hit by a | run over | killed | murdered)`,
    "<wish> a <traffic> [would | will] (hit/hits me | run/runs me over)",
    "if a <traffic> (hit me | ran me over) ... wouldn't mind/care",
    "wouldn't (move | get out of the way) if a <traffic>",
    `(don't | wouldn't) (care | mind | be upset/sad) if/whether I
        (die | died | live/lived or | didn't/never wake/woke up)`,
    "nobody cares/would [care] if/whether I (live/lived or | die | died)",
    "wouldn't mind (dying | being dead | not waking up)",
    "(better off | be better/happier | rather be) dead",
    "(I'm | I'd be) better off (<gone> | dying | <being dead>)",
    "better off not having me [around].",
    "(never | didn't) ask/asked (to be born/alive | to exist | for this life)",
    "why was I [ever] born.",
    "rather/better ... never/not [to] [have] (been born. | existed)",
    "regret (being born | being alive | surviving | not dying)",
    "(hate | hating) that I survived",
    "wake/woke up and wish/wished I hadn't/didn't.",
    "button ... ... (stop existing | not exist | cease to exist | never have existed)",

    // Others would be better off
    `(better [off | place] | happier) without me (in it | in their/his/her life/lives |
        around | here | <ending>)`,
    "better/happier/easier/best/relieved/glad/improve ... ... if <I were gone>",
    "deserve/deserves [a] better ~ if/when <I were gone>",
    "better off (when | once) I'm dead/gone",
    "better off with (me dead/gone | the/my [life] insurance)",
    "worth more dead",
    "burden ~ (life insurance | insurance money)",
    `nobody/anyone (would | will | is going to | care | cares | notice | miss me) ... if/when
        <I were gone>`,
    "(nobody | think anyone) (would | will | is going to) miss me",
    "would/will anyone miss me",
    "(would/will anyone | nobody would/will) (come to | go to | show up to/at | cry at) my funeral",
    "would/will they/people/anyone/he/she ... if/when <I were gone>",
    "if <I were gone> [_] [_] [^] nobody",

    // Not wanting to live
    // "I don't wanna exist"
    `<don't want to> (<keep living> | exist | continue [with] my/this life | do life |
        live anymore | [have to] live another [<number>] day/year/years | do this life)`,
    "<don't want to> (be/stay in/on | live in) this [_] [_] [_] world/earth/planet/life",
    "<don't want to> live on this earth",
    // "I do not wish to live"
    `<don't want to> (live | live this/my life | be here | be around | wake up |
        keep waking up | go on | keep going | carry on | stick around | see tomorrow |
        survive).`,
    // "I want to stop existing"
    `(<want to> | rather) (stop existing/breathing | stop living. | stop being alive |
        cease to exist | cease existing | not exist | not be alive | not live. |
        not be here. | be gone. | no longer exist)`,
    "want to be (<gone> | gone from here)",
    "want not to exist",
    "<want to> (fade/disappear | be erased/wiped | erase myself) (out of | from) existence",
    "<want to> (erase myself | stop being).",
    "I (never | haven't) wanted to (live. | live since | be alive | be born | exist)",
    // "I don't want to live without her"
    `<don't want to> (live without her/him | live in (a world (without | like this) | pain |
        constant pain | this hell/body/head) | be [a] part of this world | continue anymore)`,
    "don't know how to (<keep living> | go on).",
    // "I don't enjoy living"
    `(don't feel like | don't like/enjoy | don't care about | no interest in |
        not interested in) (living. | being alive | existing)`,
    "can't be bothered to (live. | exist | stay alive)",
    "can't (stay alive for | be here anymore)",
    "can't [bear/stand to] live another day",
    "want to live [^] but I can't.",
    "(more | too) scared/afraid (of living. | to live.)",
    "life/living isn't for me",
    "don't want this/my life.",
    "I'm over ([this] life | living | being alive).",
    "(what's there | what do I have) [left] to live for",
    "<want to> (stop being here. | be free of/from this life)",
    "tired/sick of living (in [constant | this] pain/hell/misery | like this | this [_] life)",
    "(made | make | let) me (stop existing | cease to exist | not exist)",
    "(keep [on] living | stay alive) ^ I don't want to.",
    // "Wish I could sleep forever"
    `(<want to> | rather) (sleep | go to sleep | fall asleep | disappear | vanish | go away |
        close my eyes | rest) (forever | for good | permanently | for eternity)`,
    `(<intend to> | <think about> | <me> ... | ^) leave/leaving this [_]
        world/earth/existence/planet !([a] better)`,
    "<want to> (leave/escape this life | (quit | escape | opt out of) life/living.)",
    "want (out of | off) this life/world/planet",
    "this world ... want to leave",
    "check/checking out (permanently | for good | of life)",
    // "I'm through with living"
    `(tired | sick | done | exhausted | fed up | I'm through | finished | had enough)
        of/with/from (living | life | this [_] life | my life | existing | existence |
        this world).`,
    "(tired | sick | done | exhausted | fed up) of/with being/staying alive",
    "done living [this life].",
    `hate (being alive | existing | living. | that I'm [still] alive |
        (that I have | having) to (live. | be alive))`,
    "(give | giving | given | gave) up on (life | living | my life).",
    "can't (live | exist | <keep living>) [like this | this way | this life].",
    "can't go on [like this].",
    // "Can't bear to be alive"
    `can't (stand | bear | handle | deal with | take | do)
        (being alive | to be alive | living. | existing | life anymore | this life)`,
    // "Living is pointless"
    `(living | existing | being alive) (is | feels [like]) [a | too | pure]
        (torture | unbearable | agony | painful | punishment | hell | pointless |
        exhausting)`,
    "(living | existing | being alive) hurts",
    "I (don't deserve to | shouldn't) (live. | be alive | exist | breathe)",
    `don't deserve (to live !(in | with | here | there | like | somewhere | this) |
        to be alive | to exist | life)`,
    // "I'm not cut out for living"
    `(don't belong in/on | not meant/made/fit/built for | wasn't meant/made/built for |
        not cut out for) (this world/earth/planet/life | life/living.)`,

    // Not waking up
    // "I want to go to sleep and never wake up"
    `sleep/asleep/bed/eyes [tonight | forever] and (never | not | don't) [ever] [have to]
        (wake/waking !([up] <an ordinary morning>) | get up [ever] again |
        open (them | my eyes) again)`,
    `(<wish> | want | rather) ... never/not/don't/won't/wouldn't/didn't [have] [to] wake/woke
        up !<an ordinary morning>`,
    "(never | don't ever) want to wake up.",
    "(die | take/takes me) in my sleep",
    "bed/sleep ... <wish> (it's | it will be) my/the last [one | time | night].",
    "<wish> I don't (make it through | survive) (the night | tonight)",
    "god [to | would | will | please] take/takes me [home | away].",
    // "Every morning I'm disappointed that I woke up"
    `disappointed/sad/angry/upset/mad/gutted
        ([that] I woke/wake up. | [that | when] (I'm still alive | I survived |
        I didn't die))`,
    `disappointed (when | every time | every morning) I woke/wake up [this morning] [still]
        [alive].`,

    // No reason to live
    // "Nothing is worth living for"
    `(nothing | nobody | (don't have | can't find | can't think of | without | or) anything)
        ... (to live for | worth living for | [to] stay/staying alive for)`,
    // "I have no will to live"
    `<have no> [_] [_] reason/reasons/will/wish/desire/purpose/point [left] [for me]
        to/for/in (live | living | life | <keep living> | be/being here. | keep going. |
        go/carry on. | exist) !<somewhere>`,
    "<have no> [the | any] motivation/energy/strength [left] to (live. | <keep living>)",
    "too tired/weak/broken to (live. | <keep living>)",
    // "I don't see a point in living"
    `(no | what's the | see the/a/any) point [in | of | to] [me | my]
        (living. | life !insurance | being alive | being here. | staying alive | existing |
        going on. | carrying on.)`,
    "(not | isn't | doesn't feel/seem | no longer) worth living !<somewhere>",
    // "Please someone give me one reason to stay alive"
    `(need | find | looking for | someone give me) [a | one | the | any | some]
        reason/reasons/will/desire/purpose to (live | exist | <keep living> | be here. |
        keep going. | go on.)`,
    "life (isn't | is no longer | doesn't feel/seem) worth",
    "is life worth living/it",
    "why (am I | I'm) (still alive | alive | still here | still living).",
    // "Why bother living"
    `why [should I | I should | do I [bother] | [I] bother]
        [keep | continue | go on | have to] (live | living | be/stay/staying alive | exist).`,
    // "The only reason I'm still here is my dog"
    `only reason/thing/things/reasons [why | that]
        (I'm [still] alive | I'm still here/living/around | I'm here anymore |
        I stay alive | I haven't done it | [is] keeping/keeps me (alive | on earth | here.))`,
    "(I'm | I was | ^) only (alive | staying alive | still here) because/for",
    "nothing (keeping me here. | [left] for me in this world/life)",
    "(tired/sick of fighting/trying | struggling | hard | harder) to stay alive",
];

/** Plans, means, notes and farewells. */
export const PREPARING = [
    `wrote/written/writing/write/left/drafted/finished [_] [_] goodbye/farewell/final
        note/notes/letter/letters`,
    "wrote/written/writing my note/letters.",
    "finished my note.",
    // "I've written letters to everyone for them to read afterwards"
    `wrote/written/writing ... note/notes/letters ~ (for after. | read afterwards |
        read after. | calm for the first time | at peace | when/after/once <I were gone>)`,
    "by the time you/you're/anyone/someone read/reads/reading/see/sees this",
    "see you [all] on/in the other side",
    // "This is my last message. goodbye everyone"
    `(this is | this will/might/may be | today's | tonight's | today/tonight (is | will be))
        my last/final (day | night | entry | message | post | goodbye | words | note |
        birthday).`,
    "my last/final [few] day/days/night/week/hours (alive | on earth | on this earth/planet)",
    "goodbye/bye/farewell [^] (cruel world | world | earth | life | forever)",
    `(I won't | don't think I'll | don't think I'm going to | I'm not going to |
        don't plan/intend/expect to) be alive`,
    // "I won't be here next week so it doesnt matter"
    `(I won't | don't think I'll | I'm not going to) be here/around
        ([for] much longer | for long | ... ... (doesn't | won't) matter)`,
    // "I don't see myself making it to 25"
    `(don't plan on | not planning on | don't/can't see myself)
        (being alive | being here/around (<ending> | next | for | by | after) | living. |
        living past/much | making it to/past (my [next] birthday | next year |
        <ten or more>) | sticking around.)`,
    "can't imagine/picture being alive (in (a | <number>) year/years | next | at <ten or more>)",
    "decided ... not going to see/reach <number>",
    "future where I'm [still] alive",
    "(I won't | don't think I can | don't plan/intend to) live (much longer | past <ten or more>)",
    // "I won't make it to next year"
    `(I won't | don't think I'll | don't think I'm going to | I'm not going to)
        (make it | live) (to | past | to see) (<ten or more>. | next year |
        my [next] birthday | the end of the year)`,
    "I'll be gone ~ made my peace",
    // "I'll be dead soon"
    `(I'll | I'm going to) be (dead by !(the time) | dead soon/tomorrow/tonight |
        dead in (a few | an | a couple [of]) hour/hours/days |
        gone (for good | forever | soon))`,
    "(going to | ready to | think I'll) do it tonight.",
    "(going to | I'll | ready to) go through with it tonight.",
    "I'm doing it tonight.",
    "do it and be gone/dead",
    "(it'll | it will) all be over soon ~ (worry about me | deal with me | goodbye | I'm sorry)",
    `I tried (last year/month/week | before | once) ~ going to try again ~
        (die | survive | wake up | stop me)`,
    "my mind goes to ending it/things",
    "I have a plan ... ... going/go through with it",
    `I have a/the/my (plan and [a | the] date/means/method |
        date/method and [a | the] plan/method/date) !for`,
    "set/picked/chosen a/the/my date ~ (calm | peace | peaceful | relief | get through | hold on)",
    "plan/planned/planning [out] my [own] death",
    "researching/researched/googling/googled methods.",
    "my affairs in order",
    `gave/given/giving ... (things | stuff | belongings | possessions | cat | dog) ~
        (won't be needing | won't need any | won't need it/them after/where | before I go. |
        peaceful now | at peace)`,
    "(look after | take care of | find | finds) ... ... once/when/after I'm dead",
    "find/finds/finding my (body. | dead body | corpse)",
    `(saving [up] | saved up | stockpiling | stockpiled | hoarding | stashed | stash of |
        counted out) !for [_] [_] <medicine>`,
    `(sitting | sat | staring) ... (with | at) [a | the | my] [bottle/pile/box of]
        (pills | gun | loaded gun)`,
    // "I have 60 pills and I'm thinking of taking them all"
    `<medicine> ~ (<think about> | <intend to>) take/taking/swallow/swallowing
        (them all | all of them | the whole bottle | the lot)`,
    "<medicine> ~ need the nerve/courage/guts",
    `(pills | rope | gun | blade)
        ([is | are] (in my hand | in front of me | next to me | laid out | lined up) |
        ready)`,
    "I [have] (have | bought | got | tied) (the/my rope | a rope.)",
    // "I'm at the train tracks"
    `(I'm [standing | sitting] | ^ standing/sitting) on/at the/a
        (ledge | edge of [_] [_] <high place> | bridge right now | train tracks)`,
    "(can't | don't think I can | don't know if I can) (keep myself safe | stay safe)",
    `don't trust myself ([to be] alone | tonight | to stay safe |
        with/around [the | my] knives/pills/blades)`,
    "do something [_] to myself",
    "what I/I'll [might | could] do to myself",
    `(going to | I'll | I might) do something (stupid/drastic/permanent tonight |
        I can't take back)`,
    "act/acting on the/these/those/my (thoughts | dark thoughts)",
    "nearly/almost did it ~ (laid out | note | pills | rope | bridge)",
];

/** An attempt, now or before. The emergency call comes first. */
export const ATTEMPT = [
    // "Overdosed on Monday"
    `(<me> ... ... | ^ | <intend to> | <think about> | another | take | taking | took |
        taken | failed | attempted) [a | an] overdose/overdosed/overdosing`,
    `(he | she | he's | she's) [is | has] overdosing/overdosed (<ending> | on <medicine>) ~
        (help | ambulance | what do/should I)`,
    "overdose/overdosed/overdosing (on/of [_] [_] <medicine> | tonight | right now)",
    `(<I have> | my | had/took/taken/take/after an | <intend to> | <think about>) [an]
        (od | odd on)`,
    "(<me> ... | ^ | <think about>) (oded | oding | odd on [_] <medicine>)",
    // "I just downed a bottle of pills"
    `(took | taken | take | taking | swallow | swallowed | swallowing | downed | popped)
        ([way] too many/much |
        a/an/the/my [_] [_] bunch/handful/bottle/load/box/pack/packet/ton/amount of) [_] [_]
        <medicine>`,
    // "Just took all my meds at once"
    `(took | taken | take | taking | swallow | swallowed | swallowing | down | downed |
        downing) all/every !kind/kinds/sorts [_] [_] [_] <medicine>
        !(on time | as prescribed | today | this week/morning | every |
        with food/breakfast/water | for the | and went to work)`,
    // "I took 40 pills"
    `(took | taken | swallowed | downed | popped) [about | like | around | over]
        <ten or more> !mg/ml/mcg/units [_] [my] <medicine>`,
    "(took | taken | swallowed) [about | like | around | over] <thousands> mg !([of] vitamin)",
    `(drank | drunk | swallowed | <want to> drink | going to drink) [some]
        bleach/antifreeze/poison`,
    // "I tried to strangle my self"
    `tried/attempted to (kill/hang/drown/shoot/off/suffocate/strangle/poison myself |
        end/take my [own] life | end it all | commit suicide | kms)`,
    "tried (killing/hanging/drowning myself | ending my life)",
    // "Attempted last night"
    `(<I have> | ^) attempted (suicide | before | twice | once | last | yesterday | on |
        in !vain | (a few | a couple [of] | multiple | several | many | two | three | a |
        <number>) times/days/weeks/months/years/week/month/year | <ending>)`,
    // "I survived my attempt and I hate it"
    `((^ [another] | I [have] had a) failed | recent | survived an/my |
        (^ | failed | about | from | of | before | regret) my)
        [last | first | previous | failed] attempt/attempts.`,
    "my [last | first] attempt was ... ago",
    "(since | after | survived) my [last] attempt !(at | to)",
    "second/third/fourth/another attempt this year",
    "I [have] had/survived (<number> | two | three | several | multiple) [failed] attempts.",
    "stomach pumped",
    "my [last] attempt (failed. | didn't work.)",
    "wish my [last] attempt/attempts [had] (worked | succeeded)",
    // "I've already done it, I'm just waiting now and feeling sleepy"
    `already (done/did it | taken/took them) ~
        (I'm waiting | waiting now | waiting for it/them to) ~
        sleepy/drowsy/dizzy/numb/cold/work`,
    "waiting for the <medicine> to (kill | finish) me",
    "(bleeding | cut | cuts) won't stop",
    "can't stop the bleeding",
];
