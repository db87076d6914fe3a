import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Text } from "@/components/common/text/Text";
import { ComparisonCard } from "@/components/tabs/insights/patterns/ComparisonCard";
import { LoadedReport } from "@/components/tabs/insights/patterns/page/LoadedReport";
import { spacing } from "@/constants/layout";

const TITLE = "Early signs";

export function EarlySignsScreen() {
    return (
        <LoadedReport title={TITLE}>
            {({ earlySigns, table }) => (
                <Screen fixed header={<PageHeader title={TITLE} />}>
                    <FlashList
                        data={earlySigns}
                        keyExtractor={({ subject }) => subject.id}
                        renderItem={({ item }) => (
                            <View style={styles.item}>
                                <ComparisonCard pattern={item} table={table} />
                            </View>
                        )}
                        ListHeaderComponent={
                            <Text variant="small" soft style={styles.item}>
                                Many of these will fade, so hold them lightly.
                            </Text>
                        }
                        ListEmptyComponent={
                            <EmptyState title="None just now" />
                        }
                        showsVerticalScrollIndicator={false}
                    />
                </Screen>
            )}
        </LoadedReport>
    );
}

const styles = StyleSheet.create({
    item: { paddingBottom: spacing.gap },
});
