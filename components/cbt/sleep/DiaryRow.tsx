import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { programmeColors } from "@/constants/programmeColors";
import { measure } from "@/domain/cbt/sleep/diary";
import { useToday } from "@/hooks/app/contexts";
import { useSleepDiary } from "@/hooks/cbt/useSleepDiary";

export function DiaryRow() {
    const navigation = useNavigation();
    const today = useToday();
    const { data: diary } = useSleepDiary();
    const isUpToDate = measure(diary ?? []).at(-1)?.morning === today;
    const standing = isUpToDate ? "Last night is filled in" : "Add last night";

    return (
        <RowGroup>
            <Row
                icon="notebook-outline"
                color={programmeColors.insomnia}
                title="Sleep diary"
                detail={diary ? standing : "A page for each night"}
                onPress={() => navigation.navigate("SleepDiary")}
            />
        </RowGroup>
    );
}
