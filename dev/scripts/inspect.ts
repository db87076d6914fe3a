import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { MOODS } from "@/domain/entities/moodEntry";
import { DATE_ORDERS } from "@/domain/import/diary";
import { inspectFile } from "./inspectFile";

const MOOD_CHOICES = [...MOODS, "skip"] as const;

const USAGE = `Usage: npm run -s inspect -- FILE [options]

Imports FILE into an empty database and prints the result as JSON.

  --as-proposed        accept every proposal for columns, moods and dates
  --other-moods MOOD   answer for every unknown mood: ${MOOD_CHOICES.join(", ")}
  --mood NAME=MOOD     answer for one mood; repeat it for more
  --date-order ORDER   answer the date question: ${DATE_ORDERS.join(", ")}
  --code CODE          the recovery code of a Moonpond backup
  --export DIR         also write the app's JSON and zip there`;

function oneOf<Value extends string>(allowed: readonly Value[], text: string) {
    const value = allowed.find(each => each === text);
    if (value) return value;
    throw new Error(`"${text}" is not one of ${allowed.join(", ")}.`);
}

function moodAnswer(pair: string) {
    const at = pair.lastIndexOf("=");
    if (at < 1) throw new Error(`--mood takes NAME=MOOD, not "${pair}".`);
    return [
        pair.slice(0, at),
        oneOf(MOOD_CHOICES, pair.slice(at + 1)),
    ] as const;
}

/** npm runs a script in the project's root, wherever it was typed. */
const asTyped = (path: string) => resolve(process.env.INIT_CWD ?? "", path);

async function main() {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            "as-proposed": { type: "boolean" },
            "other-moods": { type: "string" },
            mood: { type: "string", multiple: true },
            "date-order": { type: "string" },
            code: { type: "string" },
            export: { type: "string" },
            help: { type: "boolean" },
        },
    });
    if (values.help) return console.log(USAGE);
    const [file] = positionals;
    if (!file || positionals.length > 1) throw new Error(USAGE);

    const { "other-moods": otherMoods, "date-order": dateOrder } = values;
    const result = await inspectFile(asTyped(file), new Date(), {
        asProposed: values["as-proposed"],
        moods: new Map(values.mood?.map(moodAnswer)),
        otherMoods: otherMoods ? oneOf(MOOD_CHOICES, otherMoods) : undefined,
        dateOrder: dateOrder ? oneOf(DATE_ORDERS, dateOrder) : undefined,
        code: values.code,
        exportTo: values.export && asTyped(values.export),
    });
    console.log(JSON.stringify(result, null, 2));
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
