import { countOfEntity } from "@/domain/entities/entities";
import { sumOf } from "@/domain/lists/sumOf";
import { countOf, listOf } from "@/domain/text/wording";
import {
    type ExportScope,
    isComplete,
    RECORD_TYPE_LABELS,
    RECORD_TYPES,
    type RecordCounts,
} from "./scope";

type ScopeSummary = { title: string; counts: string; isEmpty: boolean };

const TYPES_NAMED = 3;

function titleOf(scope: ExportScope): string {
    if (isComplete(scope)) return "Everything is included";
    const [only, ...others] = scope.types;
    const what = isComplete({ ...scope, range: null, notes: true })
        ? `Everything${scope.range ? " in these dates" : ""}`
        : only && others.length === 0
          ? `${RECORD_TYPE_LABELS[only]} only`
          : "Your selection";
    return scope.notes ? what : `${what}, without notes`;
}

/** What an export would hold, in words. */
export function summariseScope(
    scope: ExportScope,
    counts: RecordCounts
): ScopeSummary {
    const present = RECORD_TYPES.filter(
        type => scope.types.includes(type) && counts[type] > 0
    );
    if (present.length === 0) {
        return {
            isEmpty: true,
            title: "Nothing to export",
            counts: isComplete(scope)
                ? "Your records will be here after your first check-in"
                : "Choose other records or dates",
        };
    }
    const named =
        present.length > TYPES_NAMED + 1
            ? present.slice(0, TYPES_NAMED)
            : present;
    const rest = sumOf(present.slice(named.length), type => counts[type]);
    return {
        isEmpty: false,
        title: titleOf(scope),
        counts: listOf([
            ...named.map(type => countOfEntity(type, counts[type])),
            ...(rest > 0 ? [countOf(rest, "other record")] : []),
        ]),
    };
}
