import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Text } from "@/components/common/text/Text";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

type Props = {
    /** What is paged through: "night". */
    thing: string;
    title: string;
    detail: string;
    /** How far back from the newest this one is. */
    age: number;
    count: number;
    onChange: (age: number) => void;
};

export function Pager({ thing, title, detail, age, count, onChange }: Props) {
    useAnnounce(title);
    return (
        <View style={styles.pager}>
            {count > 1 && (
                <IconButton
                    repeats
                    icon="chevron-left"
                    label={`Earlier ${thing}`}
                    disabled={age === count - 1}
                    onPress={() => onChange(age + 1)}
                />
            )}
            <View style={styles.words}>
                <Text variant="strong" center>
                    {title}
                </Text>
                <Text variant="caption" soft center>
                    {detail}
                </Text>
            </View>
            {count > 1 && (
                <IconButton
                    repeats
                    icon="chevron-right"
                    label={`Later ${thing}`}
                    disabled={age === 0}
                    onPress={() => onChange(age - 1)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flexDirection: "row", alignItems: "center" },
    words: { flex: 1 },
});
