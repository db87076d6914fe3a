import type { ComponentProps } from "react";
import { Button } from "@/components/common/buttons/Button";
import type { Reach } from "@/hooks/crisis/useReach";

type Props = Omit<ComponentProps<typeof Button>, "onPress"> & {
    url: string;
    onReach: Reach;
};

export function ReachButton({ url, onReach, ...button }: Props) {
    return (
        <Button
            tone="secondary"
            onPress={() => onReach(url, button.spokenLabel ?? button.label)}
            {...button}
        />
    );
}
