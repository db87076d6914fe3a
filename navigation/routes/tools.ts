import type { ToolSession } from "../../domain/entities/toolSession";
import type {
    BreathingKind,
    SessionMinutes,
} from "../../domain/tools/breathing";

export type ToolsRoutes = {
    /** What is left out is as it was last time. */
    Breathing: { kind?: BreathingKind; minutes?: SessionMinutes } | undefined;
    Grounding: undefined;
    ToolFinished: Pick<ToolSession, "kind" | "durationSec" | "note">;
};
