import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { TagNames } from "@/components/common/text/TagNames";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { tagLabel } from "@/domain/entities/activityTag";
import type { TagSection } from "@/domain/tags/tagSections";
import { TagChips } from "./TagChips";

type Props = {
    section: TagSection;
    chosen: string[];
    onToggle: (id: string) => void;
    isOpen: boolean;
    onOpenChange: (isOpen: boolean) => void;
};

/** One section of the form's tags. While it is folded, its heading names the chosen ones. */
export function FoldingTags({
    section: { title, tags },
    chosen,
    onToggle,
    isOpen,
    onOpenChange,
}: Props) {
    const hidden = isOpen ? [] : tags.filter(tag => chosen.includes(tag.id));
    return (
        <View style={isOpen && styles.open}>
            <Touchable
                label={[title, ...hidden.map(tagLabel)].join(", ")}
                aria-expanded={isOpen}
                onPress={() => onOpenChange(!isOpen)}
                style={styles.heading}
            >
                <Text variant="strong" numberOfLines={2} style={styles.title}>
                    {title}
                    {hidden.length > 0 && (
                        <Text variant="small" soft>
                            {" · "}
                            <TagNames tags={hidden} />
                        </Text>
                    )}
                </Text>
                <Icon
                    name={isOpen ? "chevron-up" : "chevron-down"}
                    color={colors.textSoft}
                />
            </Touchable>
            {isOpen && (
                <TagChips
                    label={title}
                    tags={tags}
                    chosen={chosen}
                    onToggle={onToggle}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    open: { paddingBottom: spacing.xs },
    heading: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
    },
    title: { flex: 1, minWidth: 0 },
});
