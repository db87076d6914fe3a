import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import {
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Problem } from "@/components/common/text/Problem";
import { HelpLink } from "@/components/crisis/HelpLink";
import { colors, tint } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import type { RiskAssessment } from "@/domain/risk/assessRisk";
import { NO_RISK } from "@/domain/risk/riskWatch";
import { useRisk } from "@/hooks/crisis/useHelp";
import { FooterProblemsContext } from "@/hooks/layout/useFooterProblem";
import { RevealContext, useReveal } from "@/hooks/layout/useReveal";
import { ScreenFooter } from "./ScreenFooter";

type Props = {
    header?: ReactNode;
    /** Stays at the foot, above the keyboard. */
    footer?: ReactNode;
    /** Drawn behind everything, edge to edge. */
    backdrop?: ReactNode;
    /** Does not scroll, because it holds a list of its own. */
    fixed?: boolean;
    /** For a tab's screen. The tab bar already keeps it clear of the home bar. */
    tab?: boolean;
    /** The content starts under the status bar and has no gutters. */
    fullBleed?: boolean;
    /** Keeps the help link in view, whatever is being typed. */
    lastingRisk?: RiskAssessment;
    contentStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
};

/** Room for the foot of a field, and its counter or error. */
const BELOW_CURSOR = 64;
/** Keeps the clock legible when content scrolls under it. */
const STATUS_BAR_SHADE = [
    colors.background,
    tint(colors.background, 0.8),
    tint(colors.background, 0),
] as const;

/** Owns the safe areas, scrolling, the keyboard, and the help link for what is typed. */
export function Screen({
    header,
    footer,
    backdrop,
    fixed,
    tab,
    fullBleed,
    lastingRisk = NO_RISK,
    contentStyle,
    children,
}: Props) {
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    const [problems, setProblems] = useState<string[]>([]);
    const { reveal, scrollProps } = useReveal();
    const typedRisk = useRisk();
    const risk =
        typedRisk.isUrgent || lastingRisk.level === "none"
            ? typedRisk
            : lastingRisk;
    const safeArea = {
        paddingTop: fullBleed ? 0 : insets.top + spacing.sm,
        paddingBottom: tab ? 0 : insets.bottom,
    };
    const content = [
        styles.content,
        !fullBleed && styles.gutters,
        contentStyle,
    ];
    const page = (
        <FooterProblemsContext value={footer ? setProblems : null}>
            <RevealContext value={reveal}>{children}</RevealContext>
        </FooterProblemsContext>
    );
    const foot = (footer || risk.level !== "none") && (
        <ScreenFooter onHeight={setFooterHeight}>
            {risk.level !== "none" && <HelpLink risk={risk} />}
            <Problem center message={problems.at(-1)} />
            {footer}
        </ScreenFooter>
    );

    return (
        <View style={styles.screen}>
            {backdrop && (
                <View style={StyleSheet.absoluteFill}>{backdrop}</View>
            )}
            <View style={[styles.column, safeArea]}>
                {header}
                {fixed ? (
                    <KeyboardAvoidingView
                        behavior="padding"
                        style={styles.fill}
                    >
                        <View style={[styles.fill, content]}>{page}</View>
                        {foot}
                    </KeyboardAvoidingView>
                ) : (
                    <>
                        <KeyboardAwareScrollView
                            {...scrollProps}
                            tabIndex={0}
                            bottomOffset={footerHeight + BELOW_CURSOR}
                            keyboardShouldPersistTaps="handled"
                            showsVerticalScrollIndicator={false}
                            contentContainerStyle={[styles.scrolled, content]}
                        >
                            {page}
                        </KeyboardAwareScrollView>
                        <KeyboardStickyView
                            offset={{ opened: safeArea.paddingBottom }}
                        >
                            {foot}
                        </KeyboardStickyView>
                    </>
                )}
            </View>
            {fullBleed && (
                <LinearGradient
                    colors={STATUS_BAR_SHADE}

                    style={[styles.shade, { height: 1.4 * insets.top }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        alignItems: "center",
        backgroundColor: colors.background,
    },
    column: { flex: 1, width: "100%", maxWidth: sizes.column },
    fill: { flex: 1 },
    content: { gap: spacing.gap },
    gutters: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
    scrolled: { flexGrow: 1, paddingBottom: spacing.gutter },
    shade: {
        position: "absolute",
        top: 0,
        width: "100%",
        pointerEvents: "none",
    },
});
