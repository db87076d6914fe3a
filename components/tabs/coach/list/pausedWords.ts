/** Why no conversation can be started just now. */
export const PAUSED_WORDS = {
    offline: {
        title: "Coach needs a connection",
        message: "Everything else works offline.",
    },
    limit: {
        title: "That's all for today",
        message: "You can start again after midnight.",
    },
};
