import { useState } from "react";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import {
    listPastImports,
    pastImports,
} from "@/database/repositories/pastImports";
import type { PastImport } from "@/domain/import/pastImport";
import { describePastImport } from "@/domain/import/remarks";
import { useRecords } from "@/hooks/records/useRecords";
import { RemoveImportSheet } from "./RemoveImportSheet";

/** The imports from other apps and tables, newest first. Each can be removed. */
export function PastImports() {
    const [chosen, setChosen] = useState<PastImport | null>(null);
    const { data: imports = [] } = useRecords({
        key: ["pastImports"],
        from: [pastImports],
        read: listPastImports,
    });
    return (
        <>
            {imports.length > 0 && (
                <RowGroup title="Your imports">
                    {[...imports].reverse().map(past => (
                        <Row
                            key={past.id}
                            icon="history"
                            color={colors.lilac}
                            title={past.fileName}
                            detail={describePastImport(past)}
                            onPress={() => setChosen(past)}
                        />
                    ))}
                </RowGroup>
            )}
            {chosen && (
                <RemoveImportSheet
                    past={chosen}
                    onClose={() => setChosen(null)}
                />
            )}
        </>
    );
}
