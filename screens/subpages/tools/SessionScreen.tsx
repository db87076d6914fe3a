import { openExercise, openSession } from "@/actions/cbt/openSession";
import { LoadedSession } from "@/components/tabs/tools/cbt/session/LoadedSession";
import { exerciseKey } from "@/domain/cbt/content/exercises";
import type { ScreenProps } from "@/navigation/routes";

export function SessionScreen({ route: { params } }: ScreenProps<"Session">) {
    return (
        <LoadedSession
            session={params}
            open={context => openSession(context, params)}
        />
    );
}

export function UntangleScreen({ route }: ScreenProps<"Untangle">) {
    return (
        <LoadedSession
            session={exerciseKey("untangle")}
            open={context => openExercise(context, "untangle", route.params)}
        />
    );
}

export function WorryLogScreen() {
    return (
        <LoadedSession
            session={exerciseKey("worry-log")}
            open={context => openExercise(context, "worry-log")}
        />
    );
}
