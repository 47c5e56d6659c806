/** Runs in the page. Enlarges the app's style rules as a phone's text size setting would. */
export function scaleText(fontScale: number) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_match, property, size) => `${property}:${size * fontScale}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };
}
