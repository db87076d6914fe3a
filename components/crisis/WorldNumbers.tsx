import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import {
    COMMON_EMERGENCY_NUMBERS,
    HELPLINE_DIRECTORY,
} from "@/data/crisisRegions";
import { callUrl } from "@/domain/crisis/crisisRegion";
import type { Reach } from "@/hooks/crisis/useReach";
import { ReachButton } from "./ReachButton";

type Props = { onReach: Reach };

/** For a region that is not in the table. It never offers another country's line. */
export function WorldNumbers({ onReach }: Props) {
    return (
        <>
            <Card>
                <Text variant="strong" maxScale={1.3}>
                    Call your local emergency number
                </Text>
                <Text variant="small" soft maxScale={1.2}>
                    If you don't know it, one of these often works from a
                    mobile.
                </Text>
                {COMMON_EMERGENCY_NUMBERS.map(number => (
                    <ReachButton
                        key={number}
                        tone="danger"
                        icon="phone"
                        label={`Call ${number}`}
                        url={callUrl(number)}
                        onReach={onReach}
                    />
                ))}
            </Card>
            <Card>
                <Text variant="strong">Find a crisis line near you</Text>
                <ReachButton
                    small
                    icon="open-in-new"
                    label={`Visit ${HELPLINE_DIRECTORY}`}
                    url={`https://${HELPLINE_DIRECTORY}`}
                    onReach={onReach}
                />
            </Card>
        </>
    );
}
