import { readdirSync, readFileSync } from "node:fs";

import ts from "typescript";

const FOLDER = "constants/strings";

const FAULTS = {
  "a straight apostrophe or English quotes": /['"“”‘]/,
  "a breaking space before a sign": / [:;!?»%]/,
  "no no-break space before a sign": /[\p{L})]([;!?»%]|:(\s|$))/u,
  "no no-break space after «": /«[^\u00a0\u202f]/,
  "three dots for an ellipsis": /\.\.\./,
  "a capital without its accent": /(^|\. )(A |E(cout|cran|tape|chec|tat))/,
};

const faultsIn = (text: string) =>
  Object.entries(FAULTS).flatMap(([fault, pattern]) => (pattern.test(text) ? `${fault}: ${text}` : []));

/** Read from the source, so that every branch of a function is seen. A word stands in for each value. */
function wordingsIn(node: ts.Node): string[] {
  const isDatePattern = ts.isPropertyAssignment(node) && node.name.getText().endsWith("Pattern");
  if (isDatePattern) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  const inner = node.getChildren().flatMap(wordingsIn);
  if (!ts.isTemplateExpression(node)) return inner;
  return [[node.head.text, ...node.templateSpans.map(({ literal }) => literal.text)].join("mot"), ...inner];
}

function frenchTableIn(file: string) {
  const source = ts.createSourceFile(
    file,
    readFileSync(`${FOLDER}/${file}`, "utf8"),
    ts.ScriptTarget.Latest,
    true,
  );
  return source.statements
    .filter(ts.isVariableStatement)
    .flatMap(({ declarationList }) => [...declarationList.declarations])
    .find(({ name }) => name.getText() === "fr");
}

test.each(readdirSync(FOLDER))(
  "%s has a French table of the English one's type, set as French is",
  (file) => {
    const table = frenchTableIn(file);
    expect(table?.type?.getText()).toBe("typeof en");
    const wordings = wordingsIn(table);
    expect(wordings).not.toEqual([]);
    expect(wordings.flatMap(faultsIn)).toEqual([]);
  },
);

test.each(["l'accueil", "Prêt ?", "Prêt?", "Note: oui", "« Oui\u00a0»", "Patientez...", "A revoir"])(
  "the check catches %s",
  (text) => expect(faultsIn(text)).toHaveLength(1),
);
