import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { spacing } from "../../constants/layout";
import type { Skipped } from "../../domain/import/skipped";
import { formatCount } from "../../domain/text/wording";
import { Card } from "../common/card/Card";
import { PageHeader } from "../common/header/PageHeader";
import { Screen } from "../common/screen/Screen";
import { SkippedRow } from "./SkippedRow";

type Props = { rows: Skipped[] };

export function SkippedStep({ rows }: Props) {
    return (
        <Screen
            fixed
            header={
                <PageHeader title={`${formatCount(rows.length)} skipped`} />
            }
        >
            <FlashList
                tabIndex={0}
                data={rows}
                renderItem={({ item }) => (
                    <Card style={styles.card}>
                        <SkippedRow row={item} />
                    </Card>
                )}
                showsVerticalScrollIndicator={false}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: spacing.sm, paddingVertical: spacing.sm },
});
