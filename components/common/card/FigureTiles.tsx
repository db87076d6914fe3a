import { formatCount } from "@/domain/text/wording";
import { EqualColumns } from "./EqualColumns";
import { FigureCard } from "./FigureCard";

type Props = { figures: { count: number; one: string; many?: string }[] };

/** A few counts side by side, or one under another when text is large. */
export function FigureTiles({ figures }: Props) {
    return (
        <EqualColumns>
            {figures.map(({ count, one, many = `${one}s` }) => (
                <FigureCard
                    key={one}
                    figure={formatCount(count)}
                    label={count === 1 ? one : many}
                />
            ))}
        </EqualColumns>
    );
}
