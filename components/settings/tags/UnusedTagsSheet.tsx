import { useState } from "react";
import { changeTags } from "@/actions/tags/tags";
import { Button } from "@/components/common/buttons/Button";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { TagChips } from "@/components/tabs/home/tags/TagChips";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { toggled } from "@/domain/lists/toggled";
import { countOf } from "@/domain/text/wording";
import { useAction } from "@/hooks/actions/useAction";
import { toast } from "@/hooks/toast/toast";

type Props = { tags: ActivityTag[]; onClose: () => void };

/** Shows the long unused tags, and archives those that are left ticked. */
export function UnusedTagsSheet({ tags, onClose }: Props) {
    const [ids, setIds] = useState(() => tags.map(tag => tag.id));
    const count = countOf(ids.length, "tag");
    const archiving = useAction(changeTags, {
        inline: true,
        onDone() {
            onClose();
            toast(`Archived ${count}`);
        },
    });

    return (
        <Sheet
            title="Not used for six months"
            footer={
                <>
                    <Problem center message={archiving.problem} />
                    <Button
                        label={`Archive ${count}`}
                        disabled={ids.length === 0}
                        onPress={() => archiving.run({ ids, archived: true })}
                    />
                </>
            }
            onClose={onClose}
        >
            <Text variant="small" soft>
                Tap any that you want to keep. The rest leave the check-in form
                and stay on their days. You can restore them at any time.
            </Text>
            <TagChips
                label="Tags to archive"
                tags={tags}
                chosen={ids}
                onToggle={id => setIds(toggled(ids, id))}
            />
        </Sheet>
    );
}
