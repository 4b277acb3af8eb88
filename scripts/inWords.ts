import type { Role } from '../src/data/types';
import type { Phrase } from '../src/engine/messages/phrase';
import { inEnglish } from '../src/engine/messages/render';

export type InWords<View> = View extends Phrase
  ? string
  : View extends Role
    ? View
    : { [Field in keyof View]: InWords<View[Field]> };

/** A view with each of its phrases in English, as a screen would show it. */
export function inWords<View>(view: View): InWords<View>;
export function inWords(view: unknown): unknown {
  if (typeof view !== 'object' || view === null || 'setIds' in view) return view;
  if (Array.isArray(view)) return view.map((item) => inWords(item));
  if ('key' in view) return inEnglish(view as Phrase);
  const worded: Record<string, unknown> = { ...view };
  for (const field in worded) worded[field] = inWords(worded[field]);
  return worded;
}
