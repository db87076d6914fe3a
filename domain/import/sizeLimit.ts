import { MAX_FILE_BYTES, MAX_FILE_MB } from "@/domain/archive/format";
import { Refusal } from "@/domain/errors/Refusal";

export const isTooLarge = (bytes: number) => bytes > MAX_FILE_BYTES;

export class FileTooLarge extends Refusal {
    constructor() {
        super(
            `This file holds more than the ${MAX_FILE_MB} MB that Moonpond can read. If it's a Daylio backup with photos, import Daylio's CSV instead.`
        );
    }
}
