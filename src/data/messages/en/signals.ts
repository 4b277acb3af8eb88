// What the moderator signals to a player, and what it means.
export const signals = {
  // Read aloud at a role’s first call.
  'signs.yesOrNo': 'Thumbs up from me means yes; thumbs down means no.',
  'signs.wolf': 'Thumbs up from me means a wolf; thumbs down means not a wolf.',
  'signs.guess': 'Thumbs up from me means you are right; thumbs down, wrong.',
  'signs.noAnswer': 'No sign means no answer tonight.',
  'signs.card': 'I will show you their card on my screen.',
  'signs.nobody': 'If I shake my head, there is nobody to show.',
  'signs.halves': 'I will point to where the halves meet, and count each on my fingers.',
  'signs.pass': 'To pass, shake your head.',
  'signs.once': 'It works once a game. To wait, shake your head.',
  'signs.agree': 'Agree without a word, and all point to the same player.',
  'signs.more': 'Whenever I beckon, point to one more.',
  'signs.notTwiceRunning': 'Never the same player twice in a row. If I shake my head, pick again.',
  'signs.nobodyTwice': 'Someone new each night. If I shake my head, pick again.',
  'signs.side.village': 'Thumbs up for the village.',
  'signs.side.werewolf': 'Thumbs down for the werewolves.',
  'signs.side.vampire': 'Thumb sideways for the vampires.',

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
    '{players_count, plural, =1 {{players} is a wolf.} other {There seems to be a wolf among {players}.}}',
  'answer.wolf.no':
    '{players_count, plural, =1 {{players} is not a wolf.} other {There seems to be no wolf among {players}.}}',
  'answer.seer.yes':
    '{players_count, plural, =1 {{players} is the Seer.} other {The Seer is among {players}.}}',
  'answer.seer.no':
    '{players_count, plural, =1 {{players} is not the Seer.} other {The Seer is not among {players}.}}',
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
  'answer.wolvesToBlame.yes': 'The werewolves’ side is to blame.',
  'answer.wolvesToBlame.no': 'The village’s side is to blame.',

  'pointed.attacked': 'Attacked tonight: {players_count, plural, =0 {nobody} other {{players}}}.',
  'pointed.packVictims': 'The pack’s victim: {players_count, plural, =0 {nobody} other {{players}}}.',
  'pointed.wolves':
    '{players_count, plural, =0 {There is no wolf to show.} =1 {The wolf is {players}.} other {The wolves are {players}.}}',
  'pointed.oneWolf':
    '{players_count, plural, =0 {There is no new wolf to show.} other {{players} is a wolf.}}',
  'pointed.seer':
    '{players_count, plural, =0 {There is no Seer to show.} =1 {The Seer is {players}.} other {The Seers are {players}.}}',
  'pointed.checked':
    '{players_count, plural, =0 {The Seer checked nobody.} other {The Seer checked {players}.}}',
  'pointed.villagers':
    '{players_count, plural, =0 {There is no plain Villager to show.} =1 {{players} is a plain Villager.} other {{players} are plain Villagers.}}',
  'pointed.specialVillagers':
    '{players_count, plural, =0 {There is no special villager to show.} =1 {{players} is a special villager.} other {{players} are special villagers.}}',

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
