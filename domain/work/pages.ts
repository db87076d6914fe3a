/** Few enough that writing one page does not hold up the screen. */
const ROWS_PER_PAGE = 250;

/** No rows make one empty page, so that an empty table is still written. */
export function pagesOf<Row>(rows: readonly Row[]): Row[][] {
    const length = Math.max(1, Math.ceil(rows.length / ROWS_PER_PAGE));
    return Array.from({ length }, (_, page) =>
        rows.slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE)
    );
}
