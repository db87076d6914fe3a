import { and, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { wordsIn } from "@/domain/text/spacing";

/** LIKE ignores case only for A to Z, so each letter becomes a GLOB class. */
function inAnyCase(character: string): string {
    const forms = new Set(
        [character, character.toLowerCase(), character.toUpperCase()].filter(
            form => form.length === character.length
        )
    );
    return forms.size > 1 || "*?[".includes(character)
        ? `[${[...forms].join("")}]`
        : character;
}

/** Phone keyboards type either apostrophe. */
const toGlob = (character: string) =>
    "'’".includes(character) ? "['’]" : inAnyCase(character);

/**
 * True where the text holds every word of the search, in any letter case.
 * No character is a wildcard. Undefined, so no condition, for a blank search.
 */
export function hasWords(text: SQLWrapper, search: string): SQL | undefined {
    return and(
        ...wordsIn(search).map(
            word =>
                sql`${text} glob ${`*${Array.from(word, toGlob).join("")}*`}`
        )
    );
}
