import { Text } from "@/components/common/text/Text";
import { HARDER_DAYS_CAUTION } from "@/domain/patterns/report/patternWording";

export function HarderDaysCaution() {
    return (
        <Text variant="caption" soft>
            {HARDER_DAYS_CAUTION}
        </Text>
    );
}
