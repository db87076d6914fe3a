import { Chip } from "@/components/common/chip/Chip";
import { tagIcon } from "@/components/common/icon/tagIcon";
import { type ActivityTag, tagLabel } from "@/domain/entities/activityTag";

type Props = {
    tag: ActivityTag;
    chosen: string[];
    onToggle: (id: string) => void;
};

export function TagChip({ tag, chosen, onToggle }: Props) {
    return (
        <Chip
            label={tagLabel(tag)}
            icon={tag.builtIn ? tagIcon(tag.id) : undefined}
            selected={chosen.includes(tag.id)}
            onPress={() => onToggle(tag.id)}
        />
    );
}
