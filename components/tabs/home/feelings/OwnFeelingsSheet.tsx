import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { changeFeeling } from "@/actions/feelings/changeFeeling";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { NameDialog } from "@/components/common/overlay/NameDialog";
import { Sheet } from "@/components/common/overlay/Sheet";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import {
    FEELING_LIMIT,
    type FeelingUse,
} from "@/domain/feelings/feelingChoice";
import { countOf } from "@/domain/text/wording";
import { useAction } from "@/hooks/actions/useAction";
import { useOwnFeelings } from "@/hooks/feelings/useOwnFeelings";

type Props = {
    /** `to` is null for a word that was deleted. */
    onChanged: (from: string, to: string | null) => void;
    onClose: () => void;
};

/** Puts a mistyped word right, or takes it off every check-in. */
export function OwnFeelingsSheet({ onChanged, onClose }: Props) {
    const query = useOwnFeelings();
    const [toRename, setToRename] = useState<string | null>(null);
    const [toDelete, setToDelete] = useState<FeelingUse | null>(null);
    const renaming = useAction(changeFeeling, {
        inline: true,
        onDone(to, { word }) {
            onChanged(word, to);
            setToRename(null);
        },
    });

    if (toRename !== null)
        return (
            <NameDialog
                title="Rename this feeling"
                label="Feeling"
                limit={FEELING_LIMIT}
                confirmLabel="Rename"
                initial={toRename}
                problem={renaming.problem}
                onConfirm={typed => renaming.run({ word: toRename, typed })}
                onClose={() => {
                    renaming.reset();
                    setToRename(null);
                }}
            />
        );
    if (toDelete)
        return (
            <DeleteDialog
                title={`Delete “${toDelete.word}”?`}
                message={`The word is taken off ${countOf(toDelete.uses, "check-in")}. Everything else stays.`}
                action={async context => {
                    await changeFeeling(context, {
                        word: toDelete.word,
                        typed: null,
                    });
                }}
                onDeleted={() => onChanged(toDelete.word, null)}
                onClose={() => setToDelete(null)}
            />
        );
    return (
        <Sheet
            tall
            title="Your own words"
            footer={<Button label="Done" onPress={onClose} />}
            onClose={onClose}
        >
            <Loaded query={query}>
                {own => (
                    <>
                        <Text soft>
                            {own.length > 0
                                ? "A change here is made on every check-in that has the word."
                                : "None of your check-ins has a word of your own."}
                        </Text>
                        <RowGroup>
                            {own.map(use => (
                                <RowContent
                                    key={use.word}
                                    title={use.word}
                                    detail={countOf(use.uses, "check-in")}
                                >
                                    <View style={styles.actions}>
                                        <IconButton
                                            icon="pencil-outline"
                                            size={22}
                                            color={colors.textSoft}
                                            label={`Rename ${use.word}`}
                                            onPress={() =>
                                                setToRename(use.word)
                                            }
                                        />
                                        <IconButton
                                            icon="trash-can-outline"
                                            size={22}
                                            color={colors.textSoft}
                                            label={`Delete ${use.word}`}
                                            onPress={() => setToDelete(use)}
                                        />
                                    </View>
                                </RowContent>
                            ))}
                        </RowGroup>
                    </>
                )}
            </Loaded>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: "row", margin: -spacing.sm },
});
