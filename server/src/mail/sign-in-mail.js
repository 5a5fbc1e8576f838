import { SIGN_IN_CODE_TTL_MINUTES } from '@tachles/common';

const TRANSLATIONS = {
  en: {
    direction: 'ltr',
    alignment: 'left',
    appName: 'Tachles',
    subject: 'Your Tachles sign-in code',
    instruction: 'Enter this code in the app to sign in:',
    validity: `It works once, for the next ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
    footer: "Didn't ask for a code? You can ignore this email.",
  },
  he: {
    direction: 'rtl',
    alignment: 'right',
    appName: 'תכל׳ס',
    subject: 'קוד הכניסה שלך לתכל׳ס',
    instruction: 'זה הקוד שלך לכניסה לאפליקציה:',
    validity: `הקוד חד־פעמי ותקף ל־${SIGN_IN_CODE_TTL_MINUTES} דקות.`,
    footer: 'לא ביקשת קוד? אפשר להתעלם מהמייל הזה.',
  },
};

const COLORS = { background: '#F5F5EF', surface: '#FFFFFF', text: '#14261F', textMuted: '#58655D', accent: '#C9F04F' };

// Mail clients drop style sheets and the attributes of <html>, so styles are inline and the card repeats `dir`.
function renderHtml(code, locale) {
  const { direction, alignment, appName, subject, instruction, validity, footer } = TRANSLATIONS[locale];
  return `<!doctype html>
<html lang="${locale}" dir="${direction}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${subject}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: ${COLORS.background}">
    <div dir="${direction}" style="max-width: 420px; margin: 0 auto; padding: 28px; border-radius: 22px;
      background: ${COLORS.surface}; color: ${COLORS.text}; font: 16px/1.5 Arial, sans-serif; text-align: ${alignment}">
      <h1 style="margin: 0 0 12px; font-size: 24px">${appName}</h1>
      <p style="margin: 0">${instruction}</p>
      <p dir="ltr" style="margin: 20px 0; padding: 14px; border-radius: 14px; background: ${COLORS.accent};
        font-size: 30px; font-weight: bold; letter-spacing: 4px; text-align: center">${code}</p>
      <p style="margin: 0">${validity}</p>
      <p style="margin: 16px 0 0; color: ${COLORS.textMuted}; font-size: 13px">${footer}</p>
    </div>
  </body>
</html>`;
}

/** Returns `{ subject, text, html }`. The subject omits `code`, because mail relays log subjects. */
export function buildSignInMail(code, locale) {
  const { subject, instruction, validity, footer } = TRANSLATIONS[locale];
  return { subject, text: [instruction, code, validity, footer].join('\n\n'), html: renderHtml(code, locale) };
}
