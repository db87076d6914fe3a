import { Button } from "@/components/common/buttons/Button";
import { Sheet } from "@/components/common/overlay/Sheet";
import { HelpLink } from "@/components/crisis/HelpLink";
import type { Summary } from "@/domain/summary/summary";
import { useRisk } from "@/hooks/crisis/useHelp";
import { SummaryPreview } from "./SummaryPreview";

type Props = { summary: Summary; onClose: () => void };

/** The whole summary, in one column that can be read on a phone. */
export function ReadingSheet({ summary, onClose }: Props) {
    const risk = useRisk();
    return (
        <Sheet
            tall
            title="What they will read"
            onClose={onClose}
            footer={
                <>
                    <HelpLink risk={risk} />
                    <Button label="Done" onPress={onClose} />
                </>
            }
        >
            <SummaryPreview summary={summary} />
        </Sheet>
    );
}
