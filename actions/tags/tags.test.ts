import { listTags } from "@/database/repositories/activityTags";
import {
    deleteTagGroup,
    listTagGroups,
} from "@/database/repositories/tagGroups";
import { BUILT_IN_TAGS, tagLabel } from "@/domain/entities/activityTag";
import { testContext } from "@/test/builders/context";
import { nameGroup, orderGroups, setGroupTags } from "./tagGroups";
import { addTag, changeTags, orderTags, renameTag } from "./tags";

test("a name that is already there, in any case, gives that tag back from the archive", async () => {
    const context = await testContext("2027-01-21T21:04");
    const id = await addTag(context, "  Cold   swim ");
    await changeTags(context, { ids: [id], archived: true });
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

const { exercise, work, family } = BUILT_IN_TAGS;

test("a tag is shown as it was typed, a renamed built-in one too", async () => {
    const context = await testContext();
    await addTag(context, "ılık duş");
    await renameTag(context, { id: exercise.id, typed: "gym" });
    const labels = (await listTags(context.db)).map(tagLabel);
    expect([labels[0], labels[1], labels[7]]).toEqual([
        "gym",
        "Sleep",
        "ılık duş",
    ]);
});

test("ordering some tags leaves the others in place, and a new tag comes last", async () => {
    const context = await testContext();
    await orderTags(context, [family.id, exercise.id, work.id]);
    await addTag(context, "choir");
    expect((await listTags(context.db)).map(tag => tag.name).join()).toBe(
        "family,sleep,exercise,social,work,outdoors,screen time,choir"
    );
});

test("a group is named, filled, ordered and deleted without losing a tag", async () => {
    const context = await testContext();
    const { db, clock } = context;
    const days = await nameGroup(context, { typed: "Days" });
    const groupId = await nameGroup(context, { typed: "Folk" });
    await expect(nameGroup(context, { typed: "FOLK" })).rejects.toThrow(
        "already have"
    );
    await orderGroups(context, [groupId, days]);
    await nameGroup(context, { id: groupId, typed: "People" });
    expect(await listTagGroups(db)).toMatchObject([
        { name: "People" },
        { name: "Days" },
    ]);

    const grouped = async () =>
        (await listTags(db)).filter(tag => tag.groupId).map(tag => tag.name);
    await setGroupTags(context, { groupId, tagIds: [exercise.id, work.id] });
    await setGroupTags(context, { groupId, tagIds: [work.id, family.id] });
    expect(await grouped()).toEqual(["work", "family"]);

    await deleteTagGroup(db, groupId, clock.now());
    expect(await grouped()).toEqual([]);
    expect(await listTags(db)).toHaveLength(7);
});
