export const REPORT_REASONS = [
    "Unsafe or harmful",
    "Hurtful or offensive",
    "Wrong or misleading",
    "Something else",
] as const;

export type AiReport = {
    kind: "reply" | "insight";
    reason: (typeof REPORT_REASONS)[number];
    /** What the AI wrote, if the user chose to include it. */
    quote: string | null;
};

export function reportMail({ kind, reason, quote }: AiReport) {
    const lines = [`I want to report an AI ${kind}.\nReason: ${reason}`];
    if (quote !== null) lines.push(`It said:\n${quote}`);
    return {
        subject: `Moonpond: report of an AI ${kind}`,
        body: lines.join("\n\n"),
    };
}
