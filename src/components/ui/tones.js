/** The background class and foreground colour token of tags, tiles and notices. */
export const TONES = {
  neutral: { background: 'bg-surface-muted', color: 'text' },
  accent: { background: 'bg-accent', color: 'onAccent' },
  soft: { background: 'bg-accent-muted', color: 'text' },
  danger: { background: 'bg-danger-muted', color: 'danger' },
  plain: { background: 'bg-transparent', color: 'textMuted' },
};
