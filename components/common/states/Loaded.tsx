import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { spacing } from "@/constants/layout";
import { useRetryFailedReads } from "@/hooks/records/useRecords";
import { EmptyState } from "./EmptyState";
import { Spinner } from "./Spinner";

type Props<Data> = {
    query: { data: Data | undefined; isError: boolean };
    children: (data: Data) => ReactNode;
};

/** Draws a read's loading and failed states, and its children once it has data. */
export function Loaded<Data>({ query, children }: Props<Data>) {
    const retry = useRetryFailedReads();
    if (query.isError) {
        return (
            <EmptyState
                art={<Scene name="failed" />}
                title="This didn't load"
                message="Your records are still on this phone."
                action={{
                    label: "Try again",
                    onPress: retry,
                }}
            />
        );
    }
    if (query.data === undefined) return <Spinner style={styles.spinner} />;
    return children(query.data);
}

const styles = StyleSheet.create({
    spinner: { flexGrow: 1, padding: spacing.section },
});
