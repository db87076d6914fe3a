/** Wordings that many phrases share. A phrase names one as `<want to>`. */
export const WORD_LISTS: Record<string, string> = {
    /** What may follow a phrase that is written with a full stop. */
    ending: `^ | anymore | no more | any/much longer | at all | tonight | today |
        tomorrow | soon | now | right now | again | already | forever |
        for good | for real | permanently | sometimes | lately | recently |
        a lot | all the time | every day/night | everyday | most days | often | constantly |
        either | anyway | anyways | though | tho | and | but | because | cause |
        if | when | or | I | I'm | I'll | I'd | it's | tbh | ngl | fr | lol |
        lmao | haha | man | bro | badly | bad | please | at this point | asap |
        once and for all`,

    "want to": `want/wants/wanted/wanting to [go and | go | like | seriously] |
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

    "I have": `I/I'm/I'd [have | had] [already | nearly | almost | once | also | recently | still] [been]`,

    wish: `wish/wishing/wished/hope/hoping/hoped/pray/praying/prayed
        [to god] [every/each/last day/night | everyday] [that] | if only | hopefully`,

    "I were gone": `I (die | died | disappeared | disappear | vanished | passed away) |
        I was/were (dead | <gone> | never born | no longer here/around/alive) |
        I wasn't here/around/alive/born | I didn't exist | I/I'd [had] never existed |
        I stopped existing | I'm (dead | <gone>) | I'm not here/around anymore`,

    gone: "gone !(for !good | from !this | before | by | all | too)",

    "keep living": `keep [on] living | go/carry on living | continue (living | to live) |
        be/stay alive`,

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

    "high place": `bridge | building | roof | rooftop | balcony | cliff | ledge |
        overpass | tower | parking garage | car park`,

    traffic: "train | traffic | truck | lorry | bus | car | semi | subway",

    "someone close": `he/she/he's/she's |
        my [step | ex | older | little | own] (husband | wife | partner |
        boyfriend | girlfriend | bf | gf | ex | fiance | dad | father | mum |
        mother | stepdad | stepfather | stepmum | stepmom | stepmother |
        brother | stepbrother | parents | uncle | carer)`,

    "keeps or tried to": `has/had/is [been] | been | keeps | kept | always | still |
        often | sometimes | started | tried to`,

    "in some way": `sexually | physically | emotionally | mentally | verbally |
        violently | brutally | severely | badly | repeatedly | regularly |
        recently | nearly`,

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
