import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import {
    type Plan,
    PLAN_WORDS,
    type PlanId,
    yearlySaving,
} from "@/domain/pro/plan";
import { STORE_FAILURES } from "@/domain/pro/StoreError";
import { MODEL_CALLS_PER_DAY } from "@/domain/relay/limits";
import { formatCount } from "@/domain/text/wording";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { useIsPaymentPending } from "@/hooks/pro/useIsPaymentPending";
import { usePurchase } from "@/hooks/pro/usePurchase";
import { PlanCard } from "./PlanCard";

type Props = { plans: Plan[] };

export function PlanPicker({ plans }: Props) {
    const [chosenId, setChosenId] = useState<PlanId>();
    const { buy, isBuying, outcome, problem } = usePurchase();
    const news = outcome && outcome !== "paid" ? STORE_FAILURES[outcome] : null;
    const isPending = useIsPaymentPending() || outcome === "pending";
    useAnnounce(news);

    const chosen = plans.find(plan => plan.id === chosenId) ?? plans[0];
    if (!chosen) return null;

    return (
        <View style={styles.stack}>
            <View role="radiogroup" aria-label="Plan" style={styles.stack}>
                {plans.map(plan => (
                    <PlanCard
                        key={plan.id}
                        plan={plan}
                        saving={
                            plan.id === "yearly" ? yearlySaving(plans) : null
                        }
                        selected={plan === chosen}
                        disabled={isBuying || outcome === "pending"}
                        onPress={() => setChosenId(plan.id)}
                    />
                ))}
            </View>
            <Text variant="caption" soft center>
                Renews at {chosen.price} a {PLAN_WORDS[chosen.id].period} until
                you cancel in your store account. Fair use: up to{" "}
                {formatCount(MODEL_CALLS_PER_DAY.pro)} AI answers a day.
            </Text>
            <Problem center message={problem} />
            {outcome === "cancelled" && (
                <Notice message={STORE_FAILURES.cancelled} />
            )}
            {isPending && (
                <Notice message={STORE_FAILURES.pending} icon="timer-sand" />
            )}
            {/* An earlier payment may have been declined, and the app is never told. */}
            {outcome !== "pending" && (
                <Button
                    tone={isPending ? "secondary" : "pro"}
                    small={isPending}
                    label={isPending ? "Declined? Try again" : "Continue"}
                    busy={isBuying}
                    onPress={() => buy(chosen.id)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: 10 },
});
