import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Touchable } from "@/components/common/buttons/Touchable";
import {
    RowContent,
    type RowContentProps,
    spokenRow,
} from "@/components/common/rows/RowContent";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";

type Props = Omit<RowContentProps, "children"> & {
    onPress: () => void;
    onDismiss: () => void;
};

/** A suggestion on Home that can be taken up or put away. */
export function OfferCard({ onPress, onDismiss, ...content }: Props) {
    return (
        <View style={styles.card}>
            <Touchable
                label={spokenRow(content)}
                onPress={onPress}
                style={styles.offer}
            >
                <RowContent {...content} />
            </Touchable>
            <IconButton
                icon="close"
                label={`Dismiss: ${content.title}`}
                color={colors.textSoft}
                size={20}
                onPress={onDismiss}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        paddingRight: spacing.xs,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    offer: { flex: 1, marginRight: -spacing.card },
});
