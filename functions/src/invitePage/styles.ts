/** The app's design tokens. The hero card uses the dark colors in both schemes. */
export const STYLES = `
@font-face { font-family: Comfortaa; font-weight: 300 700; font-display: swap; src: url(../comfortaa.woff2); }
:root {
  color-scheme: light dark;
  --page: #f8f7f5; --card: #fff; --border: #e7e5e4; --text: #0b1120; --secondary: #475569;
  --accent: #c2410c; --accent-tint: #fff1e6; --success: #15803d; --success-tint: #e8f8ee;
  --error: #b91c1c; --error-tint: #fdecec; --pending: #4f46e5; --pending-tint: #eef0ff;
  --gradient: linear-gradient(120deg, #f97316, #fb923c);
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #020617; --card: #0f172a; --border: #232d40; --text: #f8fafc; --secondary: #a8b3c5;
    --accent: #fb923c; --accent-tint: #33211f; --success: #4ade80; --success-tint: #12302b;
    --error: #fca5a5; --error-tint: #3a1d28; --pending: #a5b4fc; --pending-tint: #1f2550;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  min-height: 100vh; color: var(--text);
  background: radial-gradient(520px 420px at 100% 0, #f9731626, transparent) no-repeat var(--page);
  font: 500 0.875rem/1.5 Comfortaa, ui-rounded, system-ui, sans-serif;
}
main { display: grid; gap: 12px; max-width: 440px; margin: auto; padding: 20px 16px 32px; }
h1, h2, strong, dd, .brand, .button { font-weight: 700; }
h1, h2 { font-size: 1.6875rem; line-height: 1.25; }
.secondary { color: var(--secondary); }
.brand { display: flex; align-items: center; gap: 10px; font-size: 1.25rem; }
.logo {
  display: grid; place-items: center; width: 36px; aspect-ratio: 1; border-radius: 50%;
  color: #0b1120; background: var(--gradient);
}
.logo svg { width: 54%; }
header, footer { text-wrap: balance; }
header { display: grid; gap: 6px; margin: 14px 0 6px; }
header.centered { justify-items: center; margin-bottom: 18px; text-align: center; }
.centered .logo {
  width: 96px; margin: 84px 0 92px;
  box-shadow: 0 0 0 28px #f973161f, 0 0 0 29px #f9731640, 0 0 0 60px #f9731608, 0 0 0 61px #f9731614;
}
.hero {
  padding: 20px; border: 1px solid #232d40; border-radius: 28px; color: #f8fafc; --secondary: #a8b3c5;
  background: radial-gradient(260px 200px at 100% 0, #f9731652, transparent) #0f172a;
}
.chip {
  display: inline-flex; align-items: center; gap: 6px; margin-bottom: 12px; padding: 5px 12px;
  border-radius: 20px; font-size: 0.75rem; color: #fb923c; background: #33211f;
}
.chip svg { width: 14px; }
dl { display: flex; flex-wrap: wrap; gap: 8px 16px; margin-top: 14px; padding-top: 14px; border-top: 1px solid #232d40; }
dl div { display: flex; flex: auto; flex-direction: column-reverse; white-space: nowrap; }
dd { font-size: 1.25rem; }
dt, li p, footer { font-size: 0.75rem; }
.card { padding: 4px 16px; border: 1px solid var(--border); border-radius: 22px; background: var(--card); }
li { display: flex; align-items: center; gap: 12px; padding: 12px 0; }
li + li { border-top: 1px solid var(--border); }
.tile { display: grid; flex: none; place-items: center; width: 42px; height: 42px; border-radius: 14px; }
.tile svg { width: 20px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.success { color: var(--success); background: var(--success-tint); }
.error { color: var(--error); background: var(--error-tint); }
.pending { color: var(--pending); background: var(--pending-tint); }
.button {
  display: grid; flex: 1; place-items: center; min-height: 56px; padding: 8px 12px;
  border: 1px solid var(--border); border-radius: 20px; font-size: 0.9375rem; text-align: center;
  text-decoration: none; color: inherit; background: var(--card); transition: transform 140ms;
}
.button:active { transform: scale(0.97); }
.button:focus-visible { outline: 3px solid var(--pending); outline-offset: 2px; }
.button.primary { border: 0; font-size: 1.0625rem; color: #0b1120; background: var(--gradient); box-shadow: 0 8px 20px #f9731640; }
.install { display: grid; gap: 10px; padding: 18px 16px 16px; text-align: center; }
.code {
  padding: 12px 0; border-radius: 18px; font-size: 1.6875rem; font-weight: 700; letter-spacing: 0.12em;
  color: var(--accent); background: var(--accent-tint); -webkit-user-select: all; user-select: all;
}
.stores { display: flex; flex-wrap: wrap; gap: 12px; }
footer { margin-top: 8px; text-align: center; }
@media (prefers-reduced-motion: reduce) { .button { transition: none; } }
`;
