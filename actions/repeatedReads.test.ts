import { countEach } from "@/domain/lists/countEach";
import { lastDays } from "@/domain/dates/localDate";
import { watchedContext } from "@/test/builders/statements";
import { readProgramme } from "./cbt/readProgramme";
import { listRecentTopics } from "./coach/listRecentTopics";
import { readExperiments } from "./experiments/readExperiments";
import { readGoalList } from "./goals/readGoals";
import { readHome } from "./home/readHome";
import { lookForPatterns } from "./patterns/lookForPatterns";
import { listWeeks } from "./reports/listWeeks";
import { readWeek } from "./reports/readWeek";
import { readOffer } from "./summary/readOffer";

const today = "2027-01-21";
const locale = { uses24Hours: () => true };

let phone;
beforeAll(async () => {
    phone = { ...(await watchedContext("season")), locale };
});

test.each([
    ["Home", () => readHome(phone.db, today)],
    ["cards", () => listRecentTopics(phone, { withReport: true })],
    ["experiments", () => readExperiments(phone.db, today)],
    ["goals", () => readGoalList(phone.db, 7, today)],
    ["patterns", () => lookForPatterns(phone)],
    ["a programme", () => readProgramme(phone.db, "insomnia", today)],
    ["a report", () => readWeek(phone, "2027-01-11")],
    ["the reports", () => listWeeks(phone, { limit: 15, offset: 0 })],
    [
        "a summary",
        () => readOffer(phone.db, { range: lastDays(28, today), today }),
    ],
])("reading %s asks SQLite nothing twice", async (_, read) => {
    const sent = await phone.statementsOf(read);
    const times = countEach(sent.map(each => JSON.stringify(each)));

    expect(sent.length).toBeGreaterThan(0);
    expect([...times].filter(([, count]) => count > 1)).toEqual([]);
});
