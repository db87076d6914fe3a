import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { colors } from "@/constants/colors";
import { NOT_ENROLLED, useLockSetting } from "@/hooks/lock/useLockSetting";

export function PrivacySettings() {
    const navigation = useNavigation();
    const lock = useLockSetting();
    return (
        <RowGroup title="Privacy">
            <SwitchRow
                icon="lock"
                color={colors.lilac}
                title="App lock"
                detail={
                    lock.isUnavailable
                        ? NOT_ENROLLED
                        : "On opening, and after a minute away"
                }
                value={lock.isOn}
                disabled={lock.isUnavailable}
                onChange={lock.set}
            />
            <Row
                icon="shield-check"
                color={colors.lilac}
                title="What stays private"
                onPress={() => navigation.navigate("Privacy")}
            />
        </RowGroup>
    );
}
