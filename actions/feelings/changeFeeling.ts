import type { Context } from "@/actions/context";
import {
    checkInDraft,
    listCheckInDrafts,
} from "@/database/repositories/checkInDrafts";
import {
    listFeelingUses,
    replaceSpellings,
} from "@/database/repositories/feelings";
import {
    hasFeeling,
    isSameFeeling,
    parseFeeling,
    replaceFeeling,
} from "@/domain/feelings/feelingChoice";

/**
 * Renames a feeling on every check-in and draft or, if `typed` is null, removes
 * it. A name that is already in use makes the two one. Gives the word as stored.
 */
export function changeFeeling(
    { db, clock }: Context<"clock">,
    { word, typed }: { word: string; typed: string | null }
): Promise<string | null> {
    return db.transaction(async tx => {
        const used = (await listFeelingUses(tx)).map(use => use.word);
        const others = used.filter(each => !isSameFeeling(each, word));
        const to = typed === null ? null : parseFeeling(typed, others);
        await replaceSpellings(
            tx,
            used.filter(each => hasFeeling([word, to ?? word], each)),
            to,
            clock.now().toISOString()
        );
        for (const draft of await listCheckInDrafts(tx))
            if (draft.feelings && hasFeeling(draft.feelings, word))
                await checkInDraft(draft.id).write(tx, {
                    ...draft,
                    feelings: replaceFeeling(draft.feelings, word, to),
                });
        return to;
    });
}
