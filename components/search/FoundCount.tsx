import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import {
    describeDaysFound,
    describeRecordsFound,
    type Found,
} from "@/domain/search/foundWording";
import { useToday } from "@/hooks/contexts";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

export function FoundCount({ found }: { found: Found }) {
    const days = describeDaysFound(found, useToday());
    useAnnounce(days);
    return (
        <View style={styles.count}>
            <Text variant="heading" role="heading" maxScale={1.6}>
                {days}
            </Text>
            <Text variant="small" soft>
                {describeRecordsFound(found)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    count: { paddingTop: spacing.gap },
});
