import { findingsInWords } from "@/domain/patterns/report/answers";
import type {
    Answer,
    PatternReport,
} from "@/domain/patterns/report/patternReport";
import { HARDER_DAYS_CAUTION } from "@/domain/patterns/report/patternWording";
import type { Subject } from "@/domain/patterns/report/subject";
import { type Part, partOf } from "@/domain/summary/offer";
import { isOwnName } from "./trackedParts";

const NOTE = `Found in these dates alone, so they can differ from the app's. Each is set against other days. Solid has passed stricter checks against chance than Likely. A link is not a cause. ${HARDER_DAYS_CAUTION}`;

const isPrivate = (subject: Subject) =>
    subject.kind === "health" ||
    isOwnName(
        subject.name,
        subject.kind === "amount" ? subject.amount.unit : null
    );

/** The app names what else may explain a pattern. Here that name may not have been picked. */
function doubtsOf({ tested, finding }: Answer): string[] {
    const hasDoubt =
        tested.mayBe.length > 0 ||
        tested.mayBeTagging ||
        (finding.tier !== null && finding.mayBeWeekend);
    return hasDoubt ? ["Something else on those days may explain it"] : [];
}

/** `report` must rest on the summary's dates alone. */
export function patternsPart(report: PatternReport): Part {
    const answers = [...report.headlines, ...report.gaps];
    const candidates = findingsInWords(report).flatMap((words, index) => {
        if (words.confidence === "possible") return [];
        const answer = answers[index]!;
        return {
            // The title holds every name, so a pick never passes to a row with other names.
            key: `${words.subject.id}:${words.title}`,
            isPrivate: [words.subject, ...answer.companions].some(isPrivate),
            row: {
                text: words.title,
                value: words.tier,
                details: [words.counts, ...doubtsOf(answer)],
            },
        };
    });
    return partOf({
        key: "patterns",
        label: "Patterns",
        detail:
            candidates.length > 0
                ? "Solid or Likely in these dates alone"
                : "None is Solid or Likely in these dates alone. Longer dates may show some",
        candidates,
        section: { note: NOTE },
    });
}
