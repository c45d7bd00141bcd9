import {getGlyphOverflowStyle} from './getGlyphOverflowStyle';

const BODY_STYLE = {fontSize: 16, lineHeight: 24};

test('pads for the marks above the line and cancels the padding with a margin', () => {
  expect(getGlyphOverflowStyle('bold', BODY_STYLE)).toMatchObject({paddingTop: 6, marginTop: -6});
});

test('pads for the Quranic marks below the line', () => {
  expect(getGlyphOverflowStyle('quran', {fontSize: 25, lineHeight: 61})).toMatchObject({
    paddingBottom: 7,
    marginBottom: -7,
  });
});

test('adds no padding when the line box contains the glyphs', () => {
  expect(getGlyphOverflowStyle('bold', {fontSize: 16, lineHeight: 40})).toMatchObject({
    paddingTop: 0,
    paddingBottom: 0,
  });
});

test('keeps the spacing that the style already has', () => {
  const style = {...BODY_STYLE, paddingVertical: 12, marginTop: 8};
  expect(getGlyphOverflowStyle('bold', style)).toMatchObject({paddingTop: 18, marginTop: 2});
});
