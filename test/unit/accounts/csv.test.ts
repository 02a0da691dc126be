import {formatCsv, unescapeFormula} from '@foyer/core/csv';
import fc from 'fast-check';
import Papa from 'papaparse';

const cellArbitrary = fc.string({unit: fc.constantFrom(...'=+-@\'",;\t\r\n aé1')});

function writeAndReadCell(cell: string) {
  const csv = formatCsv([{id: 1, cell}]);
  return Papa.parse(csv, {header: true, delimiter: ',', newline: '\r\n'}).data[0].cell;
}

test('no written cell starts like a formula', () => {
  fc.assert(
    fc.property(cellArbitrary, cell => {
      expect(writeAndReadCell(cell)).not.toMatch(/^[=+\-@\t\r]/);
    }),
  );
});

test('unescapeFormula restores any written cell', () => {
  fc.assert(
    fc.property(cellArbitrary, cell => {
      expect(unescapeFormula(writeAndReadCell(cell))).toBe(cell);
    }),
    {numRuns: 1000},
  );
});
