import * as v from 'valibot';
import { MAX_PLAYERS, MIN_PLAYERS } from '../../../data/catalog';
import { DIFFICULTIES, GAME_LENGTHS, INFORMATION_LEVELS, type Deck } from '../../../data/types';
import { MAX_TARGET } from '../../../engine/deck';
import { strings, timestamp, typedName, whole, wholeBetween, type Schema } from './common';

export const DeckSchema: Schema<Deck> = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    name: typedName,
    playerCount: wholeBetween(MIN_PLAYERS, MAX_PLAYERS),
    targetBalance: wholeBetween(-MAX_TARGET, MAX_TARGET),
    length: v.picklist(GAME_LENGTHS),
    difficulty: v.picklist(DIFFICULTIES),
    information: v.picklist(INFORMATION_LEVELS),
    showRoleInfo: v.boolean(),
    requiredRoleIds: strings,
    roleIds: strings,
    balance: whole,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  v.check((deck) => deck.roleIds.length === deck.playerCount),
);
