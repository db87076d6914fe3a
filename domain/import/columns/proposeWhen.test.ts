import { openFile } from "@/test/builders/importing";

test.each([
    ["note", "2024-03-14 saw a heron", "2024-03-15 rain all day"],
    ["leftOut", "Thursday 14 March 2024", "Friday 15 March 2024"],
])(
    "a column that repeats the date is proposed as %s: %s",
    async (role, first, second) => {
        const { columns } = await openFile(
            `date,mood,Log\n2024-03-14,4,${first}\n2024-03-15,2,${second}`
        );
        expect(columns[2].role).toBe(role);
    }
);
