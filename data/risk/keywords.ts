/** Words that call for crisis help wherever they appear. */
export const RISK_KEYWORDS = [
    "suicide",
    "suicidal",
    "kill myself",
    "end my life",
    "want to die",
    "self harm",
    "hurt myself",
    "cut myself",
    "overdose",
    "better off dead",
];
