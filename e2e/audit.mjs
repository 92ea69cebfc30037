import assert from 'node:assert/strict';
import axe from 'axe-core';

/** Runs in the page, and lists controls that are too small and text that is cut off. */
function layoutFaults(floor) {
  const faults = [];
  const nameOf = node => node.dataset.testid ?? node.textContent.slice(0, 40);
  const shown = selector =>
    [
      ...document.querySelectorAll(
        `#root ${selector}, [aria-modal] ${selector}`,
      ),
    ].filter(node => node.checkVisibility());

  for (const node of shown(
    ':is(button, input, textarea, [role=tab], [role=radio])',
  )) {
    const { width, height, bottom } = node.getBoundingClientRect();
    if (width < 47.9 || height < 47.9) {
      faults.push(`${nameOf(node)} is ${width} × ${height}`);
    }
    if (
      /^(key-|pad-|solve)/.test(nameOf(node)) &&
      bottom > innerHeight - floor
    ) {
      faults.push(`${nameOf(node)} is off the screen`);
    }
  }

  for (const node of shown('[dir=auto]:not(input, textarea)')) {
    const frame = (
      node.closest('button, [role=tab], [role=radio]') ?? node.parentElement
    ).getBoundingClientRect();
    const slides = node.closest('nav, [role=tablist]');
    const walker = document.createTreeWalker(node, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const { 0: word, index } of walker.currentNode.data.matchAll(
        /\p{L}+|\S/gu,
      )) {
        const range = document.createRange();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        const { left, right, bottom } = range.getBoundingClientRect();
        if (
          left < frame.left - 1 ||
          right > frame.right + 1 ||
          bottom > frame.bottom + 3 ||
          (!slides && right > innerWidth)
        ) {
          faults.push(`"${word}" is cut off in ${nameOf(node)}`);
        }
        if (range.getClientRects().length > 1) {
          faults.push(`"${word}" is broken across lines`);
        }
      }
    }
  }
  return faults;
}

/** Gives a `stop` for the tour that gathers faults, and a `verdict` that fails on any. */
export async function auditor(page, { withAxe, insets }) {
  await page.evaluate(axe.source);
  const faults = [];
  return {
    async stop(screen) {
      const found = await page.evaluate(layoutFaults, insets?.bottom ?? 0);
      if (withAxe) {
        const { violations } = await page.evaluate(() => window.axe.run());
        found.push(
          ...violations.map(
            ({ id, nodes }) =>
              `${id}: ${nodes.map(({ html }) => html.replace(/class="[^"]*"/g, '').slice(0, 130))}`,
          ),
        );
      }
      faults.push(...found.map(fault => `${screen}: ${fault}`));
    },
    verdict: () => assert.deepEqual(faults, []),
  };
}
