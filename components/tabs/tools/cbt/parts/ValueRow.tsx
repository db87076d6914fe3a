import { Touchable } from "@/components/common/buttons/Touchable";
import { RowContent } from "@/components/common/rows/RowContent";
import { Text } from "@/components/common/text/Text";

type Props = {
    label: string;
    value: string | undefined;
    color: string;
    onPress: () => void;
};

export function ValueRow({ label, value, color, onPress }: Props) {
    return (
        <Touchable label={`${label}, ${value ?? "not set"}`} onPress={onPress}>
            <RowContent title={label}>
                <Text
                    variant="strong"
                    soft
                    color={value && color}
                    maxScale={1.3}
                >
                    {value ?? "Set"}
                </Text>
            </RowContent>
        </Touchable>
    );
}
