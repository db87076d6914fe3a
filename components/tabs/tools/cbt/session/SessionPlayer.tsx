import type { OpenedSession } from "@/actions/cbt/openSession";
import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { Screen } from "@/components/common/screen/Screen";
import { programmeColors } from "@/constants/programmeColors";
import { useSessionPlayer } from "@/hooks/cbt/useSessionPlayer";
import { RecapPage } from "./RecapPage";
import { SessionFinished } from "./SessionFinished";
import { SessionFooter } from "./SessionFooter";
import { SessionHeader } from "./SessionHeader";
import { StepPage } from "./StepPage";
import { WaitingNotice } from "./WaitingNotice";

type Props = { opened: OpenedSession };

export function SessionPlayer({ opened }: Props) {
    const player = useSessionPlayer(opened);
    const { sheet, place, guard } = player;
    const color = programmeColors[sheet.programme.id];

    if (player.isFinished)
        return <SessionFinished sheet={sheet} color={color} />;
    return (
        <Screen
            // Each step starts scrolled to its top.
            key={place.number}
            header={
                <SessionHeader
                    title={sheet.session.title}
                    place={place}
                    color={color}
                    onClose={player.close}
                />
            }
            footer={<SessionFooter player={player} />}
        >
            {opened.waiting && place.number === 1 && (
                <WaitingNotice attempt={opened.waiting} color={color} />
            )}
            {place.step ? (
                <StepPage
                    step={place.step}
                    sheet={sheet}
                    color={color}
                    onAnswer={player.answer}
                />
            ) : (
                <RecapPage sheet={sheet} color={color} />
            )}
            <LeaveUnsavedDialog guard={guard} />
        </Screen>
    );
}
