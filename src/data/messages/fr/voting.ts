export const voting = {
  'opening.rule.voting':
    'Pour voter, tout le monde pointe du doigt en même temps, et la personne qui a le plus de voix est éliminée.',
  'opening.rule.doubleUntil':
    'Tant que vous êtes plus de {count} en jeu, la meute fait une victime de plus par nuit, et il y a un vote de plus par jour.',
  'opening.rule.firstNightKill': 'Il n’y a pas d’attaque la première nuit.',
  'opening.rule.reveal.team':
    'En quittant la partie, gardez votre carte cachée\u00a0: je n’annoncerai que votre camp.',
  'opening.rule.reveal.none':
    'En quittant la partie, gardez votre carte cachée\u00a0: votre rôle reste secret.',
  'opening.rule.witchUses': 'La Sorcière peut sauver une fois, et aussi empoisonner une fois.',
  'opening.rule.witchSeesVictim': 'Je ne montre pas les victimes à la Sorcière.',
  'opening.rule.guardSelf': 'Un protecteur peut se choisir lui-même.',
  'opening.rule.tannerEndsGame': 'Si le Tanneur gagne, la partie continue pour les autres.',
  'rollCall.needed':
    'Pas de partie sans cette carte\u00a0: si personne ne l’a, arrête la partie et redistribue.',

  'witch.blind.call': 'Veux-tu utiliser ta potion cette nuit, pour sauver quelqu’un ou l’empoisonner\u00a0?',
  'witch.blind.signs':
    'Désigne un joueur, puis lève le pouce pour sauver, ou baisse-le pour empoisonner. Pour attendre, fais non de la tête.',
  'witch.blind.cure.call': 'Pour utiliser ta potion de vie, désigne le joueur que tu veux sauver cette nuit.',

  'day.talkThenPoint':
    'Discutez, mais gardez le silence si vous avez quitté la partie. Ensuite, tout le monde pointera du doigt en même temps.',
  'day.extraVote': 'Il y a un vote de plus aujourd’hui.',
  'day.stalled':
    'Le village n’a perdu personne depuis deux tours. Si tout le monde est d’accord, on peut déclarer la partie nulle.',
  'day.draw': 'Partie nulle',
  'day.recordAccusations': 'Note chaque accusation.',
  'day.biteWaits':
    'Une morsure couve\u00a0: note chaque accusation. Elle tue dès que quelqu’un est accusé deux fois.',

  'pointing.title': 'Vote au doigt',
  'pointing.runoff': 'Second tour',
  'pointing.call':
    'À trois, pointez du doigt le joueur à éliminer, et gardez le bras tendu. Un, deux, trois\u00a0!',
  'pointing.again':
    '{players} sont à égalité. À trois, pointez l’une de ces personnes. Un, deux, trois\u00a0!',
  'pointing.hold': 'Gardez le bras tendu pendant que je compte.',
  'pointing.countFirst': 'Touche un joueur pour compter ses voix.',
  'pointing.who': 'Qui désigne {player}\u00a0?',
  'pointing.count': '{count} contre {player}',
  'pointing.most': 'En tête',
  'pointing.close': 'Clore le vote',
  'pointing.holdRunoff': 'Second tour',
  'pointing.spareTied': 'Les épargner',

  'barred.pointsElsewhere': '{player} désigne {target}.',
  'barred.notInRunoff': '{player} n’est pas au second tour.',
  'refusal.noAccusation': 'Aucune accusation n’est en cours.',
  'refusal.pace': 'Indique un nombre de joueurs de 0 à {count}.',

  'news.quickPace':
    'Le rythme va s’accélérer\u00a0: une victime de plus par nuit et un vote de plus par jour, tant que vous êtes plus de {count} en jeu.',
  'news.usualPace': 'La partie va reprendre son rythme normal.',

  'event.voters': '{players} {players_count, plural, one {a voté} other {ont voté}} pour éliminer {player}.',
  'event.someVoters': 'Le décompte inclut {players}.',
  'event.pointedBy': '{players} {players_count, plural, one {a désigné} other {ont désigné}} {player}.',
  'event.pointedAt':
    '{count, plural, =0 {Personne n’a} one {# joueur a} other {# joueurs ont}} désigné {player}.',
  'event.tied': '{players}, à égalité, ont dû affronter un second tour.',

  'log.vote.swung': 'Des rôles cachés changent le résultat.',
  'log.vote.copies': '{player} vote comme {actor}, {role_the}.',
  'log.vote.spares': '{actor}, {role_the}, ne peut pas voter pour éliminer, car le temps est écoulé.',
  'log.vote.doubles': '{actor}, {role_the}, compte double.',
  'log.vote.addsFor': '{actor}, {role_the}, ajoute une voix pour éliminer.',
  'log.vote.addsAgainst': '{actor}, {role_the}, ajoute une voix pour épargner.',
  'log.drawn': 'Après deux tours sans mort, la partie est nulle.',
  'log.lastTwo': '{actor} est parmi les deux derniers, et n’a plus rien à craindre la nuit.',
  'log.allOut': 'Plus personne n’est en vie.',
  'log.noWinnerLeft': 'Plus personne ne peut prétendre à la victoire.',
};
