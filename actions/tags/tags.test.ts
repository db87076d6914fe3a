import { listTags } from "@/database/repositories/activityTags";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { mostUsedFirst } from "@/domain/tags/tagChoice";
import { testContext } from "@/test/builders/context";
import { addTag, renameTag, setTagArchived } from "./tags";

test("a name that is already there, in any case, gives that tag back from the archive", async () => {
    const context = await testContext("2027-01-21T21:04");
    const id = await addTag(context, "  Cold   swim ");
    await setTagArchived(context, { id, archived: true });
    expect(await addTag(context, "COLD SWIM")).toBe(id);
    expect(await addTag(context, "Work")).toBe(BUILT_IN_TAGS.work.id);
    expect((await listTags(context.db)).slice(7)).toMatchObject([
        { name: "Cold swim", archived: false, since: "2027-01-21" },
    ]);
});

test.each([
    ["  ", "Give the tag a name"],
    ["a".repeat(25), "up to 24"],
    ["WORK", "already have"],
])("a tag cannot be renamed to '%s'", async (typed, reason) => {
    const context = await testContext();
    const id = await addTag(context, "Choir");
    await expect(renameTag(context, { id, typed })).rejects.toThrow(reason);
    expect((await listTags(context.db)).at(-1).name).toBe("Choir");
});

test("the most used tags come first, and ties keep their order", () => {
    const tags = ["a", "b", "c", "d"].map(id => ({ id }));
    expect(mostUsedFirst(tags, ["d", "c", "d"]).map(tag => tag.id)).toEqual([
        "d",
        "c",
        "a",
        "b",
    ]);
});
