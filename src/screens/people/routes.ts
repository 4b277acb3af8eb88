import { WhosHereScreen } from './here/WhosHereScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonScreen } from './person/PersonScreen';
import { StandingsScreen } from './standings/StandingsScreen';

export type PeopleRoutes = {
  WhosHere: undefined;
  Standings: undefined;
  People: undefined;
  Person: { personId: string };
};

export const peopleScreens = {
  WhosHere: WhosHereScreen,
  Standings: StandingsScreen,
  People: PeopleScreen,
  Person: PersonScreen,
};
