import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { programmeColors } from "@/constants/programmeColors";
import { measureNights } from "@/domain/cbt/sleep/diary";
import { useRecentMornings, useSleepDiary } from "@/hooks/cbt/useSleepDiary";

type Props = { hasRecords: boolean };

export function SleepRows({ hasRecords }: Props) {
    const navigation = useNavigation();
    const mornings = useRecentMornings();
    const { data: diary } = useSleepDiary(mornings);
    const isUpToDate =
        measureNights(diary ?? []).at(-1)?.morning === mornings.to;
    const status = isUpToDate ? "Last night is filled in" : "Add last night";

    return (
        <RowGroup>
            <Row
                icon="notebook-outline"
                color={programmeColors.insomnia}
                title="Sleep diary"
                detail={diary ? status : "A page for each night"}
                onPress={() => navigation.navigate("SleepDiary")}
            />
            {hasRecords && (
                <Row
                    icon="history"
                    color={programmeColors.insomnia}
                    title="Sleep records"
                    detail="All nights, windows and safety answers"
                    onPress={() => navigation.navigate("SleepRecords")}
                />
            )}
        </RowGroup>
    );
}
