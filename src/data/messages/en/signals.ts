// What the moderator signals to a player, and what it means.
export const signals = {
  'gesture.yes': 'Thumbs up',
  'gesture.no': 'Thumbs down',
  'gesture.role': 'Show: {role}',
  'gesture.everyRole': 'Show every role',
  'gesture.players':
    '{players_count, plural, =0 {Shake your head} =1 {Point to {players}} =2 {Point to {players}} other {Point to each}}',
  'gesture.numbers': 'Fingers: {left} left, {right} right',
  'gesture.side.left': 'Wave to their left',
  'gesture.side.right': 'Wave to their right',
  'gesture.noAnswer': 'Cross your arms',
  'gesture.tap': 'Tap {player}’s shoulder',
  'gesture.noise': 'Make a metal noise',
  'gesture.noNoise': 'Make no noise',

  'answer.wolf.yes':
    '{players_count, plural, one {{players} is a wolf.} other {There seems to be a wolf among {players}.}}',
  'answer.wolf.no':
    '{players_count, plural, one {{players} is not a wolf.} other {There seems to be no wolf among {players}.}}',
  'answer.seer.yes':
    '{players_count, plural, one {{players} is the Seer.} other {The Seer is among {players}.}}',
  'answer.seer.no':
    '{players_count, plural, one {{players} is not the Seer.} other {The Seer is not among {players}.}}',
  'answer.special.yes': '{players} has a special role.',
  'answer.special.no': '{players} has no special role.',
  'answer.sameTeam.yes': '{players} are on the same team.',
  'answer.sameTeam.no': '{players} are on different teams.',
  'answer.turned.yes': '{players} has turned.',
  'answer.turned.no': '{players} has not turned.',
  'answer.wolfBesideSeer.yes': 'A wolf sits beside the Seer.',
  'answer.wolfBesideSeer.no': 'No wolf sits beside the Seer.',
  'answer.seerFoundWolf.yes': 'The Seer found a wolf.',
  'answer.seerFoundWolf.no': 'The Seer found no wolf.',
  'answer.neighborWoke.yes': 'A neighbor woke tonight.',
  'answer.neighborWoke.no': 'Neither neighbor woke tonight.',

  'pointed.attacked': 'Attacked tonight: {players_count, plural, =0 {nobody} other {{players}}}.',
  'pointed.packVictims': 'The pack’s victim: {players_count, plural, =0 {nobody} other {{players}}}.',
  'pointed.wolves': 'The wolves: {players_count, plural, =0 {nobody} other {{players}}}.',
  'pointed.oneWolf': 'Tonight’s wolf: {players_count, plural, =0 {nobody} other {{players}}}.',
  'pointed.seer': 'The Seer: {players_count, plural, =0 {nobody} other {{players}}}.',
  'pointed.checked': 'The Seer checked: {players_count, plural, =0 {nobody} other {{players}}}.',
  'pointed.villagers': 'Plain Villagers: {players_count, plural, =0 {nobody} other {{players}}}.',
  'pointed.specialVillagers': 'Special villagers: {players_count, plural, =0 {nobody} other {{players}}}.',

  'signal.misleading.yes': '{players} seems to be a wolf.',
  'signal.misleading.no': '{players} does not seem to be a wolf.',
  'signal.theRest': 'The rest are Villagers.',
  'signal.numbers':
    '{left, plural, one {# wolf} other {# wolves}} on their left, as far as {player}, and {right} on their right.',
  'signal.side.left': 'The Seer is on their left.',
  'signal.side.right': 'The Seer is on their right.',
  'signal.noAnswer': 'The Seer is dead.',
  'signal.youAre': 'Show them that they are now {role_the}.',
  'signal.follow': 'Point to {player}, whose votes they must copy.',
  'signal.nearest': '{player} is the nearest wolf to {target}.',
  'signal.notNearest': '{player} is not the nearest wolf to {target}.',
} as const;
