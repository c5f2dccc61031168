import { nameSchema, tempoSchema } from './validation';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function getErrorMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

test('a name is trimmed before it is measured', () => {
  expect(nameSchema.parse(`  ${'a'.repeat(60)} `)).toBe('a'.repeat(60));
});

test.each(['', ' \t\n'])('the blank name %j is refused', (name) => {
  expect(getErrorMessage(nameSchema, name)).toBe('Enter a name.');
});

test.each([FAMILY_EMOJI, '🇧🇷', 'e\u0301', '曲'])('%s counts as one character', (character) => {
  expect(getErrorMessage(nameSchema, character.repeat(60))).toBeUndefined();
  expect(getErrorMessage(nameSchema, character.repeat(61))).toBe('Use 60 characters or fewer.');
});

test('one letter with thousands of combining marks is refused', () => {
  const name = `e${'\u0301'.repeat(5000)}`;
  expect(getErrorMessage(nameSchema, name)).toBe('Use 60 characters or fewer.');
});

test.each([40, 97.5, 240])('a tempo of %d is accepted', (tempoBpm) => {
  expect(tempoSchema.parse(tempoBpm)).toBe(tempoBpm);
});

test.each([39, 241, NaN])('a tempo of %d is refused', (tempoBpm) => {
  expect(getErrorMessage(tempoSchema, tempoBpm)).toBe('Choose a tempo from 40 to 240 BPM.');
});
