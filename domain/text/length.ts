/**
 * The length that every limit is measured in: code points, so that an emoji or
 * a rare Chinese character counts once. Zod's `.max()` counts the same way.
 */
export function lengthOf(text: string): number {
    return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, " ").length;
}
