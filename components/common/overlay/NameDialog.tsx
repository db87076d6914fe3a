import { useRoute } from "@react-navigation/native";
import { type ComponentRef, useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { Field } from "@/components/common/field/Field";
import { HelpLink } from "@/components/crisis/HelpLink";
import { HelpProvider } from "@/components/crisis/HelpProvider";
import { useHelp, useRisk } from "@/hooks/crisis/useHelp";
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

/**
 * Asks for one short name. The name is watched for risk apart from the screen,
 * whose help link cannot be reached behind a dialog.
 */
export function NameDialog(props: Props) {
    return (
        <HelpProvider routeKey={useRoute().key}>
            <NameForm {...props} />
        </HelpProvider>
    );
}

function NameForm({
    label,
    limit,
    initial,
    problem,
    onConfirm,
    ...dialog
}: Props) {
    const [name, setName] = useState(initial);
    const [triedName, setTriedName] = useState<string>();
    const help = useHelp();
    const risk = useRisk();
    const field = useRef<ComponentRef<typeof Field>>(null);

    useEffect(() => {
        if (!FOCUSES_LATE) return;
        const timer = setTimeout(() => field.current?.focus(), WINDOW_READY_MS);
        return () => clearTimeout(timer);
    }, []);

    function confirm() {
        help.offer();
        setTriedName(name);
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
                error={name === triedName ? problem : null}
                enterKeyHint="done"
                onChangeText={setName}
                onSubmitEditing={confirm}
            />
            <HelpLink risk={risk} />
        </ConfirmDialog>
    );
}
