import type { PaperFormat } from "@/lib/services/files";

export interface FontUrls {
  regular: string;
  bold: string;
}

const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 12px/18px Document, sans-serif; color: #0f172a; overflow-wrap: anywhere; }
dl > div { display: flex; justify-content: space-between; gap: 12px; break-inside: avoid; }
dt { flex: none; max-width: 62%; }
dd { text-align: end; }
.emphasized { font-weight: 700; }
.stamp { border: 2px solid; font-size: 15px; line-height: 22px; font-weight: 700; text-align: center; }
.sum, footer { text-align: center; }
`;

const PAGE_STYLES = `
@page { size: A4; margin: 14mm; }
article + article { break-before: page; }
header { display: flex; align-items: center; gap: 14px; padding-bottom: 14px; border-bottom: 2px solid #0a7ea4; }
header img { flex: none; width: 64px; height: 64px; object-fit: contain; }
header p, dt, th, footer, .signatures p { color: #475569; }
.shop { flex: 1; }
.shop b, h1 { font-size: 19px; line-height: 27px; }
.heading { max-width: 40%; text-align: end; }
h1 { color: #086a8a; }
header.running { justify-content: space-between; padding-bottom: 8px; border-bottom-width: 1px; }
header.running p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
header.running b, .heading b { flex: none; color: #0f172a; }
section, footer, .stamp { margin-top: 16px; }
.stamp { padding: 6px; border-radius: 8px; color: #b91c1c; }
h2 { padding-bottom: 6px; font-size: 13px; line-height: 20px; }
.sum { padding: 14px; border-radius: 12px; background: #e6f4f9; }
.sum b { margin-inline-end: 4px; font-size: 30px; line-height: 40px; }
dl > div, th, td { padding: 3px 8px; border-bottom: 1px solid #e2e8f0; }
.pair { display: flex; gap: 24px; }
.pair section { flex: 1; margin: 0; }
.emphasized dt { color: inherit; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th { background: #f1f5f9; text-align: start; }
td { vertical-align: top; }
.code, .amount { white-space: nowrap; }
/* Digits run left to right in both languages, so this lines up the decimal points. */
.amount { text-align: right; }
.amount + .code { padding-inline-start: 32px; }
.paid { background: #ecfdf5; color: #065f46; }
.overdue { background: #fef2f2; color: #b91c1c; }
.muted { color: #64748b; }
.total { background: #f1f5f9; font-weight: 700; }
.track { width: 100%; vertical-align: middle; }
.track div { height: 10px; border-radius: 3px; background: #0a7ea4; }
.paragraph { font-size: 14px; line-height: 22px; }
.signatures { display: flex; justify-content: flex-end; gap: 32px; padding-top: 52px; break-inside: avoid; }
.signatures > div { flex: 0 1 210px; padding-top: 4px; border-top: 1px solid #0f172a; text-align: center; }
footer { font-size: 11px; }
`;

/** Pure black, because a thermal head dithers gray. Roll drivers trim the unused length. */
function getRollStyles(paperWidthMm: number, printableWidthMm: number): string {
  return `
@page { size: ${paperWidthMm}mm 297mm; margin: 3mm ${(paperWidthMm - printableWidthMm) / 2}mm; }
body { font-size: 11px; line-height: 16px; color: #000; }
header { text-align: center; }
header img { width: 56px; height: 56px; object-fit: contain; }
.shop b, h1 { font-size: 14px; line-height: 20px; }
h2 { font-size: 11px; }
section, footer, .heading { margin-top: 6px; padding-top: 6px; border-top: 1px dashed; }
dl > div { flex-wrap: wrap; gap: 0 8px; }
dt { max-width: 100%; }
dd { flex: auto; }
.stamp { margin-top: 6px; }
.sum b { font-size: 20px; line-height: 28px; }
`;
}

const FORMAT_STYLES: Record<PaperFormat, string> = {
  a4: PAGE_STYLES,
  roll58: getRollStyles(58, 48),
  roll80: getRollStyles(80, 72),
};

export function getStyles(format: PaperFormat, fontUrls: FontUrls): string {
  return `
@font-face { font-family: Document; font-weight: 400; src: url("${fontUrls.regular}"); }
@font-face { font-family: Document; font-weight: 700; src: url("${fontUrls.bold}"); }
${BASE_STYLES}${FORMAT_STYLES[format]}`;
}
