/** Headings and greetings that precede a colon at the start of a message, in lower case. */
export const HEADING_WORDS = new Set(
  `reminder note update important urgent notice announcement attention fyi homework question today tomorrow
  dear hi hello parents everyone all
  תזכורת עדכון חשוב דחוף הודעה שאלה שימו לידיעתכם שיעורי היום מחר למחר שלום היי בוקר הורים דיירים שכנים חברים`.split(
    /\s+/,
  ),
);
