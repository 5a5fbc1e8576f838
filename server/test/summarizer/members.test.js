import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMembers } from '../../src/summarizer/members/index.js';
import { tokenizeWithoutTerms } from '../../src/summarizer/text/tokens.js';

const members = buildMembers([
  'Rebecca Hall',
  'Callum Reid',
  'Coach Mike',
  'Jen K',
  'Jen Marsh',
  'Katya',
  'מיכל אמא של נועם',
  '+44 7700 900418',
]);

const CASES = [
  ['a first name', 'rebecca', 'Rebecca Hall'],
  ['a nickname', 'Becky', 'Rebecca Hall'],
  ['a shortened name', 'Cal', 'Callum Reid'],
  ['a name after a title', 'Mike', 'Coach Mike'],
  ['a shared first name with its surname', 'Jen Marsh', 'Jen Marsh'],
  ['a Hebrew spelling of a Latin name', 'קטיה', 'Katya'],
  ['a Latin spelling of a Hebrew name', 'Michal', 'מיכל אמא של נועם'],
  ['a Hebrew name after a conjunction', 'ומיכל', 'מיכל אמא של נועם'],
  ['a mentioned phone number', '@447700900418', '+44 7700 900418'],
];

for (const [description, text, sender] of CASES) {
  test(`resolves ${description}`, () => {
    assert.equal(members.matchNameAt(tokenizeWithoutTerms(text), 0).sender, sender);
  });
}

test('does not choose between two members with one first name', () => {
  assert.equal(members.matchNameAt(tokenizeWithoutTerms('Jen can you'), 0), null);
});

test("does not take a child's name for the parent's", () => {
  assert.equal(members.matchNameAt(tokenizeWithoutTerms('נועם'), 0), null);
});

test('keeps both words of a two-word first name', () => {
  assert.equal(buildMembers(['בת שבע לוי']).getFirstName('בת שבע לוי'), 'בת שבע');
});
