import { useState } from "react";
import { SearchField } from "@/components/common/field/SearchField";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "@/components/common/states/Loaded";
import { TagManager } from "@/components/settings/tags/TagManager";
import { useTagsWithUses } from "@/hooks/tags/useTags";

export function TagsScreen() {
    const [search, setSearch] = useState("");
    return (
        <Screen fixed header={<PageHeader title="Your tags" />}>
            <SearchField
                label="Search tags"
                value={search}
                onChangeText={setSearch}
            />
            <Loaded query={useTagsWithUses()}>
                {records => <TagManager search={search.trim()} {...records} />}
            </Loaded>
        </Screen>
    );
}
