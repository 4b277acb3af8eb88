export const readyMade = {
  'readyMade.title': 'Ready-made decks',
  'readyMade.short': 'Ready-made',
  'readyMade.hint': 'Each is fitted to your table and to My box',
  'readyMade.tile': '{name}, {pitch} {reason}',
  'readyMade.needsSet': 'Needs the {set} set.',
  'readyMade.needsPlayers': 'Needs {players} players or more.',
  'readyMade.barredByBox': 'Needs {role}, which My box rules out.',
  'readyMade.without': 'Without {cards}, to suit My box.',

  'readyMade.firstHowl.name': 'First Howl',
  'readyMade.firstHowl.pitch': 'Wolves, a Seer and Villagers: the rulebook’s starter.',
  'readyMade.firstHowl.reason': 'For a first game. It takes a minute to teach.',

  'readyMade.nightWatch.name': 'The Night Watch',
  'readyMade.nightWatch.pitch': 'This village locks its doors, and shoots back.',
  'readyMade.nightWatch.reason': 'For a second game: rescues, and nothing tricky to run.',

  'readyMade.witchingHour.name': 'The Witching Hour',
  'readyMade.witchingHour.pitch': 'A potion in the cupboard, and a cub to avenge.',
  'readyMade.witchingHour.reason': 'For a table that likes a gasp at dawn.',

  'readyMade.lodge.name': 'The Lodge',
  'readyMade.lodge.pitch': 'A few friends know each other, and must never say so.',
  'readyMade.lodge.reason': 'For players who like to build trust and reason it out.',

  'readyMade.lastLaugh.name': 'The Last Laugh',
  'readyMade.lastLaugh.pitch': 'Somebody here is trying very hard to look guilty.',
  'readyMade.lastLaugh.reason': 'For a table that votes too fast.',

  'readyMade.thingInTheWoods.name': 'Something in the Woods',
  'readyMade.thingInTheWoods.pitch': 'For once, the wolves have something to be afraid of.',
  'readyMade.thingInTheWoods.reason': 'For a group whose wolves have grown smug.',

  'readyMade.starCrossed.name': 'Star-Crossed',
  'readyMade.starCrossed.pitch': 'Nobody in this village dies alone.',
  'readyMade.starCrossed.reason': 'For drama: one vote can empty three chairs.',

  'readyMade.falseWitness.name': 'False Witness',
  'readyMade.falseWitness.pitch': 'The Seer never lies, but is sometimes wrong.',
  'readyMade.falseWitness.reason': 'For a table that just follows the Seer.',

  'readyMade.badBlood.name': 'Bad Blood',
  'readyMade.badBlood.pitch': 'Every bite changes somebody, the biter included.',
  'readyMade.badBlood.reason': 'For a table that trusts yesterday’s friends.',

  'readyMade.succession.name': 'The Succession',
  'readyMade.succession.pitch': 'A crown, an heir, and a traitor at court.',
  'readyMade.succession.reason': 'For a long game in which losing the Seer is not the end.',

  'readyMade.fangAndClaw.name': 'Fang and Claw',
  'readyMade.fangAndClaw.pitch': 'Two hungers, and only one village to go round.',
  'readyMade.fangAndClaw.reason': 'For a big table that wants a three-way fight.',

  'readyMade.orderInCourt.name': 'Order in Court',
  'readyMade.orderInCourt.pitch': 'No verdict is final until everyone has had a say.',
  'readyMade.orderInCourt.reason': 'For talkers: short nights, and long arguments.',

  'readyMade.powderKeg.name': 'Powder Keg',
  'readyMade.powderKeg.pitch': 'Choose your neighbors with care.',
  'readyMade.powderKeg.reason': 'For a crowd with little time: players go in threes.',

  'readyMade.restlessDead.name': 'The Restless Dead',
  'readyMade.restlessDead.pitch': 'The graveyard has opinions.',
  'readyMade.restlessDead.reason': 'For a group that hates sitting out.',

  'readyMade.smokeAndMirrors.name': 'Smoke and Mirrors',
  'readyMade.smokeAndMirrors.pitch': 'Plenty of visions, and no way to know which are true.',
  'readyMade.smokeAndMirrors.reason': 'For veterans who enjoy a puzzle.',

  'readyMade.looksCanKill.name': 'Looks Can Kill',
  'readyMade.looksCanKill.pitch': 'Daylight is no safer than the dark.',
  'readyMade.looksCanKill.reason': 'For a table that has stopped watching each other.',
} as const;
