/**
 * An error whose message is written for the user. The message of any other
 * error is never shown or logged, since it can quote what the user wrote.
 */
export class Refusal extends Error {
    override name = "Refusal";
}

export function messageFor(error: unknown, otherwise: string): string {
    return error instanceof Refusal ? error.message : otherwise;
}
