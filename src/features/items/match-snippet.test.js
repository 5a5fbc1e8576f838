import { buildItem } from '../../../test/build-item';
import { findMatchSnippet } from './match-snippet';

function getHighlightedTexts({ text, highlights }) {
  return highlights.map(({ startOffset, endOffset }) => text.slice(startOffset, endOffset));
}

test('returns null when the title contains every word', () => {
  expect(findMatchSnippet(buildItem({ title: 'Bring cups', detail: 'Paper cups' }), 'cups')).toBeNull();
});

test('finds the word that the title lacks in the detail', () => {
  const snippet = findMatchSnippet(buildItem({ title: 'Bring cups', detail: 'Paper cups only' }), 'cups paper');

  expect(getHighlightedTexts(snippet)).toEqual(['Paper', 'cups']);
});

test('joins the lines of a matching excerpt', () => {
  const item = buildItem({ excerpts: [{ text: 'Thanks' }, { text: 'Hi all\nthe code is 4471' }] });

  expect(findMatchSnippet(item, '4471').text).toBe('Hi all the code is 4471');
});

test('trims long leading context at a word boundary', () => {
  const item = buildItem({ detail: 'Good morning everyone, after a long talk with the school we meet at the gate' });

  expect(findMatchSnippet(item, 'gate').text).toBe('…the school we meet at the gate');
});

test('starts at the match when no word boundary precedes it', () => {
  const item = buildItem({ detail: 'https://example.com/forms/2027/winter/consent' });

  expect(findMatchSnippet(item, 'consent').text).toBe('…consent');
});

test('highlights a Hebrew word that has another prefix than the query', () => {
  const snippet = findMatchSnippet(buildItem({ detail: 'צריך אישור לטיול' }), 'הטיול');

  expect(getHighlightedTexts(snippet)).toEqual(['טיול']);
});

test('shows only the matching quote of a summary', () => {
  const item = buildItem({ type: 'topic', detail: 'Dana: It is stuck.\nTom: Call the locksmith.\nAnn: Done.' });

  expect(findMatchSnippet(item, 'locksmith').text).toBe('Tom: Call the locksmith.');
});
