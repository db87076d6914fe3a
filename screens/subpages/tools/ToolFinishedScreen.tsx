import { Scene } from "@/components/common/art/Scene";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { EqualColumns } from "@/components/common/card/EqualColumns";
import { FigureCard } from "@/components/common/card/FigureCard";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Problem } from "@/components/common/text/Problem";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { FeltAfterChoice } from "@/components/tabs/tools/finish/FeltAfterChoice";
import {
    SOMETHING_ELSE,
    SomethingElse,
} from "@/components/tabs/tools/finish/SomethingElse";
import { GroundingNote } from "@/components/tabs/tools/grounding/GroundingNote";
import { NightGlow } from "@/components/tabs/tools/NightGlow";
import { toolLooks } from "@/components/tabs/tools/toolLooks";
import { formatCount } from "@/domain/text/wording";
import { formatSeconds } from "@/domain/tools/formatSeconds";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { useFeltAfter } from "@/hooks/tools/useFeltAfter";
import { useToolsThisWeek } from "@/hooks/tools/useToolsThisWeek";
import type { ScreenProps } from "@/navigation/routes";

const QUESTION = "Better, the same or worse?";
const TITLE = "You took a moment for yourself";
const REPLIES = {
    better: "Good. Tools will remember what helps.",
    same: "That's fine. It doesn't always shift.",
    worse: SOMETHING_ELSE.message,
};

export function ToolFinishedScreen({
    route: { params: tool },
    navigation,
}: ScreenProps<"ToolFinished">) {
    const goBack = useGoBack();
    const { data: thisWeek } = useToolsThisWeek();
    const { felt, choose, problem } = useFeltAfter(tool.id);
    const isWorse = felt === "worse";
    useAnnounce(felt ? REPLIES[felt] : `Finished. ${TITLE}. ${QUESTION}`);

    const footer = (
        <>
            <Problem message={problem} center />
            <Button
                label="Done"
                tone={isWorse ? "secondary" : undefined}
                onPress={goBack}
            />
            {isWorse ? (
                <CrisisHelpButton
                    onPress={() => navigation.navigate("Crisis")}
                />
            ) : (
                !tool.checkInId && (
                    <TextButton
                        label="Check in"
                        onPress={() => navigation.replace("CheckIn")}
                    />
                )
            )}
        </>
    );

    return (
        <Screen backdrop={<NightGlow />} footer={footer}>
            <EmptyState
                art={
                    !isWorse && (
                        <Scene
                            name={
                                tool.kind === "grounding"
                                    ? "grounded"
                                    : "breathed"
                            }
                        />
                    )
                }
                title={isWorse ? SOMETHING_ELSE.title : TITLE}
                message={felt ? REPLIES[felt] : QUESTION}
            >
                <FeltAfterChoice value={felt} onChange={choose} />
                {isWorse ? (
                    <SomethingElse tool={tool} />
                ) : (
                    <>
                        <EqualColumns>
                            <FigureCard
                                figure={formatSeconds(tool.durationSec)}
                                label={`of ${toolLooks(tool.kind).title.toLowerCase()}`}
                            />
                            <FigureCard
                                figure={
                                    thisWeek === undefined
                                        ? "–"
                                        : formatCount(thisWeek)
                                }
                                label={`calming ${thisWeek === 1 ? "tool" : "tools"} this week`}
                            />
                        </EqualColumns>
                        <GroundingNote note={tool.note} />
                    </>
                )}
            </EmptyState>
        </Screen>
    );
}
