import { Scene } from "@/components/common/art/Scene";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { ClearMemoryButton } from "@/components/tabs/coach/memory/ClearMemoryButton";
import { MemoryNotes } from "@/components/tabs/coach/memory/MemoryNotes";
import { useCoachMemory } from "@/hooks/coach/useCoachMemory";

const NOTHING = {
    title: "Nothing remembered",
    message:
        "Soon after you talk, the coach makes short notes for next time. Read or clear them here.",
};

const NOTES_TO_COME = {
    title: "Notes are on the way",
    message:
        "The coach will soon make short notes on your latest conversation. Clear the memory now and it won't.",
};

export function CoachMemoryScreen() {
    const query = useCoachMemory();
    const canClear = query.data?.memory?.summary || query.data?.hasNotesToCome;
    return (
        <Screen
            header={<PageHeader title="Coach's memory" />}
            footer={canClear ? <ClearMemoryButton /> : null}
        >
            <Loaded query={query}>
                {({ memory, hasNotesToCome }) =>
                    memory?.summary ? (
                        <MemoryNotes
                            memory={memory}
                            hasNotesToCome={hasNotesToCome}
                        />
                    ) : (
                        <EmptyState
                            art={<Scene name="noMemory" />}
                            {...(hasNotesToCome ? NOTES_TO_COME : NOTHING)}
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}
