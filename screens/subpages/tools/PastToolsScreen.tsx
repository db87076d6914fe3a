import { Scene } from "@/components/common/art/Scene";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Row } from "@/components/common/rows/Row";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { WhatHelpedCard } from "@/components/tabs/tools/helped/WhatHelpedCard";
import { PagedRows } from "@/components/tabs/tools/PagedRows";
import { toolLooks } from "@/components/tabs/tools/toolLooks";
import { formatRelativeDay, keepDatesWhole } from "@/domain/dates/format";
import { formatSeconds } from "@/domain/tools/formatSeconds";
import { FELT_WORDS } from "@/domain/tools/toolWording";
import { useToday } from "@/hooks/contexts";
import { usePastTools } from "@/hooks/tools/usePastTools";
import type { ScreenProps } from "@/navigation/routes";

export function PastToolsScreen({ navigation }: ScreenProps<"PastTools">) {
    const today = useToday();
    return (
        <Screen fixed header={<PageHeader title="Past tools" />}>
            <PagedRows
                query={usePastTools()}
                keyOf={tool => tool.id}
                header={<WhatHelpedCard />}
                empty={
                    <EmptyState
                        art={<Scene name="noPastTools" />}
                        title="No past tools"
                        message="Breathing and grounding are listed here once you finish them."
                    />
                }
            >
                {({ id, kind, localDate, durationSec, note, feltAfter }) => (
                    <Row
                        {...toolLooks(kind)}
                        detail={[
                            keepDatesWhole(formatRelativeDay(localDate, today)),
                            `${formatSeconds(durationSec)}\u00A0min`,
                            ...(feltAfter
                                ? [FELT_WORDS[feltAfter].toLowerCase()]
                                : []),
                            ...(note ? ["with a note"] : []),
                        ].join(" · ")}
                        onPress={() => navigation.navigate("PastTool", { id })}
                    />
                )}
            </PagedRows>
        </Screen>
    );
}
