import {listLargestCities, listLargestCityPositions} from './largestCities';

test('lists the cities of a time zone, most populous first', () => {
  expect(listLargestCities('Asia/Karachi', 2).map(city => city.name)).toEqual([
    'Karachi',
    'Lahore',
  ]);
});

test('lists no city for a time zone without a country', () => {
  expect(listLargestCities('UTC', 5)).toEqual([]);
});

test("the positions of the world's twenty largest cities include Karachi", () => {
  const [{latitude, longitude}] = listLargestCities('Asia/Karachi', 1);
  expect(listLargestCityPositions(20)).toContainEqual({latitude, longitude});
});
