import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useLanguages } from '../../services/words';

const Lasting = createContext<Map<string, unknown> | null>(null);

/** Mounts its children afresh when a language changes, since words are memoized all through them. */
export function InLanguage({ children }: { children: ReactNode }): ReactElement {
  const [lasting] = useState(() => new Map<string, unknown>());
  const languages = useLanguages(({ app, table }) => `${app.locale} ${table.locale}`);
  return (
    <Lasting key={languages} value={lasting}>
      {children}
    </Lasting>
  );
}

/** State that outlasts a change of language, for unsaved work. Its `name` is its own within the screen. */
export function useLastingState<T>(name: string, initial: T | (() => T)): [T, Dispatch<SetStateAction<T>>] {
  const lasting = use(Lasting);
  const [value, setValue] = useState(lasting?.has(name) ? (lasting.get(name) as T) : initial);
  useEffect(() => void lasting?.set(name, value), [lasting, name, value]);
  return [value, setValue];
}
