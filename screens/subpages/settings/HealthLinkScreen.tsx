import { StyleSheet, View } from "react-native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { HealthLinkRows } from "@/components/settings/health/HealthLinkRows";
import { HealthReadings } from "@/components/settings/health/HealthReadings";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { useAccess } from "@/hooks/pro/useAccess";

export function HealthLinkScreen() {
    const canRead = useAccess().can("health");
    return (
        <Screen
            header={<PageHeader title="Health" />}
            footer={!canRead && <CalmShortcuts />}
        >
            <View style={styles.welcome}>
                <FrogOnPad pose="good" icon="heart-pulse" color={colors.rose} />
                <Text variant="heading" role="heading" center>
                    See how rest and movement go with your mood
                </Text>
            </View>
            <HealthLinkRows />
            <HealthReadings />
            <Notice
                icon="shield-check"
                message="Moonpond only reads, and only these three. They stay on this phone unless you export them, and the coach never sees them."
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    welcome: {
        alignItems: "center",
        gap: spacing.sm,
        marginBottom: spacing.xs,
    },
});
