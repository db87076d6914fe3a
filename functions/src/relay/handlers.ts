import {
    fromDayNumber,
    isWithin,
    type LocalDate,
    MS_PER_DAY,
} from "../../../domain/dates/localDate";
import { MEMORY_LIMIT } from "../../../domain/entities/coachMemory";
import type {
    ModelText,
    RelayCall,
    RelayRequest,
    RelayResult,
} from "../../../domain/relay/contract";
import { MODEL_CALLS_PER_DAY } from "../../../domain/relay/limits";
import { RelayError } from "../../../domain/relay/RelayError";
import { clip } from "../../../domain/text/clip";
import { readHelpMarker } from "./helpMarker";
import type { ChatMessage, Model } from "./model/model";
import { coachPrompt } from "./prompts/coachPrompt";
import { insightPrompt } from "./prompts/insightPrompt";
import { memoryPrompt, NO_NOTES } from "./prompts/memoryPrompt";
import { fingerprintOf, isSameTicket, signTicket } from "./ticket";
import type { Usage } from "./usage";

/** One signed-in call, and what it may use. */
export type CallContext = {
    uid: string;
    /** From the server's own claim. Null for a free user. */
    purchaseKey: string | null;
    now: Date;
    secret: string;
    model: Model;
    usage: Usage;
    signal?: AbortSignal;
    sendPiece(piece: ModelText): void;
};

type Handlers = {
    [Call in RelayCall]: (
        request: RelayRequest<Call>,
        context: CallContext
    ) => Promise<RelayResult<Call>>;
};

function dateAt(now: Date, hoursFromUtc: number): LocalDate {
    return fromDayNumber(
        Math.floor(now.getTime() / MS_PER_DAY + hoursFromUtc / 24)
    );
}

const isTodaySomewhere = (date: LocalDate, now: Date) =>
    isWithin(date, { from: dateAt(now, -12), to: dateAt(now, 14) });

/** One purchase can be restored under many uids, so Pro is counted by purchase. */
async function countModelCall({ usage, uid, purchaseKey, now }: CallContext) {
    const isAllowed = await usage.countModelCall(
        purchaseKey ?? uid,
        dateAt(now, 0),
        MODEL_CALLS_PER_DAY[purchaseKey ? "pro" : "free"]
    );
    if (!isAllowed) throw new RelayError("ceiling");
}

async function askModel(
    prompt: ChatMessage[],
    context: CallContext
): Promise<ModelText> {
    await countModelCall(context);
    const pieces = context.model.answer(prompt, context.signal);
    let whole = "";
    let needsHelp = false;
    for await (const piece of readHelpMarker(pieces)) {
        // Firebase's client drops an event that holds either Unicode separator.
        const text = piece.text.replace(/[\u2028\u2029]/g, "\n");
        whole += text;
        needsHelp ||= piece.needsHelp;
        context.sendPiece({ ...piece, text });
    }
    if (whole.trim() === "") throw new RelayError("unavailable");
    return { text: whole.trim(), needsHelp };
}

/** Models overrun a stated length. Notes that do lose their last, partial sentence. */
function fitNotes(notes: string): string {
    if (notes.length <= MEMORY_LIMIT) return notes;
    const kept = clip(notes, MEMORY_LIMIT);
    return /^[^]*[.!?\n]/.exec(kept)?.[0].trim() ?? kept;
}

export const handlers: Handlers = {
    async createConversation({ conversationId, localDate }, context) {
        const { uid, secret, usage, now, purchaseKey } = context;
        const ticket = signTicket(secret, uid, conversationId);
        if (purchaseKey) return { ticket };

        if (!isTodaySomewhere(localDate, now))
            throw new RelayError("wrongDate");
        const fingerprint = fingerprintOf(ticket);
        if (!(await usage.countConversation(uid, localDate, fingerprint)))
            throw new RelayError("limit");
        return { ticket };
    },

    async coachReply(request, context) {
        const { secret, uid } = context;
        const ticket = signTicket(secret, uid, request.conversationId);
        if (!isSameTicket(ticket, request.ticket))
            throw new RelayError("ticket");
        return askModel(coachPrompt(request), context);
    },

    async condenseMemory(request, context) {
        const { text } = await askModel(memoryPrompt(request), context);
        return { summary: text === NO_NOTES ? request.memory : fitNotes(text) };
    },

    journalInsight: (request, context) =>
        askModel(insightPrompt(request), context),
};
