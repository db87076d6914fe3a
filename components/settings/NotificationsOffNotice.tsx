import { colors } from "../../constants/colors";
import { useServices } from "../../hooks/app/contexts";
import { Notice } from "../common/card/Notice";

export function NotificationsOffNotice() {
    const { links } = useServices();
    return (
        <Notice
            icon="bell-off"
            color={colors.moon}
            message="Notifications are off for Moonpond, so the reminder can't reach you."
            action={{
                label: "Open phone settings",
                onPress: () => void links.openSettings(),
            }}
        />
    );
}
