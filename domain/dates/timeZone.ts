// Hermes reads the phone's time zone once, and `Date` keeps it until the app
// restarts. `Intl` asks the system, so it takes over once the zone has changed.
// It is not used before that, because it is far slower.

let phoneZone: string | null = null;
let changedZone: Intl.DateTimeFormat | null = null;

const clockFaceIn = (timeZone?: string) =>
    new Intl.DateTimeFormat("en-US", {
        timeZone,
        year: "numeric",
        month: "numeric",
        day: "numeric",
        hour: "numeric",
        minute: "numeric",
    });

/** The clock calls this with the phone's zone each time that it is read. */
export function followTimeZone(zone: string | null) {
    if (zone === null || zone === phoneZone) return;
    if (phoneZone !== null) {
        try {
            changedZone = clockFaceIn(zone);
        } catch {
            // Android can give a name that Intl refuses, such as "GMT+05:30".
            // With no name, Intl uses the system's present zone.
            changedZone = clockFaceIn();
        }
    }
    phoneZone = zone;
}

/** How many minutes the phone's clock is ahead of UTC at this instant. */
export function minutesAheadOfUtc(instant: Date): number {
    // eslint-disable-next-line no-restricted-syntax -- Right until the zone changes.
    if (!changedZone) return -instant.getTimezoneOffset();

    // "1/21/2027, 9:04 PM", or "1/21/2027, 21:04" on an iPhone set to 24 hours.
    const shown = changedZone.format(instant);
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = shown
        .split(/\D+/)
        .map(Number);
    const hourOfDay = /[AP]M/.test(shown)
        ? (hour % 12) + (shown.includes("PM") ? 12 : 0)
        : hour;
    const asIfUtc = Date.UTC(year, month - 1, day, hourOfDay, minute);
    return Math.ceil((asIfUtc - instant.getTime()) / 60_000);
}
