import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { deviceLinks } from "@/services/links/links";
import { type Mail, type MailDraft, mailtoUrl } from "./mail";

async function openComposer({ to, subject, body }: MailDraft) {
    if (!(await isAvailableAsync())) return false;
    await composeAsync({ recipients: [to], subject, body });
    return true;
}

async function openDraft(draft: MailDraft) {
    // On iOS the composer needs an account in Apple Mail; other apps take a link.
    const isOpen = await openComposer(draft).catch(() => false);
    return isOpen || deviceLinks.open(mailtoUrl(draft));
}

export const deviceMail: Mail = {
    compose: draft => openDraft(draft).catch(() => false),
};
