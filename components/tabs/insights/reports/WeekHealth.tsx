import { HEALTH_LOOKS } from "@/components/common/icon/healthLooks";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { HEALTH_VALUES, type HealthDaily } from "@/domain/entities/healthDaily";
import { HEALTH_WORDING } from "@/domain/health/healthWording";
import { mean } from "@/domain/statistics/mean";
import { countOf } from "@/domain/text/wording";

type Props = { health: readonly HealthDaily[] };

/** The week's average of each health value that has a reading. */
export function WeekHealth({ health }: Props) {
    if (health.length === 0) return null;
    return (
        <RowGroup>
            {HEALTH_VALUES.map(value => {
                const { name, span, format } = HEALTH_WORDING[value];
                const readings = health.flatMap(day => day[value] ?? []);
                const average = mean(readings);
                return (
                    average !== null && (
                        <RowContent
                            key={value}
                            {...HEALTH_LOOKS[value]}
                            title={format(average)}
                            detail={`${name}, average of ${countOf(readings.length, span)}`}
                        />
                    )
                );
            })}
        </RowGroup>
    );
}
