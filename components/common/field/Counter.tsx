import { memo, useDeferredValue } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatCount } from "@/domain/text/wording";

type Props = { length: number; limit: number };

const Count = memo(function Count({ length, limit }: Props) {
    return (
        <Text
            variant="caption"
            color={length > limit ? colors.rose : colors.textSoft}
            style={styles.count}
        >
            {formatCount(length)} / {formatCount(limit)}
        </Text>
    );
});

/** How much of a field's limit is used. A keystroke does not wait for it. */
export function Counter({ length, limit }: Props) {
    return <Count length={useDeferredValue(length)} limit={limit} />;
}

const styles = StyleSheet.create({
    count: {
        alignSelf: "flex-end",
        paddingHorizontal: 14,
        paddingBottom: spacing.sm,
    },
});
