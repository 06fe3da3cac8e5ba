import axe from 'axe-core';
import type { Page } from 'playwright-core';

const minTargetSizePx = 44;

const targetSelector = [
  'a[href]',
  'button',
  'input',
  'select',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map(
    role => `[role=${role}]`,
  ),
].join();

const axeOptions: axe.RunOptions = {
  preload: false,
  resultTypes: ['violations'],
  rules: {
    // Requires all visible text in the name, including a tab's badge and a card's initials.
    // `findLabelMismatches` checks the same criterion without them.
    'label-content-name-mismatch': { enabled: false },
  },
};

/** Lists axe-core's serious and critical violations, of all enabled rules or of `ruleIds`. */
export async function findAxeViolations(
  page: Page,
  ruleIds?: string[],
): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations: axe.Result[] = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    { ...axeOptions, runOnly: ruleIds },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
}

/** WCAG 2.5.3: lists the controls whose `aria-label` omits their label, which is their first text with a letter. */
export function findLabelMismatches(page: Page): Promise<string[]> {
  return page
    .locator(`:is(${targetSelector})[aria-label]:not(textarea, select)`)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.flatMap(element => {
        const walker = document.createTreeWalker(
          element,
          NodeFilter.SHOW_TEXT,
          node =>
            /\p{L}/u.test(node.textContent) &&
            !node.parentElement.closest('[aria-hidden=true]')
              ? NodeFilter.FILTER_ACCEPT
              : NodeFilter.FILTER_SKIP,
        );
        const label = walker.nextNode()?.textContent.trim() ?? '';
        return element.ariaLabel.toLowerCase().includes(label.toLowerCase())
          ? []
          : [`"${label}" is named "${element.ariaLabel}"`];
      }),
    );
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(targetSelector)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements.flatMap(element => {
          // WCAG exempts a link inside a sentence.
          const isInline = getComputedStyle(element).display === 'inline';
          const target = element.closest('label') ?? element;
          const { width, height } = target.getBoundingClientRect();
          const name = element.ariaLabel ?? target.textContent;
          return !isInline && Math.round(Math.min(width, height)) < minSize
            ? [`"${name}" is ${width} x ${height}`]
            : [];
        }),
      minTargetSizePx,
    );
}

/** Lists text and controls that cross a side of the viewport, outside any horizontal scroll view. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(selector => {
    const isInHorizontalScrollView = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        isInHorizontalScrollView(element.parentElement));
    const hasOwnText = (element: Element): boolean =>
      [...element.childNodes].some(
        node => node instanceof Text && node.data.trim() !== '',
      );

    const isInTruncatedText = (element: Element): boolean =>
      getComputedStyle(element.parentElement).textOverflow === 'ellipsis';

    return [...document.body.querySelectorAll('*')]
      .filter(element => element.matches(selector) || hasOwnText(element))
      .filter(element => !isInTruncatedText(element))
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return (
          (left < -1 || right > window.innerWidth + 1) &&
          !isInHorizontalScrollView(element)
        );
      })
      .map(element => element.ariaLabel ?? element.textContent);
  }, targetSelector);
}

/** Counts the elements whose inline `transform` changes while `action` runs. */
export async function countMovedElements(
  page: Page,
  action: () => Promise<void>,
): Promise<number> {
  const movedElements = await page.evaluateHandle(() => {
    const elements = new Set<Node>();
    const getTransform = (style: string | null) =>
      style?.match(/transform: (translate[^;]*)/)?.[1];
    new MutationObserver(mutations => {
      for (const { target, oldValue } of mutations) {
        const before = getTransform(oldValue);
        const after = getTransform((target as Element).getAttribute('style'));
        if (before && after && before !== after) {
          elements.add(target);
        }
      }
    }).observe(document.body, {
      subtree: true,
      attributeFilter: ['style'],
      attributeOldValue: true,
    });
    return elements;
  });
  await action();
  return movedElements.evaluate(elements => elements.size);
}
