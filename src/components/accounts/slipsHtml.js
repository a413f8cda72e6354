import { i18n } from "../../i18n";
import { formatPosition } from "./labels";

const STYLESHEET = `
  @page { size: A4; margin: 12mm; }
  body { margin: 0; font-family: "Apple SD Gothic Neo", "Noto Sans KR", sans-serif; font-size: 0; }
  section + section { break-before: page; }
  article {
    display: inline-block; box-sizing: border-box; width: 50%; min-height: 51mm; padding: 5mm 6mm;
    border: 0.2mm dashed gray; vertical-align: top; break-inside: avoid; word-break: keep-all;
  }
  h2 { margin: 1.5mm 0 2.5mm; font-size: 14pt; overflow-wrap: anywhere; }
  h2 small { font-size: 10pt; font-weight: normal; }
  p { margin: 0; font-size: 8.5pt; line-height: 1.4; }
  table { margin-bottom: 2.5mm; border-spacing: 0 1mm; }
  th { padding-right: 4mm; font-size: 9pt; font-weight: normal; text-align: left; }
  td { font: bold 14pt Menlo, "Roboto Mono", monospace; letter-spacing: 0.3mm; word-break: break-all; }
`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

const translate = (key) => escapeHtml(i18n.t(key));

function buildSlip({ account, temporaryPassword }, schoolName) {
  return `<article>
    <p><b>${translate("common:appName")}</b> · ${escapeHtml(schoolName)}</p>
    <h2>${escapeHtml(account.displayName)} <small>${escapeHtml(formatPosition(account))}</small></h2>
    <table>
      <tr><th>${translate("accounts:fields.loginId")}</th><td>${escapeHtml(account.loginId)}</td></tr>
      <tr><th>${translate("accounts:fields.password")}</th><td>${escapeHtml(temporaryPassword)}</td></tr>
    </table>
    <p>${translate("accounts:slips.instructions")}</p>
  </article>`;
}

/** Returns a printable document with ten slips to a page. Each class starts on a new page. */
export function buildSlipsHtml(credentials, schoolName) {
  const slipsByClass = new Map();
  for (const credential of credentials) {
    const { grade, className, department } = credential.account;
    const key = JSON.stringify([grade, className, department]);
    slipsByClass.set(key, (slipsByClass.get(key) ?? "") + buildSlip(credential, schoolName));
  }
  const sections = [...slipsByClass.values()].map((slips) => `<section>${slips}</section>`);
  return `<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <title>${translate("accounts:slips.title")}</title>
        <style>${STYLESHEET}</style>
      </head>
      <body>${sections.join("")}</body>
    </html>`;
}
