import { MAX_RATING } from "@/domain/entities/fields";
import { BeforeAndAfter } from "@/components/tabs/tools/cbt/parts/BeforeAndAfter";
import type { Shift } from "@/domain/cbt/worksheet";

type Props = { shifts: Shift[]; color: string };

const reading = (label: string, rating: number) => ({
    label,
    figure: String(rating),
    fraction: rating / MAX_RATING,
});

export function RatingShifts({ shifts, color }: Props) {
    return shifts.map(({ label, before, after }) => (
        <BeforeAndAfter
            key={label}
            title={label}
            before={reading("Before", before)}
            after={reading("After", after)}
            color={color}
        />
    ));
}
