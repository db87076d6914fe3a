import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

type Props = { art?: ReactNode; title: string; message: string };

export function BackupIntro({ art, title, message }: Props) {
    const isLargeText = useIsLargeText();
    useAnnounce(title);
    return (
        <View style={styles.intro}>
            {!isLargeText && art}
            <Text variant="headline" role="heading" center maxScale={1.6}>
                {title}
            </Text>
            <Text soft center>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { alignItems: "center", gap: spacing.sm, marginBottom: spacing.sm },
});
