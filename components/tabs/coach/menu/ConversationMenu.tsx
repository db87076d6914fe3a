import { useState } from "react";
import { colors } from "../../../../constants/colors";
import type { Conversation } from "../../../../domain/entities/conversation";
import { Sheet } from "../../../common/overlay/Sheet";
import { Row } from "../../../common/rows/Row";
import { RowGroup } from "../../../common/rows/RowGroup";
import { DeleteConversationDialog } from "./DeleteConversationDialog";
import { RenameDialog } from "./RenameDialog";

type Props = {
    conversation: Conversation;
    onDeleted?: () => void;
    onClose: () => void;
};

export function ConversationMenu(props: Props) {
    const [step, setStep] = useState<"choose" | "rename" | "delete">("choose");
    if (step === "rename") return <RenameDialog {...props} />;
    if (step === "delete") return <DeleteConversationDialog {...props} />;
    return (
        <Sheet title={props.conversation.title} onClose={props.onClose}>
            <RowGroup>
                <Row
                    icon="pencil-outline"
                    title="Rename"
                    onPress={() => setStep("rename")}
                />
                <Row
                    icon="trash-can-outline"
                    color={colors.rose}
                    title="Delete"
                    onPress={() => setStep("delete")}
                />
            </RowGroup>
        </Sheet>
    );
}
