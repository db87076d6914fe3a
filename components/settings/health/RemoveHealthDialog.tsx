import { Button } from "@/components/common/buttons/Button";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { Problem } from "@/components/common/text/Problem";
import { countOf } from "@/domain/text/wording";
import { useServices } from "@/hooks/contexts";

type Props = {
    days: number;
    isLinked: boolean;
    problem: string | null;
    onChoose: (whatWasRead: "keep" | "remove") => void;
    onClose: () => void;
};

export function RemoveHealthDialog({
    days,
    isLinked,
    problem,
    onChoose,
    onClose,
}: Props) {
    const { health } = useServices();
    const amount = days > 0 ? `${countOf(days, "day")} of` : "your";
    return (
        <ConfirmDialog
            title={
                isLinked ? "Turn off the health link?" : "Remove what was read?"
            }
            message={`Moonpond holds ${amount} health data for your patterns. Removing it changes nothing in ${health.name}.`}
            confirmLabel={isLinked ? "Turn off and remove" : "Remove"}
            danger
            onConfirm={() => onChoose("remove")}
            onClose={onClose}
        >
            <Problem message={problem} center />
            {isLinked && (
                <Button
                    label="Turn off and keep"
                    tone="secondary"
                    onPress={() => onChoose("keep")}
                />
            )}
        </ConfirmDialog>
    );
}
