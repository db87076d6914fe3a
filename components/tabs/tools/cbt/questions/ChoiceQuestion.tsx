import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { OptionCard } from "@/components/common/card/OptionCard";
import { Text } from "@/components/common/text/Text";
import { HelpLink } from "@/components/crisis/HelpLink";
import { FrogSays } from "@/components/tabs/tools/cbt/parts/FrogSays";
import { spacing } from "@/constants/layout";
import { toggleOption } from "@/domain/cbt/answers";
import type { QuestionOf } from "@/domain/cbt/content/question";

type Props = {
    question: QuestionOf<"choice">;
    chosen: string[];
    hideLabel: boolean;
    color: string;
    onChange: (chosen: string[]) => void;
};

export function ChoiceQuestion({
    question,
    chosen,
    hideLabel,
    color,
    onChange,
}: Props) {
    const isSingle = question.max === 1;
    return (
        <View
            role={isSingle ? "radiogroup" : "group"}
            aria-label={question.label}
            style={styles.options}
        >
            {!hideLabel && <Text variant="strong">{question.label}</Text>}
            {question.options.map(option => {
                const isChosen = chosen.includes(option.id);
                return (
                    <Fragment key={option.id}>
                        <OptionCard
                            title={option.label}
                            detail={option.detail}
                            icon={option.icon}
                            color={color}
                            multiple={!isSingle}
                            selected={isChosen}
                            onPress={() =>
                                onChange(
                                    toggleOption(question, chosen, option.id)
                                )
                            }
                        />
                        {isChosen && option.feedback ? (
                            <FrogSays words={option.feedback} />
                        ) : null}
                        {isChosen && option.needsHelp && (
                            <HelpLink
                                risk={{ level: "crisis", isUrgent: false }}
                            />
                        )}
                    </Fragment>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
});
