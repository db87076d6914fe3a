import { findEmoji } from "./emoji";

test.each(["☕", "❤️", "👍🏽", "👩🏽‍💻", "👨‍👩‍👧‍👦", "🏳️‍🌈", "🇹🇷", "1️⃣"])(
    "%s is found whole, and only once",
    emoji => {
        expect(findEmoji(`a ${emoji}${emoji}`)).toBe(emoji);
    }
);

test.each(["", "coffee", "12", "#", "茶"])("'%s' has no emoji", text => {
    expect(findEmoji(text)).toBeUndefined();
});
