import { colors } from "../../constants/colors";
import { TextButton } from "../common/buttons/TextButton";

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
