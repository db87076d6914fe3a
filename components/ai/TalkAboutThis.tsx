import { Button } from "@/components/common/buttons/Button";
import type { Topic } from "@/domain/coach/cards/topic";
import { useTalkAbout } from "@/hooks/coach/useTalkAbout";

type Props = { about: Topic };

export function TalkAboutThis({ about }: Props) {
    const talkAbout = useTalkAbout();
    return (
        <Button
            small
            tone="secondary"
            icon="chat-processing-outline"
            label="Talk about this"
            onPress={() => talkAbout(about)}
        />
    );
}
