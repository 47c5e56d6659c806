import { copyFileSync } from "node:fs";
import path from "node:path";

const WASM_FILES = ["canvaskit-wasm/bin/full/canvaskit.wasm", "sql.js/dist/sql-wasm-browser.wasm"];

for (const wasmFile of WASM_FILES) {
  copyFileSync(require.resolve(wasmFile), path.join(__dirname, "public", path.basename(wasmFile)));
}
