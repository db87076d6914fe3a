export const WHAT_STAYS = [
    {
        icon: "cellphone-lock",
        title: "Everything you record",
        detail: "Check-ins, entries, conversations and CBT answers are kept on this phone, encrypted. To be sure they reach a new phone, make a backup and keep your recovery code.",
    },
    {
        icon: "cellphone-key",
        title: "Your phone's own backups",
        detail: "An iPhone's backups include your journal, still encrypted. An encrypted backup on a computer holds its key too, so anyone with that backup's password can read it. Android copies it only in a transfer to a new phone.",
    },
    {
        icon: "heart-pulse",
        title: "Health data",
        detail: "If you link it, steps, sleep and resting heart rate are read to look for patterns. They never go to us or to the AI.",
    },
    {
        icon: "lifebuoy",
        title: "Asking for help",
        detail: "The check for words that suggest a crisis runs on this phone. Nobody is told when it finds any, or when you open Crisis help. Only the time you opened it is noted here, so that the app stays quiet for a few hours. It is never exported.",
    },
] as const;

export const whatLeaves = (modelProvider: string) =>
    [
        {
            icon: "incognito",
            title: "An anonymous sign-in",
            detail: "At launch Moonpond signs in to Google's Firebase with a random number, and no name or email. That lets our server count coach use. The daily counts expire after three days.",
        },
        {
            icon: "creation",
            title: "Text for the AI, if you agree",
            detail: `The coach gets your conversation, its notes, 7 days of average moods and any card that you add to a message, exactly as you see it. An insight gets one entry. Our server passes this to ${modelProvider} and saves none of it. They may keep it for a time.`,
        },
        {
            icon: "receipt-text-outline",
            title: "A receipt, if you buy Pro",
            detail: "Our server checks it with your app store. We never see your card.",
        },
        {
            icon: "export-variant",
            title: "What you send yourself",
            detail: "Exports, backups and mail go only where you choose.",
        },
    ] as const;
