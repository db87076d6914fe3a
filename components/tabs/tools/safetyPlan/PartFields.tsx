import { Text } from "@/components/common/text/Text";
import { AnswerField } from "@/components/tabs/tools/cbt/questions/AnswerField";
import { ItemsQuestion } from "@/components/tabs/tools/cbt/questions/ItemsQuestion";
import { colors } from "@/constants/colors";
import { PLAN_WORDS } from "@/data/tools/safetyPlanWords";
import { dialable } from "@/domain/crisis/phoneNumber";
import type { PlanPart } from "@/domain/entities/safetyPlanLine";
import { BLANK_ROW, type PlanRow } from "@/domain/safetyPlan/plan";

type Props = {
    part: PlanPart;
    rows: PlanRow[];
    onChange: (rows: PlanRow[]) => void;
};

const MOST_ROWS = 12;
/** Anything shorter may still be on its way to being a number. */
const LONG_ENOUGH_TO_JUDGE = 7;

function phoneField(
    row: PlanRow,
    name: string,
    onChange: (row: PlanRow) => void
) {
    const { phone } = row;
    const isWrong =
        phone.trim().length >= LONG_ENOUGH_TO_JUDGE && !dialable(phone);
    return (
        <AnswerField
            hideLabel
            label={`Phone number for ${name}`}
            placeholder="Phone number"
            icon="phone"
            inputMode="tel"
            maxScale={1.5}
            autoComplete="off"
            help="link"
            value={phone}
            error={
                isWrong
                    ? "This is saved, but can't be dialled. Use one number, with no letters."
                    : null
            }
            onChangeText={typed => onChange({ ...row, phone: typed })}
        />
    );
}

/** Writing about a crisis is the purpose here, so no field opens the crisis card. */
export function PartFields({ part, rows, onChange }: Props) {
    const { title, question, advice, hint, suggestions, hasPhones } =
        PLAN_WORDS[part];
    return (
        <>
            <Text variant="headline" role="heading">
                {question}
            </Text>
            <Text soft>{advice}</Text>
            <ItemsQuestion
                question={{
                    kind: "list",
                    id: part,
                    label: title,
                    hint,
                    suggestions,
                    most: MOST_ROWS,
                }}
                items={rows}
                blank={BLANK_ROW}
                color={colors.rose}
                help="link"
                below={hasPhones && phoneField}
                onChange={onChange}
            />
        </>
    );
}
