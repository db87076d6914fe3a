import { Notice } from "@/components/common/card/Notice";
import { HEALTH_LOOKS } from "@/components/common/icon/healthLooks";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Loaded } from "@/components/common/states/Loaded";
import { formatRelativeDay } from "@/domain/dates/format";
import { HEALTH_VALUES } from "@/domain/entities/healthDaily";
import { HEALTH_WORDING } from "@/domain/health/healthWording";
import { countOf } from "@/domain/text/wording";
import { useServices, useToday } from "@/hooks/contexts";
import { useHealthSync } from "@/hooks/health/useHealthSync";
import { useStoredHealth } from "@/hooks/health/useStoredHealth";

/** The three values that are read: the latest of each, and how many there are. */
export function HealthReadings() {
    const { health } = useServices();
    const today = useToday();
    const sync = useHealthSync();
    const stored = useStoredHealth();
    return (
        <Loaded query={stored}>
            {({ counts, lastWeek }) => (
                <>
                    {sync.status?.state === "failed" && (
                        <Notice
                            message={`${health.name} couldn't be read just now. What was read before is still here.`}
                            action={{
                                label: "Try again",
                                onPress: sync.readAgain,
                            }}
                        />
                    )}
                    <RowGroup title="What is read">
                        {HEALTH_VALUES.map(value => {
                            const { name, span, format } =
                                HEALTH_WORDING[value];
                            const readings = lastWeek.flatMap(
                                ({ localDate, [value]: reading }) =>
                                    reading === null
                                        ? []
                                        : `${formatRelativeDay(localDate, today)}: ${format(reading)}`
                            );
                            const total =
                                counts[value] > 0
                                    ? `${countOf(counts[value], span)} in all`
                                    : "Nothing read yet";
                            return (
                                <RowContent
                                    key={value}
                                    {...HEALTH_LOOKS[value]}
                                    title={name}
                                    detail={[...readings.slice(-1), total].join(
                                        " · "
                                    )}
                                />
                            );
                        })}
                    </RowGroup>
                </>
            )}
        </Loaded>
    );
}
