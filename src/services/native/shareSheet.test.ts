import Share from 'react-native-share';
import {createNativeShareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {uri: 'file:///card.png', mimeType: 'image/png'};

test('text is shared without treating a cancel as an error', async () => {
  await createNativeShareSheet().shareText('Salam');
  expect(Share.open).toHaveBeenLastCalledWith({message: 'Salam', failOnCancel: false});
});

test('a file is shared without treating a cancel as an error', async () => {
  await createNativeShareSheet().shareFile(FILE);
  expect(Share.open).toHaveBeenLastCalledWith({
    url: FILE.uri,
    type: 'image/png',
    failOnCancel: false,
    useInternalStorage: true,
  });
});

test('a failure rejects', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity'));
  await expect(createNativeShareSheet().shareFile(FILE)).rejects.toThrow('No activity');
});
