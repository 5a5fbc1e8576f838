const OVERLAY_ID = 'system-overlay';
const OVERLAY_DURATION_MS = 8000;
const OVERLAY_STYLE = `
  position: fixed; inset: 12px 12px auto; z-index: 9999; max-height: 70vh; overflow: hidden; padding: 16px;
  border-radius: 16px; background: #222e; color: #fff; font: 14px/20px system-ui; pointer-events: none;`;

/** Shows, for a few seconds, what a phone would hand to a system dialog. */
export function showOverlay(heading, text) {
  document.getElementById(OVERLAY_ID)?.remove();
  const overlay = Object.assign(document.createElement('aside'), { id: OVERLAY_ID, style: OVERLAY_STYLE });
  // A closed shadow root keeps the repeated titles out of Playwright's text locators.
  overlay.attachShadow({ mode: 'closed' }).append(...[`${heading}:`, '', ...text.split('\n')].map(createLine));
  document.body.append(overlay);
  setTimeout(() => overlay.remove(), OVERLAY_DURATION_MS);
}

export function showCalendarOverlay({ title, isAllDay, startDate, endDate, timeZone, location, notes }) {
  const options = isAllDay ? { dateStyle: 'full' } : { dateStyle: 'full', timeStyle: 'short', timeZone };
  const period = new Intl.DateTimeFormat(navigator.language, options).formatRange(startDate, endDate);
  showOverlay('A phone opens its calendar form', [title, period, location, notes].filter(Boolean).join('\n'));
}

function createLine(textContent) {
  return Object.assign(document.createElement('div'), { textContent, dir: 'auto', style: 'min-height: 10px' });
}
