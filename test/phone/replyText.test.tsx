import { render } from "@testing-library/react-native";
import fc from "fast-check";
import {
    closeOpenBold,
    plainTextOf,
} from "@/components/tabs/coach/message/replyMarkdown";
import { ReplyText } from "@/components/tabs/coach/message/ReplyText";

const PIECES = [
    "word",
    " ",
    "\n",
    "\n\n",
    "  \n",
    "\\\n",
    "**",
    "*",
    "# ",
    "- ",
    "1. ",
    "> ",
    "`",
    "|",
    "[a](b)",
    "![a](b)",
    "<b>",
];

/** Every host element, with whether it holds bare text. */
const elementsOf = node => [
    {
        type: node.type,
        hasText: node.children?.some(child => typeof child === "string"),
        onPress: node.props.onPress,
    },
    ...(node.children ?? [])
        .filter(child => typeof child !== "string")
        .flatMap(elementsOf),
];

test("any markdown gives only views and untappable text, and no text outside a Text", () => {
    const markdown = fc.array(fc.constantFrom(...PIECES), {
        maxLength: 25,
        size: "max",
    });
    fc.assert(
        fc.property(markdown, pieces => {
            const view = render(<ReplyText markdown={pieces.join("")} />);
            for (const { type, hasText, onPress } of elementsOf(
                view.toJSON()
            )) {
                expect(hasText ? ["Text"] : ["Text", "View"]).toContain(type);
                expect(onPress).toBeUndefined();
            }
            view.unmount();
        }),
        { seed: 6, numRuns: 300 }
    );
});

test.each([
    ["*rest*", "Figtree_400Regular_Italic"],
    ["***rest***", "Figtree_700Bold_Italic"],
    ["# Try *rest* now", "Figtree_700Bold_Italic"],
])("%j is drawn in %s", (markdown, fontFamily) => {
    const view = render(<ReplyText markdown={markdown} />);
    expect(view.getByText("rest")).toHaveStyle({ fontFamily });
});

test("a copied reply keeps its list's numbers and loses its markup", () => {
    const text = "## Try **this**\n1. Breathe\n2. *Rest*";
    expect(plainTextOf({ role: "assistant", text })).toBe(
        "Try this\n\n1. Breathe\n\n2. Rest"
    );
});

test.each([
    ["Your *", "Your"],
    ["Your **first", "Your **first**"],
    ["Your **first line*", "Your **first line**"],
    ["Your **first line** is", "Your **first line** is"],
])("while streaming, %j is drawn as %j", (partial, drawn) => {
    expect(closeOpenBold(partial)).toBe(drawn);
});
