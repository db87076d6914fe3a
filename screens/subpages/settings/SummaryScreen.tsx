import { LoadedPage } from "@/components/common/states/LoadedPage";
import { Text } from "@/components/common/text/Text";
import { LockedPage } from "@/components/pro/LockedPage";
import { SummaryForm } from "@/components/settings/summary/SummaryForm";
import { TALK_TITLE } from "@/domain/summary/summary";
import { useAccess } from "@/hooks/pro/useAccess";
import { useWaitingTalk } from "@/hooks/summary/useSummary";

const TITLE = "A summary to share";

/** Whatever the user wrote stays readable without Pro. */
function LockedSummary() {
    const { data: talk } = useWaitingTalk();
    return (
        <LockedPage
            pageTitle={TITLE}
            reason="export"
            title="The summary is part of Pro"
            message="One to three pages for a doctor or therapist, with only the parts that you pick."
        >
            {talk ? (
                <Text variant="small" selectable>
                    {TALK_TITLE}: {talk}
                </Text>
            ) : null}
        </LockedPage>
    );
}

function OpenSummary() {
    return (
        <LoadedPage title={TITLE} query={useWaitingTalk()}>
            {talk => <SummaryForm title={TITLE} waitingTalk={talk} />}
        </LoadedPage>
    );
}

export function SummaryScreen() {
    return useAccess().can("export") ? <OpenSummary /> : <LockedSummary />;
}
