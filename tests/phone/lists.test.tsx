import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { homeOf } from '../support/homes';
import { itemsOf } from '../support/lists';
import { openApp, press, stored, type } from './app';

function nextPickIs(name, content) {
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    const uri = copyToCacheDirectory ? 'cache/DocumentPicker/copy' : 'content://downloads/1';
    disk.set(uri, content);
    return { assets: [{ name, uri, mimeType: 'application/octet-stream' }] };
  });
}

beforeEach(() => openApp(homeOf([{ name: 'Crêpe pan', container: 'Drawer', quantity: 2 }])));

it('saves a chosen sheet, asks before it replaces typed text, and removes the picker’s copy', async () => {
  await press(/^Room, /, 'Add several');
  type('Items', 'Torch');
  nextPickIs('things.csv', '\ufeffItem;Room;Qty\r\n손톱깎이;Attic;3\r\n');
  await press('Choose a file', 'Replace', 'Save');
  expect(itemsOf(await stored()).slice(1)).toMatchObject([{ name: '손톱깎이', space: 'Attic', quantity: 3 }]);
  expect(disk.has('cache/DocumentPicker/copy')).toBe(false);
});

it.each([
  ['things.xlsx', 'PK', /workbook. Paste its cells here, or save it as CSV/],
  ['things.csv', { length: 2_000_001 }, /A list can be at most 2 MB/],
])('says why it cannot take %s', async (name, content, cause) => {
  nextPickIs(name, content);
  await press(/^Room, /, 'Add several', 'Choose a file');
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

it('hands the outline to the share sheet, claims nothing, and says so when that fails', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  await press('More', 'Backup', 'Share list');
  expect(share.mock.calls[0][0].message).toBe('Whole home · 1 item\n\nRoom › Drawer:\n• Crêpe pan ×2');
  expect(screen.queryByText(/copied|shared/i)).toBeNull();
  share.mockRejectedValueOnce(new Error('no share sheet'));
  await press('Share list');
  expect(screen.getByText('Couldn’t share the list.')).toBeOnTheScreen();
});

it('shares the spreadsheet as a CSV file, which does not count as a backup', async () => {
  await press('More', 'Backup', 'Export spreadsheet');
  const [[uri, options]] = shareAsync.mock.calls;
  expect(uri).toMatch(/^cache\/exports\/home-organizer-items-[\d-]{10}\.csv$/);
  expect(options).toMatchObject({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect(disk.get(uri)).toMatch(/^\ufeffName,.*\r\nCrêpe pan,2,Room,Drawer,/);
  expect(screen.getByText('Last export: never')).toBeOnTheScreen();
});
