import { TextButton } from "@/components/common/buttons/TextButton";
import { colors } from "@/constants/colors";

type Props = { onPress: () => void };

export function CrisisHelpButton({ onPress }: Props) {
    return (
        <TextButton
            label="Crisis help"
            icon="lifebuoy"
            color={colors.rose}
            onPress={onPress}
        />
    );
}
