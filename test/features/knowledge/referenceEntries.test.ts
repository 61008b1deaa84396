import { readFileSync } from 'node:fs';

import { stepFieldsSchema } from '@/core/records/step';
import { DIAGRAM_ASSETS } from '@/features/knowledge/diagramAssets.generated';
import { toStepFields } from '@/features/knowledge/entryStep';
import { REFERENCE_ENTRIES } from '@/features/knowledge/referenceEntries';

import referenceContent from '../../../assets/reference/entries.json';

test('every entry of entries.json passes the schema unchanged', () => {
  expect(REFERENCE_ENTRIES).toEqual(referenceContent.entries);
});

test.each([
  ['joint', 12],
  ['process', 8],
])('type %s has at least %i entries', (type, minCount) => {
  expect(REFERENCE_ENTRIES.filter((entry) => entry.type === type).length).toBeGreaterThanOrEqual(
    minCount,
  );
});

test.each(['id', 'imageAsset'])('%s is unique', (field) => {
  expect(new Set(REFERENCE_ENTRIES.map((entry) => entry[field])).size).toBe(
    REFERENCE_ENTRIES.length,
  );
});

describe.each(REFERENCE_ENTRIES)('$id', (entry) => {
  // The iOS decoder is unreliable with text and arcs.
  test.each(['assets/reference', 'assets/reference/dark'])(
    'has an SVG file in %s with only straight-line paths',
    (directory) => {
      const svg = readFileSync(`${directory}/${entry.imageAsset}`, 'utf8');
      expect(new Set(svg.match(/(?<=<)\w+/g))).toEqual(new Set(['svg', 'g', 'path']));
      expect(svg).not.toMatch(/ d="[^"]*[^MlZ\d. "-]/);
    },
  );

  test('has at least two diagram labels', () => {
    expect(DIAGRAM_ASSETS[entry.imageAsset].labels.length).toBeGreaterThanOrEqual(2);
  });

  test('converts to fields that pass the step schema', () => {
    expect(stepFieldsSchema.safeParse(toStepFields(entry)).error).toBeUndefined();
  });
});
