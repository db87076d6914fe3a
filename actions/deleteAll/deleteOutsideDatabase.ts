import type { Context } from "@/actions/context";

/**
 * The part of "Delete all data" that erasing the database does not cover. The
 * cached subscription stays, so a payer who deletes offline keeps Pro.
 */
export async function deleteOutsideDatabase({
    relay,
    files,
    account,
}: Context<"relay" | "files" | "account">): Promise<void> {
    relay.cancelAll();
    await files.clear();
    await account.delete();
}
