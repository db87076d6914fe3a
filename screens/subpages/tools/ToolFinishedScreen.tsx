import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { EqualColumns } from "@/components/common/card/EqualColumns";
import { FigureCard } from "@/components/common/card/FigureCard";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { GroundingNote } from "@/components/tabs/tools/grounding/GroundingNote";
import { NightGlow } from "@/components/tabs/tools/NightGlow";
import { toolLooks } from "@/components/tabs/tools/toolLooks";
import { formatCount } from "@/domain/text/wording";
import { formatSeconds } from "@/domain/tools/formatSeconds";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { useToolsThisWeek } from "@/hooks/tools/useToolsThisWeek";
import type { ScreenProps } from "@/navigation/routes";

const TITLE = "You took a moment for yourself";

export function ToolFinishedScreen({
    route,
    navigation,
}: ScreenProps<"ToolFinished">) {
    const { kind, durationSec, note } = route.params;
    const goBack = useGoBack();
    const { data: thisWeek } = useToolsThisWeek();
    const tool = toolLooks(kind).title.toLowerCase();
    useAnnounce(`Finished. ${TITLE}`);

    return (
        <Screen
            backdrop={<NightGlow />}
            footer={
                <>
                    <Button
                        label="Check in"
                        onPress={() => navigation.replace("CheckIn")}
                    />
                    <Button
                        label="Not now"
                        tone="quiet"
                        small
                        onPress={goBack}
                    />
                </>
            }
        >
            <EmptyState
                art={<FrogOnPad pose="calm" icon="check" />}
                title={TITLE}
                message="How do you feel now? Calmer or just the same, either is fine."
            >
                <EqualColumns>
                    <FigureCard
                        figure={formatSeconds(durationSec)}
                        label={`of ${tool}`}
                    />
                    <FigureCard
                        figure={
                            thisWeek === undefined ? "–" : formatCount(thisWeek)
                        }
                        label={`calming ${thisWeek === 1 ? "tool" : "tools"} this week`}
                    />
                </EqualColumns>
                <GroundingNote note={note} />
            </EmptyState>
        </Screen>
    );
}
