import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes } from "@/constants/layout";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import { useToday } from "@/hooks/contexts";

/** Stands above a day's results, and opens that whole day in History. */
export function FoundDayLink({ date }: { date: LocalDate }) {
    const navigation = useNavigation();
    const day = formatDay(date, useToday());
    return (
        <Touchable
            label={`${day}. Open the whole day`}
            onPress={() => navigation.navigate("History", { date })}
            style={styles.link}
        >
            <Text variant="strong" maxScale={1.6} style={styles.day}>
                {keepDatesWhole(day)}
            </Text>
            <Icon name="chevron-right" size={20} color={colors.textSoft} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: 2,
    },
    day: { flexShrink: 1 },
});
