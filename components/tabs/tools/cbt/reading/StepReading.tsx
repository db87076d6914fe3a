import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Text } from "@/components/common/text/Text";
import type { Step } from "@/domain/cbt/content/programme";
import { ExampleCard } from "./ExampleCard";

type Props = { step: Step; color: string };

export function StepReading({ step, color }: Props) {
    const isInstruction = step.questions.length > 0;
    return (
        <>
            <Text variant="headline" role="heading">
                {step.title}
            </Text>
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
        </>
    );
}
