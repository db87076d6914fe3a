import { Notice } from "@/components/common/card/Notice";
import { colors } from "@/constants/colors";

type Props = { message: string | undefined };

export function Caution({ message }: Props) {
    if (!message) return null;
    return (
        <Notice
            icon="shield-alert-outline"
            color={colors.rose}
            message={message}
        />
    );
}
