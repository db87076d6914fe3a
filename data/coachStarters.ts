import type { IconName } from "@/constants/icons";

/** Ways into a conversation. Choosing one puts its text into the message box. */
export const COACH_STARTERS: { icon: IconName; label: string; text: string }[] =
    [
        {
            icon: "weather-lightning-rainy",
            label: "I need to vent",
            text: "I've had a rough day and I need to vent.",
        },
        {
            icon: "sync",
            label: "I keep worrying",
            text: "A worry keeps going round in my head.",
        },
        {
            icon: "weather-night",
            label: "I can't sleep",
            text: "I can't switch off and get to sleep.",
        },
        {
            icon: "heart-outline",
            label: "I'm hard on myself",
            text: "I'm being hard on myself today.",
        },
        {
            icon: "weather-sunny",
            label: "Something went well",
            text: "Something went well today.",
        },
    ];
