import { memo, useDeferredValue } from "react";
import { Text } from "@/components/common/text/Text";
import type { TextVariant } from "@/constants/typography";

type Props = { text: string; variant: TextVariant; maxScale?: number };

/** Cuts a text at the first line break after every 200 characters. */
const passagesOf = (text: string) =>
    Array.from(
        `${text}\n`.matchAll(/([^]{0,200}[^\n]*)\n/g),
        ([, passage = ""]) => passage
    );

const countLines = (text: string) => text.split("\n").length;

const Passage = memo(function Passage({ text, ...look }: Props) {
    return (
        // Android wraps a field's lines this way. The space keeps an empty last line.
        <Text {...look} textBreakStrategy="simple">{`${text} `}</Text>
    );
});

const Passages = memo(function Passages({ text, ...look }: Props) {
    return passagesOf(text).map((passage, index) => (
        <Passage key={index} text={passage} {...look} />
    ));
});

/**
 * The copy of a growing field's text that sets its height. Only the passage that
 * changed is laid out again. Few keystrokes change the height, so they do not wait
 * for the copy. A line break always does, and has its room at once.
 */
export function HeightCopy({ text, ...look }: Props) {
    const earlier = useDeferredValue(text);
    const canWait = countLines(earlier) === countLines(text);
    return <Passages text={canWait ? earlier : text} {...look} />;
}
