import { escapeUTF8 } from "entities";
import { colors } from "@/constants/colors";
import { paperColors as ink } from "@/constants/paper";
import { fonts } from "@/constants/typography";
import { drawPlot, type Plot } from "./moodPlot";
import { PAGE_SIZES as SIZES, type Paper, textWidthOf } from "./paper";
import type { Section, Summary, SummaryRow } from "./summary";

/** A document without its fonts and margins, which each printer adds in its own way. */
export type PrintedPage = { title: string; css: string; body: string };

const FROG = `<svg viewBox="0 0 100 100" aria-hidden="true"><g fill="${colors.mint}"><circle cx="29" cy="29" r="17"/><circle cx="71" cy="29" r="17"/><ellipse cx="50" cy="57" rx="46" ry="32"/></g><g fill="${ink.ink}"><circle cx="29" cy="29" r="6"/><circle cx="71" cy="29" r="6"/></g><path d="M34 57q16 15 32 0" fill="none" stroke="${ink.ink}" stroke-width="3.4" stroke-linecap="round"/></svg>`;

// The body's fixed width makes WebKit, which prints larger than Chromium, scale it to fit.
const cssFor = (width: number) => `
*{margin:0;box-sizing:border-box;font-weight:400}
body{width:${width}pt;font:${SIZES.font}pt/${SIZES.line}pt ${fonts.regular},sans-serif;color:${ink.ink};-webkit-text-size-adjust:none}
h1,h2{font-family:${fonts.hand},sans-serif}
header{height:${SIZES.header}pt;display:flex;justify-content:space-between}
header svg{width:44pt;height:44pt}
h1{font-size:22pt;line-height:30pt}
h2{height:${SIZES.heading}pt;font-size:13pt;line-height:19pt;border-bottom:.75pt solid ${ink.rule};break-after:avoid}
.band,footer{padding-top:${SIZES.sectionGap}pt}
.pair{display:flex;gap:${SIZES.columnGap}pt}
.pair section{flex:1;min-width:0}
p{white-space:pre-wrap;tab-size:4;overflow-wrap:anywhere}
section>p,.row,.plot{margin-top:${SIZES.rowGap}pt}
section>p{unicode-bidi:plaintext}
.row,.top{display:flex;gap:${SIZES.cellGap}pt}
.row p{text-align:left}
.whole{break-inside:avoid}
.date{flex:none;width:${SIZES.dateColumn}pt}
.fill{flex:1;min-width:0}
.row .value{flex:none;max-width:${100 * SIZES.valueShare}%;text-align:right;font-family:${fonts.bold},sans-serif}
.soft,.date,.note{color:${ink.softInk}}
.note{font-size:8.5pt;break-before:avoid}
.plot{display:block;width:${width}pt;height:${SIZES.chart}pt;font-size:9px;fill:${ink.softInk}}`;

/** A row with more characters than this may be split between pages. */
const LONGEST_KEPT_WHOLE = 240;

/** Every text enters the page here, so it stays text and keeps its own direction. */
function element(tag: string, text: string | undefined, kind = ""): string {
    return text
        ? `<${tag} class="${kind}" dir="auto">${escapeUTF8(text)}</${tag}>`
        : "";
}

function plotHtml(plot: Plot, width: number): string {
    const { levels, grid, line, dots, ticks } = drawPlot(
        plot,
        width,
        SIZES.chart
    );
    return [
        `<svg class="plot" viewBox="0 0 ${width} ${SIZES.chart}" role="img" aria-label="Mood chart">`,
        `<path d="${grid}" stroke="${ink.rule}" stroke-width=".75"/>`,
        ...levels.map(({ label, y }) => `<text y="${y + 3}">${label}</text>`),
        ...ticks.map(
            ({ label, x, y, anchor }) =>
                `<text x="${x}" y="${y}" text-anchor="${anchor}">${label}</text>`
        ),
        `<path d="${line}" fill="none" stroke="${ink.line}" stroke-width="1.5" stroke-linejoin="round"/>`,
        ...dots.map(
            ({ x, y }) =>
                `<circle cx="${x}" cy="${y}" r="2.2" fill="${ink.line}"/>`
        ),
        "</svg>",
    ].join("");
}

function rowHtml({ date, text, value, details = [] }: SummaryRow): string {
    const words = [text, ...details].join("");
    const isShort = words.length <= LONGEST_KEPT_WHOLE && !words.includes("\n");
    return [
        `<div class="row${isShort ? " whole" : ""}">`,
        element("p", date, "date"),
        '<div class="fill"><div class="top">',
        element("p", text, "fill"),
        element("p", value, "value"),
        "</div>",
        ...details.map(detail => element("p", detail, "soft")),
        "</div></div>",
    ].join("");
}

function sectionHtml(section: Section, width: number): string {
    return [
        "<section>",
        element("h2", section.title),
        section.plot ? plotHtml(section.plot, width) : "",
        element("p", section.opening),
        ...section.rows.map(rowHtml),
        element("p", section.note, "note"),
        "</section>",
    ].join("");
}

export function summaryHtml(summary: Summary, paper: Paper): PrintedPage {
    const width = textWidthOf(paper);
    const bandHtml = (band: Section[]) =>
        `<div class="band${band.length > 1 ? " pair" : ""}">${band.map(section => sectionHtml(section, width)).join("")}</div>`;
    return {
        title: summary.title,
        css: cssFor(width),
        body: [
            "<header><div>",
            element("h1", summary.title),
            element("p", summary.subtitle, "soft"),
            `</div>${FROG}</header>`,
            ...summary.bands.map(bandHtml),
            `<footer>${element("p", summary.foot, "note")}</footer>`,
        ].join(""),
    };
}
