import { useState } from "react";
import { SearchField } from "@/components/common/field/SearchField";
import { PageHeader } from "@/components/common/header/PageHeader";
import { RowList } from "@/components/common/rows/RowList";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { RenameTagDialog } from "@/components/tabs/home/tags/RenameTagDialog";
import { TagRow } from "@/components/tabs/home/tags/TagRow";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { tagsMatching } from "@/domain/tags/tagChoice";
import { useTags } from "@/hooks/tags/useTags";

export function TagsScreen() {
    const [search, setSearch] = useState("");
    const [toRename, setToRename] = useState<ActivityTag | null>(null);
    return (
        <Screen fixed header={<PageHeader title="Your tags" />}>
            <SearchField
                label="Search tags"
                value={search}
                onChangeText={setSearch}
            />
            <Loaded query={useTags()}>
                {tags => (
                    <RowList
                        search={search}
                        items={tagsMatching(tags, search)}
                        keyOf={tag => tag.id}
                        note="Make new tags as you check in. An archived tag leaves the form, and stays on the days that have it."
                        empty={
                            <EmptyState
                                title="No tag has that name"
                                action={{
                                    label: "Show all tags",
                                    onPress: () => setSearch(""),
                                }}
                            />
                        }
                    >
                        {tag => (
                            <TagRow
                                tag={tag}
                                onRename={() => setToRename(tag)}
                            />
                        )}
                    </RowList>
                )}
            </Loaded>
            {toRename && (
                <RenameTagDialog
                    tag={toRename}
                    onClose={() => setToRename(null)}
                />
            )}
        </Screen>
    );
}
