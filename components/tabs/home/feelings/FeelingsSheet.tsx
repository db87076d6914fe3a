import { Fragment, useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Field } from "@/components/common/field/Field";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import type { Mood } from "@/domain/entities/moodEntry";
import { messageFor } from "@/domain/errors/Refusal";
import {
    eachFeelingOnce,
    familiesFor,
    FEELING_LIMIT,
    hasFeeling,
    isOwnFeeling,
    parseFeeling,
} from "@/domain/feelings/feelingChoice";
import { excerpt } from "@/domain/text/clip";
import { matchesSearch } from "@/domain/text/search";
import { useIsLargeText } from "@/hooks/contexts";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useOwnFeelings } from "@/hooks/feelings/useOwnFeelings";

type Props = {
    mood: Mood | undefined;
    color: string;
    chosen: string[];
    onToggle: (word: string) => void;
    onEditOwn: () => void;
    onClose: () => void;
};

/**
 * One of the user's own words is offered until it has gone unused for this many
 * check-ins.
 */
const OFFERED_FOR_CHECK_INS = 1000;
const OWN_WORDS = "Your own words";

/** Every feeling, with one field that finds a word or adds it. */
export function FeelingsSheet({
    mood,
    color,
    chosen,
    onToggle,
    onEditOwn,
    onClose,
}: Props) {
    const help = useHelp();
    const isLargeText = useIsLargeText();
    const query = useOwnFeelings(OFFERED_FOR_CHECK_INS);
    const [typed, setTyped] = useState("");
    const [problem, setProblem] = useState<string | null>(null);
    const [added, setAdded] = useState(() => chosen.filter(isOwnFeeling));

    const search = typed.trim();
    const saved = query.data?.map(use => use.word) ?? [];
    const own = eachFeelingOnce([...saved, ...added]);
    const groups = [{ name: OWN_WORDS, words: own }, ...familiesFor(mood)]
        .map(({ name, words }) => ({
            name,
            words: words.filter(word => matchesSearch(word, search)),
        }))
        .filter(group => group.words.length > 0);
    const isNewWord =
        search !== "" && !groups.some(group => hasFeeling(group.words, search));
    // Text that only partly matches some feelings is taken as an unfinished search.
    const isWholeWord = search !== "" && (!isNewWord || groups.length === 0);

    function chooseTyped() {
        help.offer();
        try {
            const word = parseFeeling(typed, own);
            if (isOwnFeeling(word)) setAdded([...added, word]);
            if (!hasFeeling(chosen, word)) onToggle(word);
            setTyped("");
            return true;
        } catch (error) {
            setProblem(messageFor(error, "That word couldn't be added."));
            return false;
        }
    }

    function finish() {
        if (!isWholeWord || chooseTyped()) onClose();
    }

    return (
        <Sheet
            tall
            title="How does it feel?"
            footer={<Button label="Done" onPress={finish} />}
            onClose={onClose}
        >
            <Field
                hideLabel
                countsLate
                icon="magnify"
                label="Find or add a word"
                placeholder={isLargeText ? "Find or add" : "Find or add a word"}
                limit={FEELING_LIMIT}
                enterKeyHint="done"
                value={typed}
                error={problem}
                onChangeText={text => {
                    setTyped(text);
                    setProblem(null);
                }}
                onSubmitEditing={() => {
                    if (isWholeWord) chooseTyped();
                }}
            />
            <Loaded query={query}>
                {() =>
                    groups.map(({ name, words }) => (
                        <Fragment key={name}>
                            <Text variant="strong" role="heading">
                                {name}
                            </Text>
                            <ChipGroup label={name}>
                                {words.map(word => (
                                    <Chip
                                        key={word}
                                        label={word}
                                        color={color}
                                        selected={hasFeeling(chosen, word)}
                                        onPress={() => onToggle(word)}
                                    />
                                ))}
                                {name === OWN_WORDS && saved.length > 0 && (
                                    <Chip
                                        icon="pencil-outline"
                                        label="Edit"
                                        spokenLabel="Edit your own words"
                                        onPress={onEditOwn}
                                    />
                                )}
                            </ChipGroup>
                        </Fragment>
                    ))
                }
            </Loaded>
            {isNewWord && (
                <ChipGroup label="New word">
                    <Chip
                        icon="plus"
                        label={`Add “${excerpt(search, FEELING_LIMIT)}”`}
                        onPress={chooseTyped}
                    />
                </ChipGroup>
            )}
        </Sheet>
    );
}
