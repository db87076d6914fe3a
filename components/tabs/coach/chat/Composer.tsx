import { StyleSheet, View } from "react-native";
import { type StoreApi, useStore } from "zustand";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Field } from "@/components/common/field/Field";
import { Icon } from "@/components/common/icon/Icon";
import { Problem } from "@/components/common/text/Problem";
import { WaitingCard } from "@/components/tabs/coach/cards/WaitingCard";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import {
    joinMessage,
    type MessageParts,
    splitMessage,
} from "@/domain/coach/cards/card";
import { MESSAGE_LIMIT } from "@/domain/relay/limits";
import { lengthOf } from "@/domain/text/length";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";

type Props = {
    draft: StoreApi<string>;
    disabled: boolean;
    canSubmit: (text: string) => boolean;
    onChange: (parts: Partial<MessageParts>) => void;
    onAddCard: () => void;
    onSend: () => void;
};

const MAX_HEIGHT = 140;

/** The start of a draft that its card takes up. It stays the same as the user types. */
const cardPartOf = (text: string) =>
    joinMessage({ ...splitMessage(text), words: "" });

export function Composer({ canSubmit, onAddCard, onSend, ...field }: Props) {
    const cardPart = useStore(field.draft, cardPartOf);
    const { card } = splitMessage(cardPart);
    const canSend = useStore(field.draft, canSubmit);
    const isTooLong = useStore(
        field.draft,
        text => lengthOf(text) > MESSAGE_LIMIT
    );
    return (
        <>
            <Problem message={isTooLong ? "Too long to send." : null} />
            {card && (
                <WaitingCard
                    key={cardPart}
                    card={card}
                    onRemove={() => field.onChange({ card: null })}
                />
            )}
            <View style={styles.composer}>
                <View style={styles.add}>
                    <IconButton
                        filled
                        icon="plus"
                        label={card ? "Choose another card" : "Add a card"}
                        disabled={field.disabled}
                        onPress={onAddCard}
                    />
                </View>
                <MessageField
                    {...field}
                    limit={MESSAGE_LIMIT - lengthOf(cardPart)}
                />
                <Touchable
                    label="Send"
                    disabled={!canSend}
                    onPress={onSend}
                    style={[styles.send, canSend && styles.ready]}
                >
                    <Icon
                        name="arrow-up"
                        size={26}
                        color={canSend ? colors.onAccent : colors.notChosen}
                    />
                </Touchable>
            </View>
        </>
    );
}

/** The only part that every keystroke redraws. */
function MessageField({
    draft,
    disabled,
    limit,
    onChange,
}: Pick<Props, "draft" | "disabled" | "onChange"> & { limit: number }) {
    const value = useStore(draft, text => splitMessage(text).words);
    const isNarrow = useIsNarrow();
    const isCramped = useIsLargeText() || isNarrow;
    return (
        <Field
            hideLabel
            grows
            round
            label="Message"
            placeholder={isCramped ? "Message" : "Say what's on your mind"}
            value={value}
            readOnly={disabled}
            maxHeight={MAX_HEIGHT}
            maxScale={isNarrow ? 1.5 : undefined}
            limit={limit}
            countsLate
            onChangeText={words => onChange({ words })}
            style={styles.field}
        />
    );
}

const styles = StyleSheet.create({
    composer: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    add: { height: 50, justifyContent: "center" },
    field: { flex: 1 },
    send: {
        width: 50,
        height: 50,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        backgroundColor: colors.raised,
    },
    ready: { backgroundColor: colors.mint },
});
