import type { NavigationProp } from "@react-navigation/native";
import { EXERCISE_LOOKS } from "@/components/tabs/tools/cbt/exercises/exerciseLooks";
import { toolLooks } from "@/components/tabs/tools/toolLooks";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { journalTypes } from "@/constants/journalTypes";
import { exerciseIn, isExercise } from "@/domain/cbt/content/exercises";
import { describeNight } from "@/domain/cbt/sleep/night";
import { formatDate } from "@/domain/dates/format";
import { toLocalDate } from "@/domain/dates/localDate";
import type { DayRecord } from "@/domain/history/dayRecord";
import {
    describeAttempt,
    describeDuration,
    describeMessages,
} from "@/domain/history/dayWording";
import { countOf } from "@/domain/text/wording";
import { FELT_WORDS } from "@/domain/tools/toolWording";
import type { Routes } from "@/navigation/routes";

type Looks = {
    icon: IconName;
    color: string;
    /** Spoken in place of the icon, where the title does not say what kind of record it is. */
    noun?: string;
    title: string;
    detail: string | null;
    remark?: string;
    open: (navigation: Pick<NavigationProp<Routes>, "navigate">) => void;
};

/** How each record other than a check-in appears on a timeline, and where it opens. */
export function recordLooks({
    kind,
    record,
}: Exclude<DayRecord, { kind: "checkIn" }>): Looks {
    switch (kind) {
        case "night":
            return {
                icon: "bed",
                color: colors.sky,
                title: "Sleep diary",
                detail: describeNight(record),
                open: navigation =>
                    navigation.navigate("SleepDiary", {
                        morning: record.localDate,
                    }),
            };
        case "tool": {
            const tool = toolLooks(record.kind);
            const felt = record.feltAfter
                ? FELT_WORDS[record.feltAfter]
                : undefined;
            return {
                ...tool,
                title: `${tool.title}, ${describeDuration(record.durationSec)}`,
                ...(record.note
                    ? { detail: record.note, remark: felt }
                    : { detail: felt ?? null }),
                open: navigation =>
                    navigation.navigate("PastTool", { id: record.id }),
            };
        }
        case "cbt":
            return {
                icon: EXERCISE_LOOKS[exerciseIn(record) ?? "untangle"].icon,
                color: colors.lilac,
                noun: "CBT",
                ...describeAttempt(record),
                open: navigation =>
                    navigation.navigate(
                        isExercise(record) ? "PastExercise" : "SessionReview",
                        {
                            attemptId: record.id,
                        }
                    ),
            };
        case "safetyPlan":
            return {
                icon: "foot-print",
                color: colors.rose,
                title: "Safety plan",
                detail: `${countOf(record.lineCount, "line")} written`,
                open: navigation => navigation.navigate("SafetyPlan"),
            };
        case "conversation":
            return {
                icon: "chat-processing",
                color: colors.mint,
                noun: "Conversation",
                title: record.title,
                detail: describeMessages(record),
                open: navigation =>
                    navigation.navigate("Chat", { id: record.id }),
            };
        case "entry": {
            const { label, color } = journalTypes[record.type];
            const writtenOn =
                record.writtenOn ?? toLocalDate(new Date(record.createdAt));
            return {
                icon: "book-open-variant",
                color,
                noun: record.title ? label : undefined,
                title: record.title || label,
                detail: record.body,
                remark:
                    writtenOn === record.localDate
                        ? undefined
                        : `Written on ${formatDate(writtenOn, "medium")}`,
                open: navigation =>
                    navigation.navigate("JournalEditor", { id: record.id }),
            };
        }
    }
}
