import { Controller } from "react-hook-form";
import { Button } from "@/components/common/buttons/Button";
import { Field } from "@/components/common/field/Field";
import { PageHeader } from "@/components/common/header/PageHeader";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { Screen } from "@/components/common/screen/Screen";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { TagPicker } from "@/components/tabs/home/tags/TagPicker";
import {
    type CheckInFormOptions,
    useCheckInForm,
} from "@/hooks/checkIn/useCheckInForm";
import { CheckInHeading } from "./CheckInHeading";
import { DraftNotice } from "./DraftNotice";
import { IntensityCard } from "./IntensityCard";
import { MoodPicker } from "./MoodPicker";

export function CheckInEditor(options: CheckInFormOptions) {
    const { control, ...form } = useCheckInForm(options);
    const isNew = !options.saved;

    return (
        <Screen
            header={
                <PageHeader
                    close
                    title={isNew ? "Check in" : "Edit check-in"}
                />
            }
            footer={
                <>
                    <Problem center message={form.problem} />
                    <Button
                        label={isNew ? "Save check-in" : "Save changes"}
                        busy={form.isSaving}
                        onPress={form.save}
                    />
                </>
            }
        >
            <CheckInHeading
                control={control}
                isNew={isNew}
                begunAt={form.begunAt}
            />
            <DraftNotice {...options} />
            <Controller
                control={control}
                name="mood"
                render={({ field }) => (
                    <MoodPicker
                        chosen={[field.value]}
                        onPress={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="intensity"
                render={({ field }) => (
                    <IntensityCard
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <Text variant="strong" role="heading">
                What was part of your day?
            </Text>
            <Controller
                control={control}
                name="tagIds"
                render={({ field }) => (
                    <TagPicker chosen={field.value} onChange={field.onChange} />
                )}
            />
            <Controller
                control={control}
                name="note"
                render={({ field }) => (
                    <Field
                        grows
                        lines={3}
                        hideLabel
                        label="Note"
                        placeholder="Anything to remember? (optional)"
                        limit={form.noteLimit}
                        ref={field.ref}
                        value={field.value}
                        onChangeText={field.onChange}
                    />
                )}
            />
            {form.isAskingToLeave && (
                <ConfirmDialog
                    danger
                    title={
                        isNew
                            ? "Discard this check-in?"
                            : "Discard your changes?"
                    }
                    message="What you've added here hasn't been saved."
                    confirmLabel="Discard"
                    cancelLabel="Keep editing"
                    onConfirm={form.discard}
                    onClose={form.stay}
                />
            )}
        </Screen>
    );
}
