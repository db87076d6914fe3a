export type Column<Row> = { name: string; of(row: Row): unknown };

/** A table, or one page of it. */
export type Sheet<Row> = { columns: Column<Row>[]; rows: Row[] };

export function fieldColumn<Row>(field: keyof Row & string): Column<Row> {
    return { name: field, of: row => row[field] };
}

export function sheetOf<Row>(
    rows: Row[],
    fields: (keyof Row & string)[]
): Sheet<Row> {
    return { columns: fields.map(fieldColumn<Row>), rows };
}
