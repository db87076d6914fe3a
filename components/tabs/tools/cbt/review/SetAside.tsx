import { useState } from "react";
import { TextButton } from "@/components/common/buttons/TextButton";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";
import { AnswerList } from "@/components/tabs/tools/cbt/parts/AnswerList";
import type { Answered } from "@/domain/cbt/worksheet";

type Props = { answered: Answered[]; color: string };

/** Answers on a branch that the user went back from, shown only on request. */
export function SetAside({ answered, color }: Props) {
    const [isShown, setIsShown] = useState(false);
    if (answered.length === 0) return null;
    if (!isShown)
        return (
            <TextButton
                small
                label="Show answers that were set aside"
                onPress={() => setIsShown(true)}
            />
        );
    return (
        <>
            <SectionTitle title="Set aside" />
            <Text variant="small" soft>
                You gave these answers before the session took another path.
            </Text>
            <AnswerList answered={answered} color={color} />
        </>
    );
}
