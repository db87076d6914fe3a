import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TalkAboutThis } from "@/components/ai/TalkAboutThis";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { IconDisc } from "@/components/common/icon/IconDisc";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { DeleteEntryDialog } from "@/components/tabs/journal/editor/DeleteEntryDialog";
import { InsightSection } from "@/components/tabs/journal/editor/InsightSection";
import { EntryGoal } from "@/components/tabs/journal/goals/EntryGoal";
import { journalTypes } from "@/constants/journalTypes";
import { spacing } from "@/constants/layout";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import { entryText } from "@/domain/journal/entryText";
import { useToday } from "@/hooks/contexts";
import { useHelp, useWatchedText } from "@/hooks/crisis/useHelp";
import { useJournalDrafts } from "@/hooks/journal/useJournal";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { EntryBody } from "./EntryBody";

/** A saved entry, to read. */
export function EntryPage({ entry }: { entry: JournalEntry }) {
    const { id, type, title, body } = entry;
    const { label, icon, color } = journalTypes[type];
    const day = keepDatesWhole(formatDay(entry.localDate, useToday()));
    const goBack = useGoBack();
    const help = useHelp();
    const [isDeleting, setIsDeleting] = useState(false);
    const hasDraft = useJournalDrafts().data?.some(draft => draft.id === id);
    useWatchedText(entryText(entry));

    const { dispatch } = useNavigation();
    const edit = () =>
        dispatch(StackActions.push("JournalEditor", { id, isOverPage: true }));

    return (
        <Screen
            header={
                <PageHeader
                    title={label}
                    right={
                        <IconButton
                            icon="trash-can-outline"
                            label="Delete entry"
                            onPress={() => setIsDeleting(true)}
                        />
                    }
                />
            }
            footer={<Button label="Edit" icon="pencil" onPress={edit} />}
        >
            {hasDraft && (
                <Notice
                    icon="history"
                    message="Your unsaved changes were kept. Tap Edit to carry on."
                />
            )}
            <View style={styles.day}>
                <IconDisc name={icon} color={color} size={36} />
                <Text variant="smallStrong" color={color} style={styles.date}>
                    {day}
                </Text>
            </View>
            {title ? (
                <Text selectable variant="headline" role="heading">
                    {title}
                </Text>
            ) : null}
            <EntryBody type={type} body={body} />
            <View style={styles.space} />
            {type === "goal" && <EntryGoal entryId={id} title={title ?? ""} />}
            <TalkAboutThis about={{ kind: "entry", id }} />
            <InsightSection
                saved={entry}
                isRewritten={false}
                saveAndSend={send => {
                    if (!help.offer()) send(entry);
                }}
            />
            {isDeleting && (
                <DeleteEntryDialog
                    id={id}
                    noun="entry"
                    onDeleted={goBack}
                    onClose={() => setIsDeleting(false)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    day: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    date: { flex: 1 },
    space: { flexGrow: 1 },
});
