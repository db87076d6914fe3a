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
import type { Caller } from "../caller";
import { readHelpMarker } from "./helpMarker";
import type { ChatMessage, Model } from "./model/model";
import { coachPrompt } from "./prompts/coachPrompt";
import { insightPrompt } from "./prompts/insightPrompt";
import { memoryPrompt, saysNoNotes } from "./prompts/memoryPrompt";
import type { Usage } from "./usage";

/** One signed-in call, and what it may use. */
type CallContext = Caller & {
    now: Date;
    model: Model;
    usage: Usage;
    signal?: AbortSignal;
    hash(...parts: string[]): string;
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
async function countModelCall({ usage, uid, pro, now }: CallContext) {
    const isAllowed = await usage.countModelCall(
        pro?.purchaseHash ?? uid,
        dateAt(now, 0),
        MODEL_CALLS_PER_DAY[pro ? "pro" : "free"]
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

/** Proves, with nothing stored, that this user's conversation was counted. */
const ticketFor = (conversationId: string, { hash, uid }: CallContext) =>
    hash("ticket", uid, conversationId);

export const handlers: Handlers = {
    async createConversation({ conversationId, localDate }, context) {
        const { uid, pro, hash, usage, now } = context;
        if (!pro) {
            if (!isTodaySomewhere(localDate, now))
                throw new RelayError("wrongDate");
            const fingerprint = hash("conversation", uid, conversationId);
            if (!(await usage.countConversation(uid, localDate, fingerprint)))
                throw new RelayError("limit");
        }
        return { ticket: ticketFor(conversationId, context) };
    },

    async coachReply(request, context) {
        const expected = ticketFor(request.conversationId, context);
        // Hashed again, so that the time the comparison takes gives nothing away.
        if (context.hash(request.ticket) !== context.hash(expected))
            throw new RelayError("ticket");
        return askModel(coachPrompt(request), context);
    },

    async condenseMemory(request, context) {
        const { text } = await askModel(memoryPrompt(request), context);
        return { summary: saysNoNotes(text) ? request.memory : fitNotes(text) };
    },

    journalInsight: (request, context) =>
        askModel(insightPrompt(request), context),
};
