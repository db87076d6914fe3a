import { listProgrammes } from "@/domain/cbt/content/catalogue";
import { expect, test } from "./support/test";

/** The choices that lead down each branch. A session is walked once for each set. */
const ROUTES = {
    "worry-tree": [{ canAct: "now" }, { canAct: "later" }],
    "one-rung": [{}, { ladderCheck: "trauma" }],
    "how-sleep-works": [{ sleepConditions: "epilepsy" }],
    "bed-means-sleep": [{ sleepConditions: "epilepsy" }, {}],
    "sleep-window": [{ sleepConditions: "pregnancy" }, {}],
    "wind-down": [{ sleepWarningSigns: "dozed-off" }, {}],
    "night-thoughts": [{ sleepWarningSigns: "high-energy" }, {}],
};

const slide = (app, label) =>
    app.page
        .getByRole("slider", { name: `${label}, from` })
        .press("ArrowRight");

/** Answers a question, and returns the words that the recap should give back. */
async function answer(app, question, route) {
    const { id, kind, label, options } = question;
    const words = `My own words on ${id}.`;
    const option = ({ label }) =>
        app.page
            .getByRole(
                kind === "quiz" || question.max === 1 ? "radio" : "checkbox",
                { name: label }
            )
            .first();

    switch (kind) {
        case "text":
            await app.field(label).fill(words);
            return words;
        case "rating":
            return slide(app, label);
        case "time":
            await app.tap(new RegExp(`^${label}`));
            await app.tap("Done");
            return label;
        case "choice": {
            const wanted =
                options.find(each => each.id === (route[id] ?? "none")) ??
                options.find(each => !each.needsWindow);
            await option(wanted).check();
            return wanted.label;
        }
        case "quiz":
            await option(
                options.find(each => each.id === question.fits.at(-1))
            ).click();
            await expect(app.text(/^Yes, /)).toBeVisible();
            return expect(app.text(question.explanation)).toBeVisible();
        case "sleepWindow":
            return expect(app.text("needs 7 more nights")).toBeVisible();
        default:
            await app.field(`${label} 1`).fill(words);
            if (kind === "list") return words;
            if (kind === "ladder") await slide(app, `Rate ${label} 1`);
            else await app.choose(question.groups[0].label);
            return `${words} (${kind === "ladder" ? 5 : question.groups[0].label})`;
    }
}

async function walk(app, session, route) {
    const title = app.page.getByRole("heading").nth(1);
    const seen = [];
    const given = [];
    for (let number = 1; ; number++) {
        await app.text(new RegExp(`^${number} of \\d+$`)).waitFor();
        const shown = await title.innerText();
        const step = session.steps.find(
            each => (each.offer ?? each).title === shown
        );
        if (!step) break;
        seen.push(step.id);
        if (step.drawing)
            await expect(
                app.role("img", step.drawing.description)
            ).toBeVisible();
        for (const question of step.questions)
            given.push(await answer(app, question, route));
        await app.button(step.next ?? "Next").press("Enter");
    }
    const recap = await app.page.locator("body").innerText();
    for (const words of [session.takeaway, ...given.filter(Boolean)])
        expect(recap).toContain(words);
    await app.tap("Finish");
    await app.tap("Done");
    return seen;
}

for (const programme of listProgrammes()) {
    test(`every step of ${programme.title} can be answered, and is recapped`, async ({
        app,
    }) => {
        test.slow();
        await app.open({ standIns: { subscription: "pro" } });
        await app.goTo("Tools");
        await app.tap(new RegExp(`^${programme.title}, `));

        for (const [index, session] of programme.sessions.entries()) {
            const [route, otherRoute] = ROUTES[session.id] ?? [{}];
            const row = new RegExp(`^Session ${index + 1}, `);
            await app.tap(row);
            const seen = await walk(app, session, route);
            if (otherRoute) {
                await expect(app.button(row)).toContainText("Done");
                await app.tap(row);
                await app.tap("Do it again");
                seen.push(...(await walk(app, session, otherRoute)));
                await app.tap("Back");
            }
            expect(new Set(seen)).toEqual(
                new Set(session.steps.map(step => step.id))
            );
        }
        await expect(app.text("6 of 6 sessions")).toBeVisible();
    });
}
