import { Button } from "@/components/common/buttons/Button";
import { Dialog } from "@/components/common/overlay/Dialog";

type Props = { instruction: string | null; onClose: () => void };

/** Gives the number to dial, when the phone could not place the call or text itself. */
export function ByHandDialog({ instruction, onClose }: Props) {
    if (instruction === null) return null;
    return (
        <Dialog
            title={instruction}
            message="That didn't go through. You can try again, or use another phone."
            onClose={onClose}
        >
            <Button label="OK" tone="secondary" onPress={onClose} />
        </Dialog>
    );
}
