import Stones from "@/assets/covers/safety-plan.svg";
import { Notice } from "@/components/common/card/Notice";
import { Text } from "@/components/common/text/Text";
import { CoverDrawing } from "@/components/tabs/tools/CoverDrawing";

/** Says what a safety plan is, to someone who has none. */
export function PlanIntro() {
    return (
        <>
            <CoverDrawing drawing={Stones} rounded />
            <Text variant="headline" role="heading">
                A safety plan, in your own words
            </Text>
            <Text>
                When things are at their worst, it is hard to think what to do.
                Write it down on a calmer day, and it will be waiting under
                Crisis help.
            </Text>
            <Text soft>
                There are six short questions, and you can skip any. You could
                answer them with someone you trust, or with a professional.
            </Text>
            <Notice
                icon="lock-outline"
                message="The coach never sees your plan, and it is never in a summary. Nobody is contacted unless you tap."
            />
        </>
    );
}
