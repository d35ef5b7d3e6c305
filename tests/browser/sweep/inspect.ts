import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Words that libraries, browsers and slips of ours put on a screen. None of them is also Turkish. */
const ENGLISH = `the and or of to is are was for from this that your please yes cancel close open save delete remove add
  edit back next search select choose clear loading error failed invalid required found page month year today file
  upload menu button dialog tab table order bill total price name user sign login logout submit toggle hide expand
  collapse increment decrement more item items settings undefined null nan object true false`.split(/\s+/);

/** Turkish has no q, w or x, so any word with one is foreign. These are names that Turkish uses as they are. */
const BORROWED = ['qr', 'web', 'wi', 'excel', 'xlsx', 'pluxee', 'windows', 'linux', 'postgresql'];

function englishIn(text: string): string[] {
  const prose = text.replace(/\S*(:\/\/|@)\S*/g, ' ');
  const words = new Set(
    prose
      .toLowerCase()
      .match(/[\p{L}\p{M}’']+/gu)
      ?.map((word) => word.replace(/[’'].*/, '')),
  );
  return [...words].filter((word) => ENGLISH.includes(word) || (/[qwx]/.test(word) && !BORROWED.includes(word)));
}

/** All that can be read or heard, apart from what is to be copied into a terminal. */
function wordsOnPage(): string {
  const words = [document.title];
  for (const element of document.body.querySelectorAll(':not(code, pre, code *, pre *, script, style)')) {
    if (!element.checkVisibility()) continue;
    for (const name of ['aria-label', 'title', 'placeholder', 'alt']) words.push(element.getAttribute(name) ?? '');
    for (const node of element.childNodes) if (node.nodeType === Node.TEXT_NODE) words.push(node.textContent ?? '');
  }
  return words.join(' ');
}

/** The app's page never scrolls, so what is too wide is cut off unseen: each element has to be measured. */
function tooWide(): string[] {
  const isMeantToRunOn = (element: Element | null): boolean => {
    if (!element || element === document.body) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    return /auto|scroll/.test(overflowX) || textOverflow === 'ellipsis' || isMeantToRunOn(element.parentElement);
  };
  const width = document.documentElement.clientWidth;
  const found = [...document.body.querySelectorAll('*')].filter((element) => {
    if (!element.textContent && !element.matches('input, textarea, button, img, svg')) return false;
    const { left, right } = element.getBoundingClientRect();
    const crossesEdge = (left < -1 && right > 1) || (left < width - 1 && right > width + 1);
    return (
      crossesEdge && element.checkVisibility({ visibilityProperty: true }) && !isMeantToRunOn(element.parentElement)
    );
  });
  const names = found.slice(0, 3).map((element) => `<${element.localName}> ${element.textContent?.slice(0, 40)}`);
  return document.documentElement.scrollWidth > width ? ['the page scrolls sideways', ...names] : names;
}

async function axeFaults(page: Page, options: axe.RunOptions): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (chosen) => {
    // The screen under a sheet has had its own turn.
    const sheet = [...document.querySelectorAll('[aria-modal=true], dialog[open]')].at(-1);
    const { violations } = await window.axe.run(sheet ?? document, { ...chosen, resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  }, options);
}

/** Resolves once nothing is loading or moving. */
export async function settled(page: Page): Promise<void> {
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      document.getAnimations().every(({ playState }) => playState !== 'running') &&
      ![...document.querySelectorAll('[role=progressbar], [aria-busy=true], [aria-label^=Yükleniyor]')].some((busy) =>
        busy.checkVisibility(),
      ),
  );
}

/**
 * What is wrong with the screen as it stands. Only colours differ in the dark, so only contrast is checked again.
 * axe's slowest rule, `region`, is left out: it never finds anything above moderate.
 */
export async function faultsOn(page: Page): Promise<string[]> {
  await settled(page);
  const faults = [
    ...(await axeFaults(page, { rules: { region: { enabled: false } } })),
    ...(await page.evaluate(tooWide)).map((what) => `too wide: ${what}`),
    ...englishIn(await page.evaluate(wordsOnPage)).map((word) => `English: ${word}`),
  ];
  await page.emulateMedia({ colorScheme: 'dark' });
  await settled(page);
  const inTheDark = await axeFaults(page, { runOnly: ['color-contrast'] });
  await page.emulateMedia({ colorScheme: 'light' });
  return [...faults, ...inTheDark.map((fault) => `dark ${fault}`)];
}
