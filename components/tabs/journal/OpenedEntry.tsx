import { useState } from "react";
import { entryText } from "@/domain/journal/entryText";
import type { EntryFormOptions } from "@/hooks/journal/useEntryForm";
import { EntryEditor } from "./editor/EntryEditor";
import { EntryPage } from "./page/EntryPage";

type Props = EntryFormOptions & { isOverPage: boolean };

/** A saved entry opens as a page to read. Anything unsaved opens in the editor. */
export function OpenedEntry(props: Props) {
    const { saved, unsaved, isOverPage } = props;
    // Holding the entry keeps its page up between deleting it and closing.
    const [opened] = useState(unsaved || isOverPage ? null : saved);
    if (!opened) return <EntryEditor {...props} />;

    const entry = saved ?? opened;
    // New words get a new page. The editor has offered help for them already, so
    // they must not count as written here.
    return <EntryPage key={entryText(entry)} entry={entry} />;
}
