import { type Control, useWatch } from "react-hook-form";
import { HelpLink } from "@/components/crisis/HelpLink";
import { entryText } from "@/domain/journal/entryText";
import type { JournalForm } from "@/domain/journal/journalForm";
import { useRiskOf } from "@/hooks/crisis/useRiskOf";

type Props = { control: Control<JournalForm> };

/** Watches the text by itself, so that a keystroke does not redraw the editor. */
export function EntryHelpLink({ control }: Props) {
    const [title, body] = useWatch({ control, name: ["title", "body"] });
    return <HelpLink risk={useRiskOf(entryText({ title, body }))} />;
}
