import { StyleSheet, View } from "react-native";
import { changeTags } from "@/actions/tags/tags";
import { IconButton } from "@/components/common/buttons/IconButton";
import { tagIcon } from "@/components/common/icon/tagIcon";
import { RowContent } from "@/components/common/rows/RowContent";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { type ActivityTag, tagLabel } from "@/domain/entities/activityTag";
import { useAction } from "@/hooks/actions/useAction";
import { useIsLargeText } from "@/hooks/contexts";

type Props = { tag: ActivityTag; onRename: () => void };

export function TagRow({ tag, onRename }: Props) {
    const { id, archived, builtIn } = tag;
    const name = tagLabel(tag);
    const isLargeText = useIsLargeText();
    const archiving = useAction(changeTags);

    return (
        <RowContent
            title={name}
            detail={archived ? "Archived" : undefined}
            icon={tagIcon(id)}
            color={archived ? colors.notChosen : colors.mint}
        >
            <View style={[styles.actions, !isLargeText && styles.sideBySide]}>
                {!builtIn && (
                    <IconButton
                        icon="pencil-outline"
                        size={22}
                        color={colors.textSoft}
                        label={`Rename ${name}`}
                        onPress={onRename}
                    />
                )}
                <IconButton
                    icon={archived ? "restore" : "archive-arrow-down-outline"}
                    size={22}
                    color={archived ? colors.mint : colors.textSoft}
                    label={`${archived ? "Restore" : "Archive"} ${name}`}
                    onPress={() =>
                        archiving.run({ ids: [id], archived: !archived })
                    }
                />
            </View>
        </RowContent>
    );
}

const styles = StyleSheet.create({
    actions: { margin: -spacing.sm },
    sideBySide: { flexDirection: "row" },
});
