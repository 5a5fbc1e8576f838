/** Joins class names, dropping falsy values. */
export function joinClassNames(...classNames) {
  return classNames.filter(Boolean).join(' ');
}
