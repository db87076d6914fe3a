import { CheckInEditor } from "../../../components/tabs/home/checkIn/CheckInEditor";
import { LoadedCheckIn } from "../../../components/tabs/home/checkIn/LoadedCheckIn";
import { useCheckIn } from "../../../hooks/records/useCheckIns";
import type { ScreenProps } from "../../../navigation/routes";

export function EditCheckInScreen({ route }: ScreenProps<"EditCheckIn">) {
    return (
        <LoadedCheckIn
            title="Edit check-in"
            query={useCheckIn(route.params.id)}
        >
            {saved => (
                <CheckInEditor
                    initial={{ ...saved, note: saved.note ?? "" }}
                    saved={saved}
                />
            )}
        </LoadedCheckIn>
    );
}
