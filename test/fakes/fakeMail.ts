import type { Mail, MailDraft } from "../../services/mail/mail";

export function fakeMail(hasMailApp = true): Mail & { drafts: MailDraft[] } {
    const drafts: MailDraft[] = [];
    return {
        drafts,
        async compose(draft) {
            if (hasMailApp) drafts.push(draft);
            return hasMailApp;
        },
    };
}
