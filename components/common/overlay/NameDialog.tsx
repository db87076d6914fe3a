import { type ComponentRef, useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { Field } from "@/components/common/field/Field";
import { useHelp } from "@/hooks/crisis/useHelp";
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

/** Android shows no keyboard for a field that is focused before its dialog's window is. */
const FOCUSES_LATE = Platform.OS === "android";
const WINDOW_READY_MS = 200;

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
    const help = useHelp();
    const field = useRef<ComponentRef<typeof Field>>(null);

    useEffect(() => {
        if (!FOCUSES_LATE) return;
        const timer = setTimeout(() => field.current?.focus(), WINDOW_READY_MS);
        return () => clearTimeout(timer);
    }, []);

    function confirm() {
        help.offer();
        onConfirm(name);
    }

    return (
        <ConfirmDialog onConfirm={confirm} {...dialog}>
            <Field
                ref={field}
                autoFocus={!FOCUSES_LATE}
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
