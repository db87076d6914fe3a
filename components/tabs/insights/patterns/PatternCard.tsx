import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { RowContent } from "@/components/common/rows/RowContent";
import { spacing } from "@/constants/layout";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { labelOf } from "@/domain/patterns/report/patternWording";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { directionColorOf, iconOf } from "./patternLook";
import { TierPill } from "./TierPill";

type Props = {
    pattern: Pattern;
    title: string;
    detail?: string;
    /** What `children` show, for a screen reader. */
    spoken?: string;
    children?: ReactNode;
};

/** Names a pattern with its label, and opens its page. */
export function PatternCard({
    pattern: { subject, lead },
    title,
    detail,
    spoken,
    children,
}: Props) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrow();
    const pill = <TierPill finding={lead} />;
    return (
        <Card
            label={[title, labelOf(lead), detail, spoken]
                .filter(Boolean)
                .join(". ")}
            onPress={() => navigation.navigate("Pattern", { id: subject.id })}
            style={styles.card}
        >
            {isLargeText && <View style={styles.above}>{pill}</View>}
            <RowContent
                title={title}
                detail={detail}
                icon={isNarrow ? undefined : iconOf(subject)}
                color={directionColorOf(lead)}
            >
                {!isLargeText && pill}
            </RowContent>
            {children && <View style={styles.below}>{children}</View>}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0 },
    above: {
        alignItems: "flex-start",
        padding: spacing.card,
        paddingBottom: 0,
    },
    below: { gap: spacing.gap, padding: spacing.card, paddingTop: 0 },
});
