import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@stakewalk/domain';

import type { EmailMessage } from '../services';
import { html } from '../shared/html';

const INSTRUCTION = `Enter it in the app to sign in. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const WARNING =
  'We will never ask you for this code. If you didn’t request it, you can ignore this email.';

export function createSignInEmail(email: string, code: string): EmailMessage {
  const subject = `${code} is your Stakewalk code`;
  return {
    to: email,
    subject,
    text: `${subject}.\n\n${INSTRUCTION}\n\n${WARNING}\n`,
    html: renderBody(subject, code),
  };
}

/** Mail clients need tables and inline styles. */
function renderBody(subject: string, code: string): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin: 0; padding: 32px 16px; background: #f8f7f5">
        <table
          role="presentation"
          align="center"
          width="100%"
          style="max-width: 440px; border-spacing: 0; text-align: center; font-family: Comfortaa, ui-rounded, 'Trebuchet MS', sans-serif"
        >
          <tr>
            <td style="padding: 36px 24px; border-radius: 28px; background: #0f172a">
              <p style="margin: 0; font-size: 27px; font-weight: 700; color: #f8fafc">Stakewalk</p>
              <p style="margin: 28px 0 10px; font-size: 14px; color: #a8b3c5">Your sign-in code</p>
              <p
                style="margin: 0; padding: 18px 0 18px 8px; border-radius: 18px; background: #33211f; font-size: 40px; font-weight: 700; letter-spacing: 8px; color: #fb923c"
              >
                ${code}
              </p>
              <p style="margin: 20px 0 0; font-size: 14px; line-height: 22px; color: #f8fafc">
                ${INSTRUCTION}
              </p>
            </td>
          </tr>
          <tr>
            <td style="padding: 20px 24px; font-size: 12px; line-height: 19px; color: #475569">
              ${WARNING}
            </td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}
