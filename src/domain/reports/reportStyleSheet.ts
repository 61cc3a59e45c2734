/** The PDF uses the phone's own fonts and loads nothing. Android takes its page margins from the `@page` rule. */
export const REPORT_STYLE_SHEET = `
@page { margin: 40pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: #0E0E10; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; padding-bottom: 8pt; border-bottom: 2pt solid #2A44FF; }
header strong { color: #2A44FF; }
h1 { margin: 14pt 0 2pt; font-size: 22pt; line-height: 1.15; letter-spacing: -0.5pt; }
h2 { margin: 18pt 0 3pt; font-size: 12pt; break-after: avoid; }
p, small { color: #4A4A50; }
small { display: block; font-size: 9pt; }
.headline { margin-top: 12pt; padding: 10pt 12pt; border-radius: 8pt; }
.headline strong { font-size: 14pt; }
.headline p { color: #0E0E10; }
.row { padding: 4.5pt 0; border-bottom: 0.5pt solid #D5D5D0; break-inside: avoid; }
.row > div { display: flex; align-items: baseline; justify-content: space-between; gap: 12pt; }
.value { flex-shrink: 0; max-width: 60%; font-weight: 600; text-align: right; }
.badge { padding: 1.5pt 8pt; border-radius: 9pt; }
section + section { break-inside: avoid; }
.compact > div { display: grid; grid-template-columns: 1fr 1fr; column-gap: 24pt; }
.fixNow { color: #C4281C; background: #FCE8E6; }
.fixSoon { color: #8A5200; background: #FFF1D6; }
.monitor { color: #3D4A66; background: #E8EBF2; }
.unrated, .notKnown { color: #6337B8; background: #EFE9FA; }
.noCodesYet { color: #4A4A50; background: #EDEDE9; }
.noCodes { color: #18794E; background: #E3F4EA; }
footer { margin-top: 18pt; color: #66666D; font-size: 8.5pt; }
`;
