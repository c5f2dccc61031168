// Checks the syntax of the Swift, C and Kotlin sources without a phone SDK. It checks no types.
// Needs ktlint on PATH.
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Language, type Node, Parser } from 'web-tree-sitter';

const MODULES_DIRECTORY = 'modules';

function listSourcePaths(extensions: string[]): string[] {
  return readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => extensions.includes(path.extname(relativePath)))
    .filter((relativePath) => !relativePath.split(path.sep).includes('build'))
    .map((relativePath) => path.join(MODULES_DIRECTORY, relativePath));
}

/** Returns the innermost first node that contains a syntax error. */
function findErrorNode(node: Node): Node {
  const child = node.children.find((candidate) => candidate.hasError || candidate.isMissing);
  return child ? findErrorNode(child) : node;
}

/** Prints each file's first syntax error. Returns true if there is none. */
async function checkWithTreeSitter(grammar: string, extensions: string[]): Promise<boolean> {
  const grammarPath = require.resolve(`@repomix/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  const sourcePaths = listSourcePaths(extensions);
  let errorCount = 0;
  for (const sourcePath of sourcePaths) {
    const root = parser.parse(readFileSync(sourcePath, 'utf8'))!.rootNode;
    if (!root.hasError) continue;
    const { row, column } = findErrorNode(root).startPosition;
    console.error(`${sourcePath}:${row + 1}:${column + 1}: syntax error`);
    errorCount++;
  }
  console.log(`${grammar}: ${sourcePaths.length} files, ${errorCount} with errors`);
  return errorCount === 0;
}

function checkWithKtlint(): boolean {
  const sourcePaths = listSourcePaths(['.kt']);
  const { status, error } = spawnSync('ktlint', ['--relative', ...sourcePaths], {
    stdio: 'inherit',
  });
  if (error) console.error(`ktlint must be on PATH: ${error.message}`);
  else console.log(`kotlin: ${sourcePaths.length} files, ktlint exit status ${status}`);
  return status === 0;
}

async function checkNativeSources(): Promise<void> {
  await Parser.init();
  const results = [
    await checkWithTreeSitter('swift', ['.swift']),
    await checkWithTreeSitter('c', ['.c', '.h']),
    checkWithKtlint(),
  ];
  if (results.includes(false)) process.exitCode = 1;
}

void checkNativeSources();
