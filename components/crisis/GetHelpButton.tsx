import { TextButton } from "@/components/common/buttons/TextButton";
import { colors } from "@/constants/colors";

type Props = { onPress: () => void };

export function GetHelpButton({ onPress }: Props) {
    return (
        <TextButton
            label="Get help now"
            icon="lifebuoy"
            color={colors.rose}
            onPress={onPress}
        />
    );
}
