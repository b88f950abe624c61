const FIXED_SCALE = /fontScale:1\b/g;

/** Runs in the page: every size of text that the app declares becomes a multiple of --scale. */
function scaleDeclaredSizes(factor) {
  const {insertRule} = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaled = rule.replace(
      /(font-size|line-height):\s*([\d.]+px)/g,
      '$1:calc($2 * var(--scale))',
    );
    return insertRule.call(this, scaled, index);
  };
  const scales = new CSSStyleSheet();
  scales.replaceSync(`
    :root { --scale: ${factor} }
    /* The kit's text fields get the body's size inline, not by a rule. */
    :is(input, textarea)[style*=font-size] { font-size: calc(1rem * var(--scale)) !important; line-height: normal !important }
    [data-largest-scale] { --scale: min(${factor}, attr(data-largest-scale type(<number>))) }`);
  document.adoptedStyleSheets = [scales];
}

/** Acts as a phone's text size setting, which a browser lacks: text grows, and the app is told so. */
export async function setTextSize(context, factor) {
  await context.addInitScript(scaleDeclaredSizes, factor);
  await context.route('**/assets/*.js', async (route) => {
    const source = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: source.replace(FIXED_SCALE, `fontScale:${factor}`),
    });
  });
}
