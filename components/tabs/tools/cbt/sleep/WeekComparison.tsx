import { BeforeAndAfter } from "@/components/tabs/tools/cbt/parts/BeforeAndAfter";
import { programmeColors } from "@/constants/programmeColors";
import { efficiencyOf, type Sleep } from "@/domain/cbt/sleep/night";
import { formatMinutes } from "@/domain/dates/minutes";

type Props = { first: Sleep; latest: Sleep };

export function WeekComparison({ first, latest }: Props) {
    const longest = Math.max(first.inBed, latest.inBed);
    const duration = (minutes: number) => ({
        figure: formatMinutes(minutes),
        fraction: minutes / longest,
    });
    const measures = {
        "Awake in bed": (week: Sleep) => duration(week.inBed - week.asleep),
        Asleep: (week: Sleep) => duration(week.asleep),
        "Sleep efficiency": (week: Sleep) => ({
            figure: `${efficiencyOf(week)}%`,
            fraction: week.asleep / week.inBed,
        }),
    };

    return Object.entries(measures).map(([title, read]) => (
        <BeforeAndAfter
            key={title}
            title={title}
            before={{ label: "First week", ...read(first) }}
            after={{ label: "Latest week", ...read(latest) }}
            color={programmeColors.insomnia}
        />
    ));
}
