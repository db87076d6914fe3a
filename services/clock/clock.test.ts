// Node's own zone never changes here, just as Hermes keeps its own after a flight.
import { getCalendars } from "expo-localization";
import fc from "fast-check";
import { blankNight, withClockChange } from "@/domain/cbt/sleep/night";
import { blankCheckIn } from "@/domain/checkIn/checkInForm";
import { withPart } from "@/domain/dates/dateParts";
import { formatDate } from "@/domain/dates/format";
import { addMonths, momentOf, toInstant } from "@/domain/dates/localDate";
import { midnightsAround } from "@/domain/health/healthDays";
import { planReminders } from "@/domain/reminder/reminder";
import { systemClock } from "./clock";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers({ now: new Date("2027-01-21T23:30:45Z") });

function landIn(timeZone) {
    getCalendars.mockReturnValue([
        {
            calendar: "gregory",
            timeZone,
            uses24hourClock: true,
            firstWeekday: 2,
        },
    ]);
    return systemClock.now();
}

const ENGINE_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const ZONES = [
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "America/Santiago",
    "Europe/London",
];

beforeEach(() => void landIn(ENGINE_ZONE));
afterEach(() => jest.restoreAllMocks());

test.each([
    ["Asia/Tokyo", "2027-01-22", "08:30"],
    ["Europe/Berlin", "2027-01-22", "00:30"],
    ["Asia/Kathmandu", "2027-01-22", "05:15"],
    ["Pacific/Pago_Pago", "2027-01-21", "12:30"],
])(
    "after a flight to %s, a check-in is for %s at %s",
    (zone, localDate, localTime) => {
        expect(blankCheckIn(landIn(zone))).toMatchObject({
            localDate,
            localTime,
        });
    }
);

test("a check-in silences the reminder of the new zone's day", () => {
    const plan = planReminders(
        { isOn: true, times: ["20:00"], onlyWithoutCheckIn: true },
        { now: landIn("Asia/Tokyo"), hasCheckedIn: true }
    );
    expect(plan.find(each => each.postponed)).toMatchObject({
        weekday: 5,
        postponed: { to: new Date("2027-01-29T11:00Z") },
    });
});

test("a day starts and ends at the new zone's midnights", () => {
    landIn("America/New_York");
    expect(midnightsAround({ from: "2027-03-14", to: "2027-03-14" })).toEqual({
        start: new Date("2027-03-14T05:00Z"),
        end: new Date("2027-03-15T04:00Z"),
    });
});

test("the sleep diary notes the new zone's clock change", () => {
    landIn("Australia/Lord_Howe");
    const night = {
        ...blankNight("2027-10-03"),
        intoBed: "23:00",
        outOfBed: "07:00",
    };
    expect(withClockChange(night).minutesClocksGained).toBe(30);
});

test("a skipped time falls after the change, and a repeated one before it", () => {
    landIn("Europe/Berlin");
    expect(toInstant("2027-03-28", "02:30")).toEqual(
        new Date("2027-03-28T01:30Z")
    );
    expect(toInstant("2027-03-28", "03:00")).toEqual(
        new Date("2027-03-28T01:00Z")
    );
    expect(toInstant("2027-10-31", "02:30")).toEqual(
        new Date("2027-10-31T00:30Z")
    );
});

test.each(ZONES)(
    "in %s, any instant reads as the phone's clock shows it, and back",
    timeZone => {
        landIn(timeZone);
        const phone = new Intl.DateTimeFormat("sv-SE", {
            timeZone,
            dateStyle: "short",
            timeStyle: "short",
        });
        const instants = fc.date({
            min: new Date("2010-01-01"),
            max: new Date("2035-01-01"),
            noInvalidDate: true,
        });
        fc.assert(
            fc.property(instants, instant => {
                const { localDate, localTime } = momentOf(instant);
                const shown = phone.format(instant);
                expect(`${localDate} ${localTime}`).toBe(shown);
                expect(phone.format(toInstant(localDate, localTime))).toBe(
                    shown
                );
            }),
            { seed: 1 }
        );
    }
);

test.each(ZONES)("in %s, a stored day stays the same day", zone => {
    landIn(zone);
    expect(withPart("2027-01-31", "month", 1)).toBe("2027-02-28");
    expect(addMonths("2027-01-01", 1)).toBe("2027-02-01");
    expect(formatDate("2027-01-21", "long")).toBe("Thursday 21 January");
});

test("an iPhone that puts every time in 24 hours is read the same", () => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, "DateTimeFormat").mockImplementation(
        (locale, options) =>
            new DateTimeFormat(locale, { ...options, hourCycle: "h23" })
    );
    expect(momentOf(landIn("America/Chicago")).localTime).toBe("17:30");
    expect(momentOf(landIn("Pacific/Pago_Pago")).localTime).toBe("12:30");
});

test("a zone whose name Intl refuses is read as the system's own", () => {
    const expected = momentOf(systemClock.now());
    landIn("Asia/Tokyo");
    expect(momentOf(landIn("GMT+05:30"))).toEqual(expected);
});
