import dayjs from "dayjs";
import de from "dayjs/locale/de";
import en from "dayjs/locale/en";
import es from "dayjs/locale/es";
import fr from "dayjs/locale/fr";
import it from "dayjs/locale/it";
import nl from "dayjs/locale/nl";
import pl from "dayjs/locale/pl";
import pt from "dayjs/locale/pt";
import ru from "dayjs/locale/ru";
import { fold } from "@/domain/import/text";

const LANGUAGES = [de, en, es, fr, it, nl, pl, pt, ru];

/** After a day, some languages change the month's ending. */
const FORMS = ["MMMM", "MMM", "D MMMM", "D MMM"];

let months: Map<string, number> | undefined;

function listMonths() {
    const names = new Map([["sept", 9]]);
    for (let month = 1; month <= 12; month++) {
        const date = dayjs(new Date(2000, month - 1, 15));
        for (const language of LANGUAGES) {
            for (const form of FORMS) {
                const name = date.locale(language.name).format(form);
                names.set(fold(name.replace(/[\d.]/g, "")), month);
            }
        }
    }
    return names;
}

/** 1 to 12 for a folded word that names a month. */
export function monthNamed(word: string): number | undefined {
    months ??= listMonths();
    return months.get(word);
}

let weekdays: Set<string> | undefined;

/** Takes a folded word. */
export function isWeekdayName(word: string): boolean {
    weekdays ??= new Set(
        LANGUAGES.flatMap(({ weekdays: names = [], weekdaysShort }) => [
            ...names,
            ...(weekdaysShort ?? names.map(name => name.slice(0, 3))),
        ]).map(name => fold(name).replace(".", ""))
    );
    return weekdays.has(word.replace(".", ""));
}
