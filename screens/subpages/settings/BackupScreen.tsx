import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { BackupOverview } from "@/components/settings/backup/BackupOverview";
import { CodeCheckStep } from "@/components/settings/backup/CodeCheckStep";
import { RecoveryCodeStep } from "@/components/settings/backup/RecoveryCodeStep";
import { SavedCheckStep } from "@/components/settings/backup/SavedCheckStep";
import { describeLeftOut } from "@/domain/backup/backupSize";
import { useBackup } from "@/hooks/backup/useBackup";

export function BackupScreen() {
    const { step, goTo, job, backUp, finishFirstBackup, confirmSaved } =
        useBackup();
    const toOverview = () => goTo({ name: "overview" });

    switch (step.name) {
        case "overview":
        case "tooLarge":
            return (
                <>
                    <BackupOverview job={job} onBackUp={backUp.run} />
                    {step.name === "tooLarge" && (
                        <ConfirmDialog
                            title="Too much for one backup"
                            message={`There is room for everything except ${describeLeftOut(step.leftOut)}. Nothing is deleted from this phone. Keep your older backups too.`}
                            confirmLabel="Back up the rest"
                            onConfirm={() => {
                                toOverview();
                                job.run(step);
                            }}
                            onClose={toOverview}
                        />
                    )}
                </>
            );
        case "store":
            return (
                <RecoveryCodeStep
                    code={step.code}
                    nextLabel="I've kept it safe"
                    onNext={() => goTo({ ...step, name: "check" })}
                    onBack={toOverview}
                />
            );
        case "check":
            return (
                <CodeCheckStep
                    code={step.code}
                    passLabel="Make the backup"
                    onPass={() => finishFirstBackup.run(step.code)}
                    onBack={() => goTo({ ...step, name: "store" })}
                />
            );
        case "confirm":
            return (
                <SavedCheckStep
                    onSaved={() => confirmSaved.run(step.day)}
                    onBack={toOverview}
                />
            );
    }
}
