import { StyleSheet, View } from "react-native";
import { colors } from "../../../../constants/colors";
import { radius, spacing } from "../../../../constants/layout";
import { MESSAGE_LIMIT } from "../../../../domain/relay/limits";
import { formatCount } from "../../../../domain/text/wording";
import { useIsLargeText } from "../../../../hooks/app/contexts";
import { Touchable } from "../../../common/buttons/Touchable";
import { GrowingField } from "../../../common/field/GrowingField";
import { Icon } from "../../../common/icon/Icon";
import { Text } from "../../../common/text/Text";

type Props = {
    value: string;
    disabled: boolean;
    canSend: boolean;
    onChange: (text: string) => void;
    onSend: () => void;
};

const COUNT_FROM = MESSAGE_LIMIT * 0.9;

export function Composer({
    value,
    disabled,
    canSend,
    onChange,
    onSend,
}: Props) {
    const isLargeText = useIsLargeText();
    const isTooLong = value.length > MESSAGE_LIMIT;
    return (
        <>
            {value.length >= COUNT_FROM && (
                <Text
                    variant="caption"
                    color={isTooLong ? colors.rose : colors.textSoft}
                    maxScale={1.4}
                    center
                >
                    {isTooLong && "Too long to send · "}
                    {formatCount(value.length)} / {formatCount(MESSAGE_LIMIT)}
                </Text>
            )}
            <View style={styles.composer}>
                <GrowingField
                    label="Message"
                    placeholder={
                        isLargeText ? "Message" : "Say what's on your mind"
                    }
                    value={value}
                    disabled={disabled}
                    invalid={isTooLong}
                    onChangeText={onChange}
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

const styles = StyleSheet.create({
    composer: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    send: {
        width: 52,
        height: 52,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        backgroundColor: colors.raised,
    },
    ready: { backgroundColor: colors.mint },
});
