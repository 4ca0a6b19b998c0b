// Hard conditions for a layout, and what goes wrong under them.
import { DESKTOP, PHONE } from './browser.js';

const SMALL_PHONE = { width: 320, height: 640 };

const ALL = [
  { name: '390', viewport: PHONE, tested: true },
  { name: '320', viewport: SMALL_PHONE },
  { name: '390 large text', viewport: PHONE, scale: 2, tested: true },
  { name: '1440 large text', viewport: DESKTOP, scale: 2, tested: true },
  { name: '1440', viewport: DESKTOP },
  { name: '1440 long names', viewport: DESKTOP, long: true, tested: true },
  { name: '320 long names', viewport: SMALL_PHONE, long: true, tested: true },
];

/** Long names come last, because they cannot be undone. `tested` leaves out those that a harder one covers. */
export const CONDITIONS = { all: ALL, tested: ALL.filter(({ tested }) => tested) };

/** Makes every sample name long, with spaces and without. */
const lengthenNames = () => {
  const LONGER = [
    [/\bSample(?= [A-Z])/g, 'Sample Metropolitan University of Northern Maryland'],
    [/\b(Sample|Example)$/g, 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh'],
    [/\b(Cardiology|Jury|Oncology|Emergency)\b/g, '$1 and otorhinolaryngology pre-admission'],
    [/@example/g, '.wolfeschlegelsteinhausenbergerdorff@example'],
  ];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (/Metropolitan|dorff|pre-admission/.test(text.data)) continue;
    text.data = LONGER.reduce((words, [short, long]) => words.replace(short, long), text.data);
  }
};

/** As the browser's own font size setting does. */
const scaleText = (times) => (document.documentElement.style.fontSize = `${times * 100}%`);

/** Visits a stop, and calls `look(device, condition's name)` under each condition that it exists in. */
export const visitUnder = (conditions, visit, stop, look) => {
  const possible = conditions.filter(
    ({ viewport }) => !stop.only || (viewport === DESKTOP) === (stop.only === 'wide'),
  );
  return visit(stop, possible[0].viewport, async (device) => {
    const { page } = device;
    for (const { name, viewport, scale = 1, long } of possible) {
      const resizes = page.viewportSize().width !== viewport.width;
      if (resizes) await page.setViewportSize(viewport);
      await page.evaluate(scaleText, scale);
      if (resizes) await device.settle();
      if (long) await page.evaluate(lengthenNames);
      await look(device, name);
    }
  });
};

/** For `page.evaluate`: text or controls that spill, are cut off or squeezed, or show a raw value, a line each. */
export const layoutFaults = () => {
  const SLACK = 1.5;
  const LEAST_SCROLL_HEIGHT = 120;
  const ORDINARY_WORD = /(?<![\w@./:-])[A-Za-z]{2,10}(?![\w@./:-])/g;
  const RAW =
    /[\da-f]{8}(-[\da-f]{4}){3}|\b(undefined|null|NaN|[a-z]+_[a-z]+)\b(?![\w.-])|\[object |\d-\d\dT\d\d:/;
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const faults = new Set();
  const report = (fault, element) =>
    faults.add(`${fault}: ${(element.ariaLabel || element.innerText).slice(0, 40)}`);

  const checkBounds = (element) => {
    const { left, right, top: above, bottom } = element.getBoundingClientRect();
    if (getComputedStyle(element).position === 'absolute') return;
    let scrolls = false;
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const style = getComputedStyle(outer);
      const box = outer.getBoundingClientRect();
      // Tabs scroll sideways and a zoomed document pans, as they should.
      if (style.overflowX === 'auto' && style.overflowY === 'hidden') return;
      if (style.display.includes('inline') || !box.width) continue;
      if (left < box.left - SLACK || right > box.right + SLACK) return report('spills', element);
      scrolls ||= style.overflowY === 'auto';
      if (!scrolls && box.height && (above < box.top - SLACK || bottom > box.bottom + SLACK))
        return report('is cut off', element);
      if (style.position === 'absolute' || style.position === 'fixed') return;
    }
  };

  const checkWords = (element, text) => {
    const range = document.createRange();
    for (const { 0: word, index } of text.data.matchAll(ORDINARY_WORD)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].map(({ y }) => y)).size > 1)
        report(`breaks "${word}"`, element);
    }
  };

  for (const element of top.querySelectorAll('div, span, h1, h2, h3, button, input, textarea')) {
    if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    const texts = [...element.childNodes].filter(({ data }) => data?.trim());
    const style = getComputedStyle(element);
    if (texts.some(({ data }) => !data.startsWith('http') && RAW.test(data)))
      report('shows a raw value', element);
    if (texts.length || element.matches('button, input, textarea')) checkBounds(element);
    if (style.textOverflow !== 'ellipsis') texts.forEach((text) => checkWords(element, text));
    if (
      style.overflowY === 'auto' &&
      !element.matches('textarea') &&
      element.clientHeight < Math.min(LEAST_SCROLL_HEIGHT, element.scrollHeight - SLACK)
    )
      report('has no room to scroll', element);
  }
  return [...faults];
};
