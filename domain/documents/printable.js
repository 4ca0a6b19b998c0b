// The parts that invoices, bills and reports are put together from.
import { html } from './html.js';
import { PAGE_STYLE } from './pageStyle.js';

/** A row of `[label, value]` pairs. Those without a value are left out; line breaks are kept. */
export const facts = (pairs) =>
  html`<dl class="facts">
    ${pairs
      .filter(([, value]) => value)
      .map(
        ([label, value]) =>
          html`<div>
            <dt>${label}</dt>
            <dd dir="auto">${value}</dd>
          </div>`,
      )}
  </dl>`;

export const muted = (value) => value && html`<p class="muted">${value}</p>`;

/**
 * Its headings repeat on each page and no row is split. A column is `{label, value(row), kind?}`,
 * where `kind` is "figure" or "unbroken". `total` is `[label, value]`, kept with the last row.
 */
export const table = (columns, rows, total) => {
  const cell = ({ kind, value }, row) => html`<td class="${kind}">${value(row)}</td>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ kind, label }) => html`<th scope="col" class="${kind}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${columns.map((column) => cell(column, row))}
          </tr>`,
      )}
      ${
        total &&
        html`<tr class="total">
          <td class="figure" colspan="${columns.length}">${total[0]}&emsp;${total[1]}</td>
        </tr>`
      }
    </tbody>
  </table>`;
};

/** Returns `{title, html}`: a whole page that loads nothing and runs nothing. */
export const printable = ({ title, issuer, stamp, body }) => ({
  title,
  html: String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; style-src 'unsafe-inline'"
          />
          <title>${title}</title>
          ${PAGE_STYLE}
        </head>
        <body>
          <header>
            <div>
              <p class="issuer">${issuer}</p>
              <h1>${title}</h1>
            </div>
            ${stamp && html`<p class="stamp">${stamp}</p>`}
          </header>
          <main>${body}</main>
        </body>
      </html>`,
  ),
});
