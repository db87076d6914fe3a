import { useNavigation } from "@react-navigation/native";
import { tagToday, undoTagToday } from "@/actions/checkIn/tagToday";
import { useAction } from "@/hooks/actions/useAction";
import { toast } from "@/hooks/toast/toast";

/** `run(tagId)` adds the tag to today's check-in, or opens a check-in with it chosen. */
export function useDidIt() {
    const navigation = useNavigation();
    const undoing = useAction(undoTagToday);
    return useAction(tagToday, {
        onDone(result, tagId) {
            if (result.outcome === "needsCheckIn") {
                const { draftId } = result;
                navigation.navigate("CheckIn", { tagId, draftId });
            } else if (result.outcome === "added") {
                const { checkInId } = result;
                toast("Added to today's check-in", {
                    action: {
                        label: "Undo",
                        onPress: () => undoing.run({ checkInId, tagId }),
                    },
                });
            } else toast("It's on today's check-in already");
        },
    });
}
