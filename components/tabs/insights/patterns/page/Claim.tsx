import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Frog, type FrogPose } from "@/components/common/art/Frog";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";

type Props = {
    words: string;
    pose: FrogPose;
    /** Goes above the words. */ children?: ReactNode;
};

/** A page's opening line, with the frog beside it. */
export function Claim({ words, pose, children }: Props) {
    const isLargeText = useIsLargeText();
    return (
        <View style={styles.claim}>
            <View style={styles.words}>
                {children && <View style={styles.above}>{children}</View>}
                <Text variant="headline" role="heading" maxScale={1.4}>
                    {words}
                </Text>
            </View>
            {!isLargeText && <Frog pose={pose} size={62} />}
        </View>
    );
}

const styles = StyleSheet.create({
    claim: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    words: { flex: 1, gap: spacing.xs },
    above: { alignItems: "flex-start" },
});
