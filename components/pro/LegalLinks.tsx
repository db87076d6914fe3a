import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { useServices } from "@/hooks/contexts";
import { useOpenLink } from "@/hooks/phone/useOpenLink";

export function LegalLinks() {
    const { publisher } = useServices();
    const openLink = useOpenLink();
    return (
        <View style={styles.links}>
            <TextButton
                small
                color={colors.textSoft}
                label="Terms of use"
                onPress={() => openLink(publisher.termsUrl)}
            />
            <TextButton
                small
                color={colors.textSoft}
                label="Privacy policy"
                onPress={() => openLink(publisher.privacyUrl)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    links: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        columnGap: spacing.section,
    },
});
