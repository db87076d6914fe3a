import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { RowList } from "@/components/common/rows/RowList";
import { colors } from "@/constants/colors";
import {
    type Column,
    inWords,
    type Role,
    withColumn,
    withRole,
} from "@/domain/import/columns/column";
import {
    missingRole,
    type OpenTable,
    rolesFor,
} from "@/domain/import/openTable";
import { countEach } from "@/domain/lists/countEach";
import { toggled } from "@/domain/lists/toggled";
import { countOf } from "@/domain/text/wording";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { ColumnRow } from "./ColumnRow";
import { ColumnSheet } from "./ColumnSheet";
import { ImportPage, type Position } from "./ImportPage";
import {
    describeRole,
    describeSamples,
    describeSplit,
    ROLE_LOOKS,
} from "./roleLooks";
import { StepHeading } from "./StepHeading";

type Props = {
    work: ImportWork;
    position?: Position;
    open: OpenTable;
    columns: Column[];
    onChange: (columns: Column[]) => void;
    onNext: () => void;
};

/** Many columns with one proposal, which stand in the list as one row. */
type Fold = { proposal: Role; members: Column[] };

const TITLE = "Did I read this right?";
const MOST_UNFOLDED = 8;

/**
 * Many columns with the same proposed role are folded into one row at the end.
 * Folding by the proposal means that no row moves when the user changes its role.
 */
function listItems(
    proposed: Column[],
    columns: Column[],
    opened: Role[]
): (Column | Fold)[] {
    const folds = [...countEach(proposed.map(({ role }) => role))]
        .filter(([, count]) => count > MOST_UNFOLDED)
        .map(([proposal]) => ({
            proposal,
            members: columns.filter(
                (_, place) => proposed[place]?.role === proposal
            ),
        }));
    const folded = new Set(folds.flatMap(({ members }) => members));
    return [
        ...columns.filter(column => !folded.has(column)),
        ...folds.flatMap(fold => [
            fold,
            ...(opened.includes(fold.proposal) ? fold.members : []),
        ]),
    ];
}

function describeTable({ table, known, columns }: OpenTable): string {
    const rows = countOf(table.rows.length, "row");
    return known
        ? `I have the dates and moods of ${rows} from ${known.app}. Check the ${countOf(columns.length, "other column")}.`
        : `${rows} and ${countOf(columns.length, "column")}. Change any that I got wrong.`;
}

export function ColumnsStep({
    work,
    position,
    open,
    columns,
    onChange,
    onNext,
}: Props) {
    const [opened, setOpened] = useState<Role[]>([]);
    const [changing, setChanging] = useState<number | null>(null);
    const inSheet = columns.find(({ index }) => index === changing);
    const missing = missingRole(open, columns);
    const moodCount = withRole(columns, "mood").length;

    const columnRow = (column: Column) => (
        <ColumnRow
            name={inWords(column.name)}
            samples={describeSamples(column.samples)}
            remark={describeSplit(column)}
            choice={describeRole(column)}
            color={ROLE_LOOKS[column.role].color}
            onPress={() => setChanging(column.index)}
        />
    );

    function foldRow({ proposal, members }: Fold) {
        const changed = members.length - withRole(members, proposal).length;
        const { label, color } = ROLE_LOOKS[proposal];
        return (
            <ColumnRow
                name={countOf(members.length, "similar column")}
                samples={describeSamples(
                    members.slice(0, MOST_UNFOLDED).map(({ name }) => name)
                )}
                remark={changed > 0 ? `You changed ${changed}` : undefined}
                choice={
                    proposal === "habit" || proposal === "amount"
                        ? `${label} each`
                        : label
                }
                color={color}
                isOpen={opened.includes(proposal)}
                onPress={() => setOpened(toggled(opened, proposal))}
            />
        );
    }

    return (
        <ImportPage
            fixed
            work={work}
            position={position}
            announcement={TITLE}
            action={
                <Button
                    label="Looks right"
                    disabled={Boolean(missing)}
                    onPress={onNext}
                />
            }
        >
            <RowList
                items={listItems(open.columns, columns, opened)}
                keyOf={item =>
                    "members" in item ? item.proposal : String(item.index)
                }
                note={
                    <>
                        <StepHeading
                            title={TITLE}
                            detail={describeTable(open)}
                        />
                        {missing && (
                            <Notice
                                color={colors.moon}
                                message={`No column holds the ${missing}, and a check-in needs one. If one of these does, tap it and choose ${ROLE_LOOKS[missing].label}.`}
                            />
                        )}
                        {moodCount > 1 && (
                            <Notice
                                message={`Each of the ${moodCount} mood columns gives a check-in of its own.`}
                            />
                        )}
                    </>
                }
            >
                {item => ("members" in item ? foldRow(item) : columnRow(item))}
            </RowList>
            {inSheet && (
                <ColumnSheet
                    column={inSheet}
                    roles={rolesFor(open)}
                    onChange={column => onChange(withColumn(columns, column))}
                    onClose={() => setChanging(null)}
                />
            )}
        </ImportPage>
    );
}
