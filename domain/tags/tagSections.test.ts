import { aTag } from "@/test/builders/tag";
import { formSections } from "./tagSections";

const groups = [
    { id: "people", name: "People" },
    { id: "empty", name: "Empty" },
];
const MANY = Array.from({ length: 120 }, (_, index) => aTag(`${index}`));

const outline = (tags, recentUses = [], kept = []) =>
    formSections({ tags, groups, recentUses, goalTagIds: [] }, kept).map(
        ({ title, tags }) => `${title}: ${tags.map(tag => tag.name).join(" ")}`
    );

test("a few tags are each shown once, and an archived one only if it is chosen", () => {
    const tags = [
        aTag("Mum", { groupId: "people", pinned: true }),
        aTag("Dad", { groupId: "people" }),
        aTag("Gran", { groupId: "people", archived: true }),
        aTag("Tea", { groupId: "a group that is gone" }),
    ];
    expect(outline(tags)).toEqual([
        "Pinned: Mum",
        "People: Dad",
        "Other tags: Tea",
    ]);
    expect(outline(tags, [], ["Gran"])).toContain("People: Dad Gran");
});

test("120 loose tags give one list: the twelve most used and the chosen, in the user's order", () => {
    expect(outline(MANY, ["90", "90", "50"], ["77"])).toEqual([
        "Other tags: 0 1 2 3 4 5 6 7 8 9 50 77 90",
    ]);
});

test("120 arranged tags keep the most used above the groups", () => {
    const tags = [
        aTag("Mum", { pinned: true }),
        aTag("Dad", { groupId: "people" }),
        ...MANY,
    ];
    expect(outline(tags, ["90", "Dad", "Mum"], ["90", "77"])).toEqual([
        "Pinned: Mum",
        "Most used: Dad 90",
        "People: Dad",
        "Other tags: 77",
    ]);
});
