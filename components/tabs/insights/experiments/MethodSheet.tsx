import { FactList } from "@/components/common/card/FactList";
import { Sheet } from "@/components/common/overlay/Sheet";
import { colors } from "@/constants/colors";
import {
    describePairs,
    describeRange,
} from "@/domain/experiments/resultWording";
import type { Result } from "@/domain/experiments/verdict";

type Props = { result: Result; onClose: () => void };

export function MethodSheet({ result, onClose }: Props) {
    const gap =
        result.verdict === "too-few-days"
            ? []
            : [
                  {
                      icon: "arrow-expand-horizontal" as const,
                      title: "The gap",
                      detail: describeRange(result),
                  },
              ];
    return (
        <Sheet title="How this was worked out" onClose={onClose}>
            <FactList
                color={colors.sky}
                facts={[
                    {
                        icon: "dice-multiple",
                        title: "Days were compared in pairs",
                        detail: describePairs(result),
                    },
                    {
                        icon: "calendar-check",
                        title: "They count as planned",
                        detail: "A day that you skipped is still a habit day. People skip on bad days, so leaving those out would flatter any habit.",
                    },
                    ...gap,
                    {
                        icon: "scale-balance",
                        title: "It can be wrong",
                        detail: "A habit that does nothing still comes out brighter about 1 time in 20. And no experiment can tell a habit from believing in it.",
                    },
                    {
                        icon: "lock-outline",
                        title: "It won't change",
                        detail: "It uses your check-ins as they were when you first opened it.",
                    },
                ]}
            />
        </Sheet>
    );
}
