/** Stands for the weights of a WeightedSum, so that each feature arrives with its name. */
const FEATURE_NAMES = new Proxy({}, { get: (_, name) => name });

/** Returns the Features that `addFeatures` adds to a WeightedSum for `option`. */
export function recordFeatures(addFeatures, option) {
  const groups = [];
  const addAll = (group) => groups.push(group);
  const add = (name, value) => addAll({ [name]: value });
  const addIf = (name, isTrue) => add(name, Boolean(isTrue));
  addFeatures({ weights: FEATURE_NAMES, add, addIf, addCategory: add, addAll }, option);
  // Nested Features count as if they were at the top level.
  return { ...groups };
}
