import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import type { SampleName } from "@/dev/sample/sample";
import type { Preset } from "@/dev/standIns/prefill";
import { separateTaps } from "./separateTaps";

export type OpenOptions = Partial<Preset> & {
    sample?: SampleName;
    /** The phone's local time at launch. The clock runs on from there. */
    time?: string;
    /** A true first launch, with onboarding still to do. */
    fresh?: boolean;
    /** Stand-ins' answers, by the name of their `devSetting`. */
    standIns?: Record<string, unknown>;
};

type Name = string | RegExp;

/** Uses the app as a person would, and plays the phone around it. */
export class AppDriver {
    private prefix = "";

    constructor(readonly page: Page) {}

    async open({
        sample,
        time = "2027-01-21T21:04",
        fresh,
        settings,
        rows = {},
        standIns,
    }: OpenOptions = {}) {
        this.prefix = `moonpond:${sample ?? "own"}:`;
        const preset = fresh
            ? null
            : { settings: { disclaimerAccepted: true, ...settings }, rows };
        await this.page.addInitScript(
            ({ prefix, time, values }) => {
                if (
                    !location.host ||
                    localStorage.getItem(`${prefix}clockOffset`)
                )
                    return;
                const clockOffset = new Date(time).getTime() - Date.now();
                for (const [name, value] of Object.entries({
                    clockOffset,
                    ...values,
                })) {
                    localStorage.setItem(prefix + name, JSON.stringify(value));
                }
            },
            { prefix: this.prefix, time, values: { preset, ...standIns } }
        );
        await separateTaps(this.page);
        await this.page.goto(sample ? `/?sample=${sample}` : "/");
        await this.page
            .getByRole("heading")
            .first()
            .waitFor({ timeout: 90_000 });
    }

    /** Waits until the database has answered all that it was asked, and has then rested this long. */
    async finishStatements(restMs = 0) {
        await this.page.waitForFunction(
            rest =>
                globalThis.statementsUnderWay === 0 &&
                performance.now() - (globalThis.lastAnsweredAt ?? 0) >= rest,
            restMs
        );
    }

    /** Kills the app once its writes have finished, and launches it again. */
    async reopen() {
        await this.finishStatements();
        await this.page.reload();
    }

    role(role: Parameters<Page["getByRole"]>[0], name: Name) {
        return this.page.getByRole(role, { name, exact: true });
    }

    button(name: Name) {
        return this.role("button", name);
    }

    heading(name: Name) {
        return this.role("heading", name);
    }

    field(name: Name) {
        return this.role("textbox", name);
    }

    /** Visible text. Text on a tab that is not in front counts as visible too. */
    text(text: Name) {
        return this.page.getByText(text).filter({ visible: true });
    }

    tap(name: Name) {
        return this.button(name).click();
    }

    /** Taps a radio button, checkbox or switch. */
    choose(name: Name) {
        return this.role("radio", name)
            .or(this.role("checkbox", name))
            .or(this.role("switch", name))
            .click();
    }

    /** Home has two such buttons. This taps the one in its header. */
    openCrisisHelp() {
        return this.button("Crisis help").first().click();
    }

    goTo(tab: string) {
        return this.role("tab", tab).click();
    }

    /**
     * Sets a stand-in's answer, as the dev panel does. A database fault starts only
     * once the database is at rest. Otherwise it could fall between a background
     * write, such as a visitor's arrival, and the reads that follow it.
     */
    set(name: string, value: unknown) {
        const restMs = name === "databaseFault" && value !== "none" ? 100 : 0;
        return this.page.evaluate(
            async ({ key, value, restMs }) => {
                while (
                    restMs &&
                    (globalThis.statementsUnderWay > 0 ||
                        performance.now() - globalThis.lastAnsweredAt < restMs)
                )
                    await new Promise(resolve => setTimeout(resolve, 20));
                localStorage.setItem(key, JSON.stringify(value));
                dispatchEvent(new StorageEvent("storage", { key }));
            },
            { key: this.prefix + name, value, restMs }
        );
    }

    get(name: string) {
        return this.page.evaluate(
            key => JSON.parse(localStorage.getItem(key) ?? "null"),
            this.prefix + name
        );
    }

    /** Moves the clock without telling the app. */
    async setTime(time: string) {
        await this.set(
            "clockOffset",
            await this.page.evaluate(
                local => new Date(local).getTime() - Date.now(),
                time
            )
        );
    }

    setVisibility(state: "hidden" | "visible") {
        return this.page.evaluate(value => {
            Object.defineProperty(document, "visibilityState", {
                value,
                configurable: true,
            });
            document.dispatchEvent(new Event("visibilitychange"));
        }, state);
    }

    /** Sends the app to the background and brings it back at this local time. */
    async returnAt(time: string) {
        await this.setVisibility("hidden");
        await this.setTime(time);
        await this.setVisibility("visible");
    }

    async expectAccessible() {
        const { violations } = await new AxeBuilder({ page: this.page })
            .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
            .setLegacyMode()
            .analyze();
        expect(
            violations.flatMap(({ id, nodes }) =>
                nodes.map(node => `${id}: ${node.html}`)
            )
        ).toEqual([]);
    }
}
