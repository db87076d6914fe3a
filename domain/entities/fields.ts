import { z } from "zod";

export const idField = z.string().min(1).max(64);
export const instantField = z.iso.datetime();
export const localDateField = z.iso.date();
export const clockTimeField = z.iso.time({ precision: -1 });
export const countField = z.int().nonnegative();
