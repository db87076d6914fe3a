import { NextStepChoices } from "@/components/nextStep/NextStepChoices";
import { useNextStep } from "@/hooks/nextStep/useNextStep";
import type { Routes } from "@/navigation/routes";

/** Without a `tool`, it was Untangle or the worry log that left them worse. */
type Props = { tool?: Routes["ToolFinished"] };

export const SOMETHING_ELSE = {
    title: "Let's try something else",
    message: "It isn't you. No tool suits every moment.",
};

/** After a tool that left the user worse. A choice takes this screen's place, so it too returns to where they began. */
export function SomethingElse({ tool }: Props) {
    const offer = useNextStep(tool?.checkInId, tool);
    return (
        offer && (
            <NextStepChoices
                offer={offer}
                how="replace"
                without={tool ? undefined : "untangle"}
            />
        )
    );
}
