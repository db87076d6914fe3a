import glyphMap from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import type { Glyph, IconName } from "@/constants/icons";
import { findEmoji } from "@/domain/text/emoji";
import { searchWords } from "@/domain/text/search";

export const isIconName = (name: string): name is IconName =>
    Object.hasOwn(glyphMap, name);

/** A record's `icon` as something to draw. A file can hold any text there, which gives nothing. */
export function toGlyph(icon: string | null): Glyph | undefined {
    if (icon === null) return undefined;
    return isIconName(icon) ? icon : (findEmoji(icon) as Glyph | undefined);
}

/** The emoji that was typed, or the icons whose names have these words, plainest first. */
export function searchGlyphs(search: string): Glyph[] {
    const emoji = findEmoji(search);
    if (emoji) return [emoji as Glyph];
    const words = searchWords(search);
    return (Object.keys(glyphMap) as IconName[])
        .filter(
            name =>
                !name.endsWith("-outline") &&
                words.every(word => `-${name}`.includes(`-${word}`))
        )
        .sort((a, b) => a.length - b.length);
}
