import { useState } from "react";
import type { EntryFormOptions } from "@/hooks/journal/useEntryForm";
import { EntryEditor } from "./editor/EntryEditor";
import { EntryPage } from "./page/EntryPage";

/** A saved entry opens as a page to read. Anything unsaved opens in the editor. */
export function OpenedEntry(props: EntryFormOptions) {
    const { saved, unsaved } = props;
    // Holding the entry keeps its page up between deleting it and closing.
    const [beingRead, setBeingRead] = useState(unsaved ? null : saved);
    return beingRead ? (
        <EntryPage
            entry={saved ?? beingRead}
            onEdit={() => setBeingRead(null)}
        />
    ) : (
        <EntryEditor {...props} />
    );
}
