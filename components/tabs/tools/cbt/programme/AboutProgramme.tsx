import { useState } from "react";
import { StyleSheet } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Text } from "@/components/common/text/Text";
import type { Programme } from "@/domain/cbt/content/programme";

type Props = { programme: Programme };

export function AboutProgramme({ programme }: Props) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Text variant="small" soft>
                This is self-help based on cognitive behavioural therapy (CBT),
                not medical care. A session takes about ten minutes. One a week
                leaves time to practise, but the pace is yours.
            </Text>
            <TextButton
                small
                label="What informs this programme"
                onPress={() => setIsOpen(true)}
                style={styles.link}
            />
            {isOpen && (
                <Sheet title="Informed by" onClose={() => setIsOpen(false)}>
                    <Card>
                        {programme.guidance.map(source => (
                            <Text key={source} variant="small">
                                {source}
                            </Text>
                        ))}
                    </Card>
                    <Text variant="small" soft>
                        The sessions are in our own words. These organisations
                        have not reviewed them and do not endorse Moonpond.
                    </Text>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    link: { alignSelf: "flex-start", maxWidth: "100%" },
});
