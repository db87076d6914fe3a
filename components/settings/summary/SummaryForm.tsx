import { useState } from "react";
import { PageHeader } from "@/components/common/header/PageHeader";
import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "@/components/common/states/Loaded";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { ContentsRow } from "@/components/settings/export/ContentsRow";
import { FileJobButton } from "@/components/settings/export/FileJobButton";
import { describePicks } from "@/domain/summary/offer";
import { isInvisible } from "@/domain/text/spacing";
import { useSummary } from "@/hooks/summary/useSummary";
import { FirstPage } from "./FirstPage";
import { PartsSheet } from "./PartsSheet";
import { ReadingSheet } from "./ReadingSheet";
import { SummaryDatesChoice } from "./SummaryDatesChoice";
import { TalkField } from "./TalkField";

type Props = { title: string; waitingTalk: string };

export function SummaryForm({ title, waitingTalk }: Props) {
    const form = useSummary(waitingTalk);
    const { offer, picks, privateCount, talk, summary, problem } = form;
    const [sheet, setSheet] = useState<"parts" | "reading" | null>(null);
    const read = () => setSheet("reading");
    const close = () => setSheet(null);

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
            <Loaded query={offer}>
                {() =>
                    summary && (
                        <>
                            <FirstPage summary={summary} onPress={read} />
                            <ContentsRow
                                title="What is included"
                                detail={describePicks(
                                    privateCount,
                                    !isInvisible(talk.value)
                                )}
                                onPress={() => setSheet("parts")}
                            />
                        </>
                    )
                }
            </Loaded>
            <TalkField
                value={talk.value}
                hasFailed={talk.hasFailed}
                onChange={text => talk.change(() => text)}
            />
            <Text variant="caption" soft center>
                {form.paper.name} paper, three pages at most. The file isn't
                locked: anyone you share it with can read it.
            </Text>
            {sheet === "parts" && offer.data && (
                <PartsSheet
                    offer={offer.data}
                    picks={picks}
                    problem={problem}
                    onPick={form.pick}
                    onRead={privateCount > 0 && !problem ? read : undefined}
                    onClose={close}
                />
            )}
            {sheet === "reading" && summary && (
                <ReadingSheet summary={summary} onClose={close} />
            )}
            <LeaveUnsavedDialog guard={talk.guard} />
        </Screen>
    );
}
