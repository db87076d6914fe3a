import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../../constants/layout";
import { useAnnounce } from "../../../hooks/app/useAnnounce";
import type { ImportWork } from "../../../hooks/import/useImportWork";
import { TextButton } from "../../common/buttons/TextButton";
import { PageHeader } from "../../common/header/PageHeader";
import { ProgressBar } from "../../common/progress/ProgressBar";
import { Screen } from "../../common/screen/Screen";
import { Problem } from "../../common/text/Problem";
import { Text } from "../../common/text/Text";

type Props = {
    work: ImportWork;
    /** Spoken on arrival, since one screen holds all the steps. */
    announcement?: string;
    /** They give way to the progress bar while work is under way. */
    actions: ReactNode;
    fixed?: boolean;
    children: ReactNode;
};

export function ImportPage({ work, announcement, actions, ...screen }: Props) {
    const { status, problem, cancel } = work;
    useAnnounce(announcement);
    useAnnounce(status?.label);

    const footer = status ? (
        <View style={styles.working}>
            <View style={styles.status}>
                <Text variant="strong" style={styles.label}>
                    {status.label}…
                </Text>
                <TextButton label="Cancel" onPress={cancel} />
            </View>
            <ProgressBar {...status} />
        </View>
    ) : (
        <>
            <Problem message={problem} center />
            {actions}
        </>
    );
    return (
        <Screen
            header={<PageHeader title="Import" />}
            footer={footer}
            {...screen}
        />
    );
}

const styles = StyleSheet.create({
    working: { minHeight: sizes.button },
    status: { flexDirection: "row", alignItems: "center" },
    label: { flex: 1 },
});
