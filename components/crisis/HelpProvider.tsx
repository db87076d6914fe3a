import {
    type NavigationContainerRef,
    NavigationContainerRefContext,
    type ParamListBase,
    StackActions,
} from "@react-navigation/native";
import { type ReactNode, use, useState } from "react";
import { Keyboard } from "react-native";
import { assessRisk, type RiskAssessment } from "@/domain/risk/assessRisk";
import { createRiskWatch, NO_RISK } from "@/domain/risk/riskWatch";
import { type Help, HelpContext, RiskContext } from "@/hooks/crisis/useHelp";

type Props = { routeKey: string; children: ReactNode };

const TYPING_PAUSE_MS = 900;

/** Surrounds a screen or a dialog, and watches what is written in it. See docs/safety.md. */
export function HelpProvider({ routeKey, children }: Props) {
    // This uses the root navigation, since the card may need to open as this screen
    // closes.
    const navigation = use(NavigationContainerRefContext);
    const [risk, setRisk] = useState(NO_RISK);
    const [help] = useState(() =>
        navigation ? createHelp(navigation, routeKey, setRisk) : null
    );
    return (
        <HelpContext value={help}>
            <RiskContext value={risk}>{children}</RiskContext>
        </HelpContext>
    );
}

function createHelp(
    navigation: NavigationContainerRef<ParamListBase>,
    routeKey: string,
    showRisk: (risk: RiskAssessment) => void
): Help {
    const watch = createRiskWatch();
    let shown = NO_RISK;
    let pause: ReturnType<typeof setTimeout>;

    function assessAfterPause() {
        clearTimeout(pause);
        pause = setTimeout(() => {
            const risk = watch.assess();
            if (risk.level === shown.level && risk.isUrgent === shown.isUrgent)
                return;
            shown = risk;
            showRisk(risk);
        }, TYPING_PAUSE_MS);
    }

    const openCard: Help["openCard"] = ({ isUrgent }, heldBack) => {
        watch.noteCardShown();
        Keyboard.dismiss();
        if (heldBack)
            navigation.navigate("CrisisBeforeSending", {
                ...heldBack,
                isUrgent,
            });
        else navigation.navigate("Crisis", { isUrgent });
    };

    return {
        assess: watch.assess,
        openCard,
        offer() {
            const due = watch.cardDue();
            if (due) openCard(due);
            return due !== null;
        },
        offerForModelFlag(sent, earlier = NO_RISK) {
            if (assessRisk(sent).level === "crisis") return false;
            openCard(earlier);
            return true;
        },
        closeBehindCard() {
            // The safety plan may be open over the card by now.
            const stack = navigation.getRootState();
            const routes = stack?.routes ?? [];
            const above = routes.slice(
                routes.findIndex(({ key }) => key === routeKey) + 1
            );
            if (!above.some(({ name }) => name === "Crisis")) return false;
            navigation.dispatch({
                ...StackActions.pop(),
                source: routeKey,
                target: stack?.key,
            });
            return true;
        },
        note(id, text, level) {
            watch.note(id, text, level);
            assessAfterPause();
        },
        leave(id) {
            const due = watch.leave(id);
            // After "Delete all data" the navigator has gone with the field.
            if (due && navigation.isReady()) openCard(due);
            assessAfterPause();
        },
    };
}
