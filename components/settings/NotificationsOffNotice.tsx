import { Notice } from "@/components/common/card/Notice";
import { Revealed } from "@/components/common/screen/Revealed";
import { colors } from "@/constants/colors";
import { useServices } from "@/hooks/contexts";

export function NotificationsOffNotice() {
    const { links } = useServices();
    return (
        <Revealed>
            <Notice
                icon="bell-off"
                color={colors.moon}
                message="Notifications are off for Moonpond, so the reminder can't reach you."
                action={{
                    label: "Open phone settings",
                    onPress: () => void links.openSettings(),
                }}
            />
        </Revealed>
    );
}
