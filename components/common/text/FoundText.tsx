import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { colors, tint } from "@/constants/colors";
import { splitAtWords } from "@/domain/text/search";
import { Text } from "./Text";

type Props = ComponentProps<typeof Text> & { text: string; search: string };

/** Text with the words of a search marked. */
export function FoundText({ text, search, ...look }: Props) {
    return (
        <Text {...look}>
            {splitAtWords(text, search).map((piece, index) =>
                index % 2 === 0 ? (
                    piece
                ) : (
                    <Text
                        key={index}
                        variant={look.variant}
                        maxScale={look.maxScale}
                        color={colors.moon}
                        style={styles.found}
                    >
                        {piece}
                    </Text>
                )
            )}
        </Text>
    );
}

const styles = StyleSheet.create({
    found: { backgroundColor: tint(colors.moon) },
});
