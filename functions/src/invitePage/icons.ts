import { html } from '../shared/html';

export const FOOTPRINTS_ICON = html`<svg viewBox="0 0 24 24" fill="currentColor" aria-hidden="true">
  <g transform="rotate(-10 7 14)">
    <ellipse cx="7" cy="11" rx="3.6" ry="5.4" />
    <rect x="4.3" y="17.4" width="5.4" height="4.8" rx="2.3" />
  </g>
  <g transform="rotate(10 17 10)">
    <ellipse cx="17" cy="7.2" rx="3.6" ry="5.4" />
    <rect x="14.3" y="13.6" width="5.4" height="4.8" rx="2.3" />
  </g>
</svg>`;

const ICON_PATHS = {
  success: 'M5 12.5l4.5 4.5L19 7.5',
  error: 'M7 7l10 10M17 7L7 17',
  pending: 'M12 7.5V12h4M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0z',
};

export type Tone = keyof typeof ICON_PATHS;

export function renderIconTile(tone: Tone) {
  return html`<span class="tile ${tone}">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[tone]}" /></svg>
  </span>`;
}
