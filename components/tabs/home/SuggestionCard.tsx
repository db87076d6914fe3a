import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Touchable } from "@/components/common/buttons/Touchable";
import { RowContent, spokenRow } from "@/components/common/rows/RowContent";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Suggestion } from "@/domain/home/suggestion";
import { useSuggestionAnswers } from "@/hooks/home/useSuggestionAnswers";

type Props = { suggestion: Suggestion; today: LocalDate };

/** Home's one suggestion, which can be opened or dismissed. */
export function SuggestionCard({ suggestion, today }: Props) {
    const { open, dismiss } = useSuggestionAnswers(suggestion, today);
    const { icon, color, title, detail } = suggestion;
    return (
        <View style={styles.card}>
            <Touchable
                label={spokenRow(suggestion)}
                onPress={open}
                style={styles.offer}
            >
                <RowContent
                    icon={icon}
                    color={color}
                    title={title}
                    detail={detail}
                />
            </Touchable>
            <IconButton
                icon="close"
                label={`Dismiss: ${title}`}
                color={colors.textSoft}
                size={20}
                onPress={dismiss}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        paddingRight: spacing.xs,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
    offer: { flex: 1, marginRight: -spacing.card },
});
