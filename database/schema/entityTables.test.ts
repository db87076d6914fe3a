import { getTableName, is, sql, Table } from "drizzle-orm";
import { ENTITY_NAMES, ENTITIES } from "@/domain/entities/entities";
import { testContext } from "@/test/builders/context";
import { ENTITY_TABLES } from "./entityTables";
import * as internal from "./internal";

test("every table is either exported or listed as internal", async () => {
    const { db } = await testContext();
    const stored = await db.values(
        sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`
    );
    const declared = [
        ...Object.values(ENTITY_TABLES),
        ...Object.values(internal),
    ]
        .filter(value => is(value, Table))
        .map(getTableName);

    expect(stored.flat().sort()).toEqual(declared.sort());
});

test.each(ENTITY_NAMES)(
    "every stored column of %s is an exported field",
    async name => {
        const { db } = await testContext();
        const stored = await db.values(
            sql`select name from pragma_table_info(${getTableName(ENTITY_TABLES[name])})`
        );
        const exported = Object.keys(ENTITIES[name].schema.shape).map(field =>
            field.replace(/[A-Z]/g, "_$&").toLowerCase()
        );

        expect(stored.flat().sort()).toEqual(exported.sort());
    }
);
