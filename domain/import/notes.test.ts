import { noteFrom } from "./notes";

test.each([
    ["<p>One</p><p>Two</p>", "One\nTwo"],
    ["Buy<ul><li>tea</li><li><B>jam</B></li></ul>", "Buy\n• tea\n• jam"],
    ['<font color="#f00">Red</font><br/>Sky', "Red\nSky"],
    ["Tom&nbsp;&amp; Jo &lt;b&gt;", "Tom & Jo <b>"],
    ["a <b and c> d <sigh> R&D &copy", "a <b and c> d <sigh> R&D &copy"],
    ["Padded\0\0", "Padded"],
    ["<br>", null],
])("%j becomes %j", (body, note) => {
    expect(noteFrom("", body)).toBe(note);
});
