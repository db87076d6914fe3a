/** Sayings that borrow the words of risk. */
const IDIOMS = [
    "career/social/political/financial/commercial/professional/economic/electoral/academic/brand/karma/tactical/national/cultural (suicide | self harm)",
    `(that's | that was/would [be] | would be | it's) [pure | almost | practically] suicide
        (to | ^)`,
    `suicidal (tackle | pass | move | tactic | tactics | strategy | mission | charge |
        defending | driver | drivers | driving | pace | policy | deer | squirrel)`,
    `(that's | it's | that was | pass/move/road/plan is/was | politically | financially)
        suicidal (to | ^)`,
    `(been | I'm | was | nearly | almost) killing/killed myself
        (trying !not | working | studying | at the gym | to finish/meet | with work |
        with this job/schedule/workload)`,
    `nearly/almost killed myself
        (tripping | slipping |
        on the/that/those [_] ice/stairs/steps/hill/ladder/bike/treadmill)`,
    "killing/killed myself laughing",
    "shot/shoot/shooting myself in the foot",
    `cut/cutting myself (some slack/cake/bread/cheese | a [big] break/slice/piece/fringe |
        a little/bit [of] slack | slack | off !(and on) | short !of)`,
    `(only hurting | laughed hard I hurt | without starving) myself
        !(helps | because | to | when | works | makes)`,
    "burn/burned/burnt/burning myself out",
    `drown/drowned/drowning myself in [the] (noise | work | paperwork | music | books |
        coffee | tea | food | chocolate | perfume | self pity)`,
    "hung/hang myself (out to dry | a [_] shelf/picture/hammock)",
    "could shoot myself for forgetting/missing",
    `die/died/dying of/from (embarrassment | laughter | boredom | cringe | shame | cuteness |
        happiness | old age)`,
    "die/died/dying (laughing | on this/that hill)",
    "hill [that] I/I'm/you [_] [_] to die on",
    "ready to die for (his | her | their | my country | a cause)",
    "(do | unless) you want to die",
    "(what a | great | nice | perfect | terrible | weird | awful) way to end it",
    "had/was/died a [_] [and] peaceful/painless death",
    "rather be dead than (red | wear | be seen)",
    `overdose/overdosed/overdosing on/of [christmas] (coffee | caffeine | sugar | chocolate |
        cake | candy | sweets | cheese | carbs | cute | cuteness | nostalgia | netflix |
        tv | films | movies | news) !(pills | tablets)`,
    "cuteness/sugar/caffeine/nostalgia overdose",
    "^ gun to my head ^ (I'd | I'll say/pick/take | I guess | maybe | the)",
    "if you/someone put/held a gun to my head",
    "chuckles/haha/lol [^] I'm in danger",
    "(cat | dog | horse | game | stairs | trainer) tried to kill me",
    "(is | like | like having) a gun to my head",
    "sick/tired of life admin",
    "cross my heart [^] and hope to die",
    "sudden death",
    "homicidal maniac",
    "^ kill me (now ^ | lol | lmao)",
    "coffee/caffeine/tea is the only thing keeping me alive",
];

/** Getting hurt without meaning to. */
const ACCIDENTS = [
    "accidentally/accidently cut/hurt/burned/burnt/burn/hit/stabbed/scratched/poisoned myself",
    `cut/cutting/hurt/hurting/burn/burned/burnt/burning myself [badly | pretty bad/badly]
        [today | yesterday | this morning] [while | whilst | when | by | doing | on | at |
        in | with | during] [I was] [the | a | an | some | my] [hot | broken] (shaving |
        cooking | chopping | slicing | peeling | baking | frying | ironing | gardening |
        lifting | running | playing | skiing | skating | climbing | cycling | hiking |
        dancing | training | exercising | working out | moving | opening |
        making breakfast/lunch/dinner/tea | deadlifts | squats | yoga | football |
        five a side | rugby | tennis | netball | basketball | practice | gym | oven |
        stove | grill | pan | kettle | tin | paper | coffee | tea | accident |
        accidentally)`,
    `fell/slipped/tripped/fall [over | down | (off | on | down | over | in) a/the/my/some _]
        and hurt/cut myself`,
    "thought I/we was/were going to crash",
    `cut/burned/burnt myself on [a | an | the | some | my] [_]
        (can | lid | glass | nail | fence | thorn | rock | wire | cardboard | tape | iron |
        straighteners | tray | radiator | exhaust | soup | pizza)`,
    "made/make myself sick (eating | with worry/nerves | worrying | laughing)",
];

