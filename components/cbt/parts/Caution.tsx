import { colors } from "../../../constants/colors";
import { Notice } from "../../common/card/Notice";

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
