import type { NavigationProp } from "@react-navigation/native";
import { toolLooks } from "@/components/tabs/tools/toolLooks";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import type { ReplyOffer } from "@/domain/coach/replyOffers";
import type { Routes } from "@/navigation/routes";

type Looks = {
    title: string;
    icon: IconName;
    color: string;
    open: (navigation: Pick<NavigationProp<Routes>, "navigate">) => void;
};

/** How each of a reply's buttons looks, and what it opens. None of it comes from the model. */
export function offerLooks({ button, thought }: ReplyOffer): Looks {
    switch (button) {
        case "untangle":
            return {
                title: "Untangle this thought",
                icon: "head-lightbulb",
                color: colors.lilac,
                open: navigation =>
                    navigation.navigate("Untangle", { thought }),
            };
        case "write":
            return {
                title: "Write it down",
                icon: "pencil-outline",
                color: colors.sky,
                open: navigation =>
                    navigation.navigate("JournalEditor", {
                        type: "reflection",
                    }),
            };
        case "goal":
            return {
                title: "Set a small goal",
                icon: "sprout-outline",
                color: colors.mint,
                open: navigation => navigation.navigate("EditGoal"),
            };
        case "grounding":
            return {
                ...toolLooks(button),
                open: navigation => navigation.navigate("Grounding"),
            };
        default:
            return {
                ...toolLooks(button),
                open: navigation =>
                    navigation.navigate("Breathing", { kind: button }),
            };
    }
}
