import { useState } from "react";
import { Field } from "../field/Field";
import { ConfirmDialog } from "./ConfirmDialog";

type Props = {
    title: string;
    label: string;
    limit: number;
    confirmLabel: string;
    initial: string;
    problem: string | null;
    onConfirm: (name: string) => void;
    onClose: () => void;
};

/** Asks for one short name. */
export function NameDialog({
    label,
    limit,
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
                label={label}
                limit={limit}
                value={name}
                error={problem}
                enterKeyHint="done"
                onChangeText={setName}
                onSubmitEditing={confirm}
            />
        </ConfirmDialog>
    );
}
