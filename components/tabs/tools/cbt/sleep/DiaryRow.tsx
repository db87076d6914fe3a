import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { programmeColors } from "@/constants/programmeColors";
import { measure } from "@/domain/cbt/sleep/diary";
import { useSleepDiary } from "@/hooks/cbt/useSleepDiary";
import { useToday } from "@/hooks/contexts";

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
