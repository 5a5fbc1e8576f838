/** Like `left.concat(right)`, but returns one of the arrays itself if the other is empty. */
export function joinArrays(left, right) {
  if (right.length === 0) return left;
  return left.length === 0 ? right : [...left, ...right];
}

export function haveCommonValue(left, right) {
  for (let index = 0; index < left.length; index++) if (right.includes(left[index])) return true;
  return false;
}
