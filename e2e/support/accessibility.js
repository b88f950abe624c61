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

/** Scales text as a phone's text size setting does, with the limits that the app sets there. */
export async function scaleText(page, factor) {
  await page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((sheet) => [
      ...sheet.cssRules,
    ]);
    for (const {style} of rules) {
      for (const name of ['fontSize', 'lineHeight']) {
        if (style?.[name].endsWith('px'))
          style[name] = `calc(${style[name]} * var(--scale))`;
      }
    }
  });
  await page.addStyleTag({
    content: `
      :root { --scale: ${factor} }
      h1, [role=tab][aria-label] { --scale: ${Math.min(factor, 1.4)} }
      [role=img], [aria-hidden=true] { --scale: 1 }`,
  });
}
