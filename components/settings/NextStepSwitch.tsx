import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { colors } from "@/constants/colors";
import { useNextStepSetting } from "@/hooks/nextStep/useNextStepSetting";

export function NextStepSwitch() {
    const { isOn, setIsOn } = useNextStepSetting();
    return (
        <SwitchRow
            icon="hand-heart"
            color={colors.lilac}
            title="Offer a next step"
            detail="After a low or awful check-in"
            value={isOn}
            onChange={setIsOn}
        />
    );
}
