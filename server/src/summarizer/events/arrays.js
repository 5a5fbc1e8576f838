export function haveCommonValue(left, right) {
  for (let index = 0; index < left.length; index++) if (right.includes(left[index])) return true;
  return false;
}
