import type {
  Block,
  ChartBlock,
  FieldsBlock,
  SignaturesBlock,
  TableBlock,
  TableRow,
} from "../content";
import { html, type Markup } from "./markup";

function renderFields({ fields }: FieldsBlock): Markup {
  const rows = fields.map(
    ({ label, value, isEmphasized }) =>
      html`<div class="${isEmphasized && "emphasized"}">
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${rows}</dl>`;
}

function renderTable({ columns, rows }: TableBlock): Markup {
  const headers = columns.map(({ kind, label }) => html`<th class="${kind}">${label}</th>`);
  function renderRow({ cells, tone }: TableRow): Markup {
    const items = columns.map(({ kind }, index) => html`<td class="${kind}">${cells[index]}</td>`);
    return html`<tr class="${tone}">
      ${items}
    </tr>`;
  }
  return html`<table>
    <thead>
      <tr>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderChart({ bars }: ChartBlock): Markup {
  const rows = bars.map(({ label, value, fraction }) => {
    const percent = (Math.min(1, Math.max(0, fraction)) * 100).toFixed(1);
    return html`<tr>
      <td class="code">${label}</td>
      <td class="track"><div style="width: ${percent}%"></div></td>
      <td class="amount">${value}</td>
    </tr>`;
  });
  return html`<table>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderSignatures({ signers }: SignaturesBlock): Markup {
  const lines = signers.map(
    ({ role, name }) =>
      html`<div>
        <b>${role}</b>
        <p>${name}</p>
      </div>`,
  );
  return html`<div class="signatures">${lines}</div>`;
}

function renderBlockBody(block: Block): Markup {
  switch (block.type) {
    case "amount":
      return html`<div class="sum">
        <p><b>${block.figure}</b> ${block.currency}</p>
        <p>${block.words}</p>
      </div>`;
    case "fields":
      return renderFields(block);
    case "pair":
      return html`<div class="pair">${block.blocks.map(renderBlock)}</div>`;
    case "table":
      return renderTable(block);
    case "chart":
      return renderChart(block);
    case "paragraph":
      return html`<p class="paragraph">${block.text}</p>`;
    case "signatures":
      return renderSignatures(block);
  }
}

export function renderBlock(block: Block): Markup {
  const title = "title" in block && block.title ? html`<h2>${block.title}</h2>` : undefined;
  return html`<section>${title}${renderBlockBody(block)}</section>`;
}
