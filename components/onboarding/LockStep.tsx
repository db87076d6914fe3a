import { Notice } from "@/components/common/card/Notice";
import { NOT_ENROLLED, useLockSetting } from "@/hooks/lock/useLockSetting";
import { OfferStep, type StepProps } from "./OfferStep";

export function LockStep(step: StepProps) {
    const lock = useLockSetting({ onChanged: step.onNext });
    return (
        <OfferStep
            place="3 of 3"
            icon="lock"
            title="For your eyes only?"
            message="Moonpond can ask for your face or fingerprint when it opens, and after a minute away."
            offer={{
                label: "Turn on the lock",
                onPress: () => lock.set(true),
                disabled: lock.isUnavailable,
            }}
            {...step}
        >
            {lock.isUnavailable && <Notice message={NOT_ENROLLED} />}
        </OfferStep>
    );
}
