import { createInstance, type i18n, type TFunction } from "i18next";

import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

export function createI18n(): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, init completes before it returns.
  void instance.init({
    lng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    // React renders text literally, and HTML reports escape their own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
