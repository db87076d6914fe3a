import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Text } from "@/components/common/text/Text";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { formatDate } from "@/domain/dates/format";
import {
    partsOfTime,
    toClockTime,
    toLocalDate,
} from "@/domain/dates/localDate";
import { greetingAt } from "@/domain/home/homeWords";
import { useTextScale } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";

const BUTTONS = 3;
/** The width of "Good afternoon", in multiples of its font size. */
const LONGEST_GREETING = 8.4;
/** The width of "Wednesday 29 September" at the normal text size. */
const LONGEST_DATE = 168;
const MOST_DATE_SCALE = 1.2;

/** The date and the greeting each keep to one line beside the buttons. */
export function HomeHeader() {
    const navigation = useNavigation();
    const now = useNow();
    const today = toLocalDate(now);
    const width = Math.min(useWindowDimensions().width, sizes.column);
    const gap = useIsNarrow() ? 2 : spacing.sm;
    const room = width - 2 * spacing.gutter - BUTTONS * (sizes.touch + gap);
    const fitsWholeDate =
        room >= LONGEST_DATE * Math.min(useTextScale(), MOST_DATE_SCALE);

    return (
        <ClearOfToasts style={[styles.header, { gap }]}>
            <View style={styles.words}>
                <Text
                    variant="small"
                    soft
                    maxScale={room < LONGEST_DATE ? 1 : MOST_DATE_SCALE}
                >
                    {fitsWholeDate
                        ? formatDate(today, "long")
                        : `${formatDate(today, "weekday")} ${formatDate(today, "short")}`}
                </Text>
                <Text
                    variant={room < LONGEST_DATE ? "heading" : "title"}
                    role="heading"
                    maxScale={1}
                    style={{ fontSize: room / LONGEST_GREETING }}
                >
                    {greetingAt(partsOfTime(toClockTime(now)).hour)}
                </Text>
            </View>
            <IconButton
                filled
                icon="lifebuoy"
                color={colors.rose}
                label="Crisis help"
                onPress={() => navigation.navigate("Crisis")}
            />
            <IconButton
                filled
                icon="calendar-month"
                label="History"
                onPress={() => navigation.navigate("History")}
            />
            <IconButton
                filled
                icon="cog"
                label="Settings"
                onPress={() => navigation.navigate("Settings")}
            />
        </ClearOfToasts>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.gutter,
    },
    words: { flex: 1 },
});
