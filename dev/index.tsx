import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

// The bottom sheet's text input calls the newer name, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

async function startBrowserApp(): Promise<void> {
  // Skia must be loaded before any module that imports it is evaluated.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { createBrowserApp } = await import("./browser/createBrowserApp");
  registerRootComponent(await createBrowserApp());
}

void startBrowserApp();
