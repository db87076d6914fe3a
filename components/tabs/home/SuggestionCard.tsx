import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Chip } from "@/components/common/chip/Chip";
import { RowContent, spokenRow } from "@/components/common/rows/RowContent";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Suggestion } from "@/domain/home/suggestion";
import { useDidIt } from "@/hooks/checkIn/useDidIt";
import { useIsLargeText } from "@/hooks/contexts";
import {
    useNoteShown,
    useSuggestionAnswers,
} from "@/hooks/home/useSuggestionAnswers";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";

type Props = { suggestion: Suggestion; today: LocalDate };

/** A component of its own, so that leaving Home does not redraw the card. */
function NoteShown({ suggestion, today }: Props) {
    useNoteShown(suggestion.kind, today);
    return null;
}

/** Home's one suggestion, which can be opened or dismissed. */
export function SuggestionCard({ suggestion, today }: Props) {
    const { open, dismiss } = useSuggestionAnswers(suggestion, today);
    const { icon, color, title, detail, didItTagId } = suggestion;
    const didIt = useDidIt();
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrow();
    const button = didItTagId !== undefined && (
        <Chip
            raised
            label="Did it"
            spokenLabel={`Did it: ${title}`}
            onPress={() => didIt.run(didItTagId)}
        />
    );
    return (
        <View style={styles.card}>
            {suggestion.isMonthly && (
                <NoteShown suggestion={suggestion} today={today} />
            )}
            <View style={styles.row}>
                <Touchable
                    label={spokenRow(suggestion)}
                    onPress={open}
                    style={[styles.offer, button && styles.beforeButton]}
                >
                    <RowContent
                        icon={button && isNarrow ? undefined : icon}
                        color={color}
                        title={title}
                        detail={detail}
                    />
                </Touchable>
                {!isLargeText && button}
                <IconButton
                    icon="close"
                    label={`Dismiss: ${title}`}
                    color={colors.textSoft}
                    size={20}
                    onPress={dismiss}
                />
            </View>
            {isLargeText && button && (
                <View style={styles.below}>{button}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.card, backgroundColor: colors.card },
    row: {
        flexDirection: "row",
        alignItems: "center",
        paddingRight: spacing.xs,
    },
    offer: { flex: 1, marginRight: -spacing.card },
    beforeButton: { marginRight: -spacing.gap },
    below: { padding: spacing.card, paddingTop: 0 },
});
