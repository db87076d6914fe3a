import { Scene } from "@/components/common/art/Scene";
import { TextButton } from "@/components/common/buttons/TextButton";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { colors } from "@/constants/colors";
import type { PaywallReason } from "@/domain/pro/feature";
import { useIsLargeText } from "@/hooks/contexts";

type Props = { reason: PaywallReason; onAskAboutPro: () => void };

const USED_UP: Partial<Record<PaywallReason, string>> = {
    unlimitedCoach: "More conversations come at midnight",
    unlimitedJournal: "More entries come on Monday",
    anotherInsight: "This entry has had its insight",
};

/** Takes the Paywall's place in the quiet hours after the crisis card. It names the limit and sells nothing. */
export function QuietLimit({ reason, onAskAboutPro }: Props) {
    return (
        <Screen header={<PageHeader close />} footer={<CalmShortcuts />}>
            <EmptyState
                art={!useIsLargeText() && <Scene name="limitReached" />}
                title={USED_UP[reason] ?? "This isn't in the free plan"}
                message="Check-ins, breathing and Crisis help are always open to you."
            >
                <TextButton
                    small
                    label="About Pro"
                    color={colors.textSoft}
                    onPress={onAskAboutPro}
                />
            </EmptyState>
        </Screen>
    );
}
