import type { Steps } from '@/jobs/steps';

import type { FileStore } from './FileStore';
import type { ParsedDocument } from './parseDocument';

const GENERATION_FILE_NAME = /^(.+)\.([1-9]\d{0,14})\.json$/;

/** Writes are synchronous, so one name serves all documents. The next write replaces a leftover. */
const TEMPORARY_FILE_NAME = 'pending.tmp';

type Parser<Content> = (text: string) => Steps<ParsedDocument<Content>>;

interface LoadResult<Content> {
  document: ParsedDocument<Content>;
  /** True if an unreadable generation was skipped. */
  hasUnreadableGeneration: boolean;
}

/**
 * Text documents in one directory, stored as `<id>.<generation>.json`. The file system cannot
 * replace a file atomically, so a save adds a generation and retains the last valid one.
 */
export class GenerationStore {
  /** Ascending. Null until the directory is listed, which happens once. */
  private generationsById: Map<string, number[]> | null = null;
  /** The generation that was loaded or saved last. */
  private readonly currentGenerationById = new Map<string, number>();

  constructor(
    private readonly files: FileStore,
    private readonly directoryPath: string,
  ) {}

  /** Ordered by newest generation, highest first. */
  listIds(): string[] {
    const documents: { id: string; generation: number }[] = [];
    this.getIndex().forEach((_generations, id) => {
      documents.push({ id, generation: this.getNewestGeneration(id) });
    });
    return documents
      .sort((first, second) => second.generation - first.generation)
      .map(({ id }) => id);
  }

  /** Parses generations from the newest down, until one is valid or has a newer format. */
  *load<Content>(id: string, parse: Parser<Content>): Steps<LoadResult<Content>> {
    let hasUnreadableGeneration = false;
    for (const generation of [...this.getGenerations(id)].reverse()) {
      const document = yield* this.readGeneration(id, generation, parse);
      if (document.status === 'valid') this.currentGenerationById.set(id, generation);
      if (document.status !== 'unreadable') return { document, hasUnreadableGeneration };
      hasUnreadableGeneration = true;
    }
    return { document: { status: 'unreadable' }, hasUnreadableGeneration };
  }

  getGenerationCount(id: string): number {
    return this.getGenerations(id).length;
  }

  /** The text of each generation except the one that was loaded or saved last. */
  readRetainedTexts(id: string): string[] {
    return this.getGenerations(id)
      .filter((generation) => generation !== this.currentGenerationById.get(id))
      .map((generation) => this.files.readText(this.getPath(id, generation)));
  }

  /** If this throws, nothing is added. */
  save(id: string, text: string, minGeneration = 1): void {
    const oldGenerations = this.getGenerations(id);
    const retainedGeneration = this.currentGenerationById.get(id);
    const newGeneration = Math.max(this.getNewestGeneration(id) + 1, minGeneration);
    const temporaryPath = `${this.directoryPath}/${TEMPORARY_FILE_NAME}`;

    this.files.writeText(temporaryPath, text);
    this.files.rename(temporaryPath, this.getPath(id, newGeneration));
    this.getIndex().set(id, [...oldGenerations, newGeneration]);
    this.currentGenerationById.set(id, newGeneration);

    try {
      for (const generation of oldGenerations) {
        if (generation !== retainedGeneration) this.deleteGeneration(id, generation);
      }
    } catch {
      // The document is saved. The next save deletes the remaining old generations.
    }
  }

  /** Deletes the oldest generation first, so that an interruption cannot revive an old state. */
  delete(id: string): void {
    for (const generation of this.getGenerations(id)) this.deleteGeneration(id, generation);
    this.getIndex().delete(id);
    this.currentGenerationById.delete(id);
  }

  private *readGeneration<Content>(
    id: string,
    generation: number,
    parse: Parser<Content>,
  ): Steps<ParsedDocument<Content>> {
    try {
      return yield* parse(this.files.readText(this.getPath(id, generation)));
    } catch {
      return { status: 'unreadable' };
    }
  }

  private deleteGeneration(id: string, generation: number): void {
    this.files.delete(this.getPath(id, generation));
    const remainingGenerations = this.getGenerations(id).filter((other) => other !== generation);
    this.getIndex().set(id, remainingGenerations);
  }

  private getGenerations(id: string): number[] {
    return this.getIndex().get(id) ?? [];
  }

  private getNewestGeneration(id: string): number {
    return this.getGenerations(id).at(-1) ?? 0;
  }

  private getIndex(): Map<string, number[]> {
    this.generationsById ??= indexGenerations(this.files.list(this.directoryPath));
    return this.generationsById;
  }

  private getPath(id: string, generation: number): string {
    return `${this.directoryPath}/${id}.${generation}.json`;
  }
}

function indexGenerations(fileNames: string[]): Map<string, number[]> {
  const generationsById = new Map<string, number[]>();
  for (const fileName of fileNames) {
    const match = GENERATION_FILE_NAME.exec(fileName);
    if (!match) continue;
    const generations = generationsById.get(match[1]) ?? [];
    generations.push(Number(match[2]));
    generations.sort((first, second) => first - second);
    generationsById.set(match[1], generations);
  }
  return generationsById;
}
