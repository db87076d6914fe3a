import { Chip } from "@/components/common/chip/Chip";
import { tagIcon } from "@/components/common/icon/tagIcon";
import { type ActivityTag, tagLabel } from "@/domain/entities/activityTag";

type Props = {
    tag: ActivityTag;
    /** Leave it out for a chip that acts as a button. */
    chosen?: string[];
    onToggle: (id: string) => void;
};

export function TagChip({ tag, chosen, onToggle }: Props) {
    return (
        <Chip
            label={tagLabel(tag)}
            icon={tagIcon(tag)}
            selected={chosen?.includes(tag.id)}
            onPress={() => onToggle(tag.id)}
        />
    );
}
