import { useState } from "react";
import { SearchField } from "../../../components/common/field/SearchField";
import { PageHeader } from "../../../components/common/header/PageHeader";
import { RowGroup } from "../../../components/common/rows/RowGroup";
import { Screen } from "../../../components/common/screen/Screen";
import { EmptyState } from "../../../components/common/states/EmptyState";
import { Loaded } from "../../../components/common/states/Loaded";
import { Text } from "../../../components/common/text/Text";
import { TagRow } from "../../../components/tabs/home/tags/TagRow";
import { tagsMatching } from "../../../domain/checkIn/tagChoice";
import { useTags } from "../../../hooks/records/useTags";

export function TagsScreen() {
    const [search, setSearch] = useState("");
    return (
        <Screen header={<PageHeader title="Your tags" />}>
            <Text variant="small" soft>
                Make new tags as you check in. An archived tag leaves the form,
                and stays on the days that have it.
            </Text>
            <SearchField
                label="Search tags"
                value={search}
                onChangeText={setSearch}
            />
            <Loaded query={useTags()}>
                {tags => {
                    const found = tagsMatching(tags, search);
                    if (found.length === 0)
                        return (
                            <EmptyState
                                title="No tag has that name"
                                action={{
                                    label: "Show all tags",
                                    onPress: () => setSearch(""),
                                }}
                            />
                        );
                    return (
                        <RowGroup>
                            {found.map(tag => (
                                <TagRow key={tag.id} tag={tag} />
                            ))}
                        </RowGroup>
                    );
                }}
            </Loaded>
        </Screen>
    );
}
