export const decks = {
  // Why a request gives no deck, or none near its target.
  'decks.problemAndRemedy': '{problem} {remedy}',
  'decks.choosePlayers': 'Choose {min} to {max} players.',
  'decks.chooseBalance': 'Choose a balance from {min} to {max}.',
  'decks.chooseCoreBox': 'Choose at least one core box. They are {sets}.',
  'decks.noSuchRole': 'There is no role "{id}".',
  'decks.tooManyCopies': 'A deck holds at most {count, plural, one {# {role} card} other {# {role} cards}}.',
  'decks.requiredLacking':
    'This deck needs {count, plural, one {# {role} card} other {# {role} cards}}, and My box has {owned, plural, =0 {none} other {#}}. Change that, or drop {role}.',
  'decks.neededLacking':
    '{needer} needs {count, plural, one {# {role} card} other {# {role} cards}}, and My box has {owned, plural, =0 {none} other {#}}. Change that, or drop {needer}.',
  'decks.neededUnwanted':
    '{needer} needs {count, plural, one {# {role} card} other {# {role} cards}}, which My box never suggests. Change that, or drop {needer}.',
  'decks.tooManyRequired': '{count} required roles are too many for {players} players.',
  'decks.requiredWolvesWin': '{wolves} wolves among {players} players would win at the deal.',
  'decks.needsTooManyWolves': '{role} needs {wolves} wolves in the deck, too many for {players} players.',
  'decks.noRoom': 'The deck needs {cards}, and the required roles leave no room.',
  'decks.wolfCount': '{count, plural, one {# wolf} other {# wolves}}',
  'decks.cardCount': '{count, plural, one {# {role} card} other {# {role} cards}}',
  'decks.dropRoles':
    'Drop {count, plural, one {# role} other {# roles}}{players, plural, =0 {.} other {, or play with #.}}',
  'decks.dropWolves':
    'Drop {count, plural, one {# wolf} other {# wolves}}{players, plural, =0 {.} other {, or play with #.}}',
  'decks.dropRole': 'Drop {role}{players, plural, =0 {.} other {, or play with #.}}',
  'decks.tooFewCards': 'There are too few cards for {players} players.',
  'decks.targetMissed': 'No deck comes within ±{tolerance} of {target}; the nearest is {balance}.',
  'decks.liftLimits': 'The limits in My box are the cause: lift some of them.',
  'decks.allowRole': 'My box never suggests {role}: allowing it would do.',
  'decks.ownMore':
    'My box has {owned, plural, one {# {role} card} other {# {role} cards}}: {enough} would do.',
  'decks.dropRequired': 'Dropping the required {role} would do.',
  'decks.fewerRequired': 'Fewer required roles would do.',
  'decks.addSet': 'Add a card set.',
  'decks.addSetOrAim': 'Add a card set, or aim for {target}.',
  'decks.changePlayers': 'Change the number of players.',
  'decks.changePlayersOrAim': 'Change the number of players, or aim for {target}.',
  'decks.addCoreBox': 'Add a core box.',

  // Why a deck can't start.
  'decks.noHunters': 'There is no wolf or vampire to find. Swap one in.',
  'decks.wolvesWinAtDeal':
    'With {count} wolves among {players} players, the wolves win at the deal. Swap a wolf out.',
  'decks.vampiresWinAtDeal':
    'With {count} vampires among {players} players, the vampires win at the deal. Swap a vampire out.',
  'decks.cardsOver': '{players} players need {players} cards, and this deck has {cards}. Take out {count}.',
  'decks.cardsShort': '{players} players need {players} cards, and this deck has {cards}. Add {count}.',
  'decks.playerRange': 'A game needs {min} to {max} players.',

  // Notes on a deck.
  'decks.notInSets': '{role} is not in your card sets.',
  'decks.boxLacks':
    'This deck takes {count, plural, one {# {role} card} other {# {role} cards}}, and My box has {owned, plural, =0 {none} other {#}}.',
  'decks.needsWolves': '{role} needs at least {count, plural, one {# wolf} other {# wolves}} in the deck.',
  'decks.needsAnother': 'A lone {role} has nobody to meet. Add another.',
  'decks.needsRole': '{role} needs the {needed}, and this deck has none.',
  'decks.likesBiggerTable': '{role} plays best with {players} or more.',
  'decks.firstKillWins': 'The wolves win with their first kill. Swap a wolf out.',
  'decks.bigPack': 'That is a big pack for {players} players. {most} would be plenty.',
  'decks.smallPack': 'With {count, plural, one {# wolf} other {# wolves}} the game may drag. Try {fewest}.',
  'decks.noClues': 'With no Seer, the village has only talk to go on.',
  'decks.noVillager': 'With no plain Villager, the wolves have no safe role to claim.',
} as const;
