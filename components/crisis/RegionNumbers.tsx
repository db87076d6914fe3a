import { Platform, StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import {
    callUrl,
    type CrisisRegion,
    textUrl,
} from "@/domain/crisis/crisisRegion";
import type { Reach } from "@/hooks/crisis/useReach";
import { ReachButton } from "./ReachButton";

type Props = { region: CrisisRegion; onReach: Reach };

export function RegionNumbers({ region, onReach }: Props) {
    return (
        <>
            <ReachButton
                tone="danger"
                icon="phone"
                label={`Call ${region.emergency}`}
                url={callUrl(region.emergency)}
                onReach={onReach}
            />
            {region.otherEmergency?.map(({ service, number }) => (
                <TextButton
                    key={number}
                    label={`${service}: call ${number}`}
                    color={colors.rose}
                    onPress={() => onReach(callUrl(number), `Call ${number}`)}
                />
            ))}
            {region.lines.map(({ name, note, call, text }) => (
                <Card key={name}>
                    <View>
                        <Text variant="strong">{name}</Text>
                        <Text variant="small" soft>
                            {note}
                        </Text>
                    </View>
                    <View style={styles.ways}>
                        {call !== undefined && (
                            <ReachButton
                                small
                                icon="phone"
                                label={`Call ${call}`}
                                url={callUrl(call)}
                                onReach={onReach}
                                style={styles.way}
                            />
                        )}
                        {text && (
                            <ReachButton
                                small
                                icon="message-text"
                                label={
                                    text.keyword
                                        ? `Text ${text.keyword} to ${text.number}`
                                        : `Text ${text.number}`
                                }
                                url={textUrl(text, Platform.OS)}
                                onReach={onReach}
                                style={styles.way}
                            />
                        )}
                    </View>
                </Card>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    ways: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.sm,
        marginTop: spacing.xs,
    },
    way: { flexGrow: 1, maxWidth: "100%" },
});
