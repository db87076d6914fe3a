import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { Touchable } from "@/components/common/buttons/Touchable";
import { SearchField } from "@/components/common/field/SearchField";
import { searchGlyphs, toGlyph } from "@/components/common/icon/glyphs";
import { Icon } from "@/components/common/icon/Icon";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { SUGGESTED_EMOJI, SUGGESTED_ICONS } from "@/data/iconChoices";

type Props = {
    /** A record's `icon`: an icon's name, an emoji, or null for none of its own. */
    chosen: string | null;
    /** Called just before the sheet closes. */
    onChoose: (icon: string | null) => void;
    onClose: () => void;
};

const SUGGESTED = [...SUGGESTED_ICONS, ...SUGGESTED_EMOJI].flatMap(
    icon => toGlyph(icon) ?? []
);
const COLUMNS = 6;
const MOST_FOUND = 10 * COLUMNS;

/** Picks an icon, or any emoji that the keyboard can type. */
export function IconSheet({ chosen, onChoose, onClose }: Props) {
    const [search, setSearch] = useState("");
    const glyphs = search.trim()
        ? searchGlyphs(search).slice(0, MOST_FOUND)
        : SUGGESTED;

    function choose(icon: string | null) {
        onChoose(icon);
        onClose();
    }

    return (
        <Sheet
            tall
            title="Icon or emoji"
            footer={
                chosen !== null && (
                    <Button
                        tone="secondary"
                        label="Remove icon"
                        onPress={() => choose(null)}
                    />
                )
            }
            onClose={onClose}
        >
            <SearchField
                label="Search, or type an emoji"
                value={search}
                onChangeText={setSearch}
            />
            {glyphs.length === 0 && (
                <Text soft>
                    No icon has that name. Try another word, or an emoji from
                    your keyboard.
                </Text>
            )}
            <View role="radiogroup" aria-label="Icons" style={styles.grid}>
                {glyphs.map(glyph => (
                    <Touchable
                        key={glyph}
                        role="radio"
                        label={glyph.replaceAll("-", " ")}
                        aria-checked={glyph === chosen}
                        onPress={() => choose(glyph)}
                        style={styles.cell}
                    >
                        <View
                            style={[
                                styles.disc,
                                glyph === chosen && styles.chosen,
                            ]}
                        >
                            <Icon
                                name={glyph}
                                size={24}
                                color={
                                    glyph === chosen
                                        ? colors.onAccent
                                        : colors.text
                                }
                            />
                        </View>
                    </Touchable>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.gap },
    // A little under a full share, so that rounding never wraps a row early.
    cell: { width: `${99.9 / COLUMNS}%`, alignItems: "center" },
    disc: {
        width: sizes.touch,
        height: sizes.touch,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        backgroundColor: colors.raised,
    },
    chosen: { backgroundColor: colors.mint },
});
