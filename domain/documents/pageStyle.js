// How every printed document looks: black and grey, so that it survives an office printer or a fax.
import { html } from './html.js';

// prettier-ignore
export const PAGE_STYLE = html`<style>
  @page {
    margin: 16mm 15mm 18mm;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 8pt Helvetica, Arial, sans-serif;
      color: dimgray;
    }
  }
  * { box-sizing: border-box; }
  body {
    margin: 0;
    font: 10pt/1.4 Helvetica, Arial, sans-serif;
    color: black;
    background: white;
    overflow-wrap: break-word;
  }
  h1 { margin: 0; font-size: 22pt; line-height: 1.15; }
  h2 { margin: 18pt 0 4pt; font-size: 12pt; break-after: avoid; }
  p { margin: 0; }
  header {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt 18pt;
    align-items: flex-end;
    justify-content: space-between;
    padding-bottom: 10pt;
    border-bottom: 2pt solid black;
  }
  .issuer { font-size: 13pt; font-weight: bold; }
  .stamp { padding: 3pt 10pt; border: 1.5pt solid black; font-weight: bold; text-transform: uppercase; }
  .facts { display: flex; flex-wrap: wrap; gap: 10pt 24pt; margin: 14pt 0; break-inside: avoid; }
  .facts > div { flex: 1 1 auto; max-width: 100%; }
  .facts dd { margin: 0; white-space: pre-line; }
  dt, th { font-size: 8pt; font-weight: bold; letter-spacing: 0.04em; text-transform: uppercase; }
  dt, .muted { color: dimgray; }
  .muted { font-size: 8.5pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 10pt 4pt 0; text-align: left; vertical-align: top; }
  th:last-child, td:last-child { padding-right: 0; }
  th { border-bottom: 1pt solid black; }
  td { border-bottom: 0.5pt solid lightgray; overflow-wrap: anywhere; }
  .figure { padding-left: 6pt; text-align: right; font-variant-numeric: tabular-nums; }
  .figure, .unbroken { white-space: nowrap; }
  .total { break-before: avoid; }
  .total td { padding-top: 8pt; border-top: 1pt solid black; border-bottom: 0; font-size: 12pt; font-weight: bold; }
  @media screen {
    body { max-width: 210mm; margin: 0 auto; padding: min(5vw, 15mm); }
  }
  @media screen and (max-width: 480px) {
    th, td, .figure { padding-inline: 0 5pt; font-size: 8pt; }
    h1 { font-size: 15pt; }
    .unbroken { white-space: normal; }
  }
</style>`;
