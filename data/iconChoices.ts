import type { IconName } from "@/constants/icons";

/** What the icon picker offers before a search, a theme to a line. */
// prettier-ignore
export const SUGGESTED_ICONS: IconName[] = [
    "walk", "run", "bike", "swim", "dumbbell", "yoga",
    "coffee", "cup-water", "glass-wine", "food-apple", "silverware-fork-knife", "smoking",
    "sleep", "pill", "lightning-bolt", "bandage", "water", "meditation",
    "account-group", "home-heart", "heart", "baby-carriage", "paw", "phone",
    "briefcase", "school", "cart", "broom", "car", "cash",
    "book-open-variant", "music", "palette", "television", "gamepad-variant", "cellphone",
    "pine-tree", "flower", "white-balance-sunny", "weather-pouring", "airplane", "star",
];

// prettier-ignore
export const SUGGESTED_EMOJI = [
    "☕", "🍷", "🍕", "🥗", "💊", "😴",
    "🏃", "🧘", "⚽", "🎵", "📚", "🎮",
    "🐶", "🐱", "🌿", "🌞", "🎉", "💜",
];
