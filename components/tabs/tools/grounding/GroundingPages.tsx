import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { Field } from "@/components/common/field/Field";
import { PageHeader } from "@/components/common/header/PageHeader";
import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { ProgressBar } from "@/components/common/progress/ProgressBar";
import { Screen } from "@/components/common/screen/Screen";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { NightGlow } from "@/components/tabs/tools/NightGlow";
import { spacing } from "@/constants/layout";
import { SENSE_WORDS } from "@/data/tools/groundingWords";
import { type Noticed, NOTICED_LIMIT, SENSES } from "@/domain/tools/grounding";
import { useGrounding } from "@/hooks/tools/useGrounding";
import { SenseGuide } from "./SenseGuide";
import { SENSE_LOOKS } from "./senseLooks";

type Props = { unfinished: Noticed | null };

export function GroundingPages({ unfinished }: Props) {
    const grounding = useGrounding(unfinished);
    const { sense, page, back } = grounding;
    const { color } = SENSE_LOOKS[sense];

    const position = (
        <Text variant="small" soft maxScale={1.2} style={styles.position}>
            {page + 1} of {SENSES.length}
        </Text>
    );
    const footer = (
        <>
            <Problem message={grounding.problem} center />
            <View style={styles.buttons}>
                {back && (
                    <Button label="Back" tone="secondary" onPress={back} />
                )}
                <Button
                    label={grounding.isLast ? "Finish" : "Next"}
                    busy={grounding.isSaving}
                    onPress={grounding.next}
                    style={styles.next}
                />
            </View>
        </>
    );

    return (
        <Screen
            // Each sense starts at the top of its page.
            key={sense}
            backdrop={<NightGlow />}
            header={<PageHeader close title="Grounding" right={position} />}
            footer={footer}
        >
            <ProgressBar
                label="Senses so far"
                fraction={(page + 1) / SENSES.length}
                color={color}
            />
            {grounding.isResumed && (
                <Notice
                    message="What you wrote last time is still here."
                    action={{
                        label: "Clear it",
                        onPress: grounding.startAfresh,
                    }}
                />
            )}
            <SenseGuide sense={sense} />
            <Field
                label="Write it down, if you like"
                placeholder={SENSE_WORDS[sense].example}
                // The five pages are watched together, in `useGrounding`.
                help="none"
                grows
                lines={2}
                limit={NOTICED_LIMIT}
                countsLate
                error={grounding.error}
                value={grounding.text}
                onChangeText={grounding.type}
            />
            <LeaveUnsavedDialog guard={grounding.guard} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    position: { marginRight: 10 },
    buttons: { flexDirection: "row", gap: spacing.gap },
    next: { flex: 1 },
});
