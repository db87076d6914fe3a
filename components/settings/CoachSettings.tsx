import { useNavigation } from "@react-navigation/native";
import { useAiConsent } from "../../hooks/coach/useAiConsent";
import { AiConsentSheet } from "../ai/AiConsentSheet";
import { Row } from "../common/rows/Row";
import { RowGroup } from "../common/rows/RowGroup";
import { SwitchRow } from "../common/rows/SwitchRow";

export function CoachSettings() {
    const navigation = useNavigation();
    const consent = useAiConsent();
    return (
        <>
            <RowGroup title="Coach">
                <SwitchRow
                    icon="creation"
                    title="Allow AI features"
                    detail="The coach and journal insights send text off this phone"
                    value={consent.isGiven}
                    onChange={isOn =>
                        isOn ? consent.ask() : consent.withdraw()
                    }
                />
                <Row
                    icon="thought-bubble"
                    title="What the coach remembers"
                    detail="Read it or clear it"
                    onPress={() => navigation.navigate("CoachMemory")}
                />
            </RowGroup>
            {consent.request && <AiConsentSheet {...consent.request} />}
        </>
    );
}
