import { useState } from "react";
import { StyleSheet } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { CheckRow } from "@/components/common/rows/CheckRow";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { spacing } from "@/constants/layout";
import {
    isEmptyPart,
    isIncluded,
    type Part,
    type Picks,
} from "@/domain/summary/offer";
import { formatCount } from "@/domain/text/wording";

type Props = {
    part: Part;
    picks: Picks;
    onPick: (key: string, isIncluded: boolean) => void;
};

const SHOWN_AT_FIRST = 6;
const SHOWN_PER_TAP = 30;

export function PartChoice({ part, picks, onPick }: Props) {
    const [count, setCount] = useState(SHOWN_AT_FIRST);
    const isEmpty = isEmptyPart(part);
    const isOn = !isEmpty && isIncluded(part, picks);
    // Whatever is in the summary, or has just been taken out, is always listed.
    const shown = part.items.filter(
        (item, index) =>
            index < count || item.startsIncluded || item.key in picks
    );
    const hidden = part.items.length - shown.length;

    return (
        <RowGroup>
            <SwitchRow
                title={part.label}
                detail={part.detail}
                value={isOn}
                disabled={isEmpty}
                onChange={next => onPick(part.key, next)}
            />
            {isOn &&
                shown.map(item => (
                    <CheckRow
                        key={item.key}
                        label={item.label}
                        value={item.row.value}
                        isChecked={isIncluded(item, picks)}
                        onChange={next => onPick(item.key, next)}
                    />
                ))}
            {isOn && hidden > 0 && (
                <TextButton
                    small
                    label={`${formatCount(hidden)} more`}
                    style={styles.more}
                    onPress={() => setCount(count + SHOWN_PER_TAP)}
                />
            )}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    more: { alignSelf: "stretch", paddingHorizontal: spacing.card },
});
