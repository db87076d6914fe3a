import { StyleSheet } from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { TabHeader } from "@/components/common/header/TabHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { EntryList } from "@/components/tabs/journal/EntryList";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { FREE_ENTRIES_PER_WEEK } from "@/domain/journal/journalQuota";
import { useIsLargeText } from "@/hooks/contexts";
import { useJournalTab } from "@/hooks/journal/useJournalTab";

const EMPTY_SCENES = {
    all: "noEntries",
    gratitude: "noGratitude",
    reflection: "noReflection",
    goal: "noGoalEntries",
} as const;

export function JournalTab() {
    const { type, setType, entries, entriesLeft, drafts, write, search } =
        useJournalTab();
    const hasDrafts = drafts.length > 0;
    const left = useIsLargeText() ? "left" : "free entries left";

    return (
        <Screen
            tab
            fixed
            header={
                <TabHeader
                    title="Journal"
                    subtitle={
                        entriesLeft === null
                            ? undefined
                            : `${entriesLeft} of ${FREE_ENTRIES_PER_WEEK} ${left} this week`
                    }
                    right={
                        <IconButton
                            filled
                            icon="magnify"
                            label="Search"
                            onPress={search}
                        />
                    }
                />
            }
        >
            <EntryList
                type={type}
                onChooseType={setType}
                newDrafts={drafts}
                empty={
                    !hasDrafts && (
                        <EmptyState
                            art={<Scene name={EMPTY_SCENES[type ?? "all"]} />}
                            title={
                                type
                                    ? `Write your first ${type} entry`
                                    : "Write your first entry"
                            }
                            message="A few lines are plenty, and there's a prompt if you're stuck."
                            action={{ label: "Write", onPress: write }}
                        />
                    )
                }
            />
            {(hasDrafts || Boolean(entries.data?.length)) && (
                <ClearOfToasts style={styles.corner}>
                    <Button
                        label="Write"
                        icon="pencil"
                        style={styles.write}
                        onPress={write}
                    />
                </ClearOfToasts>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    corner: {
        position: "absolute",
        right: spacing.gutter,
        bottom: spacing.card,
    },
    write: {
        borderRadius: radius.round,
        boxShadow: `0 4px 16px ${colors.scrim}`,
    },
});
