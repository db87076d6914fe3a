import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { EmptyState } from "@/components/common/states/EmptyState";
import { colors } from "@/constants/colors";
import { OTHER_APPS } from "@/domain/import/formats/formats";
import { listOf } from "@/domain/text/wording";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { ImportPage } from "./ImportPage";

type Props = { work: ImportWork; onPick: () => void };

const SOURCES = [
    {
        icon: "shield-lock",
        color: colors.mint,
        title: "From Moonpond",
        detail: "A backup or an export",
    },
    {
        icon: "emoticon-happy-outline",
        color: colors.moon,
        title: "From another app",
        detail: listOf(OTHER_APPS),
    },
    {
        icon: "table",
        color: colors.sky,
        title: "From a spreadsheet",
        detail: "Any CSV with dates and moods, in any language",
    },
] as const;

export function ChooseFileStep({ work, onPick }: Props) {
    return (
        <ImportPage
            work={work}
            action={
                <Button
                    label="Choose a file"
                    icon="folder-open-outline"
                    onPress={onPick}
                />
            }
        >
            <EmptyState
                art={
                    <FrogOnPad
                        pose="good"
                        icon="tray-arrow-down"
                        color={colors.sky}
                    />
                }
                title="Bring your history along"
                message="It's read on this phone, and you'll see what it holds before anything is added."
            />
            <RowGroup>
                {SOURCES.map(source => (
                    <RowContent key={source.title} {...source} />
                ))}
            </RowGroup>
        </ImportPage>
    );
}
