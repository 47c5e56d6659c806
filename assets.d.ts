/** Inlined as text by babel-plugin-inline-import. */
declare module "*.svg" {
  const markup: string;
  export default markup;
}

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}
