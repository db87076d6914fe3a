import { LockStep } from "@/components/onboarding/LockStep";
import { ReminderStep } from "@/components/onboarding/ReminderStep";
import { WelcomeStep } from "@/components/onboarding/WelcomeStep";
import { updateSettings } from "@/database/repositories/settings";
import { useAction } from "@/hooks/actions/useAction";
import type { ScreenProps } from "@/navigation/routes";

export function OnboardingScreen({
    navigation,
    route,
}: ScreenProps<"Onboarding">) {
    const step = route.params?.step ?? "welcome";
    const setStep = (next: typeof step) => navigation.setParams({ step: next });
    const finish = useAction(({ db }) =>
        updateSettings(db, { disclaimerAccepted: true })
    );

    switch (step) {
        case "welcome":
            return <WelcomeStep onNext={() => setStep("reminder")} />;
        case "reminder":
            return (
                <ReminderStep
                    onBack={() => setStep("welcome")}
                    onNext={() => setStep("lock")}
                />
            );
        case "lock":
            return (
                <LockStep
                    onBack={() => setStep("reminder")}
                    onNext={() => finish.run()}
                />
            );
    }
}
