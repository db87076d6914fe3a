import { useMemo } from "react";
import { HomeHeader } from "@/components/tabs/home/HomeHeader";
import { toInstant } from "@/domain/dates/localDate";
import { isHardMood } from "@/domain/mood/moodScale";
import { newcomerOn } from "@/domain/pond/arrivals";
import { frogLines } from "@/domain/pond/frogLines";
import { moonPhase } from "@/domain/pond/moon";
import { listSitters } from "@/domain/pond/seating";
import { milestonesWithin } from "@/domain/streak/milestones";
import { useTextScale, useToday } from "@/hooks/contexts";
import type { useHome } from "@/hooks/home/useHome";
import { useArrivals } from "@/hooks/pond/useArrivals";
import { useFrogTalk } from "@/hooks/pond/useFrogTalk";
import { Pond } from "./Pond";
import { PondSign } from "./PondSign";

type Props = Pick<
    ReturnType<typeof useHome>,
    "data" | "isHardMoment" | "morningAfter"
> & { roomBelow: number };

const HEADER_AND_WORDS = 162;
/** The header and the frog's words stop growing at this text size. */
const MOST_SCALE = 1.2;

/** A component of its own, so that leaving Home does not redraw the pond. */
function Arrivals({
    data,
    isHardMoment,
}: Pick<Props, "data" | "isHardMoment">) {
    useArrivals(data, isHardMoment);
    return null;
}

/** The pond as the user's records have it. */
export function HomePond({
    data,
    isHardMoment,
    morningAfter,
    roomBelow,
}: Props) {
    const today = useToday();
    const textScale = useTextScale();
    const phase = moonPhase(toInstant(today, "21:00"));
    const met = data?.visitors;
    const sitters = useMemo(() => listSitters(met ?? [], today), [met, today]);
    const { words, next } = useFrogTalk(
        data
            ? frogLines({
                  ...data,
                  moonPhase: phase,
                  isHardMoment,
                  morningAfter,
              })
            : []
    );

    const mood = data?.checkIns[0]?.mood;
    const isHard = data !== null && (isHardMoment || isHardMood(mood));
    const usualPose = !data || morningAfter ? "calm" : (mood ?? "good");
    const newcomer = isHardMoment ? undefined : newcomerOn(met ?? [], today);
    const hasNews = !!newcomer && !isHard && !morningAfter;
    const hasBegun = Boolean(data?.firstCheckInOn ?? met?.length);

    return (
        <Pond
            pose={isHard ? "close" : usualPose}
            fireflies={data?.month.length ?? 0}
            lilies={milestonesWithin(data?.streak.best ?? 0).length}
            moonPhase={phase}
            sitters={sitters}
            newcomer={newcomer}
            words={words}
            talk={{ name: data?.frogName ?? null, onPress: next }}
            sign={hasBegun && <PondSign hasNews={hasNews} />}
            roomBelow={roomBelow}
            headroom={HEADER_AND_WORDS * Math.min(textScale, MOST_SCALE)}
        >
            <HomeHeader />
            <Arrivals data={data} isHardMoment={isHardMoment} />
        </Pond>
    );
}
