import { useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { colors, moodColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { CheckInForm, RecentCheckIn } from "@/domain/checkIn/checkInForm";
import {
    eachFeelingOnce,
    hasFeeling,
    isOwnFeeling,
    replaceFeeling,
    suggestFeelings,
    toggleFeeling,
} from "@/domain/feelings/feelingChoice";
import { useWatchedText } from "@/hooks/crisis/useHelp";
import { FeelingsSheet } from "./FeelingsSheet";
import { IntensitySlider } from "./IntensitySlider";
import { OwnFeelingsSheet } from "./OwnFeelingsSheet";

type Props = { control: Control<CheckInForm>; recent: RecentCheckIn[] };

/** Words that fit the chosen face, and how strongly it is felt. */
export function FeelingsCard({ control, recent: recentAtStart }: Props) {
    const mood = useWatch({ control, name: "mood" });
    const intensity = useController({ control, name: "intensity" }).field;
    const { value: chosen, onChange } = useController({
        control,
        name: "feelings",
    }).field;
    const [sheet, setSheet] = useState<"all" | "own" | null>(null);
    const [recent, setRecent] = useState(recentAtStart);
    // A chip that is tapped off stays where it is until the face changes.
    const [held, setHeld] = useState({ mood, words: chosen });
    useWatchedText(chosen.filter(isOwnFeeling).join("\n"));

    const color = mood ? moodColors[mood] : colors.mint;
    const shown = eachFeelingOnce([
        ...suggestFeelings(mood, recent),
        ...(held.mood === mood ? held.words : []),
        ...chosen,
    ]);
    const toggle = (word: string) => onChange(toggleFeeling(chosen, word));

    function followChange(from: string, to: string | null) {
        const changed = (words: string[]) => replaceFeeling(words, from, to);
        setRecent(
            recent.map(each => ({ ...each, feelings: changed(each.feelings) }))
        );
        setHeld({ mood, words: [] });
        if (hasFeeling(chosen, from)) onChange(changed(chosen));
    }

    return (
        <Card style={styles.card}>
            <ChipGroup label="Feelings">
                {shown.map(word => (
                    <Chip
                        raised
                        key={word}
                        label={word}
                        color={color}
                        selected={hasFeeling(chosen, word)}
                        onPress={() => {
                            setHeld({ mood, words: shown });
                            toggle(word);
                        }}
                    />
                ))}
                <Chip
                    raised
                    label="More…"
                    spokenLabel="More feelings"
                    onPress={() => setSheet("all")}
                />
            </ChipGroup>
            <IntensitySlider
                value={intensity.value}
                color={color}
                onChange={intensity.onChange}
            />
            {sheet === "all" && (
                <FeelingsSheet
                    mood={mood}
                    color={color}
                    chosen={chosen}
                    onToggle={toggle}
                    onEditOwn={() => setSheet("own")}
                    onClose={() => setSheet(null)}
                />
            )}
            {sheet === "own" && (
                <OwnFeelingsSheet
                    onChanged={followChange}
                    onClose={() => setSheet(null)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 14, paddingBottom: spacing.xs },
});
