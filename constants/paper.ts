/** The summary's colours, in its preview and in print. */
export const paperColors = {
    page: "#FFFFFF",
    ink: "#12203A",
    softInk: "#4A5B78",
    rule: "#D5DCE8",
    line: "#17795C",
} as const;
