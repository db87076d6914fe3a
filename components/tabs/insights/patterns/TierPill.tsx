import { Pill } from "@/components/common/chip/Pill";
import { LABELS } from "@/domain/patterns/report/patternWording";
import { TIER_COLORS } from "./patternLook";

type Props = { tier: keyof typeof TIER_COLORS };

export function TierPill({ tier }: Props) {
    return <Pill label={LABELS[tier]} color={TIER_COLORS[tier]} />;
}
