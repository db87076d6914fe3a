import { View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";
import type { LeftBehind, Skipped } from "@/domain/import/skipped";
import { formatCount } from "@/domain/text/wording";
import { SkippedRow } from "./SkippedRow";

type Props = {
    leftBehind: LeftBehind[];
    skipped: Skipped[];
    onShowSkipped: (rows: Skipped[]) => void;
};

const SKIPPED_SHOWN = 3;

/** Names everything in the file that the import will not bring. */
export function StaysBehind({ leftBehind, skipped, onShowSkipped }: Props) {
    return (
        <>
            {leftBehind.length > 0 && (
                <>
                    <SectionTitle title="Staying behind" />
                    <Card>
                        {leftBehind.map(({ title, detail }) => (
                            <View accessible key={title}>
                                <Text variant="smallStrong">{title}</Text>
                                <Text variant="small" soft>
                                    {detail}
                                </Text>
                            </View>
                        ))}
                    </Card>
                </>
            )}
            {skipped.length > 0 && (
                <>
                    <SectionTitle
                        title={`${formatCount(skipped.length)} skipped`}
                        right={
                            skipped.length > SKIPPED_SHOWN && (
                                <TextButton
                                    label="Show all"
                                    onPress={() => onShowSkipped(skipped)}
                                />
                            )
                        }
                    />
                    <Card>
                        {skipped.slice(0, SKIPPED_SHOWN).map((row, index) => (
                            <SkippedRow key={index} row={row} />
                        ))}
                    </Card>
                </>
            )}
        </>
    );
}
