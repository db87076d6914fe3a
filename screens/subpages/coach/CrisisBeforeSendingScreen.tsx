import { Button } from "@/components/common/buttons/Button";
import { CrisisCard } from "@/components/crisis/CrisisCard";
import { SafetyPlanLink } from "@/components/crisis/SafetyPlanLink";
import { useIsLargeText } from "@/hooks/contexts";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import type { ScreenProps } from "@/navigation/routes";

export function CrisisBeforeSendingScreen({
    route,
    navigation,
}: ScreenProps<"CrisisBeforeSending">) {
    const { conversationId: id, isUrgent, canSend } = route.params;
    const goBack = useGoBack();
    // With large text the buttons are kept short, or they would cover the emergency
    // number.
    const isLargeText = useIsLargeText();
    const sendAnyway = () => navigation.popTo("Chat", { id, sendAnyway: true });

    return (
        <CrisisCard
            isUrgent={isUrgent}
            onClose={goBack}
            footer={
                <>
                    {canSend && (
                        <Button
                            label={
                                isLargeText
                                    ? "Send anyway"
                                    : "Send my message anyway"
                            }
                            tone="secondary"
                            small
                            onPress={sendAnyway}
                        />
                    )}
                    {!(canSend && isLargeText) && (
                        <Button
                            label="Back to my message"
                            tone="quiet"
                            small
                            onPress={goBack}
                        />
                    )}
                </>
            }
        >
            <SafetyPlanLink />
        </CrisisCard>
    );
}
