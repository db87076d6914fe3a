import { useState } from "react";
import { TypedConfirmDialog } from "@/components/common/overlay/TypedConfirmDialog";
import { Row } from "@/components/common/rows/Row";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { useDeleteAll } from "@/hooks/deleteAll/useDeleteAll";
import { useAccess } from "@/hooks/pro/useAccess";

export function DeleteAllRow() {
    const [isAsking, setIsAsking] = useState(false);
    const { status } = useAccess();
    const deleteAll = useDeleteAll();

    function close() {
        deleteAll.reset();
        setIsAsking(false);
    }

    return (
        <>
            <Row
                icon="trash-can-outline"
                color={colors.rose}
                title="Delete all data"
                onPress={() => setIsAsking(true)}
            />
            {isAsking && (
                <TypedConfirmDialog
                    title="Delete all data?"
                    message="Every check-in, entry, conversation and setting will be gone for good, with your anonymous account."
                    confirmLabel="Delete everything"
                    busy={deleteAll.isRunning}
                    onConfirm={deleteAll.run}
                    onClose={close}
                >
                    <Text variant="small" soft center maxScale={1.6}>
                        Backups and exports stay where they are. To open a
                        backup, you'll need your own copy of its code.
                        {status !== "free" &&
                            " Deleting doesn't cancel a subscription."}
                    </Text>
                    <Problem message={deleteAll.problem} center />
                </TypedConfirmDialog>
            )}
        </>
    );
}
