import {
    listRecentTopics,
    type RecentTopic,
} from "@/actions/coach/listRecentTopics";
import { wholeCard } from "@/domain/coach/cards/cardSource";
import { patternCard } from "@/domain/coach/cards/recordCards";
import { isFirm } from "@/domain/patterns/finding";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { useActionContext } from "@/hooks/contexts";
import { usePatterns } from "@/hooks/patterns/usePatterns";
import { useAccess } from "@/hooks/pro/useAccess";
import { useReadOnce } from "@/hooks/records/useRecords";

const PATTERNS_OFFERED = 2;

function patternTopics({ headlines, table }: PatternReport): RecentTopic[] {
    return headlines
        .filter(({ pattern }) => isFirm(pattern.lead))
        .flatMap(({ pattern }): RecentTopic | [] => {
            const source = patternCard(pattern, table);
            const topic = { kind: "pattern", id: pattern.subject.id } as const;
            return source ? { topic, card: wholeCard(source) } : [];
        })
        .slice(0, PATTERNS_OFFERED);
}

/** What the + in a chat offers. Patterns take longer to find, so they come last and do not hold up the rest. */
export function useRecentTopics() {
    const context = useActionContext();
    const access = useAccess();
    const { data, isError } = useReadOnce("recentTopics", () =>
        listRecentTopics(context, { withReport: access.can("reports") })
    );
    const hasPatterns = access.can("insights");
    const report = usePatterns({ enabled: hasPatterns && Boolean(data) }).data;
    const patterns = hasPatterns && report ? patternTopics(report) : [];
    return { data: data && [...data, ...patterns], isError };
}
