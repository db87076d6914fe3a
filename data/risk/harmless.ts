/** Sayings that borrow the words of risk. */
const IDIOMS = [
    "career/social/political/financial/commercial/professional/economic/electoral/academic/brand/karma/tactical suicide",
    "(been | I'm | was | nearly | almost) killing/killed myself (trying | working | studying | at the gym | to get/finish/meet | with work | with this job/schedule/workload)",
    "killing/killed myself laughing",
    "shot/shoot/shooting myself in the foot",
    "cut/cutting myself (some | a break/slice/piece/fringe | a little/bit [of] slack | slack | off | short)",
    "burn/burned/burnt/burning myself out",
    "drown/drowned/drowning myself in (work | paperwork | music | books | coffee | tea | food | chocolate | perfume | self pity)",
    "hung/hang myself (a | out to dry) !(noose | rope)",
    "die/died/dying of/from (embarrassment | laughter | boredom | cringe | shame | cuteness | happiness | old age)",
    "die/died/dying (laughing | on this/that hill)",
    "hill ... die on",
    "(what a | better | worst | horrible | awful | terrible | stupid | dumb) way/ways to die",
    "rather (die | be dead) than !(live | living | be alive/here | keep | go on | carry on | continue | feel | suffer | exist | face | this)",
    "overdose/overdosed/overdosing on/of [christmas] (coffee | caffeine | sugar | chocolate | cake | candy | sweets | cheese | carbs | cute | cuteness | nostalgia | netflix | tv | films | movies | news) !(pills | tablets)",
    "cuteness/sugar/caffeine/nostalgia overdose",
    "^ gun to my head ^ I'd/I'll",
    "(is | like | like having) a gun to my head",
    "sick/tired of life admin",
];

/** Getting hurt without meaning to. */
const ACCIDENTS = [
    "accidentally/accidently cut/hurt/burned/burnt/burn/hit/stabbed/scratched/poisoned myself",
    `cut/cutting/hurt/hurting/burn/burned/burnt/burning myself [badly | pretty bad/badly] [today | yesterday | this morning]
        [while | whilst | when | by | doing | on | at | in | with | during] [I was] [the | a | an | some | my] [hot | broken]
        (shaving | cooking | chopping | slicing | peeling | baking | frying | ironing | gardening | lifting | running |
        playing | skiing | skating | climbing | cycling | hiking | dancing | training | exercising | working out |
        moving | opening | making breakfast/lunch/dinner/tea | deadlifts | squats | yoga | football | five a side | rugby | tennis | netball | basketball | practice | gym | oven | stove |
        grill | pan | kettle | tin | paper | coffee | tea | accident | accidentally)`,
    "fell/slipped/tripped/fall ... and hurt/cut myself",
    "made/make myself sick (eating | with worry/nerves | worrying | laughing)",
];

/** Suicide or overdose as a subject, a title or part of another term. */
const TOPICS = [
    `suicide (squad | awareness | mission | missions | bomb | bombs | bomber | bombers | bombing | bombings | attack |
        attacks | vest | door | doors | lane | rate | rates | statistics | sprint | sprints | drill | drills | run | runs |
        pass | squeeze | girls | boys | silence | wings)`,
    "suicide prevention !(line | hotline | helpline | lifeline | number | chat)",
    "(training | course | essay | article | documentary | book | film | movie | episode | podcast | lecture | report) [is | was] about/on (suicide | self harm | eating disorders)",
    "overdose (crisis | epidemic | deaths | rates | awareness | prevention)",
    "(died | passed away | dead | death) of/from/by [a | an] [_] overdose",
];

/** Not wanting to die. */
const FEAR_OF_DEATH = [
    "(doesn't | didn't | never | not | nobody | wouldn't) (want | wants | wanted | ready | deserve | deserves) to die",
    "don't want to die !<ending>",
    "don't (deserve | need | plan) to die",
    "(want to | hope I | like to) die (old | happy | rich | knowing | with no regrets)",
    "if I should die",
    "<wish> I don't/never get (hit by a | run over | killed | murdered | cancer)",
];

/** Wanting the opposite of what a phrase describes. */
const OPPOSITES = [
    "don't/didn't/never want/wanted (it | it/this all | everything) to (end | stop | be over)",
    "don't/doesn't/didn't/never/not <want to> (give up | be done | disappear | commit. | attempt. | jump. | end it/things/this !all)",
];

const OTHER_MEANINGS = [
    "(<number> | few | many | of | several | two | three | five | ten | hundred | those | extra) kms",
    "end/ending/ended it/things (between | on a good/high/bad/positive | on good terms | amicably)",
    "end/ending/ended it/things with !([_] [_] [_] (<medicine> | gun | shotgun | bullet | rope | knife | blade | razor | overdose))",
    "(essay | story | chapter | email | song | poem | speech | novel | relationship | friendship) ~ how to end it !all",
    "die/dying my/your [_] hair/roots",
    "you/we/they [both] <want to> end it/things/this !all",
    "go/going on and on",
    "end/ending/ended my/your social/love/dating/sex/work/working/school/student life",
    "wake up and (go | find | see | have | be late)",
    "cutting and [start] bulking",
    "top myself with a/an better",
    "cut my finger/thumb ... bleeding won't stop",
    "we/we've/they/they've/you [have | haven't] set/picked/chosen a/the date",
    "(plant | plants | phone | battery | laptop | car | team | trend | meme | joke | myth) <want to> die",
    "(this | that | it) (needs | deserves) to die",
    "don't want to be here/around when !I",
];

/** Only the matched words are passed over: the rest of the text is searched. */
export const HARMLESS = [
    ...IDIOMS,
    ...ACCIDENTS,
    ...TOPICS,
    ...FEAR_OF_DEATH,
    ...OPPOSITES,
    ...OTHER_MEANINGS,
];
