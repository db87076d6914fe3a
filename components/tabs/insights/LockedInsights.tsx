import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { BlurTargetView, BlurView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import { colors, tint } from "../../../constants/colors";
import { spacing } from "../../../constants/layout";
import type { PatternReport } from "../../../domain/insights/patternReport";
import type { Period } from "../../../domain/insights/period";
import { describeLocked } from "../../../domain/insights/searchWording";
import { RULES } from "../../../domain/patterns/rules";
import { CalmShortcuts } from "../../crisis/CalmShortcuts";
import { ProPrompt } from "../../pro/ProPrompt";
import { FirstDays } from "./patterns/FirstDays";
import { MixAndRhythm } from "./period/MixAndRhythm";

type Props = { period: Period; report: PatternReport };

const CLEAR = tint(colors.background, 0);

/** The user's own charts, blurred, behind a true account of what Pro would show. */
export function LockedInsights({ period, report }: Props) {
    const preview = useRef<View>(null);
    return (
        <View style={styles.locked}>
            <View aria-hidden style={styles.backdrop}>
                <BlurTargetView ref={preview} style={styles.preview}>
                    {period.loggedDays > 0 && <MixAndRhythm period={period} />}
                </BlurTargetView>
                <BlurView
                    blurTarget={preview}
                    blurMethod="dimezisBlurView"
                    tint="dark"
                    intensity={45}
                    style={StyleSheet.absoluteFill}
                />
                <LinearGradient
                    colors={[
                        colors.background,
                        CLEAR,
                        CLEAR,
                        colors.background,
                    ]}
                    locations={[0, 0.08, 0.6, 1]}
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <View style={styles.prompt}>
                <ProPrompt reason="insights" {...describeLocked(report)}>
                    {report.dayCount < RULES.minDays && (
                        <FirstDays moods={report.table.mood} />
                    )}
                </ProPrompt>
            </View>
            <CalmShortcuts />
        </View>
    );
}

const styles = StyleSheet.create({
    locked: { gap: spacing.gap },
    backdrop: {
        ...StyleSheet.absoluteFill,
        marginHorizontal: -spacing.gutter,
        overflow: "hidden",
        pointerEvents: "none",
    },
    preview: {
        flex: 1,
        gap: spacing.gap,
        padding: spacing.gutter,
        paddingTop: 0,
    },
    prompt: {
        paddingHorizontal: spacing.gap,
        paddingTop: 112,
        paddingBottom: 56,
    },
});
