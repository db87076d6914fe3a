import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { Revealed } from "@/components/common/screen/Revealed";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { describeLink } from "@/domain/health/linkStatus";
import { countOf } from "@/domain/text/wording";
import { useServices } from "@/hooks/contexts";
import { useHealthLink } from "@/hooks/health/useHealthLink";
import { useHealthSync } from "@/hooks/health/useHealthSync";
import { HealthHint } from "./HealthHint";
import { RemoveHealthDialog } from "./RemoveHealthDialog";

type Props = {
    title?: string;
    /** One more row. */
    children?: ReactNode;
};

/** The health link's switch, with its hints and questions. */
export function HealthLinkRows({ title, children }: Props) {
    const { health } = useServices();
    const link = useHealthLink();
    const { status } = useHealthSync();
    const withoutPro = link.isLinked
        ? "Paused until you have Pro again"
        : "Steps, sleep and heart rate, with Pro";
    return (
        <>
            <RowGroup title={title}>
                <>
                    <SwitchRow
                        icon="heart-pulse"
                        color={colors.rose}
                        title="Health link"
                        detail={
                            link.canRead
                                ? describeLink(status, health.name)
                                : withoutPro
                        }
                        value={link.isOn}
                        onChange={link.toggle}
                    />
                    {link.obstacle && (
                        <Revealed style={styles.hint}>
                            <HealthHint reason={link.obstacle} />
                        </Revealed>
                    )}
                    {(status?.state === "withdrawn" ||
                        status?.state === "silent") && (
                        <View style={styles.hint}>
                            <HealthHint reason={status.state} />
                        </View>
                    )}
                </>
                {children}
                {!link.isOn && link.storedDays > 0 && (
                    <Row
                        icon="trash-can-outline"
                        color={colors.rose}
                        title="Remove what was read"
                        detail={`${countOf(link.storedDays, "day")} on this phone`}
                        onPress={link.ask}
                    />
                )}
            </RowGroup>
            {link.isAsking && (
                <RemoveHealthDialog
                    days={link.storedDays}
                    isLinked={link.isLinked}
                    problem={link.unlinkProblem}
                    onChoose={link.unlink}
                    onClose={link.stopAsking}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    hint: { paddingHorizontal: spacing.gap, paddingBottom: spacing.gap },
});
