// Multinomial logistic regression, where "none of the options" always has the score 0.

const STEP_COUNT = 150;
const LEARNING_RATE = 0.5;
const MOMENTUM = 0.8;
const L2_PENALTY = Number(process.env.L2 ?? 1);
const DECIMAL_PLACES = 2;

/** @typedef {{ features: object, isCorrect: boolean }[]} Example The options of one decision. */

/** Returns `features` as parallel arrays of parameter indexes and values, and registers new parameters. */
function encodeFeatures(features, indexesByPath) {
  const entries = Object.entries({ bias: true, ...features }).filter(([, value]) => value);
  const indexes = entries.map(([name, value]) => {
    const path = typeof value === 'string' ? `${name}/${value}` : name;
    if (!indexesByPath.has(path)) indexesByPath.set(path, indexesByPath.size);
    return indexesByPath.get(path);
  });
  return { indexes, values: entries.map(([, value]) => (typeof value === 'string' ? 1 : Number(value))) };
}

/** Adds the gradient of the negative log-probability that `options` gives to its correct options. */
function addGradient(gradient, parameters, options) {
  const odds = options.map(({ indexes, values }) =>
    Math.exp(indexes.reduce((sum, index, position) => sum + parameters[index] * values[position], 0)),
  );
  const totalOdds = odds.reduce((sum, value) => sum + value, 1);
  const correctOdds = odds.reduce((sum, value, index) => sum + (options[index].isCorrect ? value : 0), 0);
  options.forEach(({ indexes, values, isCorrect }, optionIndex) => {
    const error = odds[optionIndex] / totalOdds - (isCorrect ? odds[optionIndex] / correctOdds : 0);
    for (let position = 0; position < indexes.length; position++)
      gradient[indexes[position]] += error * values[position];
  });
}

/** Minimizes the penalized loss with AdaGrad and momentum. The first parameter is the bias, which has no penalty. */
function optimize(examples, parameterCount) {
  const [parameters, velocity, squaredGradient] = [0, 1, 2].map(() => new Float64Array(parameterCount));
  for (let step = 0; step < STEP_COUNT; step++) {
    const gradient = parameters.map((parameter, index) => (index === 0 ? 0 : L2_PENALTY * parameter));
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
export function fitWeights(examples) {
  const indexesByPath = new Map();
  const encoded = examples.map((options) =>
    options.map(({ features, isCorrect }) => ({ ...encodeFeatures(features, indexesByPath), isCorrect })),
  );
  const parameters = optimize(encoded, indexesByPath.size);
  const weights = {};
  for (const path of [...indexesByPath.keys()].sort()) {
    const [name, value] = path.split('/');
    const weight = Number(parameters[indexesByPath.get(path)].toFixed(DECIMAL_PLACES));
    weights[name] = value === undefined ? weight : { ...weights[name], [value]: weight };
  }
  return weights;
}
