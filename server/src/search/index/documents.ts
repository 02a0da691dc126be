import {difference} from 'es-toolkit';

interface DocumentRow {
  id: string;
  popularity: number;
  /** A hash of every indexed column. */
  textHash: number;
}

/** Assigns each row a dense document index, which postings and masks refer to. */
export class DocumentTable {
  readonly ids: string[] = [];
  /** log10 of the votes. A deleted document has -Infinity, which excludes it from every ranking. */
  readonly logPopularities: number[] = [];
  private readonly textHashes: number[] = [];
  private readonly indexesById = new Map<string, number>();

  findIndex(id: string): number | undefined {
    return this.indexesById.get(id);
  }

  isDeleted(documentIndex: number): boolean {
    return this.logPopularities[documentIndex] === -Infinity;
  }

  /**
   * Makes `rows` the documents of `ids`, deleting the ids that have no row. Returns the rows whose
   * text is new or changed, by their new document index; the caller indexes them.
   */
  replaceRows<Row extends DocumentRow>(ids: string[], rows: Row[]): Map<number, Row> {
    const storedIds = rows.map(row => row.id);
    difference(ids, storedIds).forEach(id => this.deleteRow(id));
    const addedRows = new Map<number, Row>();
    for (const row of rows) {
      const logPopularity = Math.log10(1 + row.popularity);
      const storedIndex = this.findIndex(row.id);
      if (storedIndex !== undefined && this.textHashes[storedIndex] === row.textHash) {
        this.logPopularities[storedIndex] = logPopularity;
        continue;
      }
      this.deleteRow(row.id);
      addedRows.set(this.ids.length, row);
      this.indexesById.set(row.id, this.ids.length);
      this.ids.push(row.id);
      this.logPopularities.push(logPopularity);
      this.textHashes.push(row.textHash);
    }
    return addedRows;
  }

  private deleteRow(id: string): void {
    const documentIndex = this.findIndex(id);
    if (documentIndex !== undefined) {
      this.logPopularities[documentIndex] = -Infinity;
      this.indexesById.delete(id);
    }
  }
}
