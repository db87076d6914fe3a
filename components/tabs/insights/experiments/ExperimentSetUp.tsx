import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { startExperiment } from "@/actions/experiments/startExperiment";
import { Button } from "@/components/common/buttons/Button";
import { FactList } from "@/components/common/card/FactList";
import { OptionCard } from "@/components/common/card/OptionCard";
import { Field } from "@/components/common/field/Field";
import { PageHeader } from "@/components/common/header/PageHeader";
import { DiscardDialog } from "@/components/common/overlay/DiscardDialog";
import { Revealed } from "@/components/common/screen/Revealed";
import { Screen } from "@/components/common/screen/Screen";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import {
    type ExperimentForm,
    experimentFormSchema,
    type Habit,
    NOTE_LIMIT,
} from "@/domain/experiments/offer";
import { ideaFor, questionFor } from "@/domain/experiments/wording";
import { useAction } from "@/hooks/actions/useAction";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";
import { useOpenInPlace } from "@/hooks/navigation/useOpenInPlace";

type Props = { habit: Habit };

const WHAT_TO_EXPECT = [
    {
        icon: "dice-multiple",
        color: colors.lilac,
        title: "Six weeks, from tomorrow",
        detail: "Chance picks half the days for it. The others are as usual. Check in on both.",
    },
    {
        icon: "help-circle-outline",
        color: colors.moon,
        title: "It often ends without a clear answer",
        detail: "Even a habit that helps a lot shows clearly only about half the time. You can stop whenever you like.",
    },
] as const;

export function ExperimentSetUp({ habit }: Props) {
    const help = useHelp();
    const openInPlace = useOpenInPlace();
    const { control, formState, handleSubmit } = useForm<ExperimentForm>({
        defaultValues: { note: ideaFor(habit)?.note ?? "", isEveryday: false },
        resolver: zodResolver(experimentFormSchema),
    });
    const { dirtyFields, errors, submitCount } = formState;
    const guard = useLeaveGuard(dirtyFields.note === true);
    const starting = useAction(startExperiment, {
        inline: true,
        onDone(id) {
            guard.lift();
            if (!help.closeBehindCard()) openInPlace("Experiment", { id });
        },
    });

    function start() {
        // Words that bring up the crisis card are no plan for six weeks.
        if (help.offer()) return;
        void handleSubmit(form => starting.run({ ...form, habit }))();
    }

    return (
        <Screen
            header={<PageHeader title="New experiment" />}
            footer={
                <>
                    <Problem center message={starting.problem} />
                    <Button
                        label="Start tomorrow"
                        busy={starting.isRunning}
                        onPress={start}
                    />
                </>
            }
        >
            <Text variant="headline" role="heading" maxScale={1.5}>
                {questionFor(habit)}
            </Text>
            <FactList facts={WHAT_TO_EXPECT} />
            <Controller
                control={control}
                name="note"
                render={({ field }) => (
                    <Field
                        grows
                        countsLate
                        submitBehavior="blurAndSubmit"
                        enterKeyHint="done"
                        label="What will you do on those days?"
                        placeholder="Optional: how long, and when"
                        limit={NOTE_LIMIT}
                        value={field.value}
                        error={errors.note?.message}
                        onChangeText={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="isEveryday"
                render={({ field }) => (
                    <OptionCard
                        multiple
                        title="It's a small, everyday habit"
                        detail="It isn't medicine, alcohol, eating less or sleeping less."
                        selected={field.value}
                        onPress={() => field.onChange(!field.value)}
                    />
                )}
            />
            {errors.isEveryday && (
                <Revealed key={submitCount}>
                    <Problem message={errors.isEveryday.message} />
                </Revealed>
            )}
            {guard.isAsking && (
                <DiscardDialog
                    newRecord="experiment"
                    onConfirm={guard.leave}
                    onClose={guard.stay}
                />
            )}
        </Screen>
    );
}
