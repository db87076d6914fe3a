import { aTag } from "@/test/builders/tag";
import { longUnusedTags } from "./tagUse";

const TAGS = [
    aTag("recent"),
    aTag("five months"),
    aTag("seven months"),
    aTag("never"),
    aTag("new", { since: "2026-12-01" }),
    aTag("pinned", { pinned: true }),
    aTag("archived", { archived: true }),
];
const USES = new Map([
    ["recent", { days: 1, lastDay: "2027-01-20" }],
    ["five months", { days: 1, lastDay: "2026-08-20" }],
    ["seven months", { days: 90, lastDay: "2026-06-20" }],
]);

test.each(["2027-01-21", "2030-01-01"])(
    "on %s, the long unused tags are those passed over for six months of check-ins",
    today => {
        expect(longUnusedTags(TAGS, USES, today).map(tag => tag.name)).toEqual([
            "seven months",
            "never",
        ]);
    }
);
