// Each role's own words, under the name of its file in src/engine/roles. Shared words are in mechanisms.ts.
export const roles = {
  'alphaWolf.call':
    'If a wolf was lost yesterday, you may point to the pack’s victim to make them a wolf instead.',
  'alphaWolf.hint': 'Tap the victim to turn them. They may pass.',
  'alphaWolf.bite.spent': 'The bite is spent.',
  'alphaWolf.bite.used': '{actor} has used {role_the}’s bite.',
  'alphaWolf.idle': 'No wolf died yesterday.',
  'alphaWolf.turn': 'Turn',
  'alphaWolf.notVictim': '{player} is not the pack’s victim.',

  'assassin.onceADay': 'Once a day.',

  'assassinWolf.ask': 'Silence, please. {actor}, you may take one neighbor with you. Point to them now.',
  'log.assassinWolf.tookDown': '{actor}, {role_the}, took down {target}.',

  'auraSeer.call': 'Point to a player, and learn whether they have a special role.',
  'auraSeer.hint': 'Tap their pick. Thumbs up means a special role.',

  'auracabra.call': 'Point to your prey.',
  'auracabra.hint': 'Tap each player they point to. Only special roles die.',

  'beholder.call': 'I will point to the Seer.',
  'beholder.hint': 'Point clearly, and stay where you are.',

  'bigBadWolf.reminder': '{actor}, {role_the}, lets the pack add a neighbor of its first victim.',
  'bigBadWolf.signs': 'If I beckon, you may add a neighbor of your victim.',

  'blackCat.ask': 'Silence, please. {actor}, point to someone on the side that put you out.',
  'blackCat.blame':
    '{team, select, werewolf {That was the werewolves’ side.} other {That was the village’s side.}}',
  'log.blackCat.jinxed': '{actor}, {role_the}, brought bad luck on {target}.',

  'blighted.call': 'If the pack has made you a wolf, point to your victim.',
  'blighted.idle': 'They have not turned.',

  'blindMary.call': 'If you are out of the game, point to the player you will haunt.',

  'bloodyMary.call': 'If you are out of the game, point to someone on the side that did it.',
  'bloodyMary.signs': 'Thumbs up from me will mean the wolves did it; thumbs down, the village.',
  'log.bloodyMary.won': '{actor} survived with the village.',

  'bodyguard.call': 'Point to the player you will guard tonight.',
  'bodyguard.hint': 'Tap the player they point to. Never the same twice in a row.',

  'bogeyman.call': 'Point to your victim, in case the pack was too slow.',
  'bogeyman.hint': 'Tap the player they point to. It counts only if the pack made no choice.',
  'bogeyman.reminder': 'If the pack is slow, tap “No choice”: {actor}, {role_the}, then picks.',
  'log.bogeyman.setPackOn': '{actor}, {role_the}, set the slow pack on {target}.',
  'log.bogeyman.won': 'The night was left to {actor} alone.',

  'chupacabra.call': 'Point to your prey.',
  'chupacabra.hint': 'Tap the player they point to. While a wolf lives, only a wolf dies.',

  'copycat.call': 'Point to the player you will copy.',
  'log.copycat.followed': '{actor}, {role_the}, followed {target} to the grave.',

  'countDracula.call': 'Point to your next bride.',
  'log.countDracula.courted': '{actor}, {role_the}, courted {targets}.',
  'log.countDracula.won': '{actor} kept three brides alive for a day and a night.',

  'countLycanthrope.call':
    'I will show you how many wolves sit in each half of the circle, and wave toward the Seer’s half.',
  'countLycanthrope.hint': 'Point to where the halves meet, then give both signals.',

  'cultLeader.call': 'Point to those you will recruit tonight.',
  'cultLeader.hint': 'Tap each player they point to. Recruits are not told.',
  'log.cultLeader.recruited': '{actor}, {role_the}, recruited {targets}.',
  'log.cultLeader.won': '{actor} has drawn everyone into the cult.',

  'cupid.call': 'Point to two players who will fall in love.',
  'cupid.hint': 'Tap both. Cupid may be one of them.',
  'cupid.lovers': 'Lovers',
  'cupid.lovers.lead': 'If I tap your shoulder now, you are one of the two lovers.',
  'cupid.lovers.call': 'Look at each other. If one of you is ever out of the game, so is the other.',
  'cupid.lovers.hint': 'Walk the whole circle, and tap each lover’s shoulder.',
  'log.cupid.paired': '{actor}, {role_the}, made {targets} fall in love.',

  'cursed.call': 'I will show you whether you have become a wolf.',
  'cursed.signs': 'Thumbs down means not yet. Thumbs up means you now wake with the pack.',
  'cursed.hint': 'Thumbs up means that they now wake with the pack.',

  'cutthroat.kill.spent': 'The kill is spent.',
  'cutthroat.kill.used': '{actor} has used {role_the}’s kill.',

  'denMother.call': 'I will show you whether the Seer found a wolf tonight.',
  'denMother.signs': 'Thumbs up means yes, thumbs down no, and crossed arms that the Seer is gone.',
  'denMother.hint': 'Thumbs up for a wolf found, down for none, crossed arms for a dead Seer.',

  'devotee.call': 'I will point to a wolf you have not seen yet.',
  'devotee.hint': 'The board chooses which wolf to show.',

  'direWolf.call': 'Point to your companion. If they are ever out of the game, so are you.',
  'log.direWolf.chose': '{actor}, {role_the}, chose {targets} as a companion.',

  'doppelganger.call': 'Point to a player. Once they are out, you will take their role.',

  'dreamwolf.reminder': '{actor}, {role_the}, hunts now. Tap their shoulder if their eyes stay closed.',
  'dreamwolf.signs': 'If I ever tap a sleeper, that wolf wakes and joins you.',
  'log.dreamwolf.woke': 'That only woke the Dreamwolf, who joined the pack.',

  'drunk.call': 'Your head has cleared. Look: this is who you really are.',
  'drunk.hint': 'Show them the card that was set aside.',

  'elusiveSeer.call': 'I will point to every plain Villager.',
  'elusiveSeer.hint': 'Point to each in turn.',

  'empath.call': 'I will show you whether a wolf sits beside the Seer.',
  'empath.hint': 'Thumbs up means that one does.',

  'exposer.call': 'Shall I tell everyone a player’s role in the morning? If so, point to them.',
  'exposer.exposure.spent': 'The exposure is spent.',
  'exposer.exposure.used': '{actor} has used {role_the}’s exposure.',
  'log.exposer.chose': '{actor}, {role_the}, chose to expose {targets}.',

  'log.eyeOfTheSeer.gone': 'Losing {actor}, {role_the}, left the Seer blind to wolves for good.',

  'fangFace.reminder': '{actor}, {role_the}, is the last wolf. Tap their shoulder if their eyes stay closed.',

  'fatherTime.reminder': '{actor}, {role_the}, needs timed days: run the discussion clock.',
  'log.fatherTime.won': '{actor} saw the day clock run out three times.',

  'flipper.call': 'Pick your side, and show me with your thumb.',
  'flipper.hint': 'Tap the side they pick.',

  'log.fruitBrute.alone': 'The Fruit Brute does not kill alone.',

  'furry.reminder': '{actor}, {role_the}, must vote to spare, as the clock ran out.',

  'gemini.hint': 'Give them a moment to find each other.',

  'ghost.reminder':
    '{actor}, {role_the}, may give the table one letter today: no names or initials. Ask for it.',
  'log.ghost.died': '{actor}, {role_the}, was never long for this world.',

  'gladys.call': 'If you have just lost a neighbor, I will show you whether either neighbor woke tonight.',
  'gladys.hint': 'Thumbs up means that one did.',
  'gladys.idle': 'No neighbor has just died, so signal nothing.',

  'graveRobber.ask': '{actor}, point to the player who takes your place.',
  'graveRobber.hint':
    '{actor}, {role_the}, is about to die. Have them point to someone else; at night, tap their shoulder first.',
  'graveRobber.guide':
    '{role_The} is about to die. Have them point to someone else; at night, tap their shoulder first.',
  'graveRobber.escape.spent': 'The escape is spent.',
  'graveRobber.escape.used': '{actor} has used {role_the}’s escape.',
  'log.graveRobber.escaped': 'The Grave Robber put {target} in the grave instead.',
  'log.graveRobber.robbed': '{actor}, {role_the}, took the place of {target}.',

  'hoodlum.call': 'Point to a player you mean to outlast: one for each wolf.',
  'hoodlum.hint': 'Tap each pick, and beckon until there are enough.',
  'log.hoodlum.won': '{actor} outlasted every marked player.',

  'hunter.ask': 'Silence, please. {actor}, you may take one player with you. Point to them now.',

  'huntress.call': 'Will you take your shot tonight? If so, point.',
  'huntress.shot.spent': 'The shot is spent.',
  'huntress.shot.used': '{actor} has used {role_the}’s shot.',

  'illusionArtist.call': 'Point to a player. Tonight, the Seer will get the wrong answer about them.',
  'log.illusionArtist.veiled': '{actor}, {role_the}, veiled {targets}.',

  'log.infected.won': '{actor}, {role_the}, lived, and the sickness spread.',

  'influencer.eliminates':
    '{actor}, {role_the}, adds one vote to eliminate. If you count in your head, add it. A tie spares.',
  'influencer.spares':
    '{actor}, {role_the}, adds one vote to spare. If you count in your head, add it. A tie spares.',

  'log.innocent.gone':
    'Losing {actor}, {role_the}, forced a day of voting, to last until someone on the werewolves’ side was out.',

  'insomniac.call': 'I will show you whether either of your neighbors woke tonight.',
  'insomniac.hint': 'Thumbs up means that one did.',

  'investigator.call': 'Point to three players who sit in a row.',
  'investigator.signs':
    'Thumbs up from me: a wolf is among them, and you join the village. Thumbs down: you join the wolves.',
  'investigator.hint': 'Tap all three. Thumbs up: they join the village. Down: the werewolves.',
  'investigator.inARow': 'The three must sit in a row. Pick them one beside another.',

  'log.kamikazeWolf.struck': '{actor}, {role_the}, felt the check, and fell upon {target}.',
  'log.kamikazeWolf.fell': '{actor}, {role_the}, went down with {target}.',

  'leprechaun.call':
    'If the pack has a victim, I will point to them. To send the wolves next door, point to that neighbor.',
  'leprechaun.divert': 'Divert',
  'log.leprechaun.diverted': '{actor}, {role_the}, led the werewolves from {other} to {target}.',

  'log.loneWolf.won': '{actor} is the last wolf, and can’t be outvoted.',

  'madDestroyer.ask':
    'Silence, please. {actor}, point to your left or to your right. Players on that side may go with you.',
  'madDestroyer.hint':
    '{actor}, {role_the}, takes one player fewer than there are wolves. Tap the way they point.',
  'madDestroyer.guide': '{role_The} takes one player fewer than there are wolves. Tap the way they point.',
  'log.madDestroyer.destroyed': '{actor}, {role_the}, destroyed {target}.',

  'magician.call':
    'One finger to check, two to guard, three to save, four to remove, five to silence. Then point.',
  'magician.signs': 'Each works once. To wait, shake your head. Thumbs up means a wolf.',
  'magician.hint': 'Tap the trick, then the player. Each works once. For a save, point out who was attacked.',
  'magician.check.spent': 'The check trick is spent.',
  'magician.check.used': '{actor} has used {role_the}’s check trick.',
  'magician.guard.spent': 'The guard trick is spent.',
  'magician.guard.used': '{actor} has used {role_the}’s guard trick.',
  'magician.save.spent': 'The save trick is spent.',
  'magician.save.used': '{actor} has used {role_the}’s save trick.',
  'magician.kill.spent': 'The kill trick is spent.',
  'magician.kill.used': '{actor} has used {role_the}’s kill trick.',
  'magician.silence.spent': 'The silence trick is spent.',
  'magician.silence.used': '{actor} has used {role_the}’s silence trick.',
  'log.magician.vanished': '{actor}, {role_the}, made {target} vanish.',

  'magistrate.hint': '{actor}, {role_the}, may overturn this vote. Pause a moment for them to speak up.',
  'magistrate.guide': '{role_The} may overturn this vote. Pause a moment for them to speak up.',
  'magistrate.overturn': 'Overturned',
  'magistrate.pass': 'Vote stands',
  'magistrate.ruling.spent': 'The ruling is spent.',
  'magistrate.ruling.used': '{actor} has used {role_the}’s ruling.',
  'log.magistrate.overturned': '{actor}, {role_the}, overturned the vote.',

  'mamaWolf.call': 'Point to the player the Seer will mistake for a wolf.',

  'martyr.hint': '{actor}, {role_the}, may offer to die instead. Pause a moment before any card is shown.',
  'martyr.guide': '{role_The} may offer to die instead. Pause a moment before any card is shown.',
  'martyr.volunteer': 'Steps forward',
  'martyr.pass': 'No offer',
  'martyr.sacrifice.spent': 'The sacrifice is spent.',
  'martyr.sacrifice.used': '{actor} has used {role_the}’s sacrifice.',
  'log.martyr.steppedForward': '{actor}, {role_the}, stepped forward.',
  'log.martyr.died': '{actor} took the place of {target}.',

  'mason.hint': 'Give them a moment. From now on, anyone who mentions the Masons dies that night.',
  'mason.signs': 'And all of you, hear this: whoever speaks of the Masons will be gone by the next morning.',
  'mason.mentioned': 'Masons mentioned',
  'log.mason.mentioned': '{player} mentioned the Masons, and was doomed to die in the night.',
  'log.mason.spokeOf': '{target} paid for speaking of the Masons.',

  'log.masterTanner.won': '{actor} lasted just long enough, and then got out.',

  'matchmaker.call': 'Point to those whose fates you will tie together.',
  'matchmaker.hint': 'Tap each player they point to. The tie holds through tomorrow night.',
  'log.matchmaker.tied': '{actor}, {role_the}, tied {targets} together.',

  'mayor.reminder':
    '{actor}, {role_the}, counts twice, in secret. If you count in your head, add that vote to their side. A tie spares.',

  'mentalist.call': 'Point to two players, and learn whether they are on the same side.',

  'minion.call': 'I will point to the wolves you serve.',
  'minion.hint': 'Point to each in turn.',
  'minion.signs': 'Whoever I point to now is your helper.',
  'minion.reminder': '{actor}, {role_the}, serves the pack. Point them out to the wolves.',

  'mortician.call': 'Will you put someone out tonight? If so, point.',
  'mortician.idle': 'They have buried a wolf, so their work is done.',
  'log.mortician.buried': '{actor}, {role_the}, buried {target}.',

  'mountainWolf.call': 'Point to your suspects, and learn whether the Seer is among them.',
  'mountainWolf.hint': 'Tap each pick, then give one answer for all.',

  'mummer.call':
    'Point to the player who must copy your votes tomorrow. If I tap your shoulder, look up to see whom you must follow.',

  'mysteryWolf.call': 'Point to a player the Seer will mistake for a wolf.',

  'mysticSeer.call': 'Point to the player whose role you want to see.',

  'necromancer.call': 'Point to two players. If one is out by dawn, so is the other.',
  'necromancer.hint': 'Tap both.',
  'log.necromancer.bound': '{actor}, {role_the}, bound {targets} together.',

  'nosferatu.call': 'Point to the player you will bite.',

  'nostradamus.call': 'Who will win? Show me with your thumb.',
  'nostradamus.hint': 'Tap the side that their thumb shows.',
  'log.nostradamus.won': '{actor} saw it coming.',
  'log.nostradamus.foretold':
    '{actor}, {role_the}, foretold a win for {team, select, village {the village} werewolf {the werewolves} other {the vampires}}.',

  'log.oldMan.died': '{actor}, {role_the}, ran out of days.',

  'oldWoman.call': 'Point to the player who must spend tomorrow away from the village.',
  'log.oldWoman.sentAway': '{actor}, {role_the}, sent {targets} away.',

  'oneEyedSeer.call': 'Point to the player you will turn your eye on.',
  'oneEyedSeer.idle': 'No answer while {players} {players_count, plural, one {lives} other {live}}.',

  'oracle.call': 'Will you use your vision tonight, to see a player’s role? If so, point.',
  'oracle.hint': 'Tap their pick, then show that card on your screen. They may pass.',
  'oracle.vision.spent': 'The vision is spent.',
  'oracle.vision.used': '{actor} has used {role_the}’s vision.',

  'oracleWolf.call': 'If a wolf has just been lost, point to the player whose role you want to see.',
  'oracleWolf.idle': 'No wolf has just died.',

  'log.outcast.gone': 'Losing {actor}, {role_the}, cost the village all its powers for the next night.',

  'outsiderWolf.call': 'Point to a victim of your own.',

  'pacifist.reminder': '{actor}, {role_the}, must vote to spare.',

  'paranormalInvestigator.call':
    'Will you investigate tonight? If so, point, and learn whether they or a neighbor is a wolf.',
  'paranormalInvestigator.hint':
    'Tap the middle player. Thumbs up means a wolf among the three. They may pass.',
  'paranormalInvestigator.investigation.spent': 'The investigation is spent.',
  'paranormalInvestigator.investigation.used': '{actor} has used {role_the}’s investigation.',

  'petWolf.call': 'Point to your owner. If you are ever out of the game, so are they.',
  'log.petWolf.chose': '{actor}, {role_the}, chose {targets} as an owner.',

  'prairieWolf.call': 'Point to the player you think is the Seer.',

  'priest.call': 'Will you bless someone, to stop the next attack on them? If so, point.',
  'priest.blessing.spent': 'The blessing is spent.',
  'priest.blessing.used': '{actor} has used {role_the}’s blessing.',
  'log.priest.blessed': '{actor}, {role_the}, blessed {targets}.',

  'prince.pardon.spent': 'The pardon is spent.',
  'prince.pardon.used': '{actor} has used {role_the}’s pardon.',
  'prince.warning':
    '{actor}, {role_the}, survives one vote. Record the verdict before you say that anyone is out.',
  'log.prince.pardoned': '{player} is the Prince, and is pardoned this once.',
  'log.prince.survived': 'A Prince survives one vote.',

  'log.professorImpatience.gone':
    'Losing {actor}, {role_the}, doubled the pace for good: two eliminations a day, and two victims a night.',

  'reactiveSeer.call': 'If the village lost one of its own yesterday, you may point to a player to check.',
  'reactiveSeer.idle': 'Nobody on the village’s side died yesterday.',

  'reanimator.ask': '{player} is at death’s door. Show no card yet.',
  'reanimator.hint': '{actor}, {role_the}, may speak up now, and die to bring them back.',
  'reanimator.guide': '{role_The} may speak up now, and die to bring them back.',
  'reanimator.revive': 'Brings them back',
  'reanimator.pass': 'Nobody speaks',
  'reanimator.revival.spent': 'The revival is spent.',
  'reanimator.revival.used': '{actor} has used {role_the}’s revival.',
  'log.reanimator.revived': '{actor}, {role_the}, brought them back.',
  'log.reanimator.died': '{actor} gave their life for {target}.',

  'redWolf.call': 'Point to your victim.',
  'log.redWolf.won': 'Their pack can no longer be outvoted.',

  'revealer.call': 'Will you risk it all to name a wolf tonight? If so, point.',
  'log.revealer.unmasked': '{actor}, {role_the}, unmasked {target}.',

  'reviler.call': 'Will you risk it all to name a special villager tonight? If so, point.',
  'log.reviler.struck': '{actor}, {role_the}, struck down {target}.',

  'robber.call':
    'Point to the player whose card you will steal. If I tap your shoulder, look up to see your new card.',
  'robber.hint': 'Tap their pick here, then swap the two cards.',
  'robber.theft.spent': 'The theft is spent.',
  'robber.theft.used': '{actor} has used {role_the}’s theft.',

  'savant.call': 'You may point to a plain Villager, to put them out.',
  'savant.idle': 'The Savant kills only when three wolves or more were dealt.',
  'savant.notPlain': '{player} is not a plain Villager.',
  'log.savant.killed': '{actor}, {role_the}, did away with {target}.',

  'seer.call': 'Point to the player you want to know about.',

  'sheepdog.reminder': '{actor}, {role_the}, must vote to eliminate, as the clock ran out.',

  'soothsayer.call': 'Point to two players, and learn whether they are on the same side.',

  'sorcererWolf.call': 'If no wolf has been lost, point to the player you think is the Seer.',
  'sorcererWolf.idle': 'A wolf has died, so the search is over.',

  'sorceress.call': 'Point to the player you think is the Seer.',

  'spellcaster.call': 'Point to the player who will lose their voice tomorrow.',
  'spellcaster.hint': 'Tap the player they point to. Never the same one twice.',

  'log.spoiler.won': '{actor} lived to the end, and stole the win.',

  'spy.call': 'I will point to the player the Seer checked tonight.',
  'spy.hint': 'Give away neither the answer nor the Seer.',

  'starvingWolf.call': 'If nobody was voted out yesterday, you may point to a neighbor of the pack’s victim.',
  'starvingWolf.idle': 'It takes a day with nobody voted out.',
  'log.starvingWolf.attacked': '{actor}, {role_the}, also attacked {target}.',

  'log.tanner.won': '{actor} wanted out all along.',
  'tanner.warning': '{actor}, {role_the}, wins if voted out. Keep a straight face.',

  'teenageWerewolf.reminder': '{actor}, {role_the}, must say “wolf” or “werewolf” today. Listen for it.',
  'teenageWerewolf.hint': '{actor}, {role_the}, had to say “wolf” or “werewolf” today. Did they?',
  'teenageWerewolf.guide': '{role_The} had to say “wolf” or “werewolf” today. Did they?',
  'teenageWerewolf.forgot': 'They forgot',
  'teenageWerewolf.pass': 'They said it',
  'teenageWerewolf.excused': 'Nobody had to say the word today.',
  'log.teenageWerewolf.died': '{actor}, {role_the}, never said the word.',

  'theBlob.call': 'Which way will you spread? Point to your left or to your right.',
  'theBlob.hint': 'Tap the way they point. The board does the rest each night.',
  'log.theBlob.won': '{actor} has absorbed everyone.',
  'log.theBlob.absorbed': '{actor}, {role_the}, absorbed {targets}.',

  'theCount.call':
    'I will show you how many wolves sit in each half of the circle: to your left, and to your right.',
  'theCount.hint': 'Point to where the halves meet, then count each side off on your fingers.',

  'theMummy.call':
    'Point to the player who will vote as you do tomorrow. If I tap your shoulder, look up to see whom you must follow.',

  'theThing.call': 'You may reach out and tap one neighbor on the hand. Neighbors, keep your eyes closed.',
  'theThing.hint': 'Give them a moment. There is nothing to record.',

  'timeBandit.signs': 'If I ever count down on my fingers, choose before I finish.',
  'log.timeBandit.hurried': '{actor}, {role_the}, stole time, leaving the pack 5 seconds to pick.',
  'log.timeBandit.shortened': '{actor}, {role_the}, stole time, cutting later days to 60 seconds.',

  'log.toughGirl.won': '{actor}, {role_the}, faced down the last wolf.',

  'troublemaker.call': 'Will you stir up a second vote tomorrow? If so, nod.',
  'troublemaker.hint': 'A nod gives tomorrow two eliminations.',
  'troublemaker.trouble.spent': 'The second vote is spent.',
  'troublemaker.trouble.used': '{actor} has used {role_the}’s second vote.',
  'troublemaker.nod': 'They nod',
  'log.troublemaker.stirred': '{actor}, {role_the}, stirred up a second elimination.',

  'vampire.call': 'Point to the player you will bite.',
  'vampire.knowKin': 'Look around, and know your kin.',
  'log.vampire.immune': 'Wolves can’t kill a Vampire.',

  'vanillacabra.call': 'Point to your prey.',
  'vanillacabra.hint': 'Tap each player they point to. Only plain Villagers and Werewolves die.',
  'log.vanillacabra.won': '{actor} outlasted every plain Villager and Werewolf.',

  'villageIdiot.reminder': '{actor}, {role_the}, must vote to eliminate.',

  'virginiaWoolf.call': 'Point to a player. If you are out of the game early, so are they.',
  'log.virginiaWoolf.frightened': '{actor}, {role_the}, frightened {targets}.',

  'warlock.call': 'I will point to any victim. To save them, point to them, then to whoever goes instead.',
  'warlock.hint': 'Tap the victim to save, then who dies instead. They may pass.',
  'warlock.trade.spent': 'The trade is spent.',
  'warlock.trade.used': '{actor} has used {role_the}’s trade.',
  'warlock.trade': 'Trade',
  'log.warlock.traded': '{actor}, {role_the}, sacrificed {target} to save {other}.',

  'werewolf.call': 'Point to tonight’s victim.',
  'log.werewolf.attacked': 'The werewolves attacked {target}.',

  'wiseOldMan.call': 'I will point to everyone with a special role on the village’s side.',
  'wiseOldMan.hint': 'Point to each, without showing roles.',
  'log.wiseOldMan.died': '{actor}, {role_the}, had nothing more to say.',

  'witch.call': 'I will point to any victim. Will you save them, or poison another?',
  'witch.signs': 'Just once: point, or shake your head to wait.',
  'witch.potion.spent': 'The potion is spent.',
  'witch.potion.used': '{actor} has used {role_the}’s potion.',
  'witch.cure.spent': 'The cure is spent.',
  'witch.cure.used': '{actor} has used {role_the}’s cure.',
  'witch.poison.spent': 'The poison is spent.',
  'witch.poison.used': '{actor} has used {role_the}’s poison.',
  'witch.poison': 'Poison',
  'witch.cure.call': 'I will point to any victim. To use your cure, point to them.',
  'witch.poison.call': 'To use your poison, point to its victim.',
  'log.witch.poisoned': '{actor}, {role_the}, poisoned {target}.',

  'log.wolfCub.gone': '{actor}, {role_the}, is gone. The pack takes two victims on the coming night.',

  'zombie.call': 'Point to the player you will bite. They will never vote again.',
  'log.zombie.ate': '{actor}, {role_the}, took a bite out of {targets}.',
  'log.zombie.won': '{actor} has bitten everyone in the village.',
} as const;
