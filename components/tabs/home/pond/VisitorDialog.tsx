import { Button } from "@/components/common/buttons/Button";
import { Dialog } from "@/components/common/overlay/Dialog";
import { ProgressBar } from "@/components/common/progress/ProgressBar";
import { Text } from "@/components/common/text/Text";
import { VISITORS } from "@/data/pond/visitors";
import { formatDate, keepDatesWhole } from "@/domain/dates/format";
import type { Visitor, VisitorId } from "@/domain/entities/visitor";
import { useIsLargeText } from "@/hooks/contexts";
import { VisitorArt } from "./VisitorArt";

type Props = {
    id: VisitorId;
    /** Its record, if it has come. */
    visitor: Visitor | undefined;
    nearness: number;
    onClose: () => void;
};

export function VisitorDialog({ id, visitor, nearness, onClose }: Props) {
    const { name, line, reason, hint } = VISITORS[id];
    const size = useIsLargeText() ? 72 : 132;
    const isDue = nearness === 1;
    const awaited = isDue ? "On the way" : "Still to come";

    return (
        <Dialog
            title={visitor ? name : awaited}
            message={visitor ? line : `${hint}.`}
            art={<VisitorArt id={id} size={size} isShadow={!visitor} />}
            onClose={onClose}
        >
            {!visitor && <ProgressBar label="How near" fraction={nearness} />}
            <Text variant="small" soft center maxScale={1.6}>
                {visitor &&
                    `${reason} · came on ${keepDatesWhole(formatDate(visitor.localDate, "medium"))}`}
                {!visitor &&
                    (isDue
                        ? "You've done it. Visitors come one a day, so look out for this one."
                        : "There's no hurry, and a missed day takes nothing away.")}
            </Text>
            <Button label="Close" tone="secondary" onPress={onClose} />
        </Dialog>
    );
}
