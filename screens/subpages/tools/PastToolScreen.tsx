import { useState } from "react";
import { Scene } from "@/components/common/art/Scene";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { IconButton } from "@/components/common/buttons/IconButton";
import { EqualColumns } from "@/components/common/card/EqualColumns";
import { FigureCard } from "@/components/common/card/FigureCard";
import { PageHeader } from "@/components/common/header/PageHeader";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { GroundingNote } from "@/components/tabs/tools/grounding/GroundingNote";
import { toolLooks } from "@/components/tabs/tools/toolLooks";
import { colors } from "@/constants/colors";
import { deleteToolSession } from "@/database/repositories/toolSessions";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import { formatSeconds } from "@/domain/tools/formatSeconds";
import { FELT_WORDS } from "@/domain/tools/toolWording";
import { useToday } from "@/hooks/contexts";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { toast } from "@/hooks/toast/toast";
import { usePastTool } from "@/hooks/tools/usePastTools";
import type { ScreenProps } from "@/navigation/routes";

export function PastToolScreen({ route }: ScreenProps<"PastTool">) {
    const { id } = route.params;
    const query = usePastTool(id);
    const today = useToday();
    const goBack = useGoBack();
    const [isAsking, setIsAsking] = useState(false);

    const deleteButton = query.data && (
        <IconButton
            icon="trash-can-outline"
            label="Delete this record"
            color={colors.textSoft}
            onPress={() => setIsAsking(true)}
        />
    );

    return (
        <Screen header={<PageHeader right={deleteButton} />}>
            <Loaded query={query}>
                {tool => {
                    if (!tool)
                        return (
                            <EmptyState
                                art={<Scene name="deleted" />}
                                title="This record was deleted"
                                message="It is no longer on this phone."
                            />
                        );
                    const { title, ...mark } = toolLooks(tool.kind);
                    return (
                        <EmptyState
                            art={<FrogOnPad pose="calm" {...mark} />}
                            title={title}
                            message={[
                                keepDatesWhole(
                                    formatDay(tool.localDate, today)
                                ),
                                tool.feltAfter && FELT_WORDS[tool.feltAfter],
                            ]
                                .filter(Boolean)
                                .join(" · ")}
                        >
                            <EqualColumns>
                                <FigureCard
                                    figure={formatSeconds(tool.durationSec)}
                                    label={`of ${title.toLowerCase()}`}
                                />
                            </EqualColumns>
                            <GroundingNote note={tool.note} />
                        </EmptyState>
                    );
                }}
            </Loaded>
            {isAsking && (
                <DeleteDialog
                    title="Delete this record?"
                    message={
                        query.data?.note
                            ? "It will be gone for good, with what you noticed."
                            : "It will be gone for good."
                    }
                    action={({ db }) => deleteToolSession(db, id)}
                    onDeleted={() => {
                        toast("Record deleted");
                        goBack();
                    }}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </Screen>
    );
}
