export type MailDraft = { to: string; subject: string; body: string };

export interface Mail {
    /**
     * Opens a draft for the user to read and send. False if no mail app took
     * it. Phones do not say whether it was then sent. Never rejects.
     */
    compose(draft: MailDraft): Promise<boolean>;
}

export function mailtoUrl({ to, subject, body }: MailDraft): string {
    // Unlike encodeURIComponent, this does not throw on half an emoji.
    const query = new URLSearchParams({
        subject,
        body: body.replace(/\r?\n/g, "\r\n"),
    });
    return `mailto:${to}?${query.toString().replace(/\+/g, "%20")}`;
}
