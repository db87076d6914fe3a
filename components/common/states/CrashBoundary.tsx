import { Component, type ReactNode } from "react";
import { Scene } from "@/components/common/art/Scene";
import { HeaderBar } from "@/components/common/header/HeaderBar";
import { Screen } from "@/components/common/screen/Screen";
import { CrisisCard } from "@/components/crisis/CrisisCard";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { EmptyState } from "./EmptyState";

type Props = { onBack?: () => void; children: ReactNode };

/**
 * Keeps a fault in one screen from taking the app down with it. It draws the
 * crisis card itself, because the navigator may be what has crashed.
 */
export class CrashBoundary extends Component<Props> {
    override state = { hasCrashed: false, isShowingHelp: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    override render() {
        const { onBack, children } = this.props;
        if (!this.state.hasCrashed) return children;

        const showHelp = (isShowingHelp: boolean) =>
            this.setState({ isShowingHelp });
        if (this.state.isShowingHelp)
            return <CrisisCard onClose={() => showHelp(false)} />;
        return (
            <Screen
                header={onBack && <HeaderBar onBack={onBack} />}
                footer={<CrisisHelpButton onPress={() => showHelp(true)} />}
            >
                <EmptyState
                    art={<Scene name="failed" />}
                    title="Something went wrong"
                    message="Everything you saved is still here."
                    action={{
                        label: "Try again",
                        onPress: () => this.setState({ hasCrashed: false }),
                    }}
                />
            </Screen>
        );
    }
}
