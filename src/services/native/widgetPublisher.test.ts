import {createTestSnapshot} from '../../../dev/testing/testSnapshot';
import {NativeWidgetPublisher} from './specs/NativeWidgetPublisher';
import {createNativeWidgetPublisher} from './widgetPublisher';

jest.mock('./specs/NativeWidgetPublisher', () => ({
  NativeWidgetPublisher: {publishSnapshot: jest.fn(), clearSnapshot: jest.fn()},
}));

test('passes the snapshot to the native module as JSON that loses nothing', async () => {
  const snapshot = createTestSnapshot();

  await createNativeWidgetPublisher().publishSnapshot(snapshot);

  expect(JSON.parse(NativeWidgetPublisher.publishSnapshot.mock.lastCall[0])).toEqual(snapshot);
});

test('rejects when the native module fails to clear the snapshot', async () => {
  const error = new Error('Simulated write failure');
  NativeWidgetPublisher.clearSnapshot.mockRejectedValue(error);

  await expect(createNativeWidgetPublisher().clearSnapshot()).rejects.toBe(error);
});
