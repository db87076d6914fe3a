import { useNavigation } from "@react-navigation/native";
import { colors } from "../../constants/colors";
import { NOT_ENROLLED, useLockSetting } from "../../hooks/lock/useLockSetting";
import { Row } from "../common/rows/Row";
import { RowGroup } from "../common/rows/RowGroup";
import { SwitchRow } from "../common/rows/SwitchRow";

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
