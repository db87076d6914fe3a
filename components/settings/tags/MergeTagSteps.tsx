import { useState } from "react";
import { mergeTags } from "@/actions/tags/tags";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { Problem } from "@/components/common/text/Problem";
import { AllTagsSheet } from "@/components/tabs/home/tags/AllTagsSheet";
import { type ActivityTag, tagLabel } from "@/domain/entities/activityTag";
import { goalEndedByMerge } from "@/domain/goals/goalTargets";
import type { TagUses } from "@/domain/tags/tagUse";
import { countOf } from "@/domain/text/wording";
import { useAction } from "@/hooks/actions/useAction";
import { useGoals } from "@/hooks/goals/useGoals";
import { toast } from "@/hooks/toast/toast";

type Props = {
    tag: ActivityTag;
    tags: ActivityTag[];
    uses: TagUses;
    onMerged: () => void;
    onClose: () => void;
};

const quoted = (tag: ActivityTag) => `“${tagLabel(tag)}”`;

/** Asks which tag to keep, and then whether to go ahead. */
export function MergeTagSteps({ tag, tags, uses, onMerged, onClose }: Props) {
    const [keptId, setKeptId] = useState<string | null>(null);
    const kept = tags.find(({ id }) => id === keptId);
    const goals = useGoals().data ?? [];
    const merging = useAction(mergeTags, {
        inline: true,
        onDone() {
            onMerged();
            toast("Tags merged");
        },
    });

    if (!kept)
        return (
            <AllTagsSheet
                title={`Merge ${quoted(tag)} into…`}
                tags={tags.filter(({ id }) => id !== tag.id)}
                onToggle={setKeptId}
                onClose={onClose}
            />
        );

    const days = uses.get(tag.id)?.days;
    const outcome = days
        ? `The ${countOf(days, "day")} with ${quoted(tag)} will have ${quoted(kept)} instead.`
        : `No day has ${quoted(tag)}, so it will simply leave your tags.`;
    const ids = { mergedId: tag.id, keptId: kept.id };
    const ending = goalEndedByMerge(goals, ids);
    const ofGoals = ending
        ? ` Both have a goal, so the one for ${quoted(ending.tagId === tag.id ? tag : kept)} will end.`
        : "";
    return (
        <ConfirmDialog
            danger
            title={`Merge ${quoted(tag)} into ${quoted(kept)}?`}
            message={`${outcome}${ofGoals} This can't be undone.`}
            confirmLabel="Merge"
            cancelLabel="Keep both"
            busy={merging.isRunning}
            onConfirm={() => merging.run(ids)}
            onClose={onClose}
        >
            <Problem center message={merging.problem} />
        </ConfirmDialog>
    );
}
