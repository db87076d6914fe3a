import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { VISITORS } from "@/data/pond/visitors";
import type { VisitorId } from "@/domain/entities/visitor";
import { VisitorArt } from "./VisitorArt";

type Props = {
    id: VisitorId;
    /** Set for one that has yet to come, which keeps its name to itself. */
    isAwaited?: boolean;
    detail?: string;
    /** Makes the tile a checkbox. */
    isChosen?: boolean;
    onPress: () => void;
};

export function VisitorTile({
    id,
    isAwaited,
    detail,
    isChosen,
    onPress,
}: Props) {
    const name = isAwaited ? "Still to come" : VISITORS[id].name;
    return (
        <Touchable
            label={detail ? `${name}. ${detail}` : name}
            role={isChosen === undefined ? "button" : "checkbox"}
            aria-checked={isChosen}
            onPress={onPress}
            style={[styles.tile, isChosen && styles.chosen]}
        >
            <VisitorArt id={id} size={64} isShadow={isAwaited} />
            {!isAwaited && (
                <Text variant="smallStrong" center>
                    {name}
                </Text>
            )}
            {detail && (
                <Text variant="caption" soft center>
                    {detail}
                </Text>
            )}
            {isChosen && (
                <View style={styles.tick}>
                    <Icon name="check-circle" size={18} color={colors.mint} />
                </View>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: "center",
        gap: 2,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.xs,
        borderWidth: 2,
        borderColor: colors.card,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.mint },
    tick: { position: "absolute", top: 6, right: 6 },
});
