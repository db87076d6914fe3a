import { insertMany } from "@/database/insertMany";
import { toolSessions } from "@/database/schema/records";
import {
    clockTimeOf,
    type LocalDate,
    toInstant,
} from "@/domain/dates/localDate";
import {
    type FeltAfter,
    TOOL_KINDS,
    type ToolKind,
    type ToolSession,
} from "@/domain/entities/toolSession";
import {
    RHYTHMS,
    SESSION_MINUTES,
    sessionSeconds,
} from "@/domain/tools/breathing";
import { groundingNote, type Noticed } from "@/domain/tools/grounding";
import type { Random } from "./random";
import type { Seeder } from "./sample";

const NOTICED: Noticed[] = [
    {},
    {},
    { see: "Rain on the window, a red bus", hear: "The kettle ticking" },
    { feel: "Cold keys in my pocket", smell: "Cut grass", taste: "Mint" },
];

/** This person is helped most by slow, even breaths, and often does not say. */
function feltAfter(kind: ToolKind, minute: number): FeltAfter | null {
    const answers: (FeltAfter | null)[] =
        kind === "coherent"
            ? ["better", "better", "better", "better", "same", null]
            : ["better", "better", "same", "same", "worse", null];
    return answers[minute % answers.length] ?? null;
}

function sessionOn(localDate: LocalDate, random: Random): ToolSession {
    const kind = random.pick(TOOL_KINDS);
    const hour = kind === "478" ? 22 : random.between(8, 20);
    const minute = random.between(0, 59);
    const time = clockTimeOf(hour, minute);
    const isGrounding = kind === "grounding";
    return {
        id: random.id(),
        kind,
        durationSec: isGrounding
            ? random.between(110, 260)
            : sessionSeconds(RHYTHMS[kind], random.pick(SESSION_MINUTES)),
        completedAt: toInstant(localDate, time).toISOString(),
        localDate,
        localTime: time,
        feltAfter: feltAfter(kind, minute),
        note: isGrounding ? groundingNote(random.pick(NOTICED)) : null,
    };
}

/** A few a week, and more on the harder days. */
export const seedToolSessions: Seeder = (tx, { days, random }) =>
    insertMany(
        tx,
        toolSessions,
        days
            .filter(
                day => day.hasCheckIn && random.chance(day.mood < 3 ? 0.8 : 0.4)
            )
            .map(day => sessionOn(day.date, random))
    );
