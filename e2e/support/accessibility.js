import axe from 'axe-core';

/** One line for each element that breaks a rule of axe. */
export async function accessibilityFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run({resultTypes: ['violations']}),
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      ({html, failureSummary}) =>
        `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)} ${failureSummary.replace(/\s+/g, ' ')}`,
    ),
  );
}

/** Scales the text and not the icons or the layout, as a phone's text size setting does. */
export const scaleText = (page, factor) =>
  page.evaluate((by) => {
    const rules = [...document.styleSheets].flatMap((sheet) => [
      ...sheet.cssRules,
    ]);
    for (const {style} of rules) {
      for (const name of ['fontSize', 'lineHeight']) {
        if (style?.[name].endsWith('px'))
          style[name] = `${parseFloat(style[name]) * by}px`;
      }
    }
  }, factor);
