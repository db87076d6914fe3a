import { Text } from "@/components/common/text/Text";
import { Highlight } from "./Highlight";

type Props = { practice: string | null | undefined; color: string };

export function PracticeCard({ practice, color }: Props) {
    if (!practice) return null;
    return (
        <Highlight
            icon="sprout-outline"
            label="Your practice for the week"
            color={color}
        >
            <Text variant="medium">{practice}</Text>
        </Highlight>
    );
}
