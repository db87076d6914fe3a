import type { IconName } from "@/constants/icons";
import type { PlanPart } from "@/domain/entities/safetyPlanLine";

export const PLAN_NAME = "Stepping stones";

type PartWords = {
    icon: IconName;
    /** Heads the part in the finished plan. */
    title: string;
    /** Heads its page while it is written. */
    question: string;
    advice: string;
    hint: string;
    suggestions: string[];
    /** Each line can have a phone number. */
    hasPhones?: true;
};

export const PLAN_WORDS: Record<PlanPart, PartWords> = {
    signs: {
        icon: "weather-cloudy-alert",
        title: "My warning signs",
        question: "How can you tell that it's getting bad?",
        advice: "Think of a thought, a feeling or a habit that comes first. Noticing it is your cue to open this plan.",
        hint: "The first thing I notice",
        suggestions: [
            "I stop answering messages",
            "I can't sleep",
            "I drink more",
        ],
    },
    helps: {
        icon: "tea",
        title: "What helps me",
        question: "What gets you through ten minutes?",
        advice: "Choose small things that you can do at any hour. They needn't fix anything, only let some time pass.",
        hint: "Something that has helped before",
        suggestions: ["A shower", "Slow breathing", "A show I know by heart"],
    },
    places: {
        icon: "map-marker",
        title: "Places I can go",
        question: "Where is it easier to be?",
        advice: "Somewhere safe with people about can help, even if you speak to none of them. Try to name one for the night, too.",
        hint: "A place that is easy to reach",
        suggestions: ["The library", "A café", "A friend's sofa"],
    },
    people: {
        icon: "account-heart",
        title: "People I can call or text",
        question: "Who could you tell?",
        advice: "“I'm having a bad time. Can you talk?” is enough. It can help to let them know now that they are in your plan.",
        hint: "Their name",
        suggestions: [],
        hasPhones: true,
    },
    professionals: {
        icon: "doctor",
        title: "Professional help",
        question: "Is there a professional you could call?",
        advice: "It could be your doctor, a counsellor or a service that is open at night. Crisis lines are always under Crisis help.",
        hint: "Their name or service",
        suggestions: [],
        hasPhones: true,
    },
    home: {
        icon: "home-heart",
        title: "A safer home",
        question: "What would make home safer?",
        advice: "The worst moments pass. Putting distance between you and anything dangerous gives them time to. If you can, do it today.",
        hint: "One thing to move, lock or hand over",
        suggestions: [
            "Give spare medicine to someone I trust",
            "Keep alcohol out of the house",
            "Ask someone to stay over",
        ],
    },
};
