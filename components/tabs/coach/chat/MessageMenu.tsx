import { useState } from "react";
import { deleteUnsentMessage } from "@/actions/coach/forget";
import { AiReportSheet } from "@/components/ai/AiReportSheet";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { plainTextOf } from "@/components/tabs/coach/message/replyMarkdown";
import { colors } from "@/constants/colors";
import type { Message } from "@/domain/entities/message";
import { useCopy } from "@/hooks/phone/useCopy";

type Props = {
    /** A reply, or a message of the user's that got none. */
    message: Message;
    onDeleted?: () => void;
    onClose: () => void;
};

export function MessageMenu({ message, onDeleted, onClose }: Props) {
    const [step, setStep] = useState<"choose" | "report" | "delete">("choose");
    const text = plainTextOf(message);
    const isReply = message.role === "assistant";
    const copy = useCopy();

    function copyText() {
        onClose();
        copy(text, "Copied");
    }

    if (step === "report")
        return <AiReportSheet kind="reply" text={text} onClose={onClose} />;
    if (step === "delete") {
        return (
            <DeleteDialog
                title="Delete this message?"
                action={context => deleteUnsentMessage(context, message)}
                onDeleted={onDeleted}
                onClose={onClose}
            />
        );
    }
    return (
        <Sheet title={isReply ? "Written by AI" : "No reply"} onClose={onClose}>
            <RowGroup>
                <Row icon="content-copy" title="Copy" onPress={copyText} />
                <Row
                    icon={isReply ? "flag-outline" : "trash-can-outline"}
                    color={colors.rose}
                    title={isReply ? "Report" : "Delete"}
                    onPress={() => setStep(isReply ? "report" : "delete")}
                />
            </RowGroup>
        </Sheet>
    );
}
