import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Text } from "@/components/common/text/Text";
import { DrawingCard } from "@/components/tabs/tools/cbt/drawing/DrawingCard";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import type { Step } from "@/domain/cbt/content/programme";
import { ExampleCard } from "./ExampleCard";
import { ProgrammeOffer } from "./ProgrammeOffer";

type Props = { step: Step; color: string };

export function StepReading({ step, color }: Props) {
    const isInstruction = step.questions.length > 0;
    return (
        <>
            {step.offer && <ProgrammeOffer {...step.offer} />}
            <Text variant={step.offer ? "heading" : "headline"} role="heading">
                {step.title}
            </Text>
            {/* Under an offer, the foot of the page may be out of sight. */}
            {step.offer && <Caution message={step.caution} />}
            {step.drawing && <DrawingCard drawing={step.drawing} />}
            {step.body.map(paragraph => (
                <Text key={paragraph} soft={isInstruction}>
                    {paragraph}
                </Text>
            ))}
            {step.points.length > 0 && (
                <RowGroup>
                    {step.points.map(({ icon, title, text }) => (
                        <RowContent
                            key={title}
                            icon={icon}
                            title={title}
                            detail={text}
                            color={color}
                        />
                    ))}
                </RowGroup>
            )}
            {step.example && (
                <ExampleCard example={step.example} color={color} />
            )}
            {!step.offer && <Caution message={step.caution} />}
        </>
    );
}
