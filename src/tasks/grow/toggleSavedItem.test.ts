import {createTestContext} from '../../../dev/testing/testContext';
import {listSavedEntries} from '../../domain/grow/savedItems';
import {toggleSavedItem} from './toggleSavedItem';

function createSavedContext(savedItems) {
  return createTestContext({seed: ({stores}) => stores.savedItems.updateData(() => savedItems)});
}

function listSavedIds({stores}) {
  return listSavedEntries(stores.savedItems.getData()).map(({id}) => id);
}

test('a newly saved entry is listed first', async () => {
  const context = await createSavedContext([{id: 1001, savedAt: 1}]);
  toggleSavedItem(context, 2001);
  expect(listSavedIds(context)).toEqual([2001, 1001]);
});

test('toggling a saved entry removes it', async () => {
  const context = await createSavedContext([{id: 1001, savedAt: 1}]);
  toggleSavedItem(context, 1001);
  expect(listSavedIds(context)).toEqual([]);
});

test('Undo restores a removed entry at its index', async () => {
  const context = await createSavedContext([
    {id: 1001, savedAt: 1},
    {id: 2001, savedAt: 2},
  ]);
  toggleSavedItem(context, 1001);
  context.stores.snackbar.getState().snackbar.action.onPress();
  expect(listSavedIds(context)).toEqual([2001, 1001]);
});

test('an id that is not bundled is not listed', async () => {
  expect(listSavedIds(await createSavedContext([{id: 9001, savedAt: 1}]))).toEqual([]);
});
