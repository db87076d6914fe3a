import { labelOf } from "../../../../domain/insights/patternWording";
import type { Finding } from "../../../../domain/patterns/finding";
import { Pill } from "../../../common/chip/Pill";
import { tierColorOf } from "./patternLook";

type Props = { finding: Finding };

export function TierPill({ finding }: Props) {
    return <Pill label={labelOf(finding)} color={tierColorOf(finding)} />;
}
