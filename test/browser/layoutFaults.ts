export interface Insets {
  top: number;
  bottom: number;
}

/** Runs in the page. Waits for the layout to come to rest, and lists what a designer would send back. */
export async function layoutFaults(insets: Insets): Promise<string[]> {
  const TOUCH = 44;
  const CONTROLS =
    'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const root = document.getElementById('root')!;

  function inPlay() {
    // An unpainted page is transparent as a whole.
    root.toggleAttribute('data-painted', true);
    const shown = [...root.querySelectorAll<HTMLElement>('*:not([inert] *, svg *)')].filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    );
    root.toggleAttribute('data-painted', false);
    return shown;
  }

  for (let last = '', calm = 0; calm < 3;) {
    await new Promise(requestAnimationFrame);
    const now = inPlay()
      .map((element) => [element.offsetTop, element.offsetWidth, element.offsetHeight])
      .join();
    calm = now === last && document.getAnimations().length === 0 ? calm + 1 : 0;
    last = now;
  }

  function ancestors(element: HTMLElement): HTMLElement[] {
    return element.parentElement ? [element.parentElement, ...ancestors(element.parentElement)] : [];
  }

  const scrolls = (element: HTMLElement, axis: 'overflowX' | 'overflowY') =>
    /auto|scroll/.test(getComputedStyle(element)[axis]);

  function boxesOf(text: Node, from: number, to: number) {
    const range = new Range();
    range.setStart(text, from);
    range.setEnd(text, to);
    return [...range.getClientRects()];
  }

  /** An ellipsis comes of less than a pixel, which `scrollWidth` rounds away, or of a line too many. */
  function isCut(element: HTMLElement) {
    const { textOverflow, webkitLineClamp, fontSize } = getComputedStyle(element);
    if (element.scrollWidth > element.clientWidth + 1) return true;
    if (webkitLineClamp !== 'none')
      return element.scrollHeight > element.clientHeight + parseFloat(fontSize) / 2;
    if (textOverflow !== 'ellipsis') return false;
    const words = new Range();
    words.selectNodeContents(element);
    return words.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.02;
  }

  const faults = inPlay().length > 0 ? [] : ['Nothing is shown'];
  for (const element of inPlay()) {
    const report = (fault: string) =>
      faults.push(`${fault}: ${(element.ariaLabel ?? element.innerText).slice(0, 50)}`);
    const box = element.getBoundingClientRect();
    const texts = [...element.childNodes].filter((node) => node instanceof Text);
    const control = element.matches(CONTROLS);

    if (control && Math.min(element.offsetWidth, element.offsetHeight) < TOUCH)
      report('Too small for a thumb');
    if (
      element.scrollHeight > element.clientHeight + 1 &&
      element.clientHeight < TOUCH &&
      scrolls(element, 'overflowY')
    )
      report('No room to scroll');
    // A longer row may scroll, but a pair is to be seen at once.
    if (
      element.role === 'group' &&
      element.scrollWidth > element.clientWidth + 1 &&
      element.querySelectorAll(CONTROLS).length === 2 &&
      scrolls(element, 'overflowX')
    )
      report('Partly hidden');
    if (!control && texts.length === 0) continue;

    const above = ancestors(element);
    if (
      (box.left < -1 || box.right > innerWidth + 1) &&
      !above.some((it) => it.role === 'group' && scrolls(it, 'overflowX'))
    )
      report('Off the side');
    if (
      (box.top < insets.top - 1 || box.bottom > innerHeight - insets.bottom + 1) &&
      !above.some((it) => scrolls(it, 'overflowY'))
    )
      report('Outside the safe area');
    if (control) continue;

    if (isCut(element)) report('Cut short');
    const rim = element.closest(CONTROLS)?.getBoundingClientRect() ?? box;
    if (Math.max(rim.top - box.top, rim.left - box.left, box.bottom - rim.bottom, box.right - rim.right) > 1)
      report('Spills out');
    for (const text of texts)
      for (const { 0: word, index } of text.data.matchAll(/(?:(?!\p{sc=Han})\p{L}){2,}/gu))
        if (new Set(boxesOf(text, index, index + word.length).map(({ top }) => top)).size > 1)
          faults.push(`Broken word: ${word}`);
  }
  return [...new Set(faults)];
}
