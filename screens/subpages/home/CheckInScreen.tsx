import { useState } from "react";
import { checkInDraft } from "../../../actions/checkIn/saveCheckIn";
import { CheckInEditor } from "../../../components/tabs/home/checkIn/CheckInEditor";
import { LoadedCheckIn } from "../../../components/tabs/home/checkIn/LoadedCheckIn";
import {
    momentOf,
    STARTING_INTENSITY,
} from "../../../domain/checkIn/checkInForm";
import { useServices } from "../../../hooks/app/contexts";
import { useDraft } from "../../../hooks/records/useDraft";
import type { ScreenProps } from "../../../navigation/routes";

export function CheckInScreen({ route }: ScreenProps<"CheckIn">) {
    const { clock, ids } = useServices();
    const draft = useDraft(checkInDraft);
    const [blank] = useState(() => ({
        id: ids.next(),
        ...momentOf(clock.now()),
        intensity: STARTING_INTENSITY,
        tagIds: [],
        note: "",
    }));
    const { mood, date } = route.params ?? {};

    return (
        <LoadedCheckIn title="Check in" query={draft.found}>
            {unsaved => (
                <CheckInEditor
                    initial={{
                        ...blank,
                        ...unsaved,
                        localDate: date ?? blank.localDate,
                        mood: mood ?? unsaved?.mood,
                    }}
                    isForNow={date === undefined}
                    keepDraft={draft.keep}
                />
            )}
        </LoadedCheckIn>
    );
}
