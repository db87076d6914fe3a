import { listOf } from "@/domain/text/wording";
import type { Option, QuestionOf } from "./content/question";

type Quiz = QuestionOf<"quiz">;

export function quizOptions({ options, among }: Quiz): Option[] {
    return among.flatMap(id => options.find(option => option.id === id) ?? []);
}

/** Every option that fits is right, and the verdict names the others that do. */
export function quizVerdict(quiz: Quiz, chosen: string): string {
    const others = quizOptions(quiz)
        .filter(({ id }) => id !== chosen && quiz.fits.includes(id))
        .map(({ label }) => `“${label.toLowerCase()}”`);
    const fit = `${listOf(others)} ${others.length > 1 ? "fit" : "fits"}`;
    if (!quiz.fits.includes(chosen)) return `Not quite: ${fit} better`;
    return others.length > 0 ? `Yes, and ${fit} too` : "Yes, that's it";
}
