import { expect } from "@playwright/test";
import type { AppDriver } from "./AppDriver";

export const AGREE = "I'm 18 or over, and agree";

/** Rows for an install whose user has already agreed. */
export const CONSENTED = {
    appState: [
        { key: "aiConsent", value: { agreedAt: "2027-01-01T00:00:00.000Z" } },
    ],
};

/** The same, for one who has agreed to cards too. */
export const CONSENTED_TO_CARDS = {
    appState: CONSENTED.appState.map(({ key, value }) => ({
        key,
        value: { ...value, coversCards: true },
    })),
};

/** The card in the message box, or else the latest that was sent. */
export const lastCard = (app: AppDriver) => app.page.getByTestId("card").last();

export const wholeReplies = (app: AppDriver) =>
    app.button("Copy or report this AI reply");

export async function openChat(
    app: AppDriver,
    name: string | RegExp = "New conversation"
) {
    await app.goTo("Coach");
    await app.tap(name);
    await expect(app.button("Crisis help")).toBeVisible();
}

export async function say(app: AppDriver, text: string) {
    await app.field("Message").fill(text);
    await app.tap("Send");
}

/** How many of the chat's rows change between a reply's first words and its last. */
export function countRowsRedrawn(
    { page }: AppDriver,
    first: string,
    last: string
): Promise<number> {
    return page.evaluate(
        words =>
            new Promise<number>(resolve => {
                const rows = new Set<Element>();
                let hasBegun = false;
                new MutationObserver((changes, observer) => {
                    for (const { target } of hasBegun ? changes : []) {
                        const row = target.parentElement?.closest(
                            "[data-testid=chat-row]"
                        );
                        if (row) rows.add(row);
                    }
                    const shown = document.body.textContent ?? "";
                    hasBegun ||= shown.includes(words.first);
                    if (!shown.includes(words.last)) return;
                    observer.disconnect();
                    resolve(rows.size);
                }).observe(document.body, {
                    subtree: true,
                    childList: true,
                    characterData: true,
                    attributes: true,
                });
            }),
        { first, last }
    );
}
