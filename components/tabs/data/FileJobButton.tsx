import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../constants/colors";
import { radius, sizes, spacing } from "../../../constants/layout";
import { useAnnounce } from "../../../hooks/app/useAnnounce";
import type { FileJob } from "../../../hooks/data/useFileJob";
import { Button } from "../../common/buttons/Button";
import { TextButton } from "../../common/buttons/TextButton";
import { ProgressBar } from "../../common/progress/ProgressBar";
import { Problem } from "../../common/text/Problem";
import { Text } from "../../common/text/Text";

type Props = ComponentProps<typeof Button> & { job: FileJob };

const WORKING = "Making your file";

/**
 * A button that turns into its job's progress. It is not a dialog, because iOS
 * closes a share sheet together with the dialog that it opened over.
 */
export function FileJobButton({ job, ...button }: Props) {
    const { fraction, problem, cancel } = job;
    useAnnounce(fraction === null ? null : WORKING);

    if (fraction === null) {
        return (
            <>
                <Button {...button} />
                <Problem message={problem} center />
            </>
        );
    }
    return (
        <View style={styles.working}>
            <View style={styles.progress}>
                <Text variant="smallStrong" maxScale={1.6}>
                    {WORKING}…
                </Text>
                <ProgressBar label={WORKING} fraction={fraction} />
            </View>
            <TextButton label="Stop" onPress={cancel} />
        </View>
    );
}

const styles = StyleSheet.create({
    working: {
        minHeight: sizes.button,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.card,
        paddingHorizontal: spacing.card,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    progress: { flex: 1, gap: 6, paddingVertical: spacing.gap },
});
