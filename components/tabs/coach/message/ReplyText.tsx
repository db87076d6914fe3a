import { StyleSheet, View } from "react-native";
import Markdown, {
    type ASTNode,
    hasParents,
    type RenderRules,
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

/** Draws with the app's own text, so that replies follow its fonts and text size. */
const RULES: RenderRules = {
    body: (node, children) => (
        <View key={node.key} style={styles.body}>
            {children}
        </View>
    ),
    paragraph: (node, children) => <View key={node.key}>{children}</View>,
    textgroup: (node, children, parents) => (
        <Text
            key={node.key}
            style={[styles.words, isBold(parents) && styles.bold]}
        >
            {children}
        </Text>
    ),
    strong: (node, children, parents) => (
        <Text
            key={node.key}
            style={hasParents(parents, "em") ? styles.boldItalic : styles.bold}
        >
            {children}
        </Text>
    ),
    em: (node, children, parents) => (
        <Text
            key={node.key}
            style={isBold(parents) ? styles.boldItalic : styles.italic}
        >
            {children}
        </Text>
    ),
    list_item: (node, children, [list]) => (
        <View key={node.key} style={styles.item}>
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

export function ReplyText({ markdown }: Props) {
    return (
        <Markdown markdownit={replyParser} rules={RULES}>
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
