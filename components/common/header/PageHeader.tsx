import { useGoBack } from "@/hooks/navigation/useGoBack";
import { HeaderBar, type HeaderBarProps } from "./HeaderBar";

type Props = Partial<HeaderBarProps>;

/** The header of a subpage. Its arrow goes back. */
export function PageHeader({ onBack, ...bar }: Props) {
    const goBack = useGoBack();
    return <HeaderBar onBack={onBack ?? goBack} {...bar} />;
}
