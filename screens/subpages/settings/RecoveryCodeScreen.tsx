import { CodeCheckStep } from "@/components/settings/backup/CodeCheckStep";
import { CodeReadyStep } from "@/components/settings/backup/CodeReadyStep";
import { RecoveryCodeOverview } from "@/components/settings/backup/RecoveryCodeOverview";
import { RecoveryCodeStep } from "@/components/settings/backup/RecoveryCodeStep";
import { useRecoveryCode } from "@/hooks/backup/useRecoveryCode";
import type { ScreenProps } from "@/navigation/routes";

export function RecoveryCodeScreen({
    navigation,
}: ScreenProps<"RecoveryCode">) {
    const { step, goTo, show, change, confirm } = useRecoveryCode();
    const toOverview = () => goTo({ name: "overview" });

    switch (step.name) {
        case "overview":
            return (
                <RecoveryCodeOverview onShow={show.run} onChange={change.run} />
            );
        case "show":
            return (
                <RecoveryCodeStep
                    code={step.code}
                    nextLabel="Done"
                    onNext={toOverview}
                    onBack={toOverview}
                />
            );
        case "store":
            return (
                <RecoveryCodeStep
                    code={step.code}
                    isChange={step.isChange}
                    nextLabel="I've kept it safe"
                    onNext={() => goTo({ ...step, name: "check" })}
                    onBack={toOverview}
                />
            );
        case "check":
            return (
                <CodeCheckStep
                    code={step.code}
                    passLabel="Use this code"
                    onPass={() => confirm.run(step)}
                    onBack={() => goTo({ ...step, name: "store" })}
                />
            );
        case "done":
            return (
                <CodeReadyStep
                    isChange={step.isChange}
                    onBackUp={() => navigation.popTo("Backup")}
                />
            );
    }
}
