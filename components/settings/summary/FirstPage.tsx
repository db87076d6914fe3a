import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { tint } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { paperColors } from "@/constants/paper";
import type { Summary } from "@/domain/summary/summary";
import { useIsLargeText } from "@/hooks/contexts";
import { useWidth } from "@/hooks/layout/useWidth";
import { SummaryPreview } from "./SummaryPreview";

type Props = { summary: Summary; onPress: () => void };

const LABEL = "Read it all";
/** The page is laid out this wide, and scaled to the room that there is. */
const PAGE_WIDTH = 460;
/** On a shorter screen less of the page shows, so that the choices under it are not missed. */
const SHORT_SCREEN = 640;
const BANDS_IN_VIEW = 4;
const FADE = [tint(paperColors.page, 0), paperColors.page] as const;

/** The top of the first page, small. Its height is fixed, so the field below never moves. */
export function FirstPage({ summary, onPress }: Props) {
    const { width, onLayout } = useWidth();
    const isLargeText = useIsLargeText();
    const aspectRatio =
        useWindowDimensions().height < SHORT_SCREEN ? 1.5 : 1.08;
    const bands = summary.bands.slice(0, BANDS_IN_VIEW);
    const scale = width / PAGE_WIDTH;
    return (
        <Touchable label={LABEL} onPress={onPress} style={styles.paper}>
            <View
                aria-hidden
                onLayout={onLayout}
                style={[styles.window, { aspectRatio }]}
            >
                <View style={[styles.page, { transform: [{ scale }] }]}>
                    <SummaryPreview
                        summary={{ ...summary, bands }}
                        hasColumns={!isLargeText}
                    />
                </View>
                <LinearGradient colors={FADE} style={styles.fade} />
            </View>
            <View style={styles.foot}>
                <Icon name="magnify" size={18} color={paperColors.line} />
                <Text variant="smallStrong" color={paperColors.line}>
                    {LABEL}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    paper: {
        borderRadius: radius.small,
        backgroundColor: paperColors.page,
        overflow: "hidden",
    },
    window: { overflow: "hidden" },
    page: {
        position: "absolute",
        width: PAGE_WIDTH,
        transformOrigin: "left top",
    },
    fade: { position: "absolute", left: 0, right: 0, bottom: 0, height: 28 },
    foot: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
    },
});
