import { useState } from "react";
import { readOffer, SUMMARY_TABLES } from "@/actions/summary/readOffer";
import { shareSummary } from "@/actions/summary/shareSummary";
import { draftValue } from "@/database/repositories/storedValue";
import { type DateRange, lastDays } from "@/domain/dates/localDate";
import { problemWith } from "@/domain/summary/length";
import { type Picks, privatePicks } from "@/domain/summary/offer";
import { paperFor } from "@/domain/summary/paper";
import { composeSummary, type Summary } from "@/domain/summary/summary";
import { useServices, useToday } from "@/hooks/contexts";
import { useHelp, useWatchedText } from "@/hooks/crisis/useHelp";
import { type Destination, useFileJob } from "@/hooks/export/useFileJob";
import { useConfirmOwner } from "@/hooks/lock/useOwnerPrompt";
import { useAccess } from "@/hooks/pro/useAccess";
import { useDraft } from "@/hooks/records/useDraft";
import { useReadOnce, useRecords } from "@/hooks/records/useRecords";
import { toast } from "@/hooks/toast/toast";

/** So many days up to today, or the user's own dates. */
export type SummaryDates = number | DateRange;

const FIRST_DAYS = 28;

const talkDraft = draftValue("summary");

export const useWaitingTalk = () =>
    useReadOnce("summaryTalk", async db => (await talkDraft.read(db)) ?? "");

/** Picks are not stored, so each summary starts without anything private. */
export function useSummary(waitingTalk: string) {
    const { locale } = useServices();
    const today = useToday();
    const help = useHelp();
    const confirmOwner = useConfirmOwner();
    const [dates, setDates] = useState<SummaryDates>(FIRST_DAYS);
    const [picks, setPicks] = useState<Picks>({});
    // The share sheet never says whether the file was sent, so sharing keeps the draft.
    const talk = useDraft<string>({
        keepIn: talkDraft,
        initial: waitingTalk,
        isResumed: waitingTalk !== "",
        isChanged: text => text !== "",
    });

    const request = {
        range: typeof dates === "number" ? lastDays(dates, today) : dates,
        today,
        hasPatterns: useAccess().can("insights"),
        uses24Hours: locale.uses24Hours(),
    };
    const offer = useRecords({
        key: ["summaryOffer", request],
        from: SUMMARY_TABLES,
        read: db => readOffer(db, request),
    });
    const paper = paperFor(locale.region());
    const summary =
        offer.data && !offer.isError
            ? composeSummary(offer.data, picks, talk.value)
            : null;

    const picked = offer.data ? privatePicks(offer.data, picks) : [];
    // Telling a doctor is the point, so old words never hold the file back.
    useWatchedText(
        picked
            .flatMap(({ text, details = [] }) => [text, ...details])
            .join("\n"),
        "link"
    );

    const job = useFileJob(
        async (
            context,
            { to, seen }: { to: Destination; seen: Summary },
            tools
        ) => {
            await shareSummary(context, { summary: seen, paper }, tools);
            if (to === "folder") toast("Saved to your folder");
        }
    );

    async function share(to: Destination) {
        if (help.offer() || !summary) return;
        if (await confirmOwner("Share your summary"))
            job.run({ to, seen: summary });
    }

    return {
        dates,
        range: request.range,
        setDates,
        offer,
        picks,
        pick: (key: string, isIncluded: boolean) =>
            setPicks(latest => ({ ...latest, [key]: isIncluded })),
        privateCount: picked.length,
        talk,
        paper,
        summary,
        problem: summary && problemWith(summary, paper),
        job,
        share,
    };
}
