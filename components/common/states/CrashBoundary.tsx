import { Component, type ReactNode } from "react";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { HeaderBar } from "@/components/common/header/HeaderBar";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "./EmptyState";

type Props = { onBack?: () => void; children: ReactNode };

/** Keeps a fault in one screen from taking the app down with it. */
export class CrashBoundary extends Component<Props> {
    override state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    override render() {
        const { onBack, children } = this.props;
        if (!this.state.hasCrashed) return children;
        return (
            <Screen header={onBack && <HeaderBar onBack={onBack} />}>
                <EmptyState
                    art={<FrogOnPad pose="low" />}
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
