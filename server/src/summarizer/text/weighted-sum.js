/**
 * A string value selects one weight of a group. Nested Features count as if they were at the top level, so that
 * decisions can share features without copying them.
 * @typedef {Record<string, boolean | number | string | null | Features>} Features
 */

/**
 * The score of a linear model. A feature is added with its entry of `weights`, which is undefined for one that training
 * has not seen. Training passes an object with the same methods, which records the features.
 */
export class WeightedSum {
  constructor(weights) {
    this.weights = weights;
    this.total = weights.bias ?? 0;
  }

  /** Adds a numeric feature. */
  add(weight, value) {
    this.total += (weight ?? 0) * value;
  }

  /** Adds a boolean feature. */
  addIf(weight, isTrue) {
    if (isTrue) this.total += weight ?? 0;
  }

  /** Adds a feature whose `value` is a key of `weightsByValue`, or null. */
  addCategory(weightsByValue, value) {
    if (value) this.total += weightsByValue?.[value] ?? 0;
  }

  /** Adds Features by name. That is several times slower than adding each, but lets rules read the same object. */
  addAll(features) {
    for (const name in features) {
      const value = features[name];
      if (!value) continue;
      if (value === true) this.addIf(this.weights[name], value);
      else if (typeof value === 'number') this.add(this.weights[name], value);
      else if (typeof value === 'string') this.addCategory(this.weights[name], value);
      else this.addAll(value);
    }
  }
}

/** Returns the weighted sum of `features`. */
export function sumWeights(weights, features) {
  const sum = new WeightedSum(weights);
  sum.addAll(features);
  return sum.total;
}
