import { useNavigation } from "@react-navigation/native";
import { AiConsentSheet } from "@/components/ai/AiConsentSheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { useAiConsent } from "@/hooks/ai/useAiConsent";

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
