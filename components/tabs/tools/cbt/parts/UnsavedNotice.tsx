import { Notice } from "@/components/common/card/Notice";
import { colors } from "@/constants/colors";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

type Props = { onRetry: () => void };

const MESSAGE = "Your last change couldn't be saved.";

export function UnsavedNotice({ onRetry }: Props) {
    useAnnounce(MESSAGE);
    return (
        <Notice
            icon="alert-circle-outline"
            color={colors.rose}
            message={MESSAGE}
            action={{ label: "Try again", onPress: onRetry }}
        />
    );
}
