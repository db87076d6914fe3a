import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { spacing } from "@/constants/layout";
import type { Drawing } from "@/domain/cbt/content/drawing";
import { Bars } from "./Bars";
import { Curve } from "./Curve";
import { Fork } from "./Fork";
import { Ladder } from "./Ladder";
import { Loop } from "./Loop";
import { Scales } from "./Scales";

function draw(drawing: Drawing) {
    switch (drawing.kind) {
        case "loop":
            return <Loop {...drawing} />;
        case "scales":
            return <Scales {...drawing} />;
        case "ladder":
            return <Ladder {...drawing} />;
        case "fork":
            return <Fork {...drawing} />;
        case "curve":
            return <Curve {...drawing} />;
        case "bars":
            return <Bars {...drawing} />;
    }
}

export function DrawingCard({ drawing }: { drawing: Drawing }) {
    return (
        <View accessible role="img" aria-label={drawing.description}>
            <Card style={styles.card}>{draw(drawing)}</Card>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: spacing.gap, overflow: "hidden" },
});
