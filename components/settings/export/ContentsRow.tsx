import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { useIsLargeText } from "@/hooks/contexts";

type Props = {
    title: string;
    detail: string;
    onPress: () => void;
};

/** Says what a file will hold, and opens the choice of it. */
export function ContentsRow(row: Props) {
    const isLargeText = useIsLargeText();
    return (
        <RowGroup>
            <Row {...row}>
                {isLargeText ? null : (
                    <Text variant="strong" color={colors.mint}>
                        Choose
                    </Text>
                )}
            </Row>
        </RowGroup>
    );
}
