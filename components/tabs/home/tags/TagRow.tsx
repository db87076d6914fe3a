import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { renameTag, setTagArchived } from "../../../../actions/checkIn/tags";
import { colors } from "../../../../constants/colors";
import { spacing } from "../../../../constants/layout";
import {
    type ActivityTag,
    TAG_NAME_LIMIT,
    tagLabel,
} from "../../../../domain/entities/activityTag";
import { useAction } from "../../../../hooks/app/useAction";
import { IconButton } from "../../../common/buttons/IconButton";
import { tagIcon } from "../../../common/icon/tagIcon";
import { NameDialog } from "../../../common/overlay/NameDialog";
import { RowContent } from "../../../common/rows/RowContent";

type Props = { tag: ActivityTag };

export function TagRow({ tag }: Props) {
    const { id, archived, builtIn } = tag;
    const name = tagLabel(tag);
    const [isRenaming, setIsRenaming] = useState(false);
    const archiving = useAction(setTagArchived);
    const renaming = useAction(renameTag, {
        inline: true,
        onDone: () => setIsRenaming(false),
    });

    function startRenaming() {
        renaming.reset();
        setIsRenaming(true);
    }

    return (
        <RowContent
            title={name}
            detail={archived ? "Archived" : undefined}
            icon={tagIcon(id)}
            color={archived ? colors.notChosen : colors.mint}
        >
            <View style={styles.actions}>
                {!builtIn && (
                    <IconButton
                        icon="pencil-outline"
                        size={22}
                        color={colors.textSoft}
                        label={`Rename ${name}`}
                        onPress={startRenaming}
                    />
                )}
                <IconButton
                    icon={archived ? "restore" : "archive-arrow-down-outline"}
                    size={22}
                    color={archived ? colors.mint : colors.textSoft}
                    label={`${archived ? "Restore" : "Archive"} ${name}`}
                    onPress={() => archiving.run({ id, archived: !archived })}
                />
            </View>
            {isRenaming && (
                <NameDialog
                    label="Tag name"
                    limit={TAG_NAME_LIMIT}
                    title="Rename tag"
                    confirmLabel="Rename"
                    initial={name}
                    problem={renaming.problem}
                    onConfirm={typed => renaming.run({ id, typed })}
                    onClose={() => setIsRenaming(false)}
                />
            )}
        </RowContent>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: "row", margin: -spacing.sm },
});
