import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { colors } from "../../../../constants/colors";
import { radius, spacing } from "../../../../constants/layout";
import { tagKey } from "../../../../domain/entities/activityTag";
import type { Pattern } from "../../../../domain/insights/patternReport";
import { R_NOTE } from "../../../../domain/insights/patternWording";
import { FrogOnPad } from "../../../common/art/FrogOnPad";
import { SearchField } from "../../../common/field/SearchField";
import { EmptyState } from "../../../common/states/EmptyState";
import { Text } from "../../../common/text/Text";
import { CorrelationRow } from "./CorrelationRow";

type Props = { patterns: Pattern[] };

export function PatternSearch({ patterns }: Props) {
    const [words, setWords] = useState("");
    const found = patterns.filter(({ subject }) =>
        tagKey(subject.name).includes(tagKey(words))
    );

    return (
        <>
            <SearchField
                label="Find a tag"
                value={words}
                onChangeText={setWords}
            />
            <FlashList
                data={found}
                keyExtractor={({ subject }) => subject.id}
                renderItem={({ item, index }) => (
                    <View
                        style={[
                            styles.row,
                            index === 0 && styles.first,
                            index === found.length - 1 && styles.last,
                        ]}
                    >
                        <CorrelationRow pattern={item} />
                    </View>
                )}
                ListHeaderComponent={
                    <Text variant="caption" soft style={styles.note}>
                        {R_NOTE}
                    </Text>
                }
                ListEmptyComponent={
                    <EmptyState
                        art={<FrogOnPad pose="okay" icon="magnify" />}
                        title="No tag matches"
                        action={{
                            label: "Clear the search",
                            onPress: () => setWords(""),
                        }}
                    />
                }
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                onScrollBeginDrag={Keyboard.dismiss}
                showsVerticalScrollIndicator={false}
            />
        </>
    );
}

const styles = StyleSheet.create({
    note: { paddingBottom: spacing.gap },
    row: {
        borderTopWidth: 1,
        borderTopColor: colors.raised,
        backgroundColor: colors.card,
    },
    first: {
        borderTopWidth: 0,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    last: {
        marginBottom: spacing.gutter,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
    },
});
