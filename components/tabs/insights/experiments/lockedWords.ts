export const LOCKED_WORDS = {
    reason: "experiments",
    title: "Experiments are part of Pro",
    message: "Try one small habit for six weeks, on days that chance picks.",
} as const;
