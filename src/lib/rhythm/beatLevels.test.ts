import { levelsOf, withLevel } from './beatLevels';

test('the first beat’s accent is stored once', () => {
  expect(['accent', 'normal', 'silent'].map((level) => withLevel({}, 0, level))).toEqual([
    { accent: true, beatLevels: ['normal'] },
    { accent: false, beatLevels: ['normal'] },
    { accent: false, beatLevels: ['silent'] },
  ]);
});

test('another beat’s level touches nothing else', () => {
  expect(withLevel({ beatLevels: ['silent', 'ghost'] }, 3, 'accent')).toEqual({
    beatLevels: ['silent', 'ghost', 'normal', 'accent'],
  });
  expect(withLevel({ beatLevels: 'broken' }, 1, 'silent')).toEqual({ beatLevels: ['normal', 'silent'] });
});

test.each([
  [true, 'accent', 'accent'],
  [false, 'accent', 'normal'],
  [true, 'normal', 'accent'],
  [true, 'silent', 'silent'],
])('stored with accent %s and a first entry of %s, the first beat is %s', (accent, entry, level) =>
  expect(levelsOf({ accent, beatLevels: [entry] }, 2)).toEqual([level, 'normal']),
);
