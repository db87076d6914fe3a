/** A slice of a long list. */
export type Page = { limit: number; offset: number };
