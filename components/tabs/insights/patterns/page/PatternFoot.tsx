import type { Pattern } from "@/domain/patterns/report/patternReport";
import { NextSteps } from "./NextSteps";

type Props = { pattern: Pattern };

/**
 * Where a pattern's page meets the rest of the app. Cards, such as an
 * experiment's verdict, go above `NextSteps`, and tiles go inside it.
 */
export function PatternFoot(_: Props) {
    return <NextSteps />;
}
