import { accessOf } from "./access";
import { rememberEntitlement } from "./entitlement";
import { FEATURES } from "./feature";

const iso = time => new Date(time).toISOString();
const EXPIRY = iso("2027-01-10T12:00");
const NOT_ENTITLED = { isPro: false, expiresAt: null };
const ACTIVE = { isPro: true, expiresAt: EXPIRY };
const ACTIVE_ON_PLAY = { isPro: true, expiresAt: null };

/** The cache after the store gave these answers at these times. */
const heard = (...answers) =>
    answers.reduce(
        (cached, [time, answer]) =>
            rememberEntitlement(cached, answer, new Date(time)),
        null
    );
const at = (cached, time) => accessOf(cached, new Date(time));
const usable = (cached, time) => FEATURES.filter(at(cached, time).can);

describe("someone who never paid", () => {
    it.each([null, heard(["2027-01-01T09:00", NOT_ENTITLED])])(
        "has no Pro feature",
        cached => {
            expect(at(cached, "2027-01-01T09:00").status).toBe("free");
            expect(usable(cached, "2027-01-01T09:00")).toEqual([]);
        }
    );
});

describe("while the store cannot be reached", () => {
    const cached = heard(["2027-01-01T09:00", ACTIVE]);

    it.each([
        ["2027-01-10T11:59", "pro", FEATURES],
        ["2027-01-10T12:00", "grace", FEATURES],
        ["2027-01-13T11:59", "grace", FEATURES],
        ["2027-01-13T12:00", "lapsed", ["export"]],
        ["2027-02-09T23:59", "lapsed", ["export"]],
        ["2027-02-10T00:00", "lapsed", []],
    ])("at %s it is %s", (time, status, features) => {
        expect(at(cached, time).status).toBe(status);
        expect(usable(cached, time)).toEqual(features);
    });

    it("names the day that matters at each stage", () => {
        expect(at(cached, "2027-01-05T09:00")).toMatchObject({
            paidThrough: "2027-01-10",
            exportLastDay: null,
        });
        expect(at(cached, "2027-01-11T09:00").graceEndsOn).toBe("2027-01-13");
        expect(at(cached, "2027-01-20T09:00")).toMatchObject({
            endedOn: "2027-01-10",
            isConfirmed: false,
            exportLastDay: "2027-02-09",
        });
        expect(at(cached, "2027-02-10T09:00").exportLastDay).toBeNull();
    });
});

describe("when the store says no", () => {
    it("gives no grace", () => {
        const cached = heard(
            ["2027-01-01T09:00", ACTIVE],
            ["2027-01-10T12:01", NOT_ENTITLED]
        );
        expect(usable(cached, "2027-01-10T12:01")).toEqual(["export"]);
        expect(at(cached, "2027-01-10T12:01").isConfirmed).toBe(true);
    });

    it("counts export from the expiry, however late the app is opened", () => {
        const cached = heard(
            ["2027-01-01T09:00", ACTIVE],
            ["2027-02-01T09:00", NOT_ENTITLED]
        );
        expect(at(cached, "2027-02-01T09:00").exportLastDay).toBe("2027-02-09");
    });

    it("counts from a renewal that the app never saw", () => {
        const ended = { isPro: false, expiresAt: iso("2027-04-10T12:00") };
        const cached = heard(
            ["2027-01-01T09:00", ACTIVE],
            ["2027-04-12T09:00", ended]
        );
        expect(at(cached, "2027-04-12T09:00").exportLastDay).toBe("2027-05-10");
    });

    it("ends Pro on the day of a refund, and later checks do not move it", () => {
        const refunded = { isPro: false, expiresAt: EXPIRY };
        const cached = heard(
            ["2027-01-01T09:00", ACTIVE],
            ["2027-01-03T09:00", refunded],
            ["2027-01-08T09:00", refunded]
        );
        expect(at(cached, "2027-01-08T09:00").endedOn).toBe("2027-01-03");
    });

    it("is not undone by turning the clock back", () => {
        const cached = heard(
            ["2027-01-01T09:00", ACTIVE],
            ["2027-01-11T09:00", NOT_ENTITLED]
        );
        expect(at(cached, "2027-01-02T09:00").can("insights")).toBe(false);
    });

    it("keeps the days left to export when the clock is briefly wrong", () => {
        const cached = heard(
            ["2027-01-01T09:00", ACTIVE],
            ["2027-01-11T09:00", NOT_ENTITLED],
            ["2020-01-01T09:00", NOT_ENTITLED],
            ["2027-01-12T09:00", NOT_ENTITLED]
        );
        expect(at(cached, "2027-01-12T09:00").exportLastDay).toBe("2027-02-09");
    });
});

describe("when Play gives no expiry", () => {
    it("counts grace from the last time that it said active", () => {
        const cached = heard(["2027-01-01T09:00", ACTIVE_ON_PLAY]);
        expect(at(cached, "2027-01-01T09:30")).toMatchObject({
            status: "pro",
            paidThrough: null,
        });
        expect(at(cached, "2027-01-04T08:59").status).toBe("grace");
        expect(at(cached, "2027-01-04T09:00").status).toBe("lapsed");
    });

    it("keeps the server's expiry while it lies ahead", () => {
        const cached = heard(
            ["2027-01-01T09:00", ACTIVE],
            ["2027-01-02T09:00", ACTIVE_ON_PLAY]
        );
        expect(at(cached, "2027-01-09T09:00").paidThrough).toBe("2027-01-10");
    });

    it("keeps a payer Pro long after the server was last heard", () => {
        const cached = heard(
            ["2027-01-01T09:00", ACTIVE],
            ["2027-03-01T09:00", ACTIVE_ON_PLAY]
        );
        expect(at(cached, "2027-03-01T09:00").status).toBe("pro");
    });
});
