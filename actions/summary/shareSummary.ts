import type { Context } from "@/actions/context";
import { requireExport, type SendOptions } from "@/actions/export/shareExport";
import { Refusal } from "@/domain/errors/Refusal";
import { MOST_PAGES, problemWith, TOO_LONG } from "@/domain/summary/length";
import type { Paper } from "@/domain/summary/paper";
import type { Summary } from "@/domain/summary/summary";
import { summaryHtml } from "@/domain/summary/summaryHtml";
import { noProgress } from "@/domain/work/progress";

/** Prints the summary that the user has seen. It reads no record again. */
export async function shareSummary(
    context: Context<"clock" | "secrets" | "files" | "printer">,
    { summary, paper }: { summary: Summary; paper: Paper },
    { progress = noProgress, send = context.files.share }: SendOptions = {}
): Promise<void> {
    await requireExport(context);
    const problem = problemWith(summary, paper);
    if (problem) throw new Refusal(problem);

    await progress(0.2);
    const { bytes, pageCount } = await context.printer.toPdf(
        summaryHtml(summary, paper),
        paper
    );
    // The phone's own fonts can run wider than the estimate allows for.
    if (pageCount > MOST_PAGES) throw new Refusal(TOO_LONG);
    // This stops the job if the app was locked or left while it printed.
    await progress(1);

    const { from, to } = summary.range;
    const name = `moonpond-summary-${from}-to-${to}.pdf`;
    await send({ name, type: "pdf", bytes });
}
