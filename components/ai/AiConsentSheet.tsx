import { Button } from "@/components/common/buttons/Button";
import { FactList } from "@/components/common/card/FactList";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Problem } from "@/components/common/text/Problem";
import type { ConsentRequest } from "@/hooks/ai/useAiConsent";
import { useServices } from "@/hooks/contexts";
import { consentFacts } from "./consentFacts";

export function AiConsentSheet(request: ConsentRequest) {
    const { isForAi, problem, onAgree, onClose } = request;
    const { publisher } = useServices();
    return (
        <Sheet
            title={
                isForAi ? "Before anything is sent" : "Before your first card"
            }
            onClose={onClose}
            footer={
                <>
                    <Problem message={problem} />
                    <Button
                        label={
                            isForAi
                                ? "I'm 18 or over, and agree"
                                : "Agree and send"
                        }
                        onPress={onAgree}
                    />
                    <Button
                        label="Not now"
                        tone="quiet"
                        small
                        onPress={onClose}
                    />
                </>
            }
        >
            <FactList facts={consentFacts(request, publisher.modelProvider)} />
        </Sheet>
    );
}
