import { useState } from "react";
import { StyleSheet } from "react-native";
import { nameFrog } from "@/actions/pond/changePond";
import { Frog } from "@/components/common/art/Frog";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { NameDialog } from "@/components/common/overlay/NameDialog";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { FROG_NAME_LIMIT } from "@/domain/entities/frog";
import { useAction } from "@/hooks/actions/useAction";

export function FrogNameCard({ name }: { name: string | null }) {
    const [isNaming, setIsNaming] = useState(false);
    const close = () => setIsNaming(false);
    const naming = useAction(nameFrog, { inline: true, onDone: close });

    return (
        <>
            <Card
                label={name ? `Rename ${name}` : "Name the frog"}
                onPress={() => setIsNaming(true)}
                style={styles.card}
            >
                <Frog pose="good" size={32} />
                <Text variant="strong" style={styles.name}>
                    {name ?? "Name the frog"}
                </Text>
                <Icon name="pencil" size={20} color={colors.textSoft} />
            </Card>
            {isNaming && (
                <NameDialog
                    title="Name the frog"
                    label="Name"
                    limit={FROG_NAME_LIMIT}
                    confirmLabel="Save"
                    initial={name ?? ""}
                    problem={naming.problem}
                    onConfirm={naming.run}
                    onClose={close}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        paddingVertical: spacing.sm,
    },
    name: { flex: 1, minWidth: 0 },
});
