import { NextStepChoices } from "@/components/nextStep/NextStepChoices";
import { useNextStep } from "@/hooks/nextStep/useNextStep";
import type { Routes } from "@/navigation/routes";

type Props = { tool: Routes["ToolFinished"] };

/** After a tool that left the user worse. A choice takes this screen's place, so it too returns to where they began. */
export function SomethingElse({ tool }: Props) {
    const offer = useNextStep(tool.checkInId, tool);
    return offer && <NextStepChoices offer={offer} how="replace" />;
}
