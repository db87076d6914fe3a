import { useNavigation } from "@react-navigation/native";
import { Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Field } from "@/components/common/field/Field";
import { PageHeader } from "@/components/common/header/PageHeader";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { Screen } from "@/components/common/screen/Screen";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { spacing } from "@/constants/layout";
import {
    SUPPORT_MESSAGE_LIMIT,
    SUPPORT_TOPICS,
    type SupportRequest,
} from "@/domain/pro/supportRequest";
import { useIsLargeText } from "@/hooks/contexts";
import { useSupportForm } from "@/hooks/pro/useSupportForm";
import { NoMailAppDialog } from "./NoMailAppDialog";

type Props = { unsent: SupportRequest | null };

export function SupportForm({ unsent }: Props) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const form = useSupportForm(unsent);
    return (
        <Screen
            header={<PageHeader title="Priority support" />}
            footer={
                <>
                    <Problem center message={form.problem} />
                    <Button
                        icon="email-outline"
                        label="Open mail draft"
                        busy={form.isOpening}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <View style={styles.welcome}>
                <View style={styles.words}>
                    <Text variant="headline" role="heading">
                        How can we help?
                    </Text>
                    <Text variant="small" soft>
                        Messages from Pro members are answered first.
                    </Text>
                </View>
                {!isLargeText && <Frog pose="good" size={76} />}
            </View>
            <Controller
                control={form.control}
                name="topic"
                render={({ field }) => (
                    <ChipGroup single label="Topic">
                        {SUPPORT_TOPICS.map(topic => (
                            <Chip
                                key={topic}
                                single
                                label={topic}
                                selected={topic === field.value}
                                onPress={() => field.onChange(topic)}
                            />
                        ))}
                    </ChipGroup>
                )}
            />
            <Controller
                control={form.control}
                name="message"
                render={({ field }) => (
                    <Field
                        ref={field.ref}
                        multiline
                        lines={6}
                        label="Message"
                        placeholder="What happened, or what would you like to know?"
                        limit={SUPPORT_MESSAGE_LIMIT}
                        value={field.value}
                        onChangeText={field.onChange}
                    />
                )}
            />
            <Notice
                icon="lock-outline"
                message="The draft holds your message and the versions of the app and phone. Nothing from your journal is added."
            />
            <Text variant="small" soft center style={styles.foot}>
                Support is for the app, and can't help in a crisis.
            </Text>
            <CrisisHelpButton onPress={() => navigation.navigate("Crisis")} />
            {form.handover === "opened" && (
                <ConfirmDialog
                    title="Did you send it?"
                    message="Your message stays here until you have."
                    confirmLabel="I sent it"
                    cancelLabel="Not yet"
                    onConfirm={form.finish}
                    onClose={form.keepWriting}
                />
            )}
            {form.handover === "noMailApp" && (
                <NoMailAppDialog
                    text={form.message()}
                    onClose={form.keepWriting}
                />
            )}
            <LeaveUnsavedDialog guard={form.guard} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    welcome: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
    words: { flex: 1 },
    foot: { marginTop: "auto" },
});
