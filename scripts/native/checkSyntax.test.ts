import {listSyntaxErrors} from './checkSyntax';

test.each([
  ['Valid.kt', 'fun getCount(): Int {\n  return 1\n}\n'],
  ['Valid.swift', 'func getCount() -> Int {\n  return 1\n}\n'],
])('accepts %s', (filePath, source) => {
  expect(listSyntaxErrors(filePath, source)).toEqual([]);
});

test.each([
  ['MissingBrace.kt', 'fun getCount(): Int {\n  return 1\n'],
  ['MissingBrace.swift', 'func getCount() -> Int {\n  return 1\n'],
  ['ExtraParenthesis.kt', 'val count = listOf(1))\n'],
  ['ExtraParenthesis.swift', 'let count = max(1, 2))\n'],
])('rejects %s', (filePath, source) => {
  expect(listSyntaxErrors(filePath, source)).not.toEqual([]);
});
