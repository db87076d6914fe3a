import { TextButton } from "@/components/common/buttons/TextButton";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { colors } from "@/constants/colors";

type Props = { onPress: () => void };

export function CrisisHelpButton({ onPress }: Props) {
    return (
        <ClearOfToasts>
            <TextButton
                label="Crisis help"
                icon="lifebuoy"
                color={colors.rose}
                onPress={onPress}
            />
        </ClearOfToasts>
    );
}
