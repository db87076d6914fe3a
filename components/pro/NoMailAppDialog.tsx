import { useServices } from "../../hooks/app/contexts";
import { toast } from "../../hooks/app/toast";
import { ConfirmDialog } from "../common/overlay/ConfirmDialog";
import { Text } from "../common/text/Text";

type Props = { text: string; onClose: () => void };

export function NoMailAppDialog({ text, onClose }: Props) {
    const { clipboard, publisher } = useServices();

    async function copy() {
        onClose();
        if (await clipboard.copy(text))
            toast(`Copied. Send it to ${publisher.supportEmail}`);
        else toast("That couldn't be copied.", { tone: "problem" });
    }

    return (
        <ConfirmDialog
            title="No mail app opened"
            message="Copy your message and send it, from any mail account, to"
            confirmLabel="Copy message"
            onConfirm={copy}
            onClose={onClose}
        >
            <Text variant="strong" center selectable>
                {publisher.supportEmail}
            </Text>
        </ConfirmDialog>
    );
}
