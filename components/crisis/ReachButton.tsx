import type { ComponentProps } from "react";
import { Button } from "@/components/common/buttons/Button";

/** Opens the address or, where the device cannot, shows the instruction. */
export type Reach = (url: string, instruction: string) => void;

type Props = Omit<ComponentProps<typeof Button>, "onPress"> & {
    url: string;
    onReach: Reach;
};

export function ReachButton({ url, onReach, ...button }: Props) {
    return (
        <Button
            tone="secondary"
            onPress={() => onReach(url, button.label)}
            {...button}
        />
    );
}
