import { countUtf8Bytes, createFileName, createUniqueFileName } from './fileNames';

describe('createFileName', () => {
  it.each([
    ['batch1', 'batch1.pdf'],
    [' batch1.PDF.pdf ', 'batch1.pdf'],
    ['batch v1.2', 'batch v1.2.pdf'],
    ['batch. ', 'batch.pdf'],
    ['', 'recipe.pdf'],
    ['.pdf', 'recipe.pdf'],
    ['. ..hidden', 'hidden.pdf'],
    ['../secret', '-secret.pdf'],
    ['a/\\:*?"<>|#%b', 'a-----------b.pdf'],
    ['a\u0000\n\u007fb', 'a---b.pdf'],
    ['a\ud83eb', 'a-b.pdf'],
    ['Leaves, "dry"', 'Leaves, -dry-.pdf'],
    ['=1+1', '=1+1.pdf'],
    ['<b>Straw</b>', '-b-Straw--b-.pdf'],
    ['$&', '$&.pdf'],
    ['Bin 1/2', 'Bin 1-2.pdf'],
    ['Café 🪱', 'Café 🪱.pdf'],
  ])('turns %j into %j', (text, expectedName) => {
    expect(createFileName(text, 'pdf')).toBe(expectedName);
  });

  it('caps the name at 200 bytes without splitting a character', () => {
    expect(createFileName(`a${'🪱'.repeat(300)}`, 'csv')).toBe(`a${'🪱'.repeat(48)}.csv`);
  });
});

describe('createUniqueFileName', () => {
  it('keeps a name that is not in use', () => {
    expect(createUniqueFileName('a.pdf', ['a.csv'])).toBe('a.pdf');
  });

  it('appends the first free number', () => {
    expect(createUniqueFileName('a.b.pdf', ['a.b.pdf', 'a.b (2).pdf'])).toBe('a.b (3).pdf');
  });

  it('ignores case and Unicode normalization', () => {
    expect(createUniqueFileName('Café.pdf', ['CAFE\u0301.PDF'])).toBe('Café (2).pdf');
  });

  it('stays within 200 bytes', () => {
    const longestName = createFileName('a'.repeat(300), 'pdf');
    const uniqueName = createUniqueFileName(longestName, [longestName]);
    expect(uniqueName).toMatch(/a \(2\)\.pdf$/);
    expect(countUtf8Bytes(uniqueName)).toBe(200);
  });
});
