import {DocumentTable} from '../index/documents';
import {NameIndex, rankNameMatches} from './nameIndex';
import {splitName} from './nameWords';

/** The names of the well-known people, or of the well-known studios. */
export class EntityNameIndex {
  readonly documents = new DocumentTable();
  private readonly names = new NameIndex();

  addEntity(documentIndex: number, name: string): void {
    this.names.addName(documentIndex, splitName(name));
  }

  findIds(words: string[], limit: number): string[] {
    return rankNameMatches(
      this.documents,
      this.names.buildLiteralQueries(words),
      () => [this.names.buildTypoQuery(words)],
      limit,
    );
  }
}
