import { integer, text } from "drizzle-orm/sqlite-core";

export const flag = () => integer({ mode: "boolean" }).notNull();
export const json = <Value>() =>
    text({ mode: "json" }).$type<Value>().notNull();
export const oneOf = <Value extends string>() =>
    text().$type<Value>().notNull();

type Same<A, B> = [A, keyof A] extends [B, keyof B]
    ? [B] extends [A]
        ? unknown
        : never
    : never;

/** `storing<Entity>()(table)` compiles only if the rows are exactly that entity. */
export function storing<Entity>() {
    return <Table extends { $inferSelect: unknown }>(
        table: Table & Same<Table["$inferSelect"], Entity>
    ): Table => table;
}
