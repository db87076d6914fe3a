import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { arrangeAmounts } from "@/actions/amounts/amounts";
import { TextButton } from "@/components/common/buttons/TextButton";
import { ReorderSheet } from "@/components/common/reorder/ReorderSheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";
import { amountIcon } from "@/components/tabs/home/amounts/amountIcon";
import { colors } from "@/constants/colors";
import { describeSetUp } from "@/domain/amounts/amountForm";
import type { Amount } from "@/domain/entities/amount";

type Props = { amounts: Amount[] };

export function TrackedAmounts({ amounts }: Props) {
    const navigation = useNavigation();
    const [isReordering, setIsReordering] = useState(false);
    if (amounts.length === 0)
        return (
            <Text soft maxScale={1.5}>
                Pick a number to note when you check in, or make your own. You
                can always leave it blank.
            </Text>
        );
    return (
        <>
            <SectionTitle
                title="On your check-in"
                right={
                    amounts.length > 1 && (
                        <TextButton
                            small
                            icon="swap-vertical"
                            label="Reorder"
                            onPress={() => setIsReordering(true)}
                        />
                    )
                }
            />
            <RowGroup>
                {amounts.map(amount => (
                    <Row
                        key={amount.id}
                        icon={amountIcon(amount)}
                        color={colors.sky}
                        title={amount.name}
                        detail={describeSetUp(amount)}
                        onPress={() =>
                            navigation.navigate("EditAmount", { id: amount.id })
                        }
                    />
                ))}
            </RowGroup>
            {isReordering && (
                <ReorderSheet
                    title="Order of amounts"
                    items={amounts.map(amount => ({
                        id: amount.id,
                        label: amount.name,
                        icon: amountIcon(amount),
                    }))}
                    action={arrangeAmounts}
                    onClose={() => setIsReordering(false)}
                />
            )}
        </>
    );
}
