import { StyleSheet } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";

type Props = { note: string | null };

export function GroundingNote({ note }: Props) {
    if (!note) return null;
    return (
        <Card style={styles.note}>
            <Text variant="strong" role="heading">
                What you noticed
            </Text>
            <Text soft>{note}</Text>
        </Card>
    );
}

const styles = StyleSheet.create({ note: { alignSelf: "stretch" } });
