import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { analyzeChat } from '../../src/summarizer/text/analyze-chat.js';
import { buildItem } from '../../src/summarizer/text/build-item.js';
import { createModel, sumWeights } from '../../src/summarizer/text/model.js';
import { normalizeWord } from '../../src/summarizer/text/normalize.js';
import { compilePhrases, findPhrase, getMatchedPrefix, matchPhraseAs } from '../../src/summarizer/text/phrases.js';
import { buildMessages } from '../support/messages.js';

const analyzeMessage = (text, langHint = 'auto') => analyzeChat(buildMessages([text]), langHint).messages[0];
const tokenize = (text) => analyzeMessage(text).tokens;
const listField = (values, field) => values.map((value) => value[field]);

describe('tokens', () => {
  test('normalizes listed and unlisted words alike', () => {
    const fragment = fc.constantFrom(' ', ' ', 'Pls', 'tmrw', 'the', 'zq', 's', '’', 'מחר', 'ו', 'ה', '"', '7');
    const isNormalized = (token) => token.normalized === normalizeWord(token.text);

    fc.assert(
      fc.property(fc.string({ unit: fragment }), (text) => tokenize(text).every(isNormalized)),
      { seed: 1, numRuns: 500 },
    );
  });

  test('keeps amounts, times, links and abbreviations whole', () => {
    const tokens = tokenize('£12.50 ב17:30 ש"ח https://example.com/a?b=1');

    assert.deepEqual(listField(tokens, 'text'), ['£12.50', 'ב', '17:30', 'ש"ח', 'https://example.com/a?b=1']);
  });

  test('normalizes case, apostrophes, elongation and chat spellings', () => {
    assert.deepEqual(listField(tokenize('Don’t PLSSS תודהההה'), 'normalized'), ['dont', 'please', 'תודה']);
  });

  for (const text of ['bake baking baked bakes', 'כוסות הכוסות ולכוסות כוס', 'גג הגג לגג']) {
    test(`gives one term to "${text}"`, () => {
      assert.equal(new Set(listField(tokenize(text), 'term')).size, 1);
    });
  }

  test('does not take the first letter of a Hebrew word for a prefix', () => {
    assert.deepEqual(listField(listField(tokenize('בלון מלון'), 'word'), 'stem'), ['בלונ', 'מלונ']);
  });

  test('finds the infinitive of each inflection of a Hebrew verb', () => {
    const lemmas = tokenize('אקנה תקנו יקנה קונים קניתי נקנו ותקני').map((token) => token.verbs[0]?.lemma);

    assert.deepEqual([...new Set(lemmas)], ['לקנות']);
  });
});

describe('sentences and clauses', () => {
  test('splits at line ends and full stops, but not after an abbreviation', () => {
    const { sentences } = analyzeMessage('Ask Dr. Levi. She knows\nThanks');

    assert.deepEqual(listField(sentences, 'text'), ['Ask Dr. Levi.', 'She knows', 'Thanks']);
  });

  test('gives each clause its own language, whatever the hint', () => {
    assert.deepEqual(listField(analyzeMessage('no problem, אני אביא כוסות', 'en').clauses, 'language'), ['en', 'he']);
  });

  test('recognizes a question without a question mark', () => {
    const { sentences } = analyzeMessage('מי מביא כוסות\nמי שמביא כוסות יקבל עוגה');

    assert.deepEqual(listField(sentences, 'isQuestion'), [true, false]);
  });
});

describe('phrases', () => {
  test('matches alternatives and optional words, and prefers the longest phrase', () => {
    const table = compilePhrases({ short: ['could'], long: ['can|could you please? help'] });

    assert.deepEqual(findPhrase(tokenize('Tom could you help'), table), { start: 1, end: 4, label: 'long' });
  });

  test('accepts a Hebrew prefix only when the table allows it', () => {
    const exactTable = compilePhrases(['מסיבה']);
    const prefixTable = compilePhrases(['מסיבה'], { allowPrefixes: true });
    const tokens = tokenize('למסיבה');

    assert.equal(findPhrase(tokens, exactTable), null);
    assert.equal(findPhrase(tokens, prefixTable).end, 1);
  });

  test('accepts the conjunction ו on the first word only', () => {
    const table = compilePhrases(['אני אביא']);

    assert.equal(findPhrase(tokenize('ואני אביא'), table).end, 2);
    assert.equal(findPhrase(tokenize('אני ואביא'), table), null);
  });

  test('reports the prefix that a match skipped', () => {
    const table = compilePhrases(['מסיבה'], { allowPrefixes: true });

    assert.equal(getMatchedPrefix(tokenize('ולמסיבה')[0], table), 'ול');
  });

  test('matches with a substitute for the first word', () => {
    const table = compilePhrases(['take care']);

    assert.deepEqual(matchPhraseAs('take', tokenize('I took care'), 1, table), { start: 1, end: 3, label: true });
  });
});

describe('sumWeights', () => {
  test('counts nested features as if they were at the top level', () => {
    const weights = { bias: 1, isNear: 2, overlap: 4, form: { call: 8 } };

    assert.equal(sumWeights(weights, { isNear: true, shared: { overlap: 0.5, wording: { form: 'call' } } }), 13);
  });
});

describe('buildItem', () => {
  test('sorts the sources and merges adjacent ones', () => {
    const [first, second] = analyzeChat(buildMessages(['One. Two. Three.', 'Four']), 'auto').messages;

    const item = buildItem({ type: 'todo', title: 'Title', sources: [second, first.sentences[1], first.sentences[0]] });

    assert.deepEqual(item.sourceRanges, [
      { messageIndex: 0, startOffset: 0, endOffset: 9 },
      { messageIndex: 1, startOffset: 0, endOffset: 4 },
    ]);
  });

  test('cuts a long title between characters', () => {
    const item = buildItem({ type: 'todo', title: '🎉'.repeat(100), sources: [analyzeMessage('Hi')] });

    assert.equal(item.title, `${'🎉'.repeat(59)}…`);
  });
});

test('keeps one line of a detail for each element of an array', () => {
  const item = buildItem({ type: 'topic', title: 'Cups', detail: ['Dana: who has\ncups?', 'Tom:  me'], sources: [] });

  assert.equal(item.detail, 'Dana: who has cups?\nTom: me');
});

test('ends a sentence after an ordinal that is spelled like an abbreviation', () => {
  const { sentences } = analyzeMessage('Forms by the 21st. Meet at St. Mary');

  assert.deepEqual(
    sentences.map(({ text }) => text),
    ['Forms by the 21st.', 'Meet at St. Mary'],
  );
});

test('prefers two options with one outcome to a single likelier option', () => {
  const options = [
    { day: 'Monday', evidence: 1 },
    { day: 'Friday', evidence: 0.6 },
    { day: 'Friday', evidence: 0.8 },
  ];
  const model = createModel({ dueDate: { evidence: 1 } });

  const chosen = model.chooseByOutcome(
    'dueDate',
    null,
    options,
    ({ evidence }) => ({ evidence }),
    0,
    ({ day }) => day,
  );

  assert.equal(chosen, options[2]);
});

test('reads a link without a scheme as one token', () => {
  assert.deepEqual(listField(tokenize('Sign at forms.example.com/trip/3'), 'kind'), ['word', 'word', 'url']);
});
