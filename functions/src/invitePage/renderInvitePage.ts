import {
  APP_SCHEME,
  type Challenge,
  createAppInviteLink,
  createInviteLink,
  formatInviteCode,
  formatShortMoney,
} from '@stakewalk/domain';

import { type Html, html } from '../shared/html';
import { FOOTPRINTS_ICON, renderIconTile } from './icons';
import {
  type ChallengeInviteState,
  formatChallengeTitle,
  formatDates,
  formatFeePercent,
  formatLength,
  formatSummary,
  type InviteState,
  listRules,
  MESSAGES_BY_STATE,
} from './inviteText';
import { STYLES } from './styles';

export interface PageLinks {
  inviteBaseUrl: string;
  /** An empty store address omits its link. */
  appStoreUrl: string;
  playStoreUrl: string;
}

export type InviteView =
  | { state: ChallengeInviteState; challenge: Challenge }
  | { state: Exclude<InviteState, ChallengeInviteState>; challenge?: undefined };

/** The page shows a challenge's terms and nothing about the people in it. */
export function renderInvitePage(view: InviteView, links: PageLinks): string {
  const { heading, body } = MESSAGES_BY_STATE[view.state];
  const { challenge } = view;
  const logo = html`<span class="logo">${FOOTPRINTS_ICON}</span>`;
  const appLink = challenge ? createAppInviteLink(challenge.inviteCode) : `${APP_SCHEME}://`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        ${renderHead(view, links)}
      </head>
      <body>
        <main>
          <p class="brand">${challenge ? logo : null} Stakewalk</p>
          <header class="${challenge ? '' : 'centered'}">
            ${challenge ? null : logo}
            <h1>${heading}</h1>
            <p class="secondary">${body}</p>
          </header>
          ${challenge ? renderTerms(challenge) : null}
          <a class="button primary" href="${appLink}">Open in Stakewalk</a>
          ${view.state === 'open' ? renderJoinDetails(view.challenge, links) : renderStores(links)}
          <footer class="secondary">Stakewalk uses real money. For ages 18 and up.</footer>
        </main>
      </body>
    </html>`.markup;
}

function renderHead(view: InviteView, { inviteBaseUrl }: PageLinks): Html {
  const { heading, body } = MESSAGES_BY_STATE[view.state];
  const { challenge } = view;
  const title = challenge ? `${heading}: ${formatChallengeTitle(challenge)}` : heading;
  const description = view.state === 'open' ? formatSummary(view.challenge) : body;
  const url = challenge ? createInviteLink(inviteBaseUrl, challenge.inviteCode) : inviteBaseUrl;
  return html`<meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title} · Stakewalk</title>
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Stakewalk" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta name="twitter:card" content="summary" />
    ${{ markup: `<style>${STYLES}</style>` }}`;
}

function renderTerms(challenge: Challenge): Html {
  const isRace = challenge.type === 'race';
  const figures = [
    ['buy-in', formatShortMoney(challenge.buyInCents)],
    ['length', formatLength(challenge)],
    [isRace ? 'fee on the pool' : 'fee on forfeits', formatFeePercent(challenge)],
  ] as const;
  return html`<section class="hero">
    <p class="chip">${FOOTPRINTS_ICON} ${isRace ? 'Step Race' : 'Accountability'}</p>
    <h2>${formatChallengeTitle(challenge)}</h2>
    <p class="secondary">${formatDates(challenge)}</p>
    <dl>
      ${figures.map(
        ([label, value]) =>
          html`<div>
            <dt class="secondary">${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  </section>`;
}

function renderJoinDetails(challenge: Challenge, links: PageLinks): Html {
  return html`<ul class="card">
      ${listRules(challenge).map(
        ({ tone, title, detail }) =>
          html`<li>
            ${renderIconTile(tone)}
            <div>
              <strong>${title}</strong>
              <p class="secondary">${detail}</p>
            </div>
          </li>`,
      )}
    </ul>
    <section class="card install">
      <p><strong>New here?</strong> Install the app, then enter this invite code.</p>
      <p class="code">${formatInviteCode(challenge.inviteCode)}</p>
      ${renderStores(links)}
    </section>`;
}

function renderStores({ appStoreUrl, playStoreUrl }: PageLinks): Html | null {
  const stores = [
    { name: 'App Store', url: appStoreUrl },
    { name: 'Google Play', url: playStoreUrl },
  ].filter(({ url }) => url !== '');
  if (stores.length === 0) return null;
  return html`<nav class="stores" aria-label="Get the app">
    ${stores.map(({ name, url }) => html`<a class="button" href="${url}">${name}</a>`)}
  </nav>`;
}
