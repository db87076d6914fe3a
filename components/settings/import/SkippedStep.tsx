import { StyleSheet } from "react-native";
import { Card } from "@/components/common/card/Card";
import { PageHeader } from "@/components/common/header/PageHeader";
import { LongList } from "@/components/common/rows/LongList";
import { Screen } from "@/components/common/screen/Screen";
import { spacing } from "@/constants/layout";
import type { Skipped } from "@/domain/import/skipped";
import { formatCount } from "@/domain/text/wording";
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
            <LongList
                tabIndex={0}
                data={rows}
                renderItem={({ item }) => (
                    <Card style={styles.card}>
                        <SkippedRow row={item} />
                    </Card>
                )}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: spacing.sm, paddingVertical: spacing.sm },
});
