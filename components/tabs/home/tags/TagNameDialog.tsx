import { useState } from "react";
import { TAG_NAME_LIMIT } from "../../../../domain/entities/activityTag";
import { Field } from "../../../common/field/Field";
import { ConfirmDialog } from "../../../common/overlay/ConfirmDialog";

type Props = {
    title: string;
    confirmLabel: string;
    initial: string;
    problem: string | null;
    onConfirm: (name: string) => void;
    onClose: () => void;
};

export function TagNameDialog({
    initial,
    problem,
    onConfirm,
    ...dialog
}: Props) {
    const [name, setName] = useState(initial);
    const confirm = () => onConfirm(name);
    return (
        <ConfirmDialog onConfirm={confirm} {...dialog}>
            <Field
                autoFocus
                label="Tag name"
                limit={TAG_NAME_LIMIT}
                value={name}
                error={problem}
                enterKeyHint="done"
                onChangeText={setName}
                onSubmitEditing={confirm}
            />
        </ConfirmDialog>
    );
}
