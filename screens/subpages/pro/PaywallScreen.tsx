import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TextButton } from "../../../components/common/buttons/TextButton";
import { Notice } from "../../../components/common/card/Notice";
import { PageHeader } from "../../../components/common/header/PageHeader";
import { Screen } from "../../../components/common/screen/Screen";
import { CalmShortcuts } from "../../../components/crisis/CalmShortcuts";
import { LegalLinks } from "../../../components/pro/LegalLinks";
import { Offerings } from "../../../components/pro/Offerings";
import { ProPitch } from "../../../components/pro/ProPitch";
import { useIsLargeText } from "../../../hooks/app/contexts";
import { usePaywall } from "../../../hooks/pro/usePaywall";
import { useRestore } from "../../../hooks/pro/useRestore";
import type { ScreenProps } from "../../../navigation/routes/routes";

/** In a shorter window, drawings would push the prices out of sight. */
const TALL_WINDOW = 700;

export function PaywallScreen({ route }: ScreenProps<"Paywall">) {
    const { isAlreadyPro } = usePaywall();
    const restore = useRestore();
    const isLargeText = useIsLargeText();
    const isTall = useWindowDimensions().height >= TALL_WINDOW;

    return (
        <Screen
            header={
                <PageHeader
                    close
                    right={
                        <TextButton
                            label={restore.isRunning ? "Restoring…" : "Restore"}
                            style={styles.restore}
                            onPress={restore.run}
                        />
                    }
                />
            }
            footer={!isLargeText && <CalmShortcuts />}
            contentStyle={!isLargeText && styles.aboveFooter}
        >
            <ProPitch reason={route.params?.reason} withArt={isTall}>
                {isLargeText && <CalmShortcuts />}
            </ProPitch>
            <View style={styles.offer}>
                {isAlreadyPro ? (
                    <Notice message="You already have Pro. If something is still locked, tap Restore or try again in a little while." />
                ) : (
                    <Offerings withArt={isTall} />
                )}
                <LegalLinks />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    aboveFooter: { paddingBottom: 0 },
    offer: { flexGrow: 1, justifyContent: "flex-end" },
    restore: { paddingHorizontal: 10 },
});
