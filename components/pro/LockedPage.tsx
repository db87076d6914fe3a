import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { ProPrompt } from "./ProPrompt";

type Props = ComponentProps<typeof ProPrompt> & { pageTitle?: string };

/** Takes the place of a whole screen that needs Pro. */
export function LockedPage({ pageTitle, ...prompt }: Props) {
    return (
        <Screen
            header={<PageHeader title={pageTitle} />}
            footer={<CalmShortcuts />}
            contentStyle={styles.content}
        >
            <ProPrompt {...prompt} />
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { justifyContent: "center" } });
