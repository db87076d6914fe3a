import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { Experiments } from "@/actions/experiments/readExperiments";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { AllTagsSheet } from "@/components/tabs/home/tags/AllTagsSheet";
import { colors } from "@/constants/colors";
import { EXPERIMENT_IDEAS } from "@/data/experimentIdeas";
import { findTagFor, type Habit, obstacleTo } from "@/domain/experiments/offer";

type Props = { facts: Experiments };

/** The ready ideas that the user seldom does, and a way to their tags. */
export function HabitChoices({ facts }: Props) {
    const navigation = useNavigation();
    const [showsTags, setShowsTags] = useState(false);
    const canTest = (habit: Habit) =>
        !obstacleTo(facts, findTagFor(habit, facts.tags) ?? habit);

    function choose({ id, name }: Habit) {
        setShowsTags(false);
        navigation.navigate("NewExperiment", { habit: { id, name } });
    }

    return (
        <>
            <RowGroup title="Add something you seldom do">
                {EXPERIMENT_IDEAS.filter(canTest).map(
                    ({ name, icon, note }) => (
                        <Row
                            key={name}
                            icon={icon}
                            title={name}
                            detail={note}
                            onPress={() => choose({ name })}
                        />
                    )
                )}
                <Row
                    icon="tag-outline"
                    color={colors.sky}
                    title="Something else"
                    detail="One of your tags, or a new one"
                    onPress={() => setShowsTags(true)}
                />
            </RowGroup>
            {showsTags && (
                <AllTagsSheet
                    title="Choose a tag"
                    tags={facts.tags.filter(tag => !tag.archived)}
                    onToggle={id => {
                        const tag = facts.tags.find(each => each.id === id);
                        if (tag) choose(tag);
                    }}
                    onCreate={name => choose({ name })}
                    onClose={() => setShowsTags(false)}
                />
            )}
        </>
    );
}
