import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { Fragment } from "react";
import { isIconName } from "@/components/common/icon/glyphs";
import { tagIcon } from "@/components/common/icon/tagIcon";
import { colors } from "@/constants/colors";
import type { TextVariant } from "@/constants/typography";
import { type ActivityTag, tagLabel } from "@/domain/entities/activityTag";
import { useTextStyle } from "@/hooks/layout/useTextStyle";

type Props = {
    tags: readonly Pick<ActivityTag, "id" | "name" | "icon">[];
    /** That of the `Text` around it, which sets the icons' size. */
    variant?: TextVariant;
};

const NO_BREAK_SPACE = "\u00A0";

/** Tags' names, each after its icon or emoji. It goes inside a `Text`. */
export function TagNames({ tags, variant = "small" }: Props) {
    const { fontSize } = useTextStyle(variant);
    return tags.map((tag, index) => {
        const glyph = tagIcon(tag);
        return (
            <Fragment key={tag.id}>
                {index > 0 && " · "}
                {glyph && isIconName(glyph) ? (
                    <MaterialDesignIcons
                        aria-hidden
                        name={glyph}
                        size={fontSize}
                        color={colors.textSoft}
                    />
                ) : (
                    glyph
                )}
                {glyph && NO_BREAK_SPACE}
                {tagLabel(tag)}
            </Fragment>
        );
    });
}
