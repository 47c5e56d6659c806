import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

import { findFiles } from "./runTool";

/** The parser reports a missing token as a zero-width leaf, not as an ERROR node. */
function findErrorLines(node: SgNode): number[] {
  const { start, end } = node.range();
  const isMissingToken = node.isLeaf() && start.index === end.index;
  return node.kind() === "ERROR" || isMissingToken
    ? [start.line + 1]
    : node.children().flatMap(findErrorLines);
}

export function checkNativeSyntax(): void {
  registerDynamicLanguage({ kotlin, swift });
  for (const [language, suffix] of Object.entries({ kotlin: ".kt", swift: ".swift" })) {
    const filePaths = findFiles("modules", suffix);
    const errors = filePaths.flatMap((filePath) =>
      findErrorLines(parse(language, readFileSync(filePath, "utf8")).root()).map(
        (line) => `${filePath}:${line}`,
      ),
    );
    assert.deepEqual(errors, [], `Syntax errors at ${errors.join(", ")}`);
    console.log(`${language}: ${filePaths.length} files parse`);
  }
}
