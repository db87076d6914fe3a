import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { LegalLinks } from "@/components/pro/LegalLinks";
import { Offerings } from "@/components/pro/Offerings";
import { ProPitch } from "@/components/pro/ProPitch";
import { ProSamples } from "@/components/pro/ProSamples";
import { QuietLimit } from "@/components/pro/QuietLimit";
import { sizes } from "@/constants/layout";
import { useTextScale } from "@/hooks/contexts";
import { useIsInQuietHours } from "@/hooks/crisis/useQuietHours";
import { useTextRoom } from "@/hooks/layout/useTextRoom";
import { usePaywall } from "@/hooks/pro/usePaywall";
import { useRestore } from "@/hooks/pro/useRestore";
import type { ScreenProps } from "@/navigation/routes";

/** With less room, the samples would push the terms out of sight, so they come last. */
const HEIGHT_FOR_SAMPLES = 750;
/**
 * With less height than this, the title moves up into the header, if it fits beside
 * Restore.
 */
const HEIGHT_FOR_TITLE = 830;
const TITLE = "Moonpond Pro";

export function PaywallScreen({ route, navigation }: ScreenProps<"Paywall">) {
    const { isAlreadyPro, mayHaveRenewed } = usePaywall();
    const restore = useRestore();
    const { top, bottom } = useSafeAreaInsets();
    const height = useWindowDimensions().height - top - bottom;
    const isTall = height / useTextScale() >= HEIGHT_FOR_SAMPLES;
    const isTitleInHeader =
        useTextRoom() >= sizes.smallPhone && height < HEIGHT_FOR_TITLE;
    const isInQuietHours = useIsInQuietHours();

    if (isInQuietHours && route.params && !route.params.isAskedFor)
        return (
            <QuietLimit
                reason={route.params.reason}
                onAskAboutPro={() => navigation.setParams({ isAskedFor: true })}
            />
        );
    return (
        <Screen
            header={
                <PageHeader
                    close
                    title={isTitleInHeader ? TITLE : undefined}
                    right={
                        <TextButton
                            small={isTitleInHeader}
                            label={restore.isRunning ? "Restoring…" : "Restore"}
                            style={styles.restore}
                            onPress={restore.run}
                        />
                    }
                />
            }
            footer={<CalmShortcuts />}
            contentStyle={styles.aboveFooter}
        >
            <ProPitch
                title={isTitleInHeader ? undefined : TITLE}
                reason={route.params?.reason}
                withSamples={isTall}
            />
            {mayHaveRenewed && (
                <Notice message="The store hasn't confirmed your renewal yet. If you still subscribe, Pro comes back by itself: no need to buy it again." />
            )}
            <View style={styles.offer}>
                {isAlreadyPro ? (
                    <Notice message="You already have Pro. If something is still locked, tap Restore or try again in a little while." />
                ) : (
                    <Offerings withArt={isTall && !mayHaveRenewed} />
                )}
                <LegalLinks />
            </View>
            {!isTall && <ProSamples reason={route.params?.reason} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    aboveFooter: { paddingBottom: 0 },
    offer: { flexGrow: 1, justifyContent: "flex-end" },
    restore: { paddingHorizontal: 10 },
});
