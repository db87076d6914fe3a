import { Notice } from "@/components/common/card/Notice";
import { useAction } from "@/hooks/actions/useAction";
import { useServices } from "@/hooks/contexts";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import type { HealthObstacle, HealthStoreName } from "@/services/health/health";

type Props = { reason: HealthObstacle | "silent" | "withdrawn" };

const WAY_TO_ALLOW: Record<HealthStoreName, string> = {
    "Apple Health":
        "You can allow it in Settings › Privacy & Security › Health › Moonpond.",
    "Health Connect":
        "You can allow it in Health Connect › App permissions › Moonpond.",
};

function hintFor(reason: Props["reason"], store: HealthStoreName) {
    const toSettings = (cause: string) => ({
        message: `${cause} ${WAY_TO_ALLOW[store]}`,
        action: "Open phone settings",
    });
    switch (reason) {
        case "denied":
            return toSettings(
                // On iOS, denied access looks the same as having no data.
                store === "Apple Health"
                    ? "Access is off, or Health has no data yet."
                    : "Access was denied, so the link stays off."
            );
        case "withdrawn":
            return toSettings("Access was turned off, so nothing new is read.");
        case "silent":
            return toSettings(
                `${store} shares nothing from the last week. Access may be off.`
            );
        case "needsInstall":
            return {
                message: `${store} needs to be installed or updated first.`,
                action: `Get ${store}`,
            };
        case "unavailable":
            return {
                message: `This device doesn't have ${store}.`,
                action: null,
            };
    }
}

/** Why nothing can be read, and the way to put it right. */
export function HealthHint({ reason }: Props) {
    const { message, action } = hintFor(reason, useServices().health.name);
    const opening = useAction(({ health }) => health.openSettings(), {
        failure: "That couldn't be opened from here.",
    });
    useAnnounce(message);
    return (
        <Notice
            message={message}
            action={
                action ? { label: action, onPress: opening.run } : undefined
            }
        />
    );
}
