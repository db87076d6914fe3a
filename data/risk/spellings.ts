/** The spelling that the phrases use, and the others that are read as it. */
export const SPELLINGS: Record<string, string[]> = {
    "I'm": ["I am", "iam", "I m"],
    "I'll": ["I will !not", "I shall", "I ll"],
    "I'd": ["I would !not", "I d"],
    "I have": ["I've [got !to]", "I have got !to", "I ve"],
    "you're": ["you are"],
    "that's": ["that is !not"],
    "it's": ["it is !not"],
    "what's": ["what is", "wats"],
    "there's": ["there is !not"],
    "life is": ["life's !not"],
    "life isn't": ["life's not"],
    "don't": ["do not", "don t", "dnt", "donot"],
    "doesn't": ["does not", "doesn t"],
    "didn't": ["did not", "didn t"],
    "isn't": ["is not", "ain't"],
    "wasn't": ["was/were not", "weren't"],
    "won't": ["will not", "won t"],
    "wouldn't": ["would not", "wouldn t"],
    "shouldn't": ["should not"],
    "couldn't": ["could not !(exist | be alive | wake up.)"],
    "haven't": ["have not"],
    "hadn't": ["had not"],
    "can't": ["can not", "cannot", "can t", "cnt"],
    "should have": ["should've", "shoulda", "should of"],
    "would have": ["would've", "woulda", "would of"],
    "I want": ["iwant"],
    "I want to": ["iwanna"],
    "I don't want to": ["idw [to]"],
    "I don't care": ["idc", "idgaf"],
    "I don't know": ["idk"],
    "want to": ["wanna/wana/wanan/wannna [to]", "want 2/too", "wantto"],
    "going to": ["gonna/gona/gunna/finna [to]", "going/goin 2/too", "goin to"],
    "I'm going to": ["imma/ima"],
    "have to": ["gotta"],
    "about to": ["bouta/boutta"],
    "trying to": ["tryna"],
    about: ["abt/bout"],
    because: ["bc/cos/coz/cuz"],
    please: ["pls/plz"],
    want: ["wnat/wnt/wan't"],
    tried: ["tryed"],
    thinking: ["thinkin"],
    thoughts: ["thots/thoughs/toughts/thougts"],
    tonight: ["tonite/2nite/2night"],
    "right now": ["rn"],
    anymore: ["any more", "nomore"],
    forever: ["for ever", "4ever"],
    nobody: ["no one", "noone", "no1"],
    everyone: ["everybody"],
    someone: ["somebody"],
    anyone: ["anybody"],
    better: ["beter/bettr"],
    "better off": ["better/beter of !(me | it | the | us | him | her | them)"],
    without: ["w o", "with out !of"],
    mum: ["mom/mommy/mummy"],
    myself: [
        "my self !(esteem | worth | confidence | image | respect | doubt | care | control | harm | harming)",
        "meself/myslf/mysef",
    ],
    "my life": ["mylife"],
    kill: ["kil/kll", "k [^] i [^] l [^] l"],
    killing: ["killin/kiling"],
    "kill myself": ["killmyself", "kill ^ myself"],
    "hurt myself": ["hurtmyself"],
    "cut myself": ["cutmyself"],
    kms: ["k [^] m [^] s", "kmsing"],
    die: ["diee/diie", "d [^] i [^] e"],
    dead: ["ded"],
    commit: ["comit/committ/commmit"],
    committing: ["commiting/comitting/comiting"],
    committed: ["commited/comitted"],
    attempt: ["attemp/atempt"],
    attempted: ["attemped/atempted"],
    suicide: [
        "sewer slide/cide/side",
        "sewerslide/sewercide/suiside/sucide/sucicide/soocide/suecide",
        "s [^] u [^] i [^] c [^] i [^] d [^] e",
    ],
    suicidal: [
        "sewer slidal/cidal",
        "sewerslidal/sewercidal/suicidle/suisidle/sucidle/susidal/sucidial",
    ],
    unalive: ["un alive/alived/aliving", "unalived/unaliving"],
    "self harm": [
        "self harms/harmed/harming",
        "selfharm/selfharms/selfharmed/selfharming",
    ],
    sh: ["s h"],
    // A filler word, except in "take my life seriously".
    "": ["seriously"],
    "life seriously": ["life [more | too] seriously"],
};

/** Dropped, so that "I really just want to die" reads "I want to die". */
export const FILLER_WORDS = `
    absolutely actually basically bloody completely damn deadass definitely
    desperately effing even eventually finally fking fkn fckin fcking fing
    freakin freaking fricking fucken fuckin fucking fuckn genuinely goddamn
    highkey honestly jus just kinda legit literally lowkey probably quietly rlly
    rly really realy secretly simply sincerely so sorta totally truly very
`;

/** Also read when letters are swapped for digits or symbols: "su1c1de", "k*ll". */
export const MASKED_WORDS = `
    abused cut cutting dead death die dying fucking hang harm kill killed
    killing kms myself overdose rape raped self shit shitty suicidal suicide
    unalive
`;

/** The letters that a digit can stand for in those words. */
export const LOOK_ALIKES: Record<string, string> = {
    0: "ou",
    1: "il",
    3: "e",
    4: "a",
    5: "s",
    7: "t",
};

/** Also read with one letter added, dropped, changed or swapped. */
export const MISTYPED_WORDS = `
    myself suicide suicidal overdose anymore without disappear
`;

/** One slip away from a word above, but words in their own right. */
export const NOT_TYPOS = `
    suicides overdone overdoes overdosed overdoses disappears
`;
