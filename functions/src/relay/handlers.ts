import type {
    RelayCall,
    RelayRequest,
    RelayResult,
} from "@/domain/relay/contract";
import { RelayError } from "@/domain/relay/RelayError";
import { askModel } from "./askModel";
import type { CallContext } from "./callContext";
import { coachPrompt } from "./prompts/coachPrompt";
import { insightPrompt } from "./prompts/insightPrompt";
import { memoryFrom, memoryPrompt } from "./prompts/memoryPrompt";
import { passesSharedCeiling } from "./reserveTokens";
import { isTodaySomewhere } from "./today";

type Handlers = {
    [Call in RelayCall]: (
        request: RelayRequest<Call>,
        context: CallContext
    ) => Promise<RelayResult<Call>>;
};

/**
 * More tokens than a first reply can reserve, with the longest message and a full
 * memory in any script.
 */
const TOKENS_FOR_A_FIRST_REPLY = 30_000;

/** Proves, with nothing stored, that this user's conversation was counted. */
const ticketFor = (conversationId: string, { hash, uid }: CallContext) =>
    hash("ticket", uid, conversationId);

export const handlers: Handlers = {
    async createConversation({ conversationId, localDate }, context) {
        const { uid, pro, hash, usage, now } = context;
        if (!pro) {
            if (!isTodaySomewhere(localDate, now))
                throw new RelayError("wrongDate");
            const [isPastCeiling, counter] = await Promise.all([
                passesSharedCeiling(context, TOKENS_FOR_A_FIRST_REPLY),
                usage.readCounter(uid, localDate),
            ]);
            // A conversation that can get no answer must not use up one of the day's.
            if (isPastCeiling) throw new RelayError("sharedCeiling");
            const fingerprint = hash("conversation", uid, conversationId);
            if (!(await counter.countConversation(fingerprint)))
                throw new RelayError("limit");
        }
        return { ticket: ticketFor(conversationId, context) };
    },

    async coachReply(request, context) {
        const expected = ticketFor(request.conversationId, context);
        // Both are hashed before they are compared, so that the time it takes
        // reveals nothing about the ticket.
        if (context.hash(request.ticket) !== context.hash(expected))
            throw new RelayError("ticket");
        return askModel(coachPrompt(request), context);
    },

    async condenseMemory(request, context) {
        const { text } = await askModel(memoryPrompt(request), context);
        return { summary: memoryFrom(text) };
    },

    async journalInsight(request, context) {
        const { text, needsHelp } = await askModel(
            insightPrompt(request),
            context
        );
        return { text, needsHelp };
    },
};
