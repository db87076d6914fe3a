import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { colors } from "@/constants/colors";
import { RowContent, type RowContentProps, spokenRow } from "./RowContent";

type Props = RowContentProps & { onPress: () => void; disabled?: boolean };

/** A row that leads somewhere. It ends in an arrow unless it is given children. */
export function Row({ onPress, disabled, children, ...content }: Props) {
    return (
        <Touchable
            label={spokenRow(content)}
            onPress={onPress}
            disabled={disabled}
        >
            <RowContent {...content}>
                {children ?? (
                    <Icon name="chevron-right" color={colors.textSoft} />
                )}
            </RowContent>
        </Touchable>
    );
}
