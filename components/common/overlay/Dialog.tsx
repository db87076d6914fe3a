import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { Overlay } from "./Overlay";

export type DialogProps = {
    title: string;
    message?: string;
    art?: ReactNode;
    onClose: () => void;
    /** Its fields and buttons. */
    children?: ReactNode;
};

/** A box in the middle of the screen. It shows for as long as it is rendered. */
export function Dialog({
    title,
    message,
    art,
    onClose,
    children,
}: DialogProps) {
    const { top, bottom } = useSafeAreaInsets();
    const titleVariant = useIsNarrow() ? "heading" : "headline";
    return (
        <Overlay label={title} onClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={styles.centre}>
                <View
                    style={[
                        styles.dialog,
                        {
                            marginTop: top + spacing.gap,
                            marginBottom: bottom + spacing.gap,
                        },
                    ]}
                >
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        contentContainerStyle={styles.content}
                    >
                        {art && <View style={styles.art}>{art}</View>}
                        <Text variant={titleVariant} role="heading" center>
                            {title}
                        </Text>
                        {message ? (
                            <Text soft center maxScale={1.6}>
                                {message}
                            </Text>
                        ) : null}
                        {children}
                    </ScrollView>
                </View>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    centre: { flex: 1, justifyContent: "center" },
    dialog: {
        flexShrink: 1,
        overflow: "hidden",
        marginHorizontal: spacing.gutter,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    content: { gap: spacing.gap, padding: spacing.gutter },
    art: { alignItems: "center" },
});
