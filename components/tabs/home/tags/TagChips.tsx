import type { ComponentProps, ReactNode } from "react";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { TagChip } from "./TagChip";

type Props = Omit<ComponentProps<typeof TagChip>, "tag"> & {
    label: string;
    tags: ActivityTag[];
    /** Other chips, after the tags. */
    children?: ReactNode;
};

export function TagChips({ label, tags, children, ...chip }: Props) {
    return (
        <ChipGroup label={label}>
            {tags.map(tag => (
                <TagChip key={tag.id} tag={tag} {...chip} />
            ))}
            {children}
        </ChipGroup>
    );
}
