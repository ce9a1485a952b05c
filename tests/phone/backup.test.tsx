import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, disk } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { toIndentedJson, toJson } from '../../src/domain/document/format';
import { homeOf } from '../support/homes';
import { openApp, press, stored, type } from './app';

const cached = () => [...disk.keys()].filter((path) => /^(cache\/(exports|DocumentPicker)|tmp)/.test(path)).length;

const HOME = homeOf(['손톱깎이']);

function nextPickIs(content) {
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    expect(copyToCacheDirectory).toBe(Platform.OS === 'ios');
    const uri = copyToCacheDirectory ? 'cache/DocumentPicker/copy' : 'content://downloads/1';
    disk.set(uri, content);
    if (copyToCacheDirectory) disk.set('tmp/app.homeorganizer.planner-Inbox/copy', content);
    return { assets: [{ uri, mimeType: 'application/octet-stream' }] };
  });
}

beforeEach(async () => {
  disk.clear();
  await openApp(HOME);
  await press('More', 'Backup');
});

it('shares a dated file once it is written, claims nothing, and erases it with the data', async () => {
  let shared;
  shareAsync.mockImplementationOnce((uri) => (shared = [uri, disk.get(uri)]));
  await press('Export backup');
  expect(shared).toEqual([
    expect.stringMatching(/^cache\/exports\/home-organizer-backup-[\d-]{10}\.json$/),
    toIndentedJson(HOME),
  ]);
  expect(screen.queryByTestId('toast')).toBeNull();

  disk.set('cache/DocumentPicker/left-behind', '');
  if (Platform.OS === 'ios') disk.set('tmp/app.homeorganizer.planner-Inbox/left-behind', '');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await press('Back', 'Erase all data');
  type('Type DELETE to confirm', 'DELETE');
  await press('Erase everything');
  expect([[...disk.keys()], (await stored()).items]).toEqual([[], []]);
});

it('imports a file of any type with a BOM, and removes the picker’s copy', async () => {
  nextPickIs(`\ufeff${toJson(homeOf(['雨伞']))}`);
  await press('Import backup', 'Replace data');
  expect([cached(), (await stored()).items[0].name]).toEqual([0, '雨伞']);
});

it('refuses an oversized file by its size, without reading it', async () => {
  const toString = jest.fn();
  nextPickIs({ length: 32_000_001, toString });
  await press('Import backup');
  expect(screen.getByText(/A backup can be at most 32 MB/)).toBeOnTheScreen();
  expect([toString.mock.calls.length, cached()]).toEqual([0, 0]);
});

it('says so when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('no share sheet'));
  await press('Export backup');
  expect(screen.getByText(/Couldn’t export/)).toBeOnTheScreen();
});

it('offers a folder on Android alone, and counts only a saved file as an export', async () => {
  if (Platform.OS === 'ios') return expect(screen.queryByLabelText('Save to a folder')).toBeNull();
  Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('The file picker was cancelled by the user'));
  await press('Save to a folder');
  expect(screen.getByText('Last export: never')).toBeOnTheScreen();
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  Directory.pickDirectoryAsync.mockResolvedValueOnce(new Directory('downloads'));
  await press('Save to a folder');
  expect(disk.get('downloads/home-organizer-backup-2027-01-06.json')).toBe(toIndentedJson(HOME));
  expect(screen.getByText('Last export: Wed, Jan 6, 2027')).toBeOnTheScreen();
});
