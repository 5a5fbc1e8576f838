import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { analyzeChat } from '../../src/summarizer/text/analyze-chat.js';
import { buildItem } from '../../src/summarizer/text/build-item.js';
import { sliceRange } from '../../src/summarizer/text/collections.js';
import { addFlags, collectFlags, createFlags } from '../../src/summarizer/text/flags.js';
import { createModel } from '../../src/summarizer/text/model.js';
import { normalizeWord } from '../../src/summarizer/text/normalize.js';
import {
  compilePhrases,
  findPhrase,
  getMatchedPrefix,
  matchPhraseAs,
  matchPhraseBefore,
} from '../../src/summarizer/text/phrases.js';
import { TermSet } from '../../src/summarizer/text/term-set.js';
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

  test('looks behind for the longest phrase that ends at an index', () => {
    const table = compilePhrases(['to', 'next to']);

    assert.deepEqual(matchPhraseBefore(tokenize('park next to school'), 3, table), { start: 1, end: 3, label: true });
  });

  test('finds no phrase behind an index that a phrase extends past', () => {
    const table = compilePhrases(['next', 'next to']);

    assert.equal(matchPhraseBefore(tokenize('park next to school'), 2, table), null);
  });

  test('looks behind over a slot of several tokens', () => {
    const table = compilePhrases(['the sign-up|list']);

    assert.equal(matchPhraseBefore(tokenize('the sign-up sheet'), 3, table).start, 0);
  });

  test('looks behind no further than four tokens', () => {
    const table = compilePhrases(['at the end of the']);

    assert.equal(matchPhraseBefore(tokenize('at the end of the road'), 5, table), null);
  });
});

describe('Flags', () => {
  const table = compilePhrases({ thanks: ['thank you'], joke: ['lol'], refusal: ['no way'] });

  test('has a boolean for each label of the table', () => {
    assert.deepEqual(collectFlags(tokenize('lol thank you'), table), { thanks: true, joke: true, refusal: false });
  });

  test('keeps no flag of an earlier text', () => {
    collectFlags(tokenize('lol'), table);

    assert.deepEqual(collectFlags(tokenize('hello'), table), { thanks: false, joke: false, refusal: false });
  });

  test('adds flags to a copy', () => {
    const flags = createFlags(['thanks', 'joke']);

    assert.deepEqual(addFlags(flags, ['joke']), { thanks: false, joke: true });
    assert.deepEqual(flags, { thanks: false, joke: false });
  });
});

describe('TermSet', () => {
  test('stores a repeated term once', () => {
    assert.deepEqual(new TermSet([7, 3, 7]).values, [7, 3]);
  });

  test('distinguishes values with the same mask bit', () => {
    const terms = new TermSet([31]);

    assert.deepEqual(
      [31, 63, -1].map((term) => terms.has(term)),
      [true, false, false],
    );
  });

  test('deletes only one of two terms with the same mask bit', () => {
    const terms = new TermSet([1, 33]);

    terms.delete(1);

    assert.deepEqual([terms.has(1), terms.has(33)], [false, true]);
  });

  test('tells whether it has any of several terms', () => {
    const terms = new TermSet([5]);

    assert.deepEqual([terms.hasAny([4, 5]), terms.hasAny([4]), terms.hasAny([])], [true, false, false]);
  });
});

describe('sliceRange', () => {
  test('includes the start and excludes the end', () => {
    assert.deepEqual(sliceRange([1, 3, 3, 5, 8], 3, 8), [3, 3, 5]);
  });

  test('returns no numbers for a range between two of them', () => {
    assert.deepEqual(sliceRange([1, 8], 2, 7), []);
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
    (sum, { evidence }) => sum.add(sum.weights.evidence, evidence),
    0,
    ({ day }) => day,
  );

  assert.equal(chosen, options[2]);
});

test('reads a link without a scheme as one token', () => {
  assert.deepEqual(listField(tokenize('Sign at forms.example.com/trip/3'), 'kind'), ['word', 'word', 'url']);
});
