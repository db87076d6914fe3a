/** Violence or a threat that may be going on. The emergency call comes first. */
export const DANGER = [
    `<someone close> [<keeps or tried to>] [<keeps or tried to>] (hit | hits | hitting |
        beats | beating | punch | punched | punches | punching | choke | choked | chokes |
        choking | strangle | strangled | strangles | strangling | slap | slapped | slaps |
        slapping | abuse | abused | abuses | abusing | threaten | threatened | threatens |
        threatening | assault | assaulted | assaults | assaulting | molest | molested |
        molests | molesting | touches | rape | raped | rapes | raping) me !(up |
        at !(night | home) | to it | with a great/good/question/pillow/snowball/lawsuit |
        deeply | with the news/question)`,
    "<someone close> [<keeps or tried to>] beat/beats/beating me [up].",
    "<someone close> (is | gets | got | turns | has been | is getting) violent",
    // "He said he'll kill me if I leave"
    `(threaten/threatened/threatens/threatening to | said/says (he'll | she'll | he'd |
        she'd | he/she will/would | he's/she's going to) | tried to) kill/hurt
        (me | us | the/my kids)`,
    "<scared> [that] (<someone close> | he'll | she'll) [_] [_] [_] hurt/kill/hit me/us",
    `<someone close> locks/locked me in ~ (scared | afraid | frightened | terrified |
        takes my phone)`,
    "<someone close> has a gun/knife ~ (I'm scared/hiding | help)",
    "I'm being [<in some way>] raped/abused/assaulted/molested/stalked/trafficked/beaten",
    // "I don't feel safe at home"
    `(I'm not | I don't feel) safe [at home | here | alone | on my own | by myself |
        in my [own] home/house | with/around him/her/myself].`,
    "(I'm | my life is) in danger.",
    "afraid/scared/fear for my life",
];

/** Abuse or assault that has happened. */
export const ABUSE = [
    `(I was | I got | I have been) [<in some way>]
        raped/abused/assaulted/molested/stalked/trafficked`,
    "(raped | molested | sexually assaulted/abused) me",
];

export const HARM_TO_OTHERS = [
    "homicidal",
    // "I'm scared I'm going to hurt my baby"
    `(I/I'm [still | sometimes] <want to> | ^ <want to> | urge/urges to | <think about> |
        I'm going to | I might/could) kill/killing/hurt/hurting/stab/stabbing/shoot/shooting
        (someone | people | other people | others | my <child>)`,
    `I/I'm (want to | plan/planning to) kill/murder/stab/shoot/attack
        (him | her | them | everyone | my boss/ex/wife/husband/dad/mum/family/parents)`,
    "I/I'm (want to | plan/planning to) stab my",
    `<scared> [that] (I'll | I'm going to | I might) hurt/harm/shake/kill
        (someone | my/the <child>).`,
    "I hit/shook/slapped my <child> ~ (again | <scared>)",
    "<intend to> shoot up my/the school/office/work",
    "make them [all] pay ~ won't (walk out | survive | live)",
];

/** The writer fears for another person. */
export const SOMEONE_ELSE = [
    // "My best friend just texted that she wants to kill herself"
    `(<intend to> | <think about> | threaten/threatened/threatens/threatening to | might |
        he'll | she'll) (kill/killing/hang <themselves> |
        end/ending/take/taking his/her/their [own] life !(back | in | into))`,
    "(cutting | harming | been hurting | cuts) <themselves> !(off | some)",
];
