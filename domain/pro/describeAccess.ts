import { formatDate } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Access } from "./access";

const day = (date: LocalDate) => formatDate(date, "dayMonthYear");

/** The subscription's status, in the user's words. */
export function describeAccess(
    access: Access,
    { isPaymentPending = false } = {}
): {
    title: string;
    detail: string;
} {
    const exportNote = access.exportLastDay
        ? ` Your last day to export is ${day(access.exportLastDay)}.`
        : "";
    if (isPaymentPending && access.status !== "pro")
        return {
            title: "Payment waiting for approval",
            detail: `Pro starts as soon as it goes through.${exportNote}`,
        };

    switch (access.status) {
        case "free":
            return { title: "Free plan", detail: "See what Pro adds" };
        case "pro":
            return {
                title: "Pro is on",
                detail: access.paidThrough
                    ? `Paid until ${day(access.paidThrough)}`
                    : "Your subscription is active",
            };
        case "grace":
            return {
                title: "Pro is on for now",
                detail: `The store hasn't confirmed your renewal. Go online, or Pro pauses on ${day(access.graceEndsOn)}.`,
            };
        case "lapsed": {
            const [title, cause] = access.isConfirmed
                ? ["Pro has ended", `It ran until ${day(access.endedOn)}.`]
                : [
                      "Pro is paused",
                      "It comes back when the store confirms your renewal.",
                  ];
            return {
                title,
                detail: `${cause} All your records are kept.${exportNote}`,
            };
        }
    }
}
