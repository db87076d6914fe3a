type CrisisLine = {
    name: string;
    /** When it answers, or whom it is for. */
    note: string;
    call?: string;
    text?: { number: string; keyword?: string };
};

/** Numbers are strings, as some start with 0. */
export type CrisisRegion = {
    /** ISO 3166, as in the phone's region setting. */
    code: string;
    name: string;
    /** What else people type when they search for it. */
    otherNames?: string[];
    /** The number to dial first. */
    emergency: string;
    otherEmergency?: { service: string; number: string }[];
    lines: CrisisLine[];
};

const digitsOf = (number: string) => number.replace(/[^\d+]/g, "");

export const callUrl = (number: string) => `tel:${digitsOf(number)}`;

/** iOS and Android join the message to the number differently. */
export function textUrl(
    { number, keyword }: NonNullable<CrisisLine["text"]>,
    platform: string
): string {
    const body = keyword
        ? `${platform === "ios" ? "&" : "?"}body=${keyword}`
        : "";
    return `sms:${digitsOf(number)}${body}`;
}
