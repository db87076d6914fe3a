import { Fragment } from "react";
import { seatVisitor } from "@/actions/pond/changePond";
import { Button } from "@/components/common/buttons/Button";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Text } from "@/components/common/text/Text";
import { VISITORS } from "@/data/pond/visitors";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Visitor } from "@/domain/entities/visitor";
import { listSitters } from "@/domain/pond/seating";
import { type Place, PLACES } from "@/domain/pond/visitorKind";
import { useAction } from "@/hooks/actions/useAction";
import { VisitorGrid } from "./VisitorGrid";
import { VisitorTile } from "./VisitorTile";

type Props = { met: readonly Visitor[]; today: LocalDate; onClose: () => void };

const HEADINGS: Record<Place, string> = {
    pad: "On the lily pad",
    water: "In the water",
    bank: "On the bank",
    air: "In the air",
};

export function SittersSheet({ met, today, onClose }: Props) {
    const seating = useAction(seatVisitor);
    const sitters = listSitters(met, today);
    const groups = PLACES.map(place => ({
        place,
        ids: met.map(({ id }) => id).filter(id => VISITORS[id].place === place),
    })).filter(({ ids }) => ids.length > 0);

    return (
        <Sheet
            title="Who sits at the pond?"
            onClose={onClose}
            footer={<Button label="Done" onPress={onClose} />}
        >
            <Text variant="small" soft>
                Each place has room for two. The others rest nearby, and never
                leave.
            </Text>
            {groups.map(({ place, ids }) => (
                <Fragment key={place}>
                    <Text variant="strong" role="heading">
                        {HEADINGS[place]}
                    </Text>
                    <VisitorGrid ids={ids}>
                        {id => (
                            <VisitorTile
                                id={id}
                                isChosen={sitters.includes(id)}
                                onPress={() =>
                                    seating.run({
                                        id,
                                        isSitting: !sitters.includes(id),
                                    })
                                }
                            />
                        )}
                    </VisitorGrid>
                </Fragment>
            ))}
        </Sheet>
    );
}
