import { aloud, privately, publicly, type Message, type Speech } from '../../messages/message';
import { seededRandom } from '../../random';
import type { GameContext, GameSnapshot } from '../context';
import { amountOf, reminders } from '../listeners';
import { callTitle, eyesLine, onlyKills, wasCalled, type RoleCall } from '../night';
import type { Call } from '../powers';
import type { PlayerId } from '../record';
import { isTruce } from './offers';
import type { Offer, Script } from './prompt';
import { wasJustWoken } from './rollCall';
import { signsTonight, wakingWords } from './teaching';

const SHORTEST_PAUSE_S = 3;
const PAUSE_SPREAD_S = 6;
/** More wakers than this are only counted: their tiles are lit. */
const MOST_NAMED = 4;

/** One holder's turn at one of tonight's calls. */
export interface CallScene {
  calls: readonly RoleCall[];
  called: RoleCall;
  awake: PlayerId[];
  chooser: PlayerId;
  /** Another holder chooses after this one. */
  othersWait: boolean;
  offers: readonly Offer[];
  /** What the moderator should do. */
  advice(): Message[];
}

export function onlyMeets(game: GameSnapshot, call: Call): boolean {
  return isTruce(game) && onlyKills(call);
}

/** How long to make a call last when nobody can act. */
export function pauseAdvice({ setup, state }: GameSnapshot, takesTaps: boolean): Message {
  const seconds = SHORTEST_PAUSE_S + seededRandom(setup.seed + state.answers)(PAUSE_SPREAD_S);
  return privately(takesTaps ? 'call.waitAndTap' : 'call.wait', { seconds });
}

function isSameAddress({ role, call }: RoleCall, other: RoleCall | undefined): boolean {
  return role === other?.role && call.title === other.call.title;
}

function openingWords(game: GameSnapshot, called: RoleCall, previous: RoleCall | undefined): Speech[] {
  const { lead, say, sayInTruce = 'call.truce' } = called.call;
  return [
    lead ? aloud(lead) : null,
    ...(isSameAddress(called, previous) || wasJustWoken(game) ? [] : wakingWords(game, called)),
    onlyMeets(game, called.call) ? aloud(sayInTruce) : say,
    ...signsTonight(game, called),
  ].filter((line) => line !== null);
}

function whoWakes({ awake, chooser }: CallScene, inTurns: boolean): Message[] {
  if (awake.length === 0) return [];
  return [
    awake.length > MOST_NAMED
      ? privately('call.manyWake', { count: awake.length })
      : privately('call.wake', { players: awake }),
    ...(inTurns ? [privately('call.turn', { player: chooser })] : []),
  ];
}

export function callScript(game: GameContext, scene: CallScene): Script {
  const { calls, called, othersWait, offers } = scene;
  const { role, call } = called;
  const index = calls.indexOf(called);
  const continues = wasCalled(game, called);
  const staysAwake = othersWait || isSameAddress(called, calls[index + 1]);
  const seconds = call.sharedAs ? amountOf(game, 'huntSeconds', 0) : 0;
  return {
    title: callTitle(called),
    icon: role.icon,
    progress: { step: index + 1, of: calls.length },
    say: continues ? [] : openingWords(game, called, calls[index - 1]),
    ...(!staysAwake && { sayAfter: eyesLine(called, 'close') }),
    ...(seconds > 0 && { seconds }),
    notes: [
      { text: [...whoWakes(scene, continues || othersWait), ...scene.advice()], roleId: role.id },
      ...(call.sharedAs ? reminders(game, 'hunt') : []),
    ],
    passLabel: publicly(offers.length > 0 ? 'button.noChoice' : 'button.next'),
  };
}
