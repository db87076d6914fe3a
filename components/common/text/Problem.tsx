import { colors } from "@/constants/colors";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { Text } from "./Text";

type Props = { message: string | null | undefined; center?: boolean };

/** What went wrong, beside the field or button concerned. Nothing while all is well. */
export function Problem({ message, center }: Props) {
    useAnnounce(message);
    if (!message) return null;
    return (
        <Text
            variant="smallMedium"
            color={colors.rose}
            role="alert"
            center={center}
            maxScale={1.5}
        >
            {message}
        </Text>
    );
}
