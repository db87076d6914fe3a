import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { ClearMemoryButton } from "@/components/tabs/coach/memory/ClearMemoryButton";
import { MemoryNotes } from "@/components/tabs/coach/memory/MemoryNotes";
import { useCoachMemory } from "@/hooks/coach/useCoachMemory";

export function CoachMemoryScreen() {
    const query = useCoachMemory();
    return (
        <Screen
            header={<PageHeader title="Coach's memory" />}
            footer={query.data?.summary ? <ClearMemoryButton /> : null}
        >
            <Loaded query={query}>
                {memory =>
                    memory?.summary ? (
                        <MemoryNotes memory={memory} />
                    ) : (
                        <EmptyState
                            art={
                                <FrogOnPad
                                    pose="calm"
                                    icon="thought-bubble-outline"
                                />
                            }
                            title="Nothing remembered"
                            message="Soon after you talk, the coach makes short notes for next time. Read or clear them here."
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}
