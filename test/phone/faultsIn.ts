const isControl = ({ type, props }) =>
    type === "TextInput" ||
    (props.accessible && (props.onClick || props.onAccessibilityAction));

/** What a browser forgives in a rendered tree, and a phone does not. */
export function faultsIn(node, parent = null, isGrouped = false) {
    if (typeof node === "string")
        return parent.type === "Text" ? [] : [`Text outside a <Text>: ${node}`];

    // VoiceOver reads an accessible view as one thing, and never goes inside.
    if (isGrouped && isControl(node)) {
        const name = node.props.accessibilityLabel ?? node.props["aria-label"];
        return [`Out of VoiceOver's reach: ${name}`];
    }
    const groups =
        node.type !== "Modal" && (isGrouped || node.props.accessible);
    return (node.children ?? []).flatMap(child =>
        faultsIn(child, node, groups)
    );
}
