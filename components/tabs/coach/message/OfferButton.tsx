import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import type { ReplyOffer } from "@/domain/coach/replyOffers";
import { useIsLargeText } from "@/hooks/contexts";
import { offerLooks } from "./offerLooks";

export function OfferButton(offer: ReplyOffer) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const { title, icon, color, open } = offerLooks(offer);
    return (
        <Touchable
            label={title}
            onPress={() => open(navigation)}
            style={styles.button}
        >
            {!isLargeText && <Icon name={icon} size={20} color={color} />}
            <Text variant="strong" maxScale={1.6} style={styles.title}>
                {title}
            </Text>
            <Icon name="chevron-right" size={20} color={colors.textSoft} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        marginTop: spacing.gap,
        paddingLeft: 10,
        paddingRight: spacing.xs,
        paddingVertical: spacing.sm,
        borderRadius: radius.control,
        backgroundColor: colors.raised,
    },
    title: { flexGrow: 1, flexShrink: 1 },
});
