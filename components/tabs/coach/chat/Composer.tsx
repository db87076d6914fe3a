import { StyleSheet, View } from "react-native";
import { type StoreApi, useStore } from "zustand";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Field } from "@/components/common/field/Field";
import { Icon } from "@/components/common/icon/Icon";
import { Problem } from "@/components/common/text/Problem";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { MESSAGE_LIMIT } from "@/domain/relay/limits";
import { lengthOf } from "@/domain/text/length";
import { useIsLargeText } from "@/hooks/contexts";

type Props = {
    draft: StoreApi<string>;
    disabled: boolean;
    canSubmit: (text: string) => boolean;
    onChange: (text: string) => void;
    onSend: () => void;
};

const MAX_HEIGHT = 140;

export function Composer({ canSubmit, onSend, ...field }: Props) {
    const canSend = useStore(field.draft, canSubmit);
    const isTooLong = useStore(
        field.draft,
        text => lengthOf(text) > MESSAGE_LIMIT
    );
    return (
        <>
            <Problem message={isTooLong ? "Too long to send." : null} />
            <View style={styles.composer}>
                <MessageField {...field} />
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
    onChange,
}: Omit<Props, "canSubmit" | "onSend">) {
    const value = useStore(draft);
    const isLargeText = useIsLargeText();
    return (
        <Field
            hideLabel
            grows
            round
            label="Message"
            placeholder={isLargeText ? "Message" : "Say what's on your mind"}
            value={value}
            readOnly={disabled}
            maxHeight={MAX_HEIGHT}
            limit={MESSAGE_LIMIT}
            countsLate
            onChangeText={onChange}
            style={styles.field}
        />
    );
}

const styles = StyleSheet.create({
    composer: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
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
