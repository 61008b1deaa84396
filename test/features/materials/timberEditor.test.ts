import { screen } from 'expo-router/testing-library';

import { timbers } from '@/db/schema';

import { createFakeServices } from '../../fakes/createFakeServices';
import { enterText, pickDate, pressControl } from '../../support/actions';
import { readRows } from '../../support/database';
import { setDeviceLocale } from '../../support/device';
import { insertTimber } from '../../support/records';
import { renderApp } from '../../support/renderApp';

let services;
let database;

beforeEach(async () => {
  services = await createFakeServices();
  database = services.database;
});

async function fillNewTimber(textsByLabel) {
  await renderApp(services, '/materials');
  await pressControl('Add timber');
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

test('Save stores every field', async () => {
  await fillNewTimber({
    Species: ' Cherry ',
    Thickness: '4/4',
    Width: '150',
    Length: '2,4 m',
    Quantity: '12,5',
    'Unit price': '8.25',
    'Storage location': 'Rack 2',
    Source: 'Hill Sawmill',
    Moisture: '9.5',
    Notes: 'Quarter sawn',
  });
  await pressControl('Offcut', 'radio');
  await pressControl('Board feet', 'radio');
  await pickDate('Purchase date', '2024-05-10');
  await pressControl('Save');

  expect(readRows(database, timbers)).toMatchObject([
    {
      species: 'Cherry',
      kind: 'offcut',
      thicknessMm: 25.4,
      widthMm: 150,
      lengthMm: 2400,
      quantity: 12.5,
      unit: 'board_foot',
      unitPrice: '8.25',
      purchaseDate: '2024-05-10',
      source: 'Hill Sawmill',
      moisturePct: 9.5,
      storage: 'Rack 2',
      notes: 'Quarter sawn',
    },
  ]);
});

test.each([
  ['Species', ' ', 'Enter the species, such as walnut.'],
  ['Moisture', '100.1', 'Enter a moisture content from 0 to 100.'],
  ['Moisture', '9.55', 'Use at most 1 decimal place.'],
  ['Moisture', 'dry', 'Enter a moisture content from 0 to 100.'],
  ['Quantity', '-1', 'Enter a number, 0 or more.'],
  ['Unit price', '12abc', 'Enter a number, 0 or more.'],
  ['Width', '0', 'Enter a length above 0.'],
])('%s %j blocks Save with %j', async (label, text, expected) => {
  await fillNewTimber({ Species: 'Oak', [label]: text });
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(readRows(database, timbers)).toEqual([]);
});

test('a quantity and a price show the line total', async () => {
  await fillNewTimber({ Quantity: '2', 'Unit price': '35.50' });
  expect(screen.getByText('£71.00')).toBeVisible();
});

test('Quantity has the selected unit as its suffix', async () => {
  await fillNewTimber({});
  await pressControl('Board feet', 'radio');
  expect(screen.getByText('bd ft')).toBeVisible();
});

test.each([
  ['Quantity', '1,250', '.', '= 1250'],
  ['Unit price', '1.125', ',', '= 1125,00'],
  ['Unit price', '1,250', ',', '= 1,25'],
])(
  'the ambiguous %s %j with separator %j shows %j',
  async (label, text, decimalSeparator, expected) => {
    setDeviceLocale({ decimalSeparator });
    await fillNewTimber({ [label]: text });
    expect(screen.getByText(expected)).toBeVisible();
  },
);

test.each(['35,5', '1.125', '1,250.50'])('Unit price %j shows no parsed value', async (text) => {
  await fillNewTimber({ 'Unit price': text });
  expect(screen.queryByText(/^=/)).toBeNull();
});

test('three dimensions show the volume of one board', async () => {
  await fillNewTimber({ Thickness: '25', Width: '150', Length: '2400' });
  expect(screen.getByText('0.009 m³ · 3.81 bd ft')).toBeVisible();
});

test.each([
  ['Species', 'Walnut'],
  ['Source', 'Hill Sawmill'],
  ['Storage location', 'Rack 1'],
])('%s suggests the earlier entry %j', async (label, suggestion) => {
  insertTimber(database, { species: 'Walnut', source: 'Hill Sawmill', storage: 'Rack 1' });
  await fillNewTimber({});
  await pressControl(suggestion);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(suggestion);
});

test('saving an unedited timber leaves its row unchanged', async () => {
  const timber = insertTimber(database, { thicknessMm: 19.05, unitPrice: '35.50', moisturePct: 0 });
  await renderApp(services, `/timbers/${timber.id}`);
  await pressControl('Edit timber');
  await pressControl('Save');

  expect(screen).toHavePathname(`/timbers/${timber.id}`);
  expect(readRows(database, timbers)).toEqual([timber]);
});
