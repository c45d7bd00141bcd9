import {mergeById} from './mergeById';

test('the phone’s own entry of an id wins', () => {
  const local = [{id: 1, count: 5}];
  expect(mergeById(local, [{id: 1, count: 9}])).toBe(local);
});

test('a new id that is repeated is added once', () => {
  expect(mergeById([{id: 1}], [{id: 2}, {id: 2}])).toEqual([{id: 1}, {id: 2}]);
});
