import { giveAiConsent } from "@/actions/ai/aiConsent";
import { fetchReply } from "@/actions/coach/fetchReply";
import { queueMessage } from "@/actions/coach/queueMessage";
import { RelayError } from "@/domain/relay/RelayError";
import { fakeAccount } from "@/test/fakes/fakeAccount";
import { fakePurchases } from "@/test/fakes/fakePurchases";
import { fakeRelay } from "@/test/fakes/fakeRelay";
import { testContext } from "./context";

/** A fresh install whose user has agreed to use the coach. */
export async function coachContext() {
    const base = await testContext();
    const context = {
        ...base,
        relay: fakeRelay(),
        locale: { uses24Hours: () => false },
        account: fakeAccount(),
        purchases: fakePurchases(base.clock),
    };
    await giveAiConsent(context);
    return context;
}

export async function say(context, conversationId, text) {
    const message = await queueMessage(context, conversationId, text);
    return fetchReply(context, message, () => {});
}

export async function failToSay(
    context,
    conversationId,
    text,
    reason = "timeout"
) {
    context.relay.coachReply.mockRejectedValueOnce(new RelayError(reason));
    const message = await queueMessage(context, conversationId, text);
    await fetchReply(context, message, () => {}).catch(() => {});
    return message;
}
