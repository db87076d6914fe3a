import { orderTags } from "@/actions/tags/tags";
import { PLAIN_TAG_ICON, tagIcon } from "@/components/common/icon/tagIcon";
import { ReorderSheet } from "@/components/common/reorder/ReorderSheet";
import { tagLabel } from "@/domain/entities/activityTag";
import type { TagSection } from "@/domain/tags/tagSections";

type Props = { section: TagSection; onClose: () => void };

export function ReorderTagsSheet({ section, onClose }: Props) {
    return (
        <ReorderSheet
            title={section.title}
            items={section.tags.map(tag => ({
                id: tag.id,
                label: tagLabel(tag),
                icon: tagIcon(tag) ?? PLAIN_TAG_ICON,
            }))}
            action={orderTags}
            onClose={onClose}
        />
    );
}
