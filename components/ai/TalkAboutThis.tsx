import { Button } from "@/components/common/buttons/Button";
import type { Topic } from "@/domain/coach/cards/topic";
import { useTalkAbout } from "@/hooks/coach/useTalkAbout";

type Props = { about: Topic; label?: string };

export function TalkAboutThis({ about, label = "Talk about this" }: Props) {
    const talkAbout = useTalkAbout();
    return (
        <Button
            small
            tone="secondary"
            icon="chat-processing-outline"
            label={label}
            onPress={() => talkAbout(about)}
        />
    );
}
