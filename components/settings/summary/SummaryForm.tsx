import { useState } from "react";
import { Field } from "@/components/common/field/Field";
import { PageHeader } from "@/components/common/header/PageHeader";
import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "@/components/common/states/Loaded";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { ContentsRow } from "@/components/settings/export/ContentsRow";
import { FileJobButton } from "@/components/settings/export/FileJobButton";
import { describePicks } from "@/domain/summary/offer";
import { TALK_LIMIT, TALK_TITLE } from "@/domain/summary/summary";
import { useSummary } from "@/hooks/summary/useSummary";
import { PartsSheet } from "./PartsSheet";
import { SummaryDatesChoice } from "./SummaryDatesChoice";
import { SummaryPreview } from "./SummaryPreview";

type Props = { title: string; waitingTalk: string };

export function SummaryForm({ title, waitingTalk }: Props) {
    const form = useSummary(waitingTalk);
    const { offer, picks, talk, summary, problem } = form;
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <Screen
            header={<PageHeader title={title} />}
            footer={
                <>
                    <Problem message={problem} center />
                    <FileJobButton
                        label="Share the PDF"
                        disabled={!summary || problem !== null}
                        job={form.job}
                        onPress={form.share}
                    />
                </>
            }
        >
            <SummaryDatesChoice
                dates={form.dates}
                range={form.range}
                onChange={form.setDates}
            />
            <ContentsRow
                title="What is included"
                detail={offer.data ? describePicks(offer.data, picks) : "…"}
                disabled={!summary}
                onPress={() => setIsChoosing(true)}
            />
            <Field
                grows
                hideLabel
                countsLate
                label={TALK_TITLE}
                placeholder={`${TALK_TITLE}…`}
                limit={TALK_LIMIT}
                value={talk.value}
                error={talk.hasFailed ? "This couldn't be saved." : null}
                onChangeText={text => talk.change(() => text)}
            />
            <Loaded query={offer}>
                {() => summary && <SummaryPreview summary={summary} />}
            </Loaded>
            <Text variant="caption" soft center>
                {form.paper.name} paper, three pages at most. The file isn't
                locked: anyone you share it with can read it.
            </Text>
            {isChoosing && offer.data && (
                <PartsSheet
                    offer={offer.data}
                    picks={picks}
                    problem={problem}
                    onPick={form.pick}
                    onClose={() => setIsChoosing(false)}
                />
            )}
            <LeaveUnsavedDialog guard={talk.guard} />
        </Screen>
    );
}
