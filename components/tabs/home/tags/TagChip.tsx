import {
    type ActivityTag,
    tagLabel,
} from "../../../../domain/entities/activityTag";
import { Chip } from "../../../common/chip/Chip";
import { tagIcon } from "../../../common/icon/tagIcon";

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
