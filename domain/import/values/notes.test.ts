import { htmlToText, noteFrom } from "./notes";

test.each([
    ["<p>One</p><p>Two</p>", "One\nTwo"],
    ["Buy<ul><li>tea</li><li><B>jam</B></li></ul>", "Buy\n• tea\n• jam"],
    ['<font color="#f00">Red</font><br/>Sky', "Red\nSky"],
    ["Tom&nbsp;&amp; Jo &lt;b&gt;", "Tom & Jo <b>"],
    ["a <b and c> d <sigh> R&D &copy", "a <b and c> d <sigh> R&D &copy"],
    ["x <y, </end> <!-- and <b", "x <y, </end> <!-- and <b"],
    ["<i>One</i ><br />Two", "One\nTwo"],
    ["Padded\0\0", "Padded"],
    ["<br>", null],
])("%j becomes %j", (body, note) => {
    expect(noteFrom(htmlToText(body))).toBe(note);
});
