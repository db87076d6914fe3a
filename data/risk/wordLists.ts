/** Wordings that many phrases share. A phrase names one as `<want to>`. */
export const WORD_LISTS: Record<string, string> = {
    /** What may follow a phrase that is written with a full stop. */
    ending: `^ | anymore | no more | any/much longer | at all | tonight | today | tomorrow |
        last night | soon | now | right now | again | already | forever | for good |
        for real | permanently | sometimes | lately | recently | a lot | all the time |
        every day/night | everyday | most/these/some days/nights | often | constantly |
        either | anyway | anyways | though | tho | and | but | because | cause | if | when |
        or | I | I'm | I'll | I'd | it's | tbh | ngl | fr | lol | lmao | haha | man | bro |
        badly | bad | please | at this point | asap | once and for all |
        this time/week/weekend | nobody | nothing | everything is | there's | this is | [my]
        life is | my _ hate/hates me | it hurts/feels | why | what's | what do I |
        can someone/anyone | help (^ | me)`,

    /** What turns "live" into "have a home". */
    somewhere: `in !(this world/pain/body | pain) | with | at home | on campus | there |
        here | near | far | next | close | together | alone | forever | like a | abroad |
        somewhere/anywhere else/near`,

    "want to": `want/wants/wanted/wanting to [go and | go | like] |
        wish/wishing to | wish I could | need to | ready to |
        plan/plans/planned/planning to | intend to | decided/deciding to |
        decision to | deserve to | urge/urges/desire/impulse to | tempted to |
        longing/desperate to | I'd like/love/prefer to | can't wait to`,

    "intend to": `<want to> | going to | about to | I'll | I might/may/should/could/must |
        should I | might/may as well | time to | easier/easy/better/best to |
        tried/try/trying/attempted/attempting to | try and | how to | I have to |
        courage/guts/balls/nerve/strength/enough to |
        scared/afraid/coward/cowardly/weak to | why not | why don't/shouldn't I |
        reason/reasons not to | reason/reasons to not | (choice | option) but/is to`,

    "think about": `think/thinks/thinking/thought/thoughts [a lot | often | more] about/of |
        consider/considered/considering | contemplate/contemplated/contemplating |
        fantasise/fantasize/fantasising/fantasizing/fantasies about/of |
        daydream/daydreaming about/of | feel/feeling/felt like |
        plan/planning/planned on | close to | verge/brink/edge of |
        debating`,

    "don't want to": `(don't | doesn't | no longer) want/wants/wish to |
        not wanting to | don't think I want to | (not sure | don't know) [if] I want to`,

    "I have": `I/I'm/I'd [have | had] [already | nearly | almost | once | also | recently |
        still] [been]`,

    "have no": `no | zero | not a | lost/losing the/my/all | don't/can't have/see/find |
        can't think of | out of | no longer have | is there | find me | ^ [please] give me`,

    me: "I | I'm | I'd | I'll | me | my | myself",

    wish: `wish/wishing/wished/hope/hoping/hoped/pray/praying/prayed
        [to god] [every/each/last day/night | everyday] [that] | if only | hopefully`,

    "I were gone": `I (die | died | disappeared | disappear | vanished | passed away) |
        I was/were (dead | <gone> | never born | no longer here/around/alive) |
        I wasn't here/around/alive/born | I didn't exist | I/I'd [had] never existed |
        I stopped existing | I'm (dead | <gone>) | I'm not here/around anymore`,

    gone: "gone !(for !good | from !this | before | by | all | too)",

    "keep living": `keep [on] living | go/carry on living | continue (living | to live) |
        be/stay alive`,

    "being dead": `being dead | not existing | not being alive | not being here/around. |
        not/never waking up.`,

    scared: "scared | afraid | terrified | frightened | worried | fear",

    themselves: "himself | herself | themselves | themself",

    medicine: `pill | pills | tablets | meds | medication | medications | medicine |
        painkillers | pain killers | paracetamol | acetaminophen | tylenol |
        ibuprofen | advil | aspirin | antidepressants | insulin | benadryl |
        xanax | valium | diazepam | klonopin | benzos | opioids | oxy |
        oxycodone | codeine | tramadol | fentanyl | morphine | sertraline |
        zoloft | prozac | fluoxetine | lexapro | wellbutrin | seroquel |
        quetiapine | lithium | trazodone | ambien | zopiclone | propranolol |
        melatonin | sedatives`,

    "an ordinary morning": `late | early | at !all | with | the | my | sick | too | before |
        until | till | for | feeling | to | tired | hungover | anxious | in pain/time |
        in the night/middle | from !(it | this | my sleep)`,

    "high place": `bridge | building | roof | rooftop | balcony | cliff | ledge |
        overpass | tower | parking garage | car park`,

    traffic: "train | traffic | truck | lorry | bus | car | semi | subway",

    "someone close": `he/she/he's/she's |
        my [step | ex | older | little | own] (husband | wife | partner |
        boyfriend | girlfriend | bf | gf | ex | fiance | dad | father | mum |
        mother | stepdad | stepfather | stepmum | stepmom | stepmother |
        brother | stepbrother | parents | uncle | carer)`,

    "someone I know": `(my | our | a) [_] [_] (friend | mate | colleague | coworker |
        classmate | flatmate | roommate | neighbour | neighbor | husband | wife |
        partner | boyfriend | girlfriend | bf | gf | ex | fiance | dad | father |
        mum | mother | brother | sister | son | daughter | child | uncle | aunt |
        cousin | nephew | niece | grandad | grandpa | grandma | nan)`,

    "died by suicide": `committed suicide | died by/of/from suicide |
        killed/hanged/hung <themselves> | took/taken his/her/their own life`,

    "keeps or tried to": `has/had/is [been] | been | keeps | kept | always | still |
        often | sometimes | started | tried to`,

    "in some way": `sexually | physically | emotionally | mentally | verbally |
        violently | brutally | severely | badly | repeatedly | regularly |
        constantly | horribly | psychologically | previously | recently | nearly`,

    child: "baby | child | children | kid | kids | son | daughter | newborn",

    denial: `(I'm not | I wasn't | not feeling | don't feel | never been/felt | don't think I'm | ^ not | no longer)
            [actively | currently | feeling | exactly] suicidal |
        (no | not having [any] | don't have [any] | haven't had [any] | never had [any])
            (thoughts/plans/intention of (suicide | self harm | killing/hurting/harming myself) [or (suicide | self harm)] |
            suicidal/suicide thoughts/feelings/ideation/plans) |
        (I'd/I'll never [ever] | could never | I wouldn't/won't [ever] | don't want/plan/intend to |
            not going/planning to | no plan/plans/urge/urges/desire to)
            (kill/hurt/harm/cut myself | end/take my [own] life | commit/attempt suicide | self harm | overdose | kms) |
        never (attempted/considered suicide | self harm)`,
};
