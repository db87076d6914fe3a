import { draftValue } from "@/database/repositories/storedValue";
import type { SupportRequest } from "@/domain/pro/supportRequest";
import type { Services } from "@/services/services";

export const supportDraft = draftValue("support");

/**
 * Opens a mail draft, and says whether a mail app took it. It is handed no
 * database, so no record can end up in the mail.
 */
export function writeToSupport(
    { mail, publisher }: Pick<Services, "mail" | "publisher">,
    { topic, message, versions }: SupportRequest & { versions: string }
): Promise<boolean> {
    return mail.compose({
        to: publisher.supportEmail,
        subject: `Moonpond Pro support: ${topic}`,
        body: `${message}\n\n${versions}`,
    });
}
