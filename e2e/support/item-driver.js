const LONG_PRESS_DURATION_MS = 900;

/** Returns locators and steps for the current screen's to-do and event rows, identified by part of their text. */
export function createItemDriver({ app, page }) {
  // Role locators skip the screens below the current one, which are hidden from assistive technology.
  const calendarButton = page.getByRole('button', { name: app.translate('items:actions.addToCalendar') });
  const rows = page.getByTestId('item-row').filter({ has: page.getByRole('checkbox').or(calendarButton) });
  const getRow = (text) => rows.filter({ hasText: text });
  const pressRow = (text, options) => getRow(text).getByRole('button').first().click(options);

  return {
    rows,
    getRow,
    getRowButton: (text, key) => getRow(text).getByRole('button', { name: new RegExp(`^${app.translate(key)}:`) }),
    pressRow,
    longPressRow: (text) => pressRow(text, { delay: LONG_PRESS_DURATION_MS }),
    selectFilter: (key) => page.getByRole('tab', { name: app.translate(key) }).click(),
  };
}
