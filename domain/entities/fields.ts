import { z } from "zod";

export const idField = z.string().min(1).max(64);
export const instantField = z.iso.datetime();
export const localDateField = z.iso.date();
export const clockTimeField = z.iso.time({ precision: -1 });
export const countField = z.int().nonnegative();
/** A place in the user's own order. Null until they have arranged the list. */
export const positionField = countField.nullable();
/** The name of a Material Design icon, or an emoji. Null for the usual one. */
export const iconField = z.string().min(1).max(64).nullable();

export const MAX_RATING = 100;
export const ratingField = z.number().min(0).max(MAX_RATING);
