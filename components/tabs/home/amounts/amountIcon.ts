import { toGlyph } from "@/components/common/icon/glyphs";
import type { IconName } from "@/constants/icons";
import type { Amount } from "@/domain/entities/amount";

const KIND_ICONS: Record<Amount["kind"], IconName> = {
    count: "tally-mark-5",
    hours: "clock-outline",
    scale: "gauge",
    number: "ruler",
};

export function amountIcon({ icon, kind }: Pick<Amount, "icon" | "kind">) {
    return toGlyph(icon) ?? KIND_ICONS[kind];
}
