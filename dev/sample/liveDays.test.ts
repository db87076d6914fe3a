import { lookForPatterns } from "@/actions/patterns/lookForPatterns";
import { eachDay, weekOf } from "@/domain/dates/localDate";
import { headlineTitle } from "@/domain/patterns/report/patternWording";
import { nextStepOf } from "@/domain/patterns/report/reasoning";
import { testContext } from "@/test/builders/context";
import { seedSample } from "./seedSample";

test.each(eachDay(weekOf("2027-01-21")))(
    "the sample opened on %s shows what was planted in it, and not the passenger",
    async today => {
        const context = await testContext(`${today}T12:00`);
        await seedSample(context.db, "season", today);
        const { headlines, earlySigns } = await lookForPatterns(context);

        expect(headlines.map(headlineTitle).sort()).toEqual([
            "Brighter after longer sleep",
            "Brighter with exercise",
            "Lower after screen time",
        ]);
        const outdoors = earlySigns.find(
            ({ subject }) => subject.name === "Outdoors"
        );
        expect(nextStepOf(outdoors)).toMatch("May just be exercise.");
    }
);
