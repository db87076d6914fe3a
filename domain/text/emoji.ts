const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/u;
const KEYCAP = /[#*0-9]\uFE0F?\u20E3/u;
/** A picture with its skin tone or region, and any others that are joined to it. */
const PICTURE =
    /\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/u;

/** One whole emoji from the text, if it has any. Hermes has no `Intl.Segmenter`. */
export function findEmoji(text: string): string | undefined {
    return (PICTURE.exec(text) ?? FLAG.exec(text) ?? KEYCAP.exec(text))?.[0];
}
