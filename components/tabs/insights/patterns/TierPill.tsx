import { Pill } from "@/components/common/chip/Pill";
import type { Finding } from "@/domain/patterns/finding";
import { labelOf } from "@/domain/patterns/report/patternWording";
import { tierColorOf } from "./patternLook";

type Props = { finding: Finding };

export function TierPill({ finding }: Props) {
    return <Pill label={labelOf(finding)} color={tierColorOf(finding)} />;
}
