import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { saveGoal } from "@/actions/goals/changeGoal";
import type { Queries } from "@/database/database";
import { listTags } from "@/database/repositories/activityTags";
import { listGoals, readTagsByDay } from "@/database/repositories/goals";
import { lastDays, type LocalDate } from "@/domain/dates/localDate";
import { tagLabel } from "@/domain/entities/activityTag";
import type { Goal, GoalDirection } from "@/domain/entities/goal";
import {
    type GoalForm,
    LATELY_DAYS,
    STARTING_TARGET,
} from "@/domain/goals/goalForm";
import { usualDirection } from "@/domain/goals/goalSafety";
import {
    goalForTag,
    TARGET_RANGES,
    targetOf,
} from "@/domain/goals/goalTargets";
import { clamp } from "@/domain/statistics/clamp";
import { withCurrentIds } from "@/domain/tags/tagChoice";
import { findNamed } from "@/domain/text/names";
import { awaitAll } from "@/domain/work/awaitAll";
import { useAction } from "@/hooks/actions/useAction";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";
import type { Routes } from "@/navigation/routes";

export const readGoalChoices = (db: Queries, today: LocalDate) =>
    awaitAll({
        tags: listTags(db),
        goals: listGoals(db),
        lately: readTagsByDay(db, lastDays(LATELY_DAYS, today)),
    });

export type GoalFormOptions = NonNullable<Routes["EditGoal"]> &
    Awaited<ReturnType<typeof readGoalChoices>>;

export function useGoalForm({
    tags,
    goals,
    lately,
    ...asked
}: GoalFormOptions) {
    const navigation = useNavigation();
    const help = useHelp();
    const opened = goals.find(({ id }) => id === asked.id);
    const [fixedId] = withCurrentIds(
        [opened?.tagId ?? asked.tagId ?? ""],
        tags
    );
    const fixedTag = tags.find(({ id }) => id === fixedId);

    /** Only what the user has set. The rest follows from the tag. */
    const [chosen, setChosen] = useState<Partial<GoalForm>>({});
    const name = fixedTag
        ? tagLabel(fixedTag)
        : (chosen.name ?? asked.name ?? "");
    const tag = fixedTag ?? findNamed(tags, name);
    const current = goalForTag(goals, tag?.id);
    const model: Goal | undefined = current ?? opened;
    const direction: GoalDirection | undefined =
        chosen.direction ??
        model?.direction ??
        asked.direction ??
        usualDirection(name);
    const range = TARGET_RANGES[direction ?? "at-least"];
    const days = clamp(
        chosen.days ??
            asked.days ??
            (model ? targetOf(model) : STARTING_TARGET),
        range.min,
        range.max
    );

    const guard = useLeaveGuard(Object.keys(chosen).length > 0);
    const saving = useAction(saveGoal, {
        inline: true,
        onDone(id) {
            guard.lift();
            if (!help.closeBehindCard() && navigation.isFocused())
                navigation.dispatch(StackActions.popTo("Goal", { id }));
        },
    });

    return {
        name,
        direction,
        days,
        range,
        tag,
        hasChosenDays: chosen.days !== undefined,
        isTagFixed: fixedTag !== undefined,
        /** The goal that saving will change. */
        current,
        daysLately: Object.values(lately).filter(
            ({ tagIds }) => tag && tagIds.includes(tag.id)
        ).length,
        change(values: Partial<GoalForm>) {
            saving.reset();
            setChosen({ ...chosen, ...values });
        },
        save() {
            help.offer();
            const { entryId } = asked;
            saving.run({ name, direction, days, entryId });
        },
        isSaving: saving.isRunning,
        problem: saving.problem,
        guard,
    };
}
