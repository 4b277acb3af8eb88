import { languageIn, TRANSLATION_IDS } from '../../scripts/words/folders';
import { ROLES } from '../../src/data/catalog';

/** A new role may stay in English until one translation names it. From then on, all must. */
export const NEW_ROLE_IDS = ROLES.map(({ id }) => id).filter(
  (id) => TRANSLATION_IDS.length > 0 && TRANSLATION_IDS.every((folder) => !languageIn(folder).roles[id]),
);

const bare = (id: string) => id.replaceAll('-', '').toLowerCase();

/** A key belongs to a role that it names: `log.toughGuy.held`, `ruling.tough-girl+tough-guy`. */
export const isOfNewRole = (key: string) =>
  key.split(/[.+]/).some((part) => NEW_ROLE_IDS.map(bare).includes(bare(part)));
