import { StyleSheet, View } from "react-native";
import Markdown, {
    type ASTNode,
    AstRenderer,
    hasParents,
    type RenderFunction,
    type RenderRules,
    renderRules,
} from "react-native-markdown-display";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { fonts } from "@/constants/typography";
import { replyParser } from "./replyMarkdown";

type Props = { markdown: string };

const isBold = (parents: { type: string }[]) =>
    parents.some(({ type }) => type === "strong" || type.startsWith("heading"));

/** The number as it was written, since a list can count down. The library's types leave this field out. */
const numberOf = (item: ASTNode & { sourceInfo?: string }) => item.sourceInfo;

const block: RenderFunction = (node, children) => (
    <View key={node.index}>{children}</View>
);

/**
 * Draws with the app's own text, so that replies follow its fonts and size. A part
 * is keyed by its position. The library's keys are new at each parse, which
 * would rebuild every view of a reply whenever a word arrives.
 */
const RULES: RenderRules = {
    ...renderRules,
    body: (node, children) => (
        <View key={node.index} style={styles.body}>
            {children}
        </View>
    ),
    paragraph: block,
    heading1: block,
    heading2: block,
    heading3: block,
    heading4: block,
    heading5: block,
    heading6: block,
    bullet_list: block,
    ordered_list: block,
    textgroup: (node, children, parents) => (
        <Text
            key={node.index}
            style={[styles.words, isBold(parents) && styles.bold]}
        >
            {children}
        </Text>
    ),
    strong: (node, children, parents) => (
        <Text
            key={node.index}
            style={hasParents(parents, "em") ? styles.boldItalic : styles.bold}
        >
            {children}
        </Text>
    ),
    em: (node, children, parents) => (
        <Text
            key={node.index}
            style={isBold(parents) ? styles.boldItalic : styles.italic}
        >
            {children}
        </Text>
    ),
    list_item: (node, children, [list]) => (
        <View key={node.index} style={styles.item}>
            <Text soft>
                {list?.type === "ordered_list" ? `${numberOf(node)}.` : "•"}
            </Text>
            <View style={styles.words}>{children}</View>
        </View>
    ),
    text: node => node.content,
    softbreak: () => "\n",
    // The library treats it as a block, so it usually sits between two texts.
    hardbreak: (_node, _children, parents) =>
        hasParents(parents, "textgroup") ? "\n" : null,
};

/** Given only rules, the library would make a renderer and a style sheet at each draw. */
const RENDERER = new AstRenderer(RULES, {});

export function ReplyText({ markdown }: Props) {
    return (
        <Markdown markdownit={replyParser} renderer={RENDERER}>
            {markdown}
        </Markdown>
    );
}

const styles = StyleSheet.create({
    body: { gap: spacing.gap },
    item: { flexDirection: "row", gap: spacing.sm, paddingVertical: 2 },
    words: { flexShrink: 1 },
    bold: { fontFamily: fonts.bold },
    italic: { fontFamily: fonts.italic },
    boldItalic: { fontFamily: fonts.boldItalic },
});
