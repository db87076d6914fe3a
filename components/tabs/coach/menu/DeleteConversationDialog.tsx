import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { forgetConversation } from "../../../../actions/coach/forget";
import { colors } from "../../../../constants/colors";
import { radius } from "../../../../constants/layout";
import type { Conversation } from "../../../../domain/entities/conversation";
import { useIsLargeText } from "../../../../hooks/app/contexts";
import { toast } from "../../../../hooks/app/toast";
import { useAction } from "../../../../hooks/app/useAction";
import { ConfirmDialog } from "../../../common/overlay/ConfirmDialog";
import { SwitchRow } from "../../../common/rows/SwitchRow";
import { Problem } from "../../../common/text/Problem";

type Props = {
    conversation: Conversation;
    onDeleted?: () => void;
    onClose: () => void;
};

export function DeleteConversationDialog({
    conversation,
    onDeleted,
    onClose,
}: Props) {
    const isLargeText = useIsLargeText();
    const [withMemory, setWithMemory] = useState(false);
    const remove = useAction(forgetConversation, {
        inline: true,
        failure: "That couldn't be deleted. Please try again.",
        onDone() {
            onClose();
            onDeleted?.();
            toast(
                withMemory
                    ? "Conversation and memory deleted"
                    : "Conversation deleted"
            );
        },
    });
    return (
        <ConfirmDialog
            danger
            title={isLargeText ? "Delete it?" : "Delete this conversation?"}
            message="Its messages will be gone for good."
            confirmLabel="Delete"
            cancelLabel="Keep it"
            onConfirm={() => remove.run({ id: conversation.id, withMemory })}
            onClose={onClose}
        >
            <View style={styles.option}>
                <SwitchRow
                    title="Clear the memory too"
                    detail="All that the coach has noted about you"
                    value={withMemory}
                    onChange={setWithMemory}
                />
            </View>
            <Problem center message={remove.problem} />
        </ConfirmDialog>
    );
}

const styles = StyleSheet.create({
    option: {
        borderRadius: radius.control,
        backgroundColor: colors.background,
    },
});
