import { StyleSheet } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { RowContent, spokenRow } from "@/components/common/rows/RowContent";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { radius } from "@/constants/layout";

type Props = {
    title: string;
    detail?: string;
    icon?: IconName;
    color?: string;
    selected: boolean;
    /** Several may be chosen at once. */
    multiple?: boolean;
    onPress: () => void;
};

export function OptionCard({
    color = colors.mint,
    selected,
    multiple,
    onPress,
    ...content
}: Props) {
    const chosenMark = multiple ? "check-circle" : "radiobox-marked";
    return (
        <Touchable
            label={spokenRow(content)}
            role={multiple ? "checkbox" : "radio"}
            aria-checked={selected}
            onPress={onPress}
            style={[styles.card, selected && { borderColor: color }]}
        >
            <RowContent color={color} {...content}>
                <Icon
                    name={selected ? chosenMark : "radiobox-blank"}
                    color={selected ? color : colors.textSoft}
                />
            </RowContent>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        borderRadius: radius.card,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: colors.card,
    },
});
