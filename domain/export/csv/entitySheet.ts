import {
    type Entities,
    ENTITY_SCHEMAS,
    type EntityName,
} from "@/domain/archive/entities";
import { type AddedFields, AI_MARKS } from "@/domain/export/addedFields";
import { fieldColumn, type Sheet } from "./sheet";

/** The records that others refer to, by id. */
type Parents = {
    tags: ReadonlyMap<string, { name: string }>;
    conversations: ReadonlyMap<string, { title: string }>;
};

/** A table is read on its own, so each id has its name beside it. */
function namesFrom({ tags, conversations }: Parents): AddedFields {
    const tagNames = (ids: string[]) => ids.map(id => tags.get(id)?.name ?? id);
    return {
        MoodEntry: [
            {
                name: "tagNames",
                after: "tagIds",
                of: row => tagNames(row.tagIds),
            },
        ],
        Message: [
            {
                name: "conversationTitle",
                after: "conversationId",
                of: row => conversations.get(row.conversationId)?.title,
            },
        ],
        WeeklyReport: [
            {
                name: "topTagNames",
                after: "topTags",
                of: row => tagNames(row.topTags),
            },
            {
                name: "lowTagNames",
                after: "lowTags",
                of: row => tagNames(row.lowTags),
            },
        ],
    };
}

/** Every field of the entity's schema, in order, and the fields added to it. */
export function entitySheet<Name extends EntityName>(
    name: Name,
    rows: Entities[Name][],
    parents: Parents
): Sheet<Entities[Name]> {
    type Row = Entities[Name];
    const fields = Object.keys(ENTITY_SCHEMAS[name].shape) as (keyof Row &
        string)[];
    const added = [
        ...(AI_MARKS[name] ?? []),
        ...(namesFrom(parents)[name] ?? []),
    ];
    const columns = fields.flatMap(field => [
        fieldColumn<Row>(field),
        ...added.filter(column => column.after === field),
    ]);
    return { columns, rows };
}
