import { useState } from "react";
import { Field } from "@/components/common/field/Field";
import { ConfirmDialog, type ConfirmDialogProps } from "./ConfirmDialog";

type Props = Omit<ConfirmDialogProps, "danger" | "disabled">;

const WORD = "DELETE";

/** For what cannot be undone: the user types a word first. */
export function TypedConfirmDialog({ children, ...dialog }: Props) {
    const [typed, setTyped] = useState("");
    return (
        <ConfirmDialog
            danger
            disabled={typed.trim().toUpperCase() !== WORD}
            {...dialog}
        >
            {children}
            <Field
                label={`Type ${WORD} to confirm`}
                value={typed}
                onChangeText={setTyped}
                autoCapitalize="characters"
                autoCorrect={false}
            />
        </ConfirmDialog>
    );
}
