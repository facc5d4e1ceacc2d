import { buildPdfLines } from './pdfLines';

function createItem(text, left, y) {
  return { text, left, right: left + text.length * 5, y, height: 10 };
}

function getLineTexts(items) {
  return buildPdfLines(items, 1).map(({ text }) => text);
}

test('joins the fragments of a word', () => {
  expect(getLineTexts([createItem('.50', 10, 700), createItem('12', 0, 700)])).toEqual(['12.50']);
});

test('reads text that is drawn twice once', () => {
  expect(getLineTexts([createItem('12.50', 0, 700), createItem('12.50', 0.3, 700)])).toEqual([
    '12.50',
  ]);
});

test('puts the first line of a wrapped cell on the line of its vertically centred row', () => {
  const items = [
    createItem('Ossery', 50, 706),
    createItem('03/14', 0, 700),
    createItem('12.50', 200, 700),
    createItem('Hardware', 50, 694),
  ];
  expect(getLineTexts(items)).toEqual(['03/14 Ossery 12.50', 'Hardware']);
});
