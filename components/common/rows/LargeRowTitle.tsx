import { useWindowDimensions } from "react-native";
import { Text } from "@/components/common/text/Text";
import { sizes } from "@/constants/layout";
import { typography } from "@/constants/typography";
import { lengthOf } from "@/domain/text/length";
import { wordsIn } from "@/domain/text/spacing";

type Props = { title: string };

/** The gutters, the row's padding and the mark at its end. */
const AROUND_TITLE = 112;
const LETTER_WIDTH = 0.52 * typography.strong.fontSize;
const LEAST_SCALE = 1.5;

/** A row's title with large text. It grows less where its longest word would break in two. */
export function LargeRowTitle({ title }: Props) {
    const room =
        Math.min(useWindowDimensions().width, sizes.column) - AROUND_TITLE;
    const letters = Math.max(1, ...wordsIn(title).map(lengthOf));
    const fit = room / (letters * LETTER_WIDTH);
    return (
        <Text variant="strong" maxScale={Math.max(LEAST_SCALE, fit)}>
            {title}
        </Text>
    );
}
