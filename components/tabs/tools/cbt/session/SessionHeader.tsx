import { StyleSheet, View } from "react-native";
import { PageHeader } from "@/components/common/header/PageHeader";
import { ProgressBar } from "@/components/common/progress/ProgressBar";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import type { Place } from "@/domain/cbt/flow";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

type Props = {
    title: string;
    place: Pick<Place, "number" | "total"> & { step: { title: string } | null };
    color: string;
    onClose: () => void;
};

export function SessionHeader({ title, place, color, onClose }: Props) {
    const position = `${place.number} of ${place.total}`;
    useAnnounce(`Step ${position}. ${place.step?.title ?? "Recap"}`);
    return (
        <View>
            <PageHeader
                close
                title={title}
                onBack={onClose}
                right={
                    <Text
                        variant="small"
                        soft
                        maxScale={1}
                        style={styles.position}
                    >
                        {position}
                    </Text>
                }
            />
            <View style={styles.bar}>
                <ProgressBar
                    label="Session progress"
                    fraction={place.number / place.total}
                    color={color}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    position: { flexShrink: 0, marginRight: 10 },
    bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
