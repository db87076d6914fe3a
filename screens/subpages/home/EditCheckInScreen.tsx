import { CheckInEditor } from "@/components/tabs/home/checkIn/CheckInEditor";
import { LoadedCheckIn } from "@/components/tabs/home/checkIn/LoadedCheckIn";
import { useCheckInToEdit } from "@/hooks/checkIn/useCheckInToEdit";
import type { ScreenProps } from "@/navigation/routes";

export function EditCheckInScreen({ route }: ScreenProps<"EditCheckIn">) {
    return (
        <LoadedCheckIn
            title="Edit check-in"
            query={useCheckInToEdit(route.params.id)}
        >
            {start => <CheckInEditor {...start} />}
        </LoadedCheckIn>
    );
}
