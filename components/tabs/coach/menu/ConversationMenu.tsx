import { useState } from "react";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import type { Conversation } from "@/domain/entities/conversation";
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
