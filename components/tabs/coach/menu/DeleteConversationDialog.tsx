import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { forgetConversation } from "@/actions/coach/forget";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { colors } from "@/constants/colors";
import { radius } from "@/constants/layout";
import type { Conversation } from "@/domain/entities/conversation";
import { useIsLargeText } from "@/hooks/contexts";
import { toast } from "@/hooks/toast/toast";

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
    return (
        <DeleteDialog
            title={isLargeText ? "Delete it?" : "Delete this conversation?"}
            message="Its messages will be gone for good."
            action={context =>
                forgetConversation(context, { id: conversation.id, withMemory })
            }
            onDeleted={() => {
                onDeleted?.();
                toast(
                    withMemory
                        ? "Conversation and memory deleted"
                        : "Conversation deleted"
                );
            }}
            onClose={onClose}
        >
            <View style={styles.option}>
                <SwitchRow
                    title="Clear the memory too"
                    detail={
                        isLargeText
                            ? undefined
                            : "All that the coach has noted about you"
                    }
                    value={withMemory}
                    onChange={setWithMemory}
                />
            </View>
        </DeleteDialog>
    );
}

const styles = StyleSheet.create({
    option: {
        borderRadius: radius.control,
        backgroundColor: colors.background,
    },
});
