import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { Overlay } from "./Overlay";
import { SheetGrip } from "./SheetGrip";

type Props = {
    title: string;
    onClose: () => void;
    /** Stands in place of the title and Close, so the sheet needs its own button that closes it. */
    header?: ReactNode;
    /** Full height, for a list that is searched. Otherwise it fits its content. */
    tall?: boolean;
    /** Stays in reach however long the content is. */
    footer?: ReactNode;
    children: ReactNode;
};

const FULL_HEIGHT = ["100%"];

/** A sheet for a choice. It shows for as long as it is rendered. */
export function Sheet({
    title,
    onClose,
    header,
    tall,
    footer,
    children,
}: Props) {
    const insets = useSafeAreaInsets();
    const keyboard = useKeyboardState(({ isVisible, height }) =>
        isVisible ? height : 0
    );
    const covered = Math.max(insets.bottom, tall ? keyboard : 0);
    const foot = { paddingBottom: covered + spacing.gutter };
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Overlay label={title} onClose={onClose} onPressOutside={onClose}>
            <View style={styles.stage}>
                <BottomSheet
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel={null}
                    backgroundComponent={null}
                    handleComponent={SheetGrip}
                    snapPoints={tall ? FULL_HEIGHT : undefined}
                    enableDynamicSizing={!tall}
                    enableContentPanningGesture={false}
                    enableOverDrag={false}
                    overDragResistanceFactor={0}
                    enablePanDownToClose
                    topInset={insets.top + spacing.section}
                    onClose={onClose}
                >
                    <BottomSheetScrollView
                        keyboardShouldPersistTaps="handled"
                        onScrollBeginDrag={Keyboard.dismiss}
                        style={styles.sheet}
                        contentContainerStyle={[
                            styles.content,
                            footer ? styles.aboveFooter : foot,
                        ]}
                    >
                        {header ?? (
                            <View style={styles.header}>
                                <Text
                                    variant="heading"
                                    role="heading"
                                    maxScale={1.5}
                                    style={styles.title}
                                >
                                    {title}
                                </Text>
                                <IconButton
                                    icon="close"
                                    label="Close"
                                    color={colors.textSoft}
                                    onPress={onClose}
                                />
                            </View>
                        )}
                        {children}
                    </BottomSheetScrollView>
                </BottomSheet>
            </View>
            {footer && (
                <View
                    style={[styles.sheet, styles.content, styles.footer, foot]}
                >
                    {footer}
                </View>
            )}
        </Overlay>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, pointerEvents: "box-none" },
    aboveFooter: { paddingBottom: spacing.xs },
    footer: { paddingTop: spacing.sm },
    sheet: { backgroundColor: colors.background },
    content: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
    header: { flexDirection: "row", alignItems: "center", marginRight: -10 },
    title: { flex: 1, minWidth: 0 },
});
