import type { ComponentProps } from "react";
import { Notice } from "@/components/common/card/Notice";
import { colors } from "@/constants/colors";

type Props = {
    message: string | undefined;
    action?: ComponentProps<typeof Notice>["action"];
};

export function Caution({ message, action }: Props) {
    if (!message) return null;
    return (
        <Notice
            icon="shield-alert-outline"
            color={colors.rose}
            message={message}
            action={action}
        />
    );
}
