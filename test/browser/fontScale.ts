// A browser has no system text size, so this does to the page what a phone's setting does to the app.
import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

function scaleEveryText(scale: number) {
  const TEXTS = '[dir], [dir] span, input, textarea';
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[data-size] { font-size: attr(data-size px) !important }
    [data-leading] { line-height: attr(data-leading px) !important }`);
  document.adoptedStyleSheets.push(sheet);

  // react-native-web drops these props before they reach the page, but React still holds them.
  function propsOf(text: HTMLElement) {
    const props: TextProps = {};
    const own: Fiber | undefined = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let fiber = own?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return)
      Object.assign(props, fiber.memoizedProps);
    return props;
  }

  // Text that shrinks to fit is fitted again when its room changes.
  const rooms = new ResizeObserver((entries) =>
    requestAnimationFrame(() =>
      rescale(entries.flatMap(({ target }) => [...target.querySelectorAll<HTMLElement>(TEXTS)])),
    ),
  );

  function overflows(text: HTMLElement) {
    const words = new Range();
    words.selectNodeContents(text);
    return words.getBoundingClientRect().width > text.getBoundingClientRect().width;
  }

  function rescale(texts: HTMLElement[]) {
    for (const text of texts) for (const key of ['size', 'leading']) delete text.dataset[key];
    const measured = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { text, props: propsOf(text), size: parseFloat(fontSize), leading: parseFloat(lineHeight) };
    });
    for (const { text, props, size, leading } of measured) {
      const by = props.allowFontScaling === false ? 1 : Math.min(scale, props.maxFontSizeMultiplier || scale);
      text.dataset.size = String(size * by);
      if (leading) text.dataset.leading = String(leading * by);
    }
    for (const { text, props } of measured.filter((each) => each.props.adjustsFontSizeToFit)) {
      rooms.observe(text.parentElement!);
      const least = Number(text.dataset.size) * (props.minimumFontScale ?? 0.5);
      while (overflows(text) && Number(text.dataset.size) > least)
        text.dataset.size = String(Math.max(least, Number(text.dataset.size) - 1));
    }
  }

  new MutationObserver((changes) => {
    const touched = changes.flatMap(({ target, addedNodes }) => [
      target instanceof Element ? target : target.parentElement,
      ...[...addedNodes].flatMap((node) =>
        node instanceof Element ? [node, ...node.querySelectorAll(TEXTS)] : [],
      ),
    ]);
    rescale(
      [...new Set(touched)].filter((node): node is HTMLElement => !!node?.isConnected && node.matches(TEXTS)),
    );
  }).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class', 'style'],
  });
}

/** Call it before the app opens. At 100% nothing shrinks to fit, so a label must be whole as a browser draws it. */
export async function setFontScale(page: Page, scale: number) {
  if (scale === 1) return;
  await page.addInitScript(scaleEveryText, scale);
  // `PixelRatio.getFontScale()` reads a constant in a browser.
  await page.route('**/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      // With a space, as the browser tells a script from the one that it has compiled by its length.
      body: (await response.text()).replaceAll('fontScale:1,', `fontScale: ${scale},`),
    });
  });
}
