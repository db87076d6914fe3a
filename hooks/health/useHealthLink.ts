import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { linkHealth, unlinkHealth } from "@/actions/health/healthLink";
import { useAction } from "@/hooks/actions/useAction";
import { useAccess } from "@/hooks/pro/useAccess";
import { useSettings } from "@/hooks/records/useSettings";
import { toast } from "@/hooks/toast/toast";
import type { HealthObstacle } from "@/services/health/health";
import { useStoredHealth } from "./useStoredHealth";

export function useHealthLink() {
    const navigation = useNavigation();
    const isLinked = useSettings().healthLinked;
    const canRead = useAccess().can("health");
    const storedDays = useStoredHealth().data?.counts.days;
    const [obstacle, setObstacle] = useState<HealthObstacle | null>(null);
    const [isAsking, setIsAsking] = useState(false);

    const linking = useAction(linkHealth, {
        failure: "The link couldn't be turned on. Please try again.",
        onDone(outcome) {
            if (outcome === "needsPro")
                navigation.navigate("Paywall", { reason: "health" });
            else if (outcome === "linked") toast("Health link is on");
            else setObstacle(outcome);
        },
    });
    const unlinking = useAction(unlinkHealth, {
        inline: isAsking,
        failure: "Nothing was changed. Please try again.",
        onDone(_, whatWasRead) {
            setIsAsking(false);
            if (whatWasRead === "remove") toast("Health data removed");
        },
    });

    function ask() {
        unlinking.reset();
        setIsAsking(true);
    }

    return {
        isLinked,
        canRead,
        storedDays: storedDays ?? 0,
        /**
         * The switch is on while the system asks for access, so that a refusal
         * visibly turns it off.
         */
        isOn: isLinked || (canRead && linking.isRunning),
        obstacle: isLinked ? null : obstacle,
        toggle() {
            setObstacle(null);
            if (!isLinked) linking.run();
            else if (storedDays !== 0) ask();
            else unlinking.run("keep");
        },
        /** True while the user is being asked whether to remove the health data too. */
        isAsking,
        ask,
        stopAsking: () => setIsAsking(false),
        unlink: unlinking.run,
        unlinkProblem: unlinking.problem,
    };
}
