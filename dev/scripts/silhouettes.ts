import { readFileSync } from "node:fs";
import { colors } from "@/constants/colors";
import { VISITOR_IDS } from "@/domain/entities/visitor";

/** Halos and blushes. */
const SEE_THROUGH_SHAPE = /<\w+ [^>]*\bopacity="[^>]*\/>/g;
const COLOUR = /"#[0-9a-f]+"/gi;

/** Each visitor's drawing in one colour. */
export function silhouettes(): Record<string, string> {
    return Object.fromEntries(
        VISITOR_IDS.map(id => [
            id,
            readFileSync(`assets/art/visitors/${id}.svg`, "utf8")
                .trim()
                .replace(SEE_THROUGH_SHAPE, "")
                .replace(COLOUR, `"${colors.line}"`),
        ])
    );
}
