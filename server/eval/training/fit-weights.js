// Multinomial logistic regression, where "none of the options" always has the score 0.

const STEP_COUNT = 400;
const LEARNING_RATE = 0.5;
const MOMENTUM = 0.8;
const DEFAULT_L2_PENALTY = 4;
const DECIMAL_PLACES = 2;

/** @typedef {{ features: object, isCorrect: boolean }[]} Example The options of one decision. */

/** Returns the `[name, value]` pairs of `features` and of nested Features, without the values that count as 0. */
function listActiveFeatures(features) {
  return Object.entries(features)
    .filter(([, value]) => value)
    .flatMap(([name, value]) => (typeof value === 'object' ? listActiveFeatures(value) : [[name, value]]));
}

/** Returns `features` as parallel arrays of parameter indexes and values, and registers new parameters. */
function encodeOption({ features, isCorrect }, indexesByPath) {
  const entries = listActiveFeatures({ bias: true, features });
  const indexes = entries.map(([name, value]) => {
    const path = typeof value === 'string' ? `${name}/${value}` : name;
    if (!indexesByPath.has(path)) indexesByPath.set(path, indexesByPath.size);
    return indexesByPath.get(path);
  });
  return {
    indexes,
    values: entries.map(([, value]) => (typeof value === 'string' ? 1 : Number(value))),
    isCorrect,
    odds: 0.5,
  };
}

function computeOdds(parameters, { indexes, values }) {
  let score = 0;
  for (let position = 0; position < indexes.length; position++)
    score += parameters[indexes[position]] * values[position];
  return Math.exp(score);
}

/** Adds the gradient of the negative log-probability that `options` gives to its correct options. */
function addGradient(gradient, parameters, options) {
  let totalOdds = 1;
  let correctOdds = 0;
  for (const option of options) {
    option.odds = computeOdds(parameters, option);
    totalOdds += option.odds;
    if (option.isCorrect) correctOdds += option.odds;
  }
  for (const { indexes, values, isCorrect, odds } of options) {
    const error = odds / totalOdds - (isCorrect ? odds / correctOdds : 0);
    for (let position = 0; position < indexes.length; position++)
      gradient[indexes[position]] += error * values[position];
  }
}

/** Minimizes the penalized loss with AdaGrad and momentum. The first parameter is the bias, which has no penalty. */
function optimize(examples, parameterCount, l2Penalty) {
  const [parameters, velocity, squaredGradient] = [0, 1, 2].map(() => new Float64Array(parameterCount));
  for (let step = 0; step < STEP_COUNT; step++) {
    const gradient = parameters.map((parameter, index) => (index === 0 ? 0 : l2Penalty * parameter));
    for (const options of examples) addGradient(gradient, parameters, options);
    gradient.forEach((value, index) => {
      squaredGradient[index] += value ** 2;
      velocity[index] = MOMENTUM * velocity[index] + value / Math.sqrt(squaredGradient[index] + 1);
      parameters[index] -= LEARNING_RATE * velocity[index];
    });
  }
  return parameters;
}

/** Returns the weights, in the shape that `sumWeights` reads, that best explain `examples`. */
export function fitWeights(examples, l2Penalty = DEFAULT_L2_PENALTY) {
  const indexesByPath = new Map();
  const encoded = examples.map((options) => options.map((option) => encodeOption(option, indexesByPath)));
  const parameters = optimize(encoded, indexesByPath.size, l2Penalty);
  const weights = {};
  for (const path of [...indexesByPath.keys()].sort()) {
    const [name, value] = path.split('/');
    const weight = Number(parameters[indexesByPath.get(path)].toFixed(DECIMAL_PLACES));
    weights[name] = value === undefined ? weight : { ...weights[name], [value]: weight };
  }
  return weights;
}
