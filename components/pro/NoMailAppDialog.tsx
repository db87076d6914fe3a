import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { Text } from "@/components/common/text/Text";
import { useServices } from "@/hooks/contexts";
import { useCopy } from "@/hooks/phone/useCopy";

type Props = { text: string; onClose: () => void };

export function NoMailAppDialog({ text, onClose }: Props) {
    const { publisher } = useServices();
    const copy = useCopy();

    function copyMessage() {
        onClose();
        copy(text, `Copied. Send it to ${publisher.supportEmail}`);
    }

    return (
        <ConfirmDialog
            title="No mail app opened"
            message="Copy your message and send it, from any mail account, to"
            confirmLabel="Copy message"
            onConfirm={copyMessage}
            onClose={onClose}
        >
            <Text variant="strong" center selectable>
                {publisher.supportEmail}
            </Text>
        </ConfirmDialog>
    );
}
