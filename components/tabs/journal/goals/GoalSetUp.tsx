import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Card } from "@/components/common/card/Card";
import { EqualColumns } from "@/components/common/card/EqualColumns";
import { Notice } from "@/components/common/card/Notice";
import { OptionCard } from "@/components/common/card/OptionCard";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Field } from "@/components/common/field/Field";
import { PageHeader } from "@/components/common/header/PageHeader";
import { tagIcon } from "@/components/common/icon/tagIcon";
import { DiscardDialog } from "@/components/common/overlay/DiscardDialog";
import { Screen } from "@/components/common/screen/Screen";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { TAG_NAME_LIMIT, tagLabel } from "@/domain/entities/activityTag";
import { GOAL_DIRECTIONS } from "@/domain/entities/goal";
import { LATELY_DAYS, tagsOfferedFor } from "@/domain/goals/goalForm";
import { needsCaution } from "@/domain/goals/goalSafety";
import { DIRECTION_LABELS } from "@/domain/goals/goalWording";
import { countOf } from "@/domain/text/wording";
import { type GoalFormOptions, useGoalForm } from "@/hooks/goals/useGoalForm";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

export function GoalSetUp(options: GoalFormOptions) {
    const { name, direction, days, range, tag, current, guard, ...form } =
        useGoalForm(options);
    const offered = tagsOfferedFor(options.tags, name);
    const reading = `${countOf(days, "day")} a week`;
    useAnnounce(form.hasChosenDays ? reading : null);

    return (
        <Screen
            header={<PageHeader title={current ? "Change goal" : "New goal"} />}
            footer={
                <>
                    <Problem center message={form.problem} />
                    <Button
                        label={current ? "Save goal" : "Start goal"}
                        busy={form.isSaving}
                        onPress={form.save}
                    />
                </>
            }
        >
            <Text variant="headline" role="heading" maxScale={1.5}>
                {form.isTagFixed ? name : "What is it for?"}
            </Text>
            {!form.isTagFixed && (
                <>
                    <Field
                        hideLabel
                        label="Tag"
                        countsLate
                        placeholder="A habit or a tag"
                        limit={tag ? undefined : TAG_NAME_LIMIT}
                        enterKeyHint="done"
                        value={name}
                        onChangeText={typed => form.change({ name: typed })}
                    />
                    {offered.length > 0 && (
                        <ChipGroup single label="Your tags">
                            {offered.map(each => (
                                <Chip
                                    key={each.id}
                                    single
                                    label={tagLabel(each)}
                                    icon={tagIcon(each)}
                                    selected={each === tag}
                                    onPress={() =>
                                        form.change({ name: tagLabel(each) })
                                    }
                                />
                            ))}
                        </ChipGroup>
                    )}
                    {!tag && name.trim() !== "" && (
                        <Text variant="small" soft>
                            This becomes a new tag.
                        </Text>
                    )}
                </>
            )}
            <Text variant="strong" role="heading" style={styles.question}>
                How often?
            </Text>
            <View role="radiogroup" aria-label="How often?">
                <EqualColumns>
                    {GOAL_DIRECTIONS.map(each => (
                        <OptionCard
                            key={each}
                            title={DIRECTION_LABELS[each]}
                            selected={each === direction}
                            onPress={() => form.change({ direction: each })}
                        />
                    ))}
                </EqualColumns>
            </View>
            <Card style={styles.stepper}>
                <IconButton
                    filled
                    repeats
                    icon="minus"
                    label="Fewer days"
                    disabled={days <= range.min}
                    onPress={() => form.change({ days: days - 1 })}
                />
                <Text
                    variant="heading"
                    center
                    maxScale={1.5}
                    style={styles.reading}
                >
                    {reading}
                </Text>
                <IconButton
                    filled
                    repeats
                    icon="plus"
                    label="More days"
                    disabled={days >= range.max}
                    onPress={() => form.change({ days: days + 1 })}
                />
            </Card>
            {form.daysLately > 0 && (
                <Text variant="small" soft center>
                    It was on {form.daysLately} of the last {LATELY_DAYS} days.
                </Text>
            )}
            {direction === "at-most" && (
                <Text variant="small" soft center>
                    A day with no check-in can't count as a day without.
                </Text>
            )}
            {direction && needsCaution(name, direction) && (
                <Notice
                    icon="hand-heart"
                    color={colors.moon}
                    message="If this means less medicine, care, food or sleep, please talk to a doctor first."
                />
            )}
            {current && (
                <Notice message="This changes the goal that you have, from this week. Past weeks keep the target they had." />
            )}
            {guard.isAsking && (
                <DiscardDialog
                    newRecord={current ? undefined : "goal"}
                    onConfirm={guard.leave}
                    onClose={guard.stay}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    question: { marginTop: spacing.xs },
    stepper: { flexDirection: "row", alignItems: "center" },
    reading: { flex: 1 },
});
