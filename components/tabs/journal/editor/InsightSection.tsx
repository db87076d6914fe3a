import { useNavigation } from "@react-navigation/native";
import { AiConsentSheet } from "@/components/ai/AiConsentSheet";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { Revealed } from "@/components/common/screen/Revealed";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { colors } from "@/constants/colors";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";
import { useEntryInsight } from "@/hooks/journal/useEntryInsight";
import { useIsOnline } from "@/hooks/phone/useIsOnline";
import { useAccess } from "@/hooks/pro/useAccess";
import { InsightCard } from "./InsightCard";

type Props = {
    saved: JournalEntry | null;
    /** The text in the editor is no longer the saved text. */
    isRewritten: boolean;
    saveAndSend: (next: (entry: JournalEntry) => void) => void;
};

export function InsightSection({ saved, isRewritten, saveAndSend }: Props) {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const isHardMoment = useIsHardMoment();
    const { ask, consentRequest, isThinking, problem } = useEntryInsight();
    const insight = saved?.insight;
    const canAsk = useAccess().can("unlimitedJournal") || !insight;
    const isOutdated = isRewritten || Boolean(saved?.insightOutdated);
    const isHeldBack = canAsk ? !isOnline : isOutdated;
    const label = insight ? "Get a new insight" : "Get insight";
    const seePro = {
        label: "Ask again with Pro",
        onPress: () =>
            navigation.navigate("Paywall", { reason: "anotherInsight" }),
    };

    return (
        <>
            {insight ? (
                <InsightCard
                    entryId={saved.id}
                    insight={insight}
                    isOutdated={isOutdated}
                />
            ) : null}
            <Problem center message={problem} />
            {canAsk && (
                <Button
                    small
                    tone="secondary"
                    icon={isOnline ? "creation" : "cloud-off-outline"}
                    label={isOnline ? label : "Offline"}
                    disabled={!isOnline}
                    busy={isThinking}
                    onPress={() => saveAndSend(ask)}
                />
            )}
            {canAsk && isOnline && isRewritten && (
                <Text variant="caption" soft center>
                    Asking saves your entry first.
                </Text>
            )}
            {canAsk && !isOnline && (
                <Text variant="caption" soft center>
                    An insight needs a connection.
                    {isRewritten && " Saving doesn't."}
                </Text>
            )}
            {!canAsk && isOutdated && (
                <Notice
                    color={colors.moon}
                    message="Each entry has one free insight."
                    action={isHardMoment ? undefined : seePro}
                />
            )}
            {problem ? (
                <Revealed>
                    <CalmShortcuts />
                </Revealed>
            ) : (
                isHeldBack && <CalmShortcuts />
            )}
            {consentRequest && <AiConsentSheet {...consentRequest} />}
        </>
    );
}
