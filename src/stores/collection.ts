import { shallow } from 'zustand/shallow';
import { offeredRoles } from '../engine/catalog';
import { withoutBox, type Collection } from '../engine/deck';
import { useBox } from './box';
import { useCustomRoles, type CustomRoles } from './customRoles';
import { useSettings } from './settings';

type Sources = [ownedSetIds: readonly string[], box: Collection['box'], custom: CustomRoles];

let latest: { sources: Sources; collection: Collection } | undefined;

/** The same object until a source changes, so that the generator prepares its cards once. */
function collectionOf(...sources: Sources): Collection {
  if (!latest || !shallow(latest.sources, sources)) {
    const [ownedSetIds, limits, { roles, index }] = sources;
    const offered = offeredRoles(ownedSetIds, roles);
    // My box lists only these roles, so a limit on any other could be neither seen nor lifted.
    const box = Object.fromEntries(offered.flatMap(({ id }) => (limits[id] ? [[id, limits[id]]] : [])));
    latest = { sources, collection: { index, offered, box } };
  }
  return latest.collection;
}

/** The cards that the moderator owns. */
export function ownedCollection(): Collection {
  return collectionOf(useSettings.getState().ownedSetIds, useBox.getState().box, useCustomRoles.getState());
}

export function useCollection(): Collection {
  const ownedSetIds = useSettings((settings) => settings.ownedSetIds);
  const box = useBox((store) => store.box);
  return collectionOf(ownedSetIds, box, useCustomRoles());
}

/** The cards that decks are built from. */
export function deckCollection(): Collection {
  return useSettings.getState().noCards ? withoutBox(ownedCollection()) : ownedCollection();
}

export function useDeckCollection(): Collection {
  const owned = useCollection();
  return useSettings((settings) => settings.noCards) ? withoutBox(owned) : owned;
}
