import { Controller } from "react-hook-form";
import { TalkAboutThis } from "@/components/ai/TalkAboutThis";
import { Button } from "@/components/common/buttons/Button";
import { Field } from "@/components/common/field/Field";
import { DiscardDialog } from "@/components/common/overlay/DiscardDialog";
import { Screen } from "@/components/common/screen/Screen";
import { Problem } from "@/components/common/text/Problem";
import { AmountsCard } from "@/components/tabs/home/amounts/AmountsCard";
import { AmountsLink } from "@/components/tabs/home/amounts/AmountsLink";
import { FeelingsCard } from "@/components/tabs/home/feelings/FeelingsCard";
import { TagPicker } from "@/components/tabs/home/tags/TagPicker";
import {
    type CheckInFormOptions,
    useCheckInForm,
} from "@/hooks/checkIn/useCheckInForm";
import { CheckInHeader } from "./CheckInHeader";
import { DraftNotice } from "./DraftNotice";
import { MomentOffers } from "./MomentOffers";
import { MoodPicker } from "./MoodPicker";

export function CheckInEditor(options: CheckInFormOptions) {
    const { control, ...form } = useCheckInForm(options);
    const isNew = !options.saved;

    return (
        <Screen
            header={<CheckInHeader control={control} isNew={isNew} />}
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
            <MomentOffers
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
            <FeelingsCard control={control} recent={options.recent} />
            <Controller
                control={control}
                name="tagIds"
                render={({ field }) => (
                    <TagPicker chosen={field.value} onChange={field.onChange} />
                )}
            />
            <AmountsCard control={control} recent={options.recent} />
            <Controller
                control={control}
                name="note"
                render={({ field }) => (
                    <Field
                        grows
                        countsLate
                        hideLabel
                        label="Note"
                        placeholder="Add a note"
                        limit={form.noteLimit}
                        ref={field.ref}
                        value={field.value}
                        onChangeText={field.onChange}
                    />
                )}
            />
            {options.saved && !form.hasChanges && (
                <TalkAboutThis
                    about={{ kind: "checkIn", id: options.saved.id }}
                />
            )}
            <AmountsLink />
            {form.isAskingToLeave && (
                <DiscardDialog
                    newRecord={isNew ? "check-in" : undefined}
                    onConfirm={form.discard}
                    onClose={form.stay}
                />
            )}
        </Screen>
    );
}
