// Reads the app's source for keys that nothing uses, and for words outside the catalogs.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { filesUnder, ROOT } from '../../scripts/project';
import { ENGLISH } from '../../src/data/messages/en';
import { RULINGS } from '../../src/data/rulings';

const SKIPPED = new Set(['__tests__', 'assets']);
const FILES = ['App.tsx', 'app.config.js', 'src', 'dev/browser']
  .flatMap((place) => filesUnder(path.join(ROOT, place), SKIPPED))
  .map((file) => path.relative(ROOT, file))
  .filter((file) => /\.(tsx?|js|json)$/.test(file) && !file.startsWith('src/data/messages/'));

/** Stands for what a template fills in. */
const HOLE = '§';

function stringsIn(file, source = readFileSync(path.join(ROOT, file), 'utf8')) {
  const found = [];
  (function visit(node) {
    if (ts.isImportDeclaration(node) || ts.isExportDeclaration(node)) return;
    if (ts.isStringLiteralLike(node) || ts.isJsxText(node)) found.push({ file, node, text: node.text });
    if (ts.isTemplateExpression(node)) {
      const parts = [node.head, ...node.templateSpans.map(({ literal }) => literal)];
      found.push({ file, node, text: parts.map(({ text }) => text).join(HOLE) });
    }
    if (ts.isIdentifier(node) && node.parent.name === node) found.push({ file, node, name: node.text });
    ts.forEachChild(node, visit);
  })(ts.createSourceFile(file, source, ts.ScriptTarget.Latest, true));
  return found;
}

const FOUND = FILES.flatMap((file) => stringsIn(file));

/** A key is written out, or fits a template whose holes can be filled with what the source names. */
function unusedAmong(keys) {
  const named = new Set(FOUND.map(({ text, name }) => text ?? name));
  const templates = [...named]
    .filter((text) => text.includes(HOLE) && /^[\w.§-]+$/.test(text) && /[a-z]\.|\.[a-z]/.test(text))
    .map((text) => new RegExp(`^${text.replaceAll('.', '\\.').replaceAll(HOLE, '(.+)')}$`));
  const isMade = (text) =>
    named.has(text) ||
    /^\d$/.test(text) ||
    templates.some((template) => template.exec(text)?.slice(1).every(isMade));
  const rulings = RULINGS.filter(({ roleIds }) => roleIds.every(isMade)).map(({ key }) => key);
  return keys.filter((key) => !isMade(key) && !rulings.includes(key));
}

test('every key is used', () => {
  const strays = ['board.unheardOf', 'board.hint.unheardOf', 'ruling.no-such-role'];
  expect(unusedAmong([...Object.keys(ENGLISH), ...strays])).toEqual(strays);
});

const SHOWN =
  /^(aria-label|label|title|subtitle|hint|message|detail|text|placeholder|caption|lead)$|(Label|Hint)$/;
const SENTENCE = /(^|[§.:·] )[A-Z][a-z’]+[ ,.?!…]([ a-z§]|$)|§ [a-z]+ [a-z§]/;
/** Their words are parts of stored formats, or the names of rows and kinds. */
const UNSHOWN =
  /migrations\/|services\/backup\/|\.json$|engine\/(names|deck\/fairness|messages\/message)\.ts/;
const KEY_OR_COLOR = /^(\S+\.\S+|#\w+)$/;

function isVisible({ file, node, text }) {
  if (!text || UNSHOWN.test(file) || !/\p{L}{2}/u.test(text) || KEY_OR_COLOR.test(text)) return false;
  if (node.parent.name === node) return false;
  if (ts.isJsxText(node)) return true;
  if (ts.findAncestor(node, (it) => ts.isNewExpression(it) && it.expression.getText().endsWith('Error')))
    return false;
  const passesOn = (it) =>
    ts.isConditionalExpression(it) ||
    ts.isJsxExpression(it) ||
    (ts.isBinaryExpression(it) && !it.operatorToken.getText().includes('='));
  const user = ts.findAncestor(node.parent, (it) => !passesOn(it));
  return ts.isJsxElement(user) || SHOWN.test(user.name?.text) || SENTENCE.test(text);
}

test('no visible string lies outside the catalogs', () => {
  const sample = `[<A title={a ? 'one' : b}>two {\`\${c} three\`}</A>, { label: 'four' }, d('Five more')]`;
  const visible = [...FOUND, ...stringsIn('sample.tsx', sample)].filter(isVisible);
  expect(visible.map(({ file, text }) => `${file}: ${text}`)).toEqual(
    ['one', 'two ', '§ three', 'four', 'Five more'].map((text) => `sample.tsx: ${text}`),
  );
});
