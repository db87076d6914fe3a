import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { toolLooks } from "@/components/tabs/tools/toolLooks";
import { describeTally } from "@/domain/tools/toolWording";
import { mostHelpfulFirst } from "@/domain/tools/whatHelped";
import { useToolTallies } from "@/hooks/tools/useToolTallies";

/** The tool that has helped most, once one has. The others are a tap further. */
export function WhatHelpedRow() {
    const navigation = useNavigation();
    const [best] = mostHelpfulFirst(useToolTallies().data ?? []);
    if (!best?.better) return null;
    const { title, color } = toolLooks(best.kind);
    return (
        <RowGroup>
            <Row
                icon="heart"
                color={color}
                title={`${title} has helped`}
                detail={describeTally(best)}
                onPress={() => navigation.navigate("PastTools")}
            />
        </RowGroup>
    );
}
