import { rmSync } from "node:fs";

import { checkBundles } from "./bundles";
import { checkNativeProjects } from "./nativeProjects";
import { checkNativeSyntax } from "./nativeSyntax";
import { OUTPUT_DIRECTORY } from "./runTool";

// Everything about the phone build that can be checked without Xcode or the Android SDK.
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkNativeSyntax();
checkNativeProjects();
checkBundles();
