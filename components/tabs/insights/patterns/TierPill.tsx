import { Pill } from "@/components/common/chip/Pill";
import { labelOf } from "@/domain/insights/patternWording";
import type { Finding } from "@/domain/patterns/finding";
import { tierColorOf } from "./patternLook";

type Props = { finding: Finding };

export function TierPill({ finding }: Props) {
    return <Pill label={labelOf(finding)} color={tierColorOf(finding)} />;
}
