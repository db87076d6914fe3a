import { CheckInEditor } from "@/components/tabs/home/checkIn/CheckInEditor";
import { LoadedCheckIn } from "@/components/tabs/home/checkIn/LoadedCheckIn";
import { useNewCheckIn } from "@/hooks/checkIn/useNewCheckIn";
import type { ScreenProps } from "@/navigation/routes";

export function CheckInScreen({ route }: ScreenProps<"CheckIn">) {
    return (
        <LoadedCheckIn title="Check in" query={useNewCheckIn(route.params)}>
            {start => (
                <CheckInEditor
                    {...start}
                    remindedAt={route.params?.remindedAt}
                />
            )}
        </LoadedCheckIn>
    );
}