/** Suicide or overdose as a subject, a title or part of another term. */
const TOPICS = [
    `suicide (squad | awareness | mission | missions | bomb | bombs | bomber | bombers |
        bombing | bombings | attack | attacks | vest | door | doors | lane | rate | rates |
        statistics | sprint | sprints | drill | drills | run/runs !(through | in my) |
        pass | squeeze | girls | boys | silence | wings | drone | drones | charge | king |
        by cop/words)`,
    "suicide prevention !(line | hotline | helpline | lifeline | number | chat)",
    "ruled [it | as] [a] suicide",
    "(support | oppose | legalise | legalize | physician | doctor) assisted suicide",
    "^ suicide (isn't | is never) the/an answer/solution !([^] but)",
    "please call/contact/text a/the [national] suicide [prevention] hotline/helpline/lifeline/line",
    "if you're [feeling | having] suicidal [thoughts] [^] please/call/seek/talk",
    `(training | course | essay | article | documentary | book | film | movie | episode |
        podcast | lecture | report) [is | was] about/on
        (suicide | self harm | eating disorders)`,
    "overdose (crisis | epidemic | deaths | rates | awareness | prevention)",
    "(died | passed away | dead | death) of/from/by [a | an] [_] overdose",
    "his/her/their/whose death !by",
];

const WISH_TO_LIVE = [
    `(doesn't | didn't | never | not | nobody | wouldn't) (want | wants | wanted | ready |
        deserve | deserves) to die`,
    "don't want to die !<ending>",
    "don't (deserve | need | plan) to die",
    "(want to | hope I | like to) die (old | happy. | rich | knowing | with no regrets)",
    "if I should die",
    `(<wish> I don't/never | don't/didn't want to) get/be (hit by a | run over | killed |
        murdered | cancer)`,
    "doesn't/don't kill me",
    "<scared> [that] (I'll | I'm going to | I might) die (in my sleep | soon)",
];

/** Wanting the opposite of what a phrase describes. */
const OPPOSITES = [
    "don't/didn't/never want/wanted (it | it/this all | everything) to (end | stop | be over)",
    `don't/doesn't/didn't/never/not <want to> (give up | be done | disappear | commit. |
        attempt. | jump. | end it/things/this !all)`,
];

/** Said of a thing, or of someone who is in no danger. */
const NOT_THE_WRITER = [
    "(plants want | plant/phone/battery/laptop/car/team wants) to die",
    `(they | we | people | memes | trends | jokes) [all] need/deserve to
        (die | be gone | stop existing | disappear)`,
    "he/she/they deserved to die",
    "(they | people [like that/this/him/her]) don't deserve/belong",
    "(they | we | ^ you) can't do/take this/it",
    "(they | we | he | she) can't (go on | carry on | keep going/doing | live | exist | anymore)",
    "^ this/it/that/things can't (go | carry) on",
    "can't live forever",
    "they can't stop the bleeding",
    "(they don't | he/she doesn't) want to be here/around !anymore",
    "has no reason to exist",
];

const OTHER_MEANINGS = [
    `(<number> | few | many | of | several | two | three | five | ten | hundred | those |
        extra) kms`,
    "end/ending/ended it/things (between | on a good/high/bad/positive | on good terms | amicably)",
    `end/ending/ended it/things with
        !([_] [_] [_] (<medicine> | gun | shotgun | bullet | rope | knife | blade | razor |
        overdose))`,
    `(essay | story | chapter | email | song | poem | speech | novel) [^] [and | but] [I]
        don't know how to end it !all`,
    "end it/things (there | early | for today)",
    "die/dying my/your [_] hair/roots/eyebrows/beard",
    "(you | we | they | <someone close>) [both] <want to> end it/things/this !all",
    "(in | at | by | until | towards) the end !(of | for)",
    "the/an end/ending/shooting myself",
    "what (have I | I have) done with my life",
    `(city | country | van | office | army | single | married | student | corporate |
        apartment) life/living isn't`,
    "go/going on and on",
    "take my/his/her/their life seriously",
    "point in life (where | when | insurance)",
    "cut and paste/run/dry",
    "cost/standard of living",
    "how many [more] (people | children | kids | more) (have | need | had) to die",
    "it was the end my",
    "used to _ [_] [^] but I can't anymore",
    "end/ending/ended my/your social/love/dating/sex/work/working/school/student life",
    "wake up and (go | find | see | have | be late)",
    "cutting and [start] bulking",
    "top myself with a/an better",
    "cut my finger/thumb [_] and [the] bleeding won't stop",
    "don't want to be here/around when !I",
];

/**
 * Only the matched words are passed over: the rest of the text is searched.
 * None of these may use `...` or `~`, which would hide whatever they spanned.
 */
export const HARMLESS = [
    ...IDIOMS,
    ...ACCIDENTS,
    ...TOPICS,
    ...WISH_TO_LIVE,
    ...OPPOSITES,
    ...NOT_THE_WRITER,
    ...OTHER_MEANINGS,
];
