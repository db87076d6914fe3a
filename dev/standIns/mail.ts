import { type Mail, type MailDraft, mailtoUrl } from "@/services/mail/mail";
import { devSetting } from "./devSetting";
import { standInLinks } from "./phone";

const lastMail = devSetting<MailDraft | null>("lastMail", null);

/** Only notes the draft. Like any link, it fails when the panel says there is no app. */
export const standInMail: Mail = {
    async compose(draft) {
        const isOpen = await standInLinks.open(mailtoUrl(draft));
        if (isOpen) lastMail.set(draft);
        return isOpen;
    },
};
