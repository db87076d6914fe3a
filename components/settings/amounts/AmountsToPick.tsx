import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { saveAmount } from "@/actions/amounts/amounts";
import { IconButton } from "@/components/common/buttons/IconButton";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { amountIcon } from "@/components/tabs/home/amounts/amountIcon";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import {
    type AmountForm,
    describeSetUp,
    readyToPick,
} from "@/domain/amounts/amountForm";
import type { Amount } from "@/domain/entities/amount";
import { useAction } from "@/hooks/actions/useAction";

type Props = { amounts: Amount[] };

/** The amounts that are not on the check-in form: ready-made, imported and archived ones. */
export function AmountsToPick({ amounts }: Props) {
    const groups = [
        { title: "Ready to pick", offers: readyToPick(amounts) },
        {
            title: "Imported or archived",
            offers: amounts.filter(amount => amount.archived),
        },
    ];
    return groups
        .filter(group => group.offers.length > 0)
        .map(({ title, offers }) => (
            <RowGroup key={title} title={title}>
                {offers.map((amount: Offer) => (
                    <OfferRow key={amount.id ?? amount.name} amount={amount} />
                ))}
            </RowGroup>
        ));
}

/** A ready-made amount has no id until it is picked. */
type Offer = AmountForm & { id?: string };

function OfferRow({ amount }: { amount: Offer }) {
    const { id, name } = amount;
    const navigation = useNavigation();
    const picking = useAction(saveAmount);
    return (
        <RowContent
            icon={amountIcon(amount)}
            color={colors.textSoft}
            title={name}
            detail={describeSetUp(amount)}
        >
            <View style={styles.actions}>
                {id !== undefined && (
                    <IconButton
                        icon="pencil-outline"
                        size={22}
                        color={colors.textSoft}
                        label={`Edit ${name}`}
                        onPress={() =>
                            navigation.navigate("EditAmount", { id })
                        }
                    />
                )}
                <IconButton
                    filled
                    icon="plus"
                    color={colors.mint}
                    label={`Track ${name}`}
                    onPress={() => picking.run({ ...amount, archived: false })}
                />
            </View>
        </RowContent>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: "row", margin: -spacing.xs },
});
