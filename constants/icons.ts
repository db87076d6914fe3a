import type { MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons";

export type IconName = MaterialDesignIconsIconName;

/** Marked, so that a misspelt icon name does not pass for one. */
type Emoji = string & { readonly isEmoji: true };

/** What `Icon` can draw. `toGlyph` makes one from a user's choice. */
export type Glyph = IconName | Emoji;

export const GOAL_ICON: IconName = "target";
