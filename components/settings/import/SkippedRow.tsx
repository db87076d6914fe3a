import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { SKIP_REASONS, type Skipped } from "@/domain/import/skipped";

type Props = { row: Skipped };

export function SkippedRow({ row: { place, reason, excerpt } }: Props) {
    return (
        <View accessible style={styles.row}>
            <Text variant="smallStrong">
                {place}: {SKIP_REASONS[reason]}
            </Text>
            {excerpt ? (
                <Text variant="small" soft numberOfLines={1}>
                    {excerpt}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs } });
