import SystemClipboard from '@react-native-clipboard/clipboard';
import {createNativeClipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

test('writes the text to the system clipboard', () => {
  createNativeClipboard().copyText('K7MD4XQ2');
  expect(SystemClipboard.setString).toHaveBeenCalledWith('K7MD4XQ2');
});
