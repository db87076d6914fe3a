import { fold } from "@/domain/import/text";
import { monthNamed } from "@/domain/import/values/calendarNames";

/** A count, day, instant or time as we write it. A spreadsheet keeps its meaning. */
const OUR_OWN_FORM =
    /^(?:0|[1-9]\d{0,8}|\d{4}-\d\d-\d\d(?:T[\d:.]+Z)?|\d\d:\d\d)$/;

/** Shorter than an id, whose letters may all be "e". */
const LONGEST_DATE = 32;

const WORDS = /[^\d\s.,:/'%()$€£¥+-]+/g;
const WORD_OF_A_VALUE = /^(?:[aept]|[ap]m|kr|zł|[年月日時分])$/;

/** Whether a spreadsheet would change this text, as "7/10" becomes a date and "007" a 7. */
export function passesForValue(text: string): boolean {
    if (text.length > LONGEST_DATE) return /^[\d.,]+$/.test(text);
    if (!/\d/.test(text)) return /^(?:true|false)$/i.test(text);
    if (OUR_OWN_FORM.test(text)) return false;
    const words = fold(text).match(WORDS) ?? [];
    return words.every(word => WORD_OF_A_VALUE.test(word) || monthNamed(word));
}
