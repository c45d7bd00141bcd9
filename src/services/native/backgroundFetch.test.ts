import SystemFetch from 'react-native-background-fetch';
import {createNativeBackgroundFetch} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const backgroundFetch = createNativeBackgroundFetch();

beforeEach(() => jest.clearAllMocks());

test('keeps the schedule after termination and reboot', async () => {
  await backgroundFetch.start(jest.fn());
  expect(SystemFetch.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('reports completion only after the task has ended', async () => {
  backgroundFetch.registerHeadlessTask(async () => {
    await Promise.resolve();
    expect(SystemFetch.finish).not.toHaveBeenCalled();
  });
  await SystemFetch.registerHeadlessTask.mock.lastCall[0]({taskId: 'task', timeout: false});
  expect(SystemFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes a timed-out headless event without running the task', async () => {
  const task = jest.fn();
  backgroundFetch.registerHeadlessTask(task);
  await SystemFetch.registerHeadlessTask.mock.lastCall[0]({taskId: 'task', timeout: true});
  expect(task).not.toHaveBeenCalled();
  expect(SystemFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes a scheduled event when it times out', async () => {
  await backgroundFetch.start(jest.fn());
  const [, , handleTimeout] = SystemFetch.configure.mock.lastCall;
  handleTimeout('task');
  expect(SystemFetch.finish).toHaveBeenCalledWith('task');
});
