import { TEAMS, type Team } from '../../data/types';
import type { Directory, Person } from './directory';

export interface Tally {
  games: number;
  wins: number;
  firstDeaths: number;
}

/** Part of a person's tally: they have at least one for each of their ids. */
export interface PersonTally extends Tally {
  personId: string;
}

/** A person's games that began with one card, and ended with one role and side. */
export interface RoleTally extends Tally {
  team: string | null;
  dealtRoleId: string | null;
  roleId: string | null;
}

export interface Standing extends Tally {
  person: Person;
  /** From one. Equal records share a place. */
  place: number;
}

export interface Career extends Tally {
  sides: (Tally & { team: Team })[];
  /** Most often held first. */
  roles: { roleId: string; count: number }[];
}

const NO_GAMES: Tally = { games: 0, wins: 0, firstDeaths: 0 };

function sum(a: Tally, b: Tally): Tally {
  return { games: a.games + b.games, wins: a.wins + b.wins, firstDeaths: a.firstDeaths + b.firstDeaths };
}

/** More wins come first, and then fewer games. */
function byRecord(a: Tally, b: Tally): number {
  return b.wins - a.wins || a.games - b.games;
}

export function standingsOf(tallies: readonly PersonTally[], { everyone, byId }: Directory): Standing[] {
  const totals = new Map<Person | undefined, Tally>();
  for (const tally of tallies) {
    const person = byId.get(tally.personId);
    totals.set(person, sum(totals.get(person) ?? NO_GAMES, tally));
  }
  const standings = everyone
    .map((person) => ({ ...(totals.get(person) ?? NO_GAMES), person, place: 1 }))
    .filter(({ games }) => games > 0)
    .sort(byRecord);
  standings.forEach((standing, at) => {
    const above = standings[at - 1];
    standing.place = above && byRecord(above, standing) === 0 ? above.place : at + 1;
  });
  return standings;
}

const MOST_UNLUCKY = 3;

/** Those who were first to die most often, unless so many tie that it says nothing. */
export function unluckiest(standings: readonly Standing[]): Standing[] {
  const most = standings.reduce((soFar, { firstDeaths }) => Math.max(soFar, firstDeaths), 1);
  const tied = standings.filter(({ firstDeaths }) => firstDeaths === most);
  return tied.length > MOST_UNLUCKY ? [] : tied;
}

export function careerOf(tallies: readonly RoleTally[]): Career {
  const held = new Map<string, number>();
  for (const { dealtRoleId, roleId, games } of tallies) {
    for (const id of new Set([dealtRoleId, roleId])) if (id) held.set(id, (held.get(id) ?? 0) + games);
  }
  const sides = TEAMS.map((team) => ({
    ...tallies.filter((tally) => tally.team === team).reduce(sum, NO_GAMES),
    team,
  }));
  return {
    ...tallies.reduce(sum, NO_GAMES),
    sides: sides.filter(({ games }) => games > 0),
    roles: [...held].map(([roleId, count]) => ({ roleId, count })).sort((a, b) => b.count - a.count),
  };
}
