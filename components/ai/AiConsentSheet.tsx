import { Button } from "@/components/common/buttons/Button";
import { FactList } from "@/components/common/card/FactList";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Problem } from "@/components/common/text/Problem";
import { colors } from "@/constants/colors";
import type { ConsentRequest } from "@/hooks/ai/useAiConsent";
import { useServices } from "@/hooks/contexts";

type Props = ConsentRequest;

export function AiConsentSheet({ problem, onAgree, onClose }: Props) {
    const { publisher } = useServices();
    return (
        <Sheet
            title="Before anything is sent"
            onClose={onClose}
            footer={
                <>
                    <Problem message={problem} />
                    <Button
                        label="I'm 18 or over, and agree"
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
            <FactList
                facts={[
                    {
                        icon: "cloud-upload-outline",
                        color: colors.sky,
                        title: "What leaves this phone",
                        detail: "For the coach: your conversation, what the coach remembers, and your average mood for each of the last 7 days. For a journal insight: that one entry.",
                    },
                    {
                        icon: "server-security",
                        color: colors.lilac,
                        title: "Who gets it",
                        detail: `Our server on Google's Firebase, which saves none of it, and ${publisher.modelProvider}, whose AI writes the answer and which may keep it for a time.`,
                    },
                    {
                        icon: "account-check-outline",
                        color: colors.moon,
                        title: "An AI, for adults",
                        detail: "It is not a human or a therapist, and it can be wrong. AI companions may not be suitable for some minors, so you must be 18 or over.",
                    },
                    {
                        icon: "toggle-switch-outline",
                        title: "Your choice",
                        detail: "Everything else works without it, and you can turn it off in Settings.",
                    },
                ]}
            />
        </Sheet>
    );
}
