import { buildSnippet } from '../../src/rules/search/snippet';

describe('search snippets', () => {
  it('marks the original spelling when folding changes the length', () => {
    expect(buildSnippet("Sæunn's große Straße 🌻", 'strasse')).toEqual({
      prefix: "Sæunn's große ",
      match: 'Straße',
      suffix: ' 🌻',
    });
  });

  it('starts at a word shortly before a match deep in the text', () => {
    expect(buildSnippet(`${'lorem '.repeat(200)}Porto`, 'porto').prefix).toBe(
      '…lorem lorem lorem lorem ',
    );
  });
});
