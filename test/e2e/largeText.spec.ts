import { expect, test } from "./support/test";

test.use({ viewport: { width: 320, height: 568 } });

/** Runs in the page: the words that are cut short or run off either side. */
function findCutLabels() {
    return Array.from(document.querySelectorAll("[dir=auto]"))
        .filter(label => {
            const { left, right } = label.getBoundingClientRect();
            return (
                left < 0 ||
                right > innerWidth ||
                label.scrollWidth > label.clientWidth + 1
            );
        })
        .map(label => label.textContent)
        .filter(words => /\w/.test(words));
}

test("at 200% text on the smallest phone, no label is cut and the crisis call can be tapped", async ({
    app,
    page,
}) => {
    async function expectWholeThenTap(button) {
        await app.button(button).waitFor();
        await expect.poll(() => page.evaluate(findCutLabels)).toEqual([]);
        await app.tap(button);
    }
    await app.open({ standIns: { textScale: 2 } });
    await expectWholeThenTap("Awful");
    await app.choose("Screen time");
    await app.field("Note").fill("One more line\n".repeat(30));
    await expect(app.button("Save check-in")).toBeInViewport({ ratio: 1 });
    await expectWholeThenTap("Save check-in");
    await expectWholeThenTap("Get help now");
    await expectWholeThenTap(/^Call 911/);
    await expect.poll(() => app.get("lastLink")).toBe("tel:911");
});

test("at 200% text the whole recovery code shows before it can be called safe", async ({
    app,
}) => {
    await app.open({ standIns: { textScale: 2 } });
    await app.tap("Settings");
    await app.tap(/^Back up/);
    await app.tap("Back up now");
    await expect(app.role("group", /^Recovery code/)).toBeInViewport({
        ratio: 1,
    });
});
