import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";
import { VISITORS } from "@/data/pond/visitors";
import type { LocalDate } from "@/domain/dates/localDate";
import {
    type Visitor,
    VISITOR_IDS,
    type VisitorId,
} from "@/domain/entities/visitor";
import { nearness, newcomerOn, stillToCome } from "@/domain/pond/arrivals";
import type { DeedCounts } from "@/domain/pond/visitorKind";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";
import { FrogNameCard } from "./FrogNameCard";
import { NewestVisitor } from "./NewestVisitor";
import { SittersSheet } from "./SittersSheet";
import { VisitorDialog } from "./VisitorDialog";
import { VisitorGrid } from "./VisitorGrid";
import { VisitorTile } from "./VisitorTile";

type Props = {
    met: readonly Visitor[];
    done: DeedCounts;
    frogName: string | null;
    today: LocalDate;
};

export function PondPage({ met, done, frogName, today }: Props) {
    const [opened, setOpened] = useState<VisitorId>();
    const [isChoosing, setIsChoosing] = useState(false);
    const isHardMoment = useIsHardMoment();
    const isLargeText = useIsLargeText();
    const newcomer = newcomerOn(met, today);
    const newest = newcomer ?? met.at(-1)?.id;
    const awaited = stillToCome(met);

    return (
        <Screen
            header={<PageHeader title="Your pond" />}
            footer={
                newest && (
                    <Button
                        label={
                            isLargeText
                                ? "Choose who sits"
                                : "Choose who sits at the pond"
                        }
                        tone="secondary"
                        onPress={() => setIsChoosing(true)}
                    />
                )
            }
        >
            {newest && (
                <NewestVisitor
                    id={newest}
                    isNew={!!newcomer && !isHardMoment}
                />
            )}
            <FrogNameCard name={frogName} />
            <SectionTitle
                title="Visitors"
                right={
                    <Text variant="small" soft>
                        {met.length} of {VISITOR_IDS.length}
                    </Text>
                }
            />
            <VisitorGrid ids={[...met.map(({ id }) => id), ...awaited]}>
                {id => {
                    const isAwaited = awaited.includes(id);
                    const { reason, hint } = VISITORS[id];
                    const wait = nearness(id, done) === 1 ? "On the way" : hint;
                    return (
                        <VisitorTile
                            id={id}
                            isAwaited={isAwaited}
                            detail={isAwaited ? wait : reason}
                            onPress={() => setOpened(id)}
                        />
                    );
                }}
            </VisitorGrid>
            <Text variant="small" soft center>
                Visitors come when you look after yourself, whatever your mood.
                None ever leaves.
            </Text>
            {opened && (
                <VisitorDialog
                    id={opened}
                    visitor={met.find(({ id }) => id === opened)}
                    nearness={nearness(opened, done)}
                    onClose={() => setOpened(undefined)}
                />
            )}
            {isChoosing && (
                <SittersSheet
                    met={met}
                    today={today}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </Screen>
    );
}
