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

/** The texts that reach past the side of the screen, where no sideways scrolling brings them in. */
export const spillingText = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (node) =>
      node &&
      (getComputedStyle(node).overflowX === 'auto' ||
        scrollsSideways(node.parentElement));
    return [
      ...document.querySelectorAll(
        '[dir]:not([inert] *, [data-screen=covered] *)',
      ),
    ]
      .filter((node) => {
        const {left, right} = node.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .filter((node) => !scrollsSideways(node))
      .map((node) => node.textContent);
  });
