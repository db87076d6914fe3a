import { Button } from "@/components/common/buttons/Button";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import type { Offer, Picks } from "@/domain/summary/offer";
import { PartChoice } from "./PartChoice";

type Props = {
    offer: Offer;
    picks: Picks;
    problem: string | null;
    onPick: (key: string, isIncluded: boolean) => void;
    /** Leads to the whole summary. Without it, the button only closes. */
    onRead?: () => void;
    onClose: () => void;
};

export function PartsSheet({
    offer,
    picks,
    problem,
    onPick,
    onRead,
    onClose,
}: Props) {
    return (
        <Sheet
            tall
            title="What to include"
            onClose={onClose}
            footer={
                <>
                    <Problem message={problem} center />
                    <Button
                        label={onRead ? "Read it over" : "Done"}
                        onPress={onRead ?? onClose}
                    />
                </>
            }
        >
            <Text variant="small" soft>
                Your own words, names that you made up and health values stay
                out until you tick them. Notes, entries, conversations and your
                safety plan are never in it.
            </Text>
            {offer.parts.map(part => (
                <PartChoice
                    key={part.key}
                    part={part}
                    picks={picks}
                    onPick={onPick}
                />
            ))}
        </Sheet>
    );
}
