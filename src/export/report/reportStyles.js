import { LIGHT_THEME } from '../../constants/theme';
import { Markup } from './html';

const {
  primary,
  onPrimary,
  text,
  textMuted,
  surfaceTint,
  border,
  borderStrong,
  chip,
  band,
  bandStrong,
  breakfast,
} = LIGHT_THEME;

// The print call chooses A4 or Letter, so @page sets no size. Only system fonts are named.
export const REPORT_STYLES = new Markup(`
@page { margin: 36pt; }
@media screen { body { max-width: 540pt; margin: 36pt auto; } }
* { box-sizing: border-box; margin: 0; }
html {
  color: ${text};
  font: 9pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 { color: ${primary}; font-size: 18pt; line-height: 1.15; }
h2 { color: ${primary}; font-size: 11pt; }
h3 { font-size: 11pt; }
em, .muted, .caption, .note, .note-cell { color: ${textMuted}; }
section { margin-top: 11pt; }
footer { margin-top: 11pt; padding-top: 5pt; border-top: 0.75pt solid ${border}; }
.caption { font-size: 8pt; }
.note { white-space: pre-wrap; overflow-wrap: anywhere; }
.unbreakable, tr { break-inside: avoid; }
.new-page { break-before: page; }
.heading { display: flex; align-items: baseline; justify-content: space-between; gap: 12pt; margin-bottom: 4pt; }

header { display: flex; align-items: center; gap: 10pt; }
.logo { flex: none; width: 36pt; height: 36pt; padding: 6pt; border-radius: 10pt; background: ${primary}; fill: ${onPrimary}; }
.title { flex: 1 0 auto; font-size: 10pt; }
.origin { text-align: right; }

.tiles { display: flex; gap: 7pt; }
.tile, .column { flex: 1; min-width: 0; padding: 0 9pt; }
.tile { padding-top: 7pt; padding-bottom: 7pt; border-radius: 9pt; background: ${surfaceTint}; }
.tile-value { min-height: 20pt; line-height: 18pt; }
.tile-value strong { color: ${primary}; font-size: 15pt; }

.chart { display: block; width: 100%; stroke-width: 0.75; }
.key { margin-left: 10pt; font-size: 8pt; white-space: nowrap; }
.key-band::before, .key-dose::before { content: ''; display: inline-block; height: 7pt; margin-right: 4pt; vertical-align: -1pt; }
.key-band::before { width: 10pt; border: 0.75pt solid ${bandStrong}; background: ${band}; }
.key-dose::before { border-left: 1pt dashed ${breakfast.foreground}; }

table { width: 100%; border-collapse: collapse; font-size: inherit; }
th, td { padding: 1.25pt 12pt 1.25pt 0; text-align: left; white-space: nowrap; }
th { border-bottom: 0.75pt solid ${borderStrong}; color: ${textMuted}; font-size: 8pt; }
.first-of-date td { border-top: 0.75pt solid ${border}; }
.first-of-date td:first-child { font-weight: bold; }
.same-date td:first-child { color: ${textMuted}; }
/* One line bounds the height of page one. The daily log prints the whole note. */
.note-cell { width: 24%; max-width: 0; padding-right: 0; overflow: hidden; text-overflow: ellipsis; }

.bar { flex: 1; border-radius: 3pt; background: ${chip}; }
.bar div { height: 5pt; border-radius: 3pt; background: ${primary}; }
.symptom-grid { display: flex; flex-wrap: wrap; column-gap: 3.4%; }
.symptom-grid .symptom { width: 31%; }
.symptom { display: flex; align-items: center; gap: 4pt; padding: 0.5pt 0; }
.symptom span { min-width: 78pt; white-space: nowrap; }
.symptom strong { min-width: 20pt; text-align: right; }

article { margin-top: 7pt; padding: 9pt; border: 0.75pt solid ${border}; border-radius: 12pt; }
article > .tiles, article > .caption { margin-top: 5pt; }

.month { margin-top: 6pt; padding: 3pt 6pt; border-radius: 5pt; background: ${surfaceTint}; color: ${primary}; font-size: 9pt; }
.day { display: flex; padding: 1pt 6pt; border-bottom: 0.75pt solid ${border}; font-size: 8.5pt; }
.day-date { width: 72pt; }
.day-dose { width: 120pt; }
.day-entries { flex: 1; min-width: 0; }
`);
