import type { Field } from "@/domain/entities/descriptor";
import {
    ENTITIES,
    type Entities,
    type EntityName,
    keyOf,
    referencesOf,
} from "@/domain/entities/entities";
import { type Column, fieldColumn, type Sheet } from "./sheet";

/**
 * Makes each kind's table: every field of its schema, and the columns added
 * beside them. It remembers the names on each page for the tables that follow.
 */
export function entitySheetMaker() {
    const names = new Map<string, unknown>();

    function namesOf(kind: EntityName, ids: unknown): unknown {
        if (Array.isArray(ids)) return ids.map(id => namesOf(kind, id));
        if (typeof ids === "object" && ids)
            return Object.entries(ids).map(
                ([id, value]) => `${namesOf(kind, id)}: ${value}`
            );
        return names.get(`${kind} ${ids}`) ?? ids;
    }

    return <Name extends EntityName>(
        name: Name,
        rows: Entities[Name][]
    ): Sheet<Entities[Name]> => {
        type Row = Entities[Name];
        const { schema, nameField, aiMark } = ENTITIES[name];
        if (nameField)
            for (const row of rows)
                names.set(`${name} ${keyOf(name, row)}`, row[nameField]);

        const added: (Column<Row> & { after: Field<Row> })[] = referencesOf(
            name
        ).map(({ field, to, namesColumn }) => ({
            name: namesColumn,
            after: field,
            of: row => namesOf(to, row[field]),
        }));
        if (aiMark) added.push(aiMark);
        const fields = Object.keys(schema.shape) as Field<Row>[];
        const columns = fields.flatMap(field => [
            fieldColumn<Row>(field),
            ...added.filter(column => column.after === field),
        ]);
        return { columns, rows };
    };
}
