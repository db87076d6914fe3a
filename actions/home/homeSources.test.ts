import { z } from "zod";
import { touchesAny } from "@/database/changes";
import { stateValue } from "@/database/repositories/storedValue";
import { watchedContext } from "@/test/builders/statements";
import { HOME_SOURCES, readHome } from "./readHome";

test("Home is read again for each stored value that it reads, and for no other", async () => {
    const { db, statementsOf } = await watchedContext("month");
    const keys = (await statementsOf(() => readHome(db, "2027-01-21")))
        .filter(({ sql }) => sql.includes('from "app_state"'))
        .map(({ params }) => params[0]);
    const renewals = [];
    db.onChange(written => renewals.push(touchesAny(written, HOME_SOURCES)));

    async function writeAndClear(key) {
        const value = stateValue(key, z.boolean());
        await db.transaction(tx => value.write(tx, true));
        await value.clear(db);
        return renewals.splice(0);
    }

    expect(keys).toContain("recoveryCode");
    for (const key of keys)
        expect([key, await writeAndClear(key)]).toEqual([key, [true, true]]);
    expect(await writeAndClear("health.progress")).toEqual([false, false]);
});
