// A made-up copy of the federation's site, with the headings and links that the reader relies on.
import type { SourceReply, SourceRequest } from '../src/importing/loopback';

export const pageId = (number: number) => `00000000-0000-4000-8000-${`${number}`.padStart(12, '0')}`;
export const pagePath = (number: number) => `/ranked/${number % 2 ? '' : 'solo_'}tournaments/${pageId(number)}`;

export function detailPage(name: string, changes: Record<string, string> = {}) {
  const facts = {
    Standort: '<a href="/locations/test">Testhalle Wien</a>',
    Wettbewerb: 'Damen',
    Kategorie: 'Starter',
    'APN Bereich': '1.0 - 2.5',
    'Registrierung Start': '21.05.2020, 12:00 Uhr',
    'Registrierung Ende': '19.06.2099, 12:00 Uhr',
    Startzeit: '21.06.2099, 09:00 Uhr',
    Endzeit: '21.06.2099, 14:00 Uhr',
    ...changes,
  };
  const rows = Object.entries(facts).map(([label, value]) => `<tr>\n<td>${label}</td>\n<td>\n${value}\n</td></tr>`);
  return `<h1>${name}</h1><p>Nenngeld: 30 €</p><h4>Turnierinformationen</h4><table><tbody>${rows.join('')}</tbody></table>
    <table><tr><th>APN</th><th>Team</th></tr><tr><td>1,407</td><td>A / B</td></tr></table>`;
}

/** Lists these pages, two at a time. A page's number is its place, from 1. */
export function federationSite(pages: string[]) {
  return ({ path }: SourceRequest): SourceReply => {
    const listPage = Number(/^\/tournaments\?page=(\d+)$/.exec(path)?.[1]);
    const links = pages.map((_, index) => `<a href="${pagePath(index + 1)}">Details</a>`);
    if (listPage) return { body: `<a href="/imprint">Impressum</a>${links.slice(2 * listPage - 2, 2 * listPage).join('')}` };
    const body = pages.find((_, index) => pagePath(index + 1) === path);
    return body ? { body } : { status: 404 };
  };
}
