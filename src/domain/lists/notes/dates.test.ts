import { expect, it } from 'vitest';

import { previewOf, savedAs } from '../../../../tests/support/lists';

it.each([
  ['Kitchen 2024', '2024'],
  ['Kitchen (as of 3/2)', 'as of 3/2'],
  ['Kitchen - Jan 2025', 'Jan 2025'],
  ['Kitchen stock 3 Nov', '3 Nov'],
  ['Kitchen inventory March 2024', 'March 2024'],
  ['Kitchen 12/03/24', '12/03/24'],
])('reads %j as the kitchen, and lists its date as left out', (heading, date) => {
  for (const text of [`${heading}\n\nRice\nOats`, `## ${heading}\n- Rice\n- Oats`]) {
    expect(savedAs(text)).toEqual(['Kitchen: Rice', 'Kitchen: Oats']);
    expect(previewOf(text).leftOut).toMatchObject([{ text: date }]);
  }
});

it.each([
  ['Storage unit 2014:\nSofa', 'Storage unit 2014: Sofa'],
  ['Bedroom 2 May 2024:\nSofa', 'Bedroom 2: Sofa'],
  ['Bedroom 12 May 2024:\nSofa', 'Bedroom: Sofa'],
  ['Living room 3 Nov 2024:\nSofa', 'Living room: Sofa'],
  ['Taxes 2024:\nReceipts', 'Storage/Taxes 2024: Receipts'],
  ['Albums:\n- Garden 2019', 'Storage/Albums: Garden 2019'],
  ['Albums:\nGarden June 2019', 'Storage/Albums: Garden June 2019'],
  ['Attic:\nKitchen stuff 2019:\nPlates', 'Attic/Kitchen stuff 2019: Plates'],
  ['Refrigerator 2019', 'Storage: Refrigerator 2019'],
])('keeps a number that tells one from another in %j', (text, saved) => expect(savedAs(text)).toEqual([saved]));
