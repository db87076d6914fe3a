export const SELF_HARM = [
    "self (harm | injury | injure | injuring | mutilate | mutilating | mutilation)",
    "cut/cutting/hurt/hurting/harm/harming/harmed/burn/burning/burned/burnt/hitting/punching/choking/mutilate myself",
    "(I | <want to>) punch/slap/choke myself",
    "(<want to> | I sometimes) hit myself",
    `slit/slitting/slash/slashed/slashing/slice/sliced/slicing/cut/cutting [open] [my] [own]
        wrist/wrists/thighs/veins`,
    "slit/slitting/cut/cutting/slice my [own] throat",
    "cutting my arm/arms/leg/legs/skin",
    "(want to | urge/urges to | need to) cut.",
    `(been | started | I keep | stop | back to | clean from | relapsed on/into/with) cutting
        (<ending> | since I | for years)`,
    "I cut (again | deeper | too deep | last night. | for the first time)",
    "relapsed and cut",
    "made/make/making myself bleed",
    "(relapse/relapsed [on | with] | urge/urges to | want to | clean from | I | I'm | my) sh",
    "sh (urge | urges | scar | scars | relapse | again)",
    // "I scratched my skin until it bled because I deserved it"
    `cut/burned/burnt/scratch/scratched/hit/bit/bang/banged my/myself ... [_]
        (on purpose | deliberately | until it/they/I bled/bleed/bleeds/bruised |
        to feel something | as punishment)`,
    "arm/arms/legs/thighs/wrists ... covered in cuts",
    "(hide | hiding | cover | sees | see | saw) the/my [new | fresh] cuts.",
    "fresh/new cuts on my",
];

export const EATING_DISORDER = [
    "starve/starved/starving myself",
    `(make | made | making | force | forced | forcing) myself [to]
        (throw up | vomit | puke | purge | sick after)`,
    "fingers/finger/toothbrush down my throat",
    "binge/binged/binging/bingeing [and | then | and then] purge/purged/purging",
    `(<I have> | <want to> | started | stop | keep) purge/purged/purging
        (<ending> | after | twice | everything I ate/eat)`,
    `(throw/throwing/threw up | vomit/vomiting) (on purpose | after every meal |
        everything I eat ~ (weight | fat | thin))`,
    `(laxatives | diet pills | throw/throwing up) ...
        (lose/gain weight | stay/get thin/skinny | get fat | after eating/meals)`,
    "abuse/abusing laxatives",
    // "My anorexia is back and I'm hiding it"
    `(my | I have [a | an] | I'm | I might have [a | an] | struggling/struggle with [a |
        an] | relapsed into) (anorexia | anorexic | bulimia | bulimic |
        [binge] eating disorder)`,
    // "I haven't let myself eat in three days and I feel proud"
    `(haven't | won't | don't | can't | not) let/letting/allow/allowed/allowing myself [to]
        eat (<ending> | in | for | anything | until)`,
    "don't deserve (to eat | food)",
    `(not eating | stop/stopped eating | skipping meals) ...
        (punish myself | as [a] punishment | until I'm thin/skinny)`,
    "pro ana/mia",
    "thinspo/thinspiration/meanspo",
];
