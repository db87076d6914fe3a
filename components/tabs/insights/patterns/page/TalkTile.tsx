import { colors } from "@/constants/colors";
import { canTalkAbout } from "@/domain/coach/cards/recordCards";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { useTalkAbout } from "@/hooks/coach/useTalkAbout";
import { ActionTile } from "./ActionTile";

export function TalkTile({ pattern }: { pattern: Pattern }) {
    const talkAbout = useTalkAbout();
    if (!canTalkAbout(pattern)) return null;
    return (
        <ActionTile
            icon="chat-processing-outline"
            color={colors.sky}
            title="Talk about this"
            detail="With the coach"
            onPress={() =>
                talkAbout({ kind: "pattern", id: pattern.subject.id })
            }
        />
    );
}
