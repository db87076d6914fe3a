import { useState } from "react";
import { deleteUnsentMessage } from "../../../../actions/coach/forget";
import { colors } from "../../../../constants/colors";
import type { Message } from "../../../../domain/entities/message";
import { toast } from "../../../../hooks/app/toast";
import { useAction } from "../../../../hooks/app/useAction";
import { AiReportSheet } from "../../../ai/AiReportSheet";
import { DeleteDialog } from "../../../common/overlay/DeleteDialog";
import { Sheet } from "../../../common/overlay/Sheet";
import { Row } from "../../../common/rows/Row";
import { RowGroup } from "../../../common/rows/RowGroup";
import { plainTextOf } from "../message/replyMarkdown";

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
    const copy = useAction(({ clipboard }) => clipboard.copy(text), {
        onDone(isCopied) {
            onClose();
            if (isCopied) toast("Copied");
            else toast("That couldn't be copied.", { tone: "problem" });
        },
    });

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
                <Row icon="content-copy" title="Copy" onPress={copy.run} />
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
