export const roles = {
  'alphaWolf.call':
    'Si un loup est tombé hier, tu peux désigner la victime de la meute pour en faire un loup.',
  'alphaWolf.hint': 'Touche la victime pour la convertir. Ce rôle peut passer.',
  'alphaWolf.bite.spent': 'La morsure a déjà servi.',
  'alphaWolf.bite.used': '{actor} a utilisé la morsure {role_of}.',
  'alphaWolf.idle': 'Aucun loup n’est mort hier.',
  'alphaWolf.turn': 'Convertir',
  'alphaWolf.notVictim': '{player} n’est pas la victime de la meute.',

  'assassin.onceADay': 'Une fois par jour.',

  'assassinWolf.ask':
    'Silence, s’il vous plaît. {actor}, tu peux emmener un de tes voisins. Désigne-le maintenant.',
  'log.assassinWolf.tookDown': '{actor}, {role_the}, a emporté {target}.',

  'auraSeer.call': 'Désigne un joueur, et tu sauras s’il a un rôle spécial.',
  'auraSeer.hint': 'Touche son choix. Pouce levé\u00a0: rôle spécial.',

  'auracabra.call': 'Désigne ta proie.',
  'auracabra.hint': 'Touche chaque joueur désigné. Seuls les rôles spéciaux meurent.',

  'beholder.call': 'Je vais te montrer la Voyante.',
  'beholder.hint': 'Montre clairement du doigt, sans te déplacer.',

  'bigBadWolf.reminder': '{actor}, {role_the}, permet à la meute d’ajouter un voisin de sa première victime.',
  'bigBadWolf.signs': 'Si je vous fais signe de continuer, vous pouvez ajouter un voisin de votre victime.',

  'blackCat.ask': 'Silence, s’il vous plaît. {actor}, désigne quelqu’un du camp qui a causé ta perte.',
  'blackCat.blame':
    '{team, select, werewolf {C’était le camp des loups-garous.} other {C’était le camp du village.}}',
  'log.blackCat.jinxed': '{actor}, {role_the}, a porté malheur à {target}.',

  'blighted.call': 'Si la meute a fait de toi un loup, désigne ta victime.',
  'blighted.idle': 'La transformation n’a pas eu lieu.',

  'blindMary.call': 'Si tu as quitté la partie, désigne le joueur que tu vas hanter.',

  'bloodyMary.call': 'Si tu as quitté la partie, désigne quelqu’un du camp responsable.',
  'bloodyMary.signs': 'Si je lève le pouce, c’étaient les loups\u00a0; si je le baisse, le village.',
  'log.bloodyMary.won': '{actor} a survécu avec le village.',

  'bodyguard.call': 'Désigne le joueur que tu protèges cette nuit.',
  'bodyguard.hint': 'Touche le joueur désigné. Jamais le même deux fois de suite.',

  'bogeyman.call': 'Désigne ta victime, au cas où la meute aurait trop tardé.',
  'bogeyman.hint': 'Touche le joueur désigné. Cela ne compte que si la meute n’a rien choisi.',
  'bogeyman.reminder':
    'Si la meute tarde, touche «\u00a0Personne\u00a0»\u00a0: {actor}, {role_the}, choisira.',
  'log.bogeyman.setPackOn': '{actor}, {role_the}, a lancé la meute indécise sur {target}.',
  'log.bogeyman.won': 'La nuit n’appartenait plus qu’à {actor}.',

  'chupacabra.call': 'Désigne ta proie.',
  'chupacabra.hint': 'Touche le joueur désigné. Tant qu’un loup vit, seul un loup en meurt.',

  'copycat.call': 'Désigne le joueur que tu vas imiter.',
  'log.copycat.followed': '{actor}, {role_the}, a suivi {target} dans la tombe.',

  'countDracula.call': 'Désigne ta prochaine conquête.',
  'log.countDracula.courted': '{actor}, {role_the}, a courtisé {targets}.',
  'log.countDracula.won': '{actor} a gardé trois conquêtes en vie pendant un jour et une nuit.',

  'countLycanthrope.call':
    'Je vais te montrer combien il y a de loups dans chaque moitié du cercle, puis de quel côté est la Voyante.',
  'countLycanthrope.hint': 'Montre la limite entre les deux moitiés, puis fais les deux signes.',

  'cultLeader.call': 'Désigne ceux que tu recrutes cette nuit.',
  'cultLeader.hint': 'Touche chaque joueur désigné. Les recrues n’en savent rien.',
  'log.cultLeader.recruited': '{actor}, {role_the}, a recruté {targets}.',
  'log.cultLeader.won': '{actor} a attiré tout le monde dans sa secte.',

  'cupid.call': 'Désigne deux joueurs qui vont tomber amoureux.',
  'cupid.hint': 'Touche les deux. Cupidon peut en faire partie.',
  'cupid.lovers': 'Amoureux',
  'cupid.lovers.lead': 'Les deux personnes dont je touche maintenant l’épaule sont les amoureux.',
  'cupid.lovers.call': 'Regardez-vous. Si l’un de vous quitte la partie, l’autre le suivra.',
  'cupid.lovers.hint': 'Fais tout le tour du cercle, et touche l’épaule de chaque amoureux.',
  'log.cupid.paired': '{actor}, {role_the}, a fait naître l’amour entre {targets}.',

  'cursed.call': 'Je vais te montrer si tu es désormais un loup.',
  'cursed.signs':
    'Pouce baissé\u00a0: pas encore. Pouce levé\u00a0: tu te réveilles désormais avec la meute.',
  'cursed.hint': 'Pouce levé\u00a0: ce joueur se réveille désormais avec la meute.',

  'cutthroat.kill.spent': 'Le regard fatal a déjà servi.',
  'cutthroat.kill.used': '{actor} a utilisé le regard fatal {role_of}.',

  'denMother.call': 'Je vais te montrer si la Voyante a trouvé un loup cette nuit.',
  'denMother.signs':
    'Pouce levé, c’est oui\u00a0; pouce baissé, c’est non\u00a0; bras croisés, la Voyante n’est plus là.',
  'denMother.hint': 'Pouce levé si un loup est trouvé, baissé sinon, bras croisés si la Voyante est morte.',

  'devotee.call': 'Je vais te montrer un loup que tu ne connais pas encore.',
  'devotee.hint': 'L’appli choisit le loup à montrer.',

  'direWolf.call': 'Désigne ton compagnon. S’il quitte la partie, tu le suivras.',
  'log.direWolf.chose': '{actor}, {role_the}, a lié son sort à {targets}.',

  'doppelganger.call': 'Désigne un joueur. Quand il quittera la partie, tu prendras son rôle.',

  'dreamwolf.reminder':
    '{actor}, {role_the}, chasse désormais. Touche-lui l’épaule si ses yeux restent fermés.',
  'dreamwolf.signs': 'Si je touche l’épaule de quelqu’un qui dort, ce loup se réveille et vous rejoint.',
  'log.dreamwolf.woke': 'Cela n’a fait que réveiller le Loup rêveur, qui a rejoint la meute.',

  'drunk.call': 'Tu as enfin les idées claires. Regarde\u00a0: voici qui tu es vraiment.',
  'drunk.hint': 'Montre-lui la carte mise de côté.',

  'elusiveSeer.call': 'Je vais te montrer tous les simples Villageois.',
  'elusiveSeer.hint': 'Montre-les un par un.',

  'empath.call': 'Je vais te montrer si un loup est assis à côté de la Voyante.',
  'empath.hint': 'Pouce levé\u00a0: il y en a un.',

  'exposer.call': 'Veux-tu que j’annonce à tous le rôle d’un joueur demain matin\u00a0? Si oui, désigne-le.',
  'exposer.exposure.spent': 'La révélation a déjà servi.',
  'exposer.exposure.used': '{actor} a utilisé la révélation {role_of}.',
  'log.exposer.chose': '{actor}, {role_the}, a choisi de dénoncer {targets}.',

  'log.eyeOfTheSeer.gone': 'Sans {actor}, {role_the}, la Voyante ne pouvait plus jamais voir les loups.',

  'fangFace.reminder':
    '{actor}, {role_the}, est le dernier loup. Touche-lui l’épaule si ses yeux restent fermés.',

  'fatherTime.reminder':
    '{actor}, {role_the}, a besoin de journées chronométrées\u00a0: lance le chrono du débat.',
  'log.fatherTime.won': '{actor} a vu le chrono du jour arriver trois fois à zéro.',

  'flipper.call': 'Choisis ton camp, et montre-le-moi avec le pouce.',
  'flipper.hint': 'Touche le camp choisi.',

  'log.fruitBrute.alone': 'Le Loup végétarien ne tue pas seul.',

  'furry.reminder': '{actor}, {role_the}, doit voter pour épargner, car le temps est écoulé.',

  'gemini.hint': 'Laisse-leur un instant pour se trouver.',

  'ghost.reminder':
    '{actor}, {role_the}, peut donner une lettre à la table aujourd’hui\u00a0: ni noms ni initiales. Demande-la-lui.',
  'log.ghost.died': '{actor}, {role_the}, n’était que de passage en ce monde.',

  'gladys.call':
    'Si tu viens de perdre un voisin, je vais te montrer si l’un de tes voisins s’est réveillé cette nuit.',
  'gladys.hint': 'Pouce levé\u00a0: l’un d’eux s’est réveillé.',
  'gladys.idle': 'Aucun voisin ne vient de mourir\u00a0: ne fais aucun signe.',

  'graveRobber.ask': '{actor}, désigne le joueur qui prend ta place.',
  'graveRobber.hint':
    '{actor}, {role_the}, va mourir. Fais-lui désigner quelqu’un d’autre\u00a0; la nuit, touche-lui d’abord l’épaule.',
  'graveRobber.guide':
    '{role_The} va mourir. Fais-lui désigner quelqu’un d’autre\u00a0; la nuit, touche-lui d’abord l’épaule.',
  'graveRobber.escape.spent': 'L’échappatoire a déjà servi.',
  'graveRobber.escape.used': '{actor} a utilisé l’échappatoire {role_of}.',
  'log.graveRobber.escaped': 'Le Pilleur de tombes a mis {target} en terre à sa place.',
  'log.graveRobber.robbed': '{actor}, {role_the}, a remplacé {target}.',

  'hoodlum.call': 'Désigne les joueurs qui devront partir avant toi\u00a0: un par loup.',
  'hoodlum.hint': 'Touche chaque choix, et fais signe de continuer jusqu’à avoir le compte.',
  'log.hoodlum.won': '{actor} a survécu à tous les joueurs marqués.',

  'hunter.ask':
    'Silence, s’il vous plaît. {actor}, tu peux emmener un joueur avec toi. Désigne-le maintenant.',

  'huntress.call': 'Veux-tu tirer cette nuit\u00a0? Si oui, désigne ta cible.',
  'huntress.shot.spent': 'Le tir a déjà servi.',
  'huntress.shot.used': '{actor} a utilisé le tir {role_of}.',

  'illusionArtist.call': 'Désigne un joueur. Cette nuit, la Voyante recevra une réponse fausse à son sujet.',
  'log.illusionArtist.veiled': '{actor}, {role_the}, a jeté un voile sur {targets}.',

  'log.infected.won': '{actor}, {role_the}, a survécu, et le mal s’est répandu.',

  'influencer.eliminates':
    '{actor}, {role_the}, ajoute une voix pour éliminer. Si tu comptes de tête, ajoute-la. À égalité, personne ne meurt.',
  'influencer.spares':
    '{actor}, {role_the}, ajoute une voix pour épargner. Si tu comptes de tête, ajoute-la. À égalité, personne ne meurt.',

  'log.innocent.gone':
    'Pour avoir perdu {actor}, {role_the}, le village a dû voter toute une journée, jusqu’à éliminer quelqu’un du camp des loups-garous.',

  'insomniac.call': 'Je vais te montrer si l’un de tes voisins s’est réveillé cette nuit.',
  'insomniac.hint': 'Pouce levé\u00a0: l’un d’eux s’est réveillé.',

  'investigator.call': 'Désigne trois joueurs assis côte à côte.',
  'investigator.signs':
    'Si je lève le pouce, il y a un loup parmi eux et tu rejoins le village. Si je le baisse, tu rejoins les loups.',
  'investigator.hint':
    'Touche les trois. Pouce levé\u00a0: ce joueur rejoint le village. Baissé\u00a0: les loups-garous.',
  'investigator.inARow': 'Les trois doivent être côte à côte. Choisis-les de proche en proche.',

  'log.kamikazeWolf.struck': '{actor}, {role_the}, a senti un regard, et a bondi sur {target}.',
  'log.kamikazeWolf.fell': '{actor}, {role_the}, a péri avec {target}.',

  'leprechaun.call':
    'Si la meute a une victime, je vais te l’indiquer. Pour envoyer les loups chez un de ses voisins, désigne ce voisin.',
  'leprechaun.divert': 'Détourner',
  'log.leprechaun.diverted':
    '{actor}, {role_the}, a détourné vers {target} les loups-garous qui visaient {other}.',

  'log.loneWolf.won': '{actor} est le dernier loup, et ne craint plus aucun vote.',

  'madDestroyer.ask':
    'Silence, s’il vous plaît. {actor}, montre ta gauche ou ta droite. Des joueurs de ce côté pourraient partir avec toi.',
  'madDestroyer.hint':
    '{actor}, {role_the}, emporte un joueur de moins qu’il n’y a de loups. Touche le côté indiqué.',
  'madDestroyer.guide': '{role_The} emporte un joueur de moins qu’il n’y a de loups. Touche le côté indiqué.',
  'log.madDestroyer.destroyed': '{actor}, {role_the}, a anéanti {target}.',

  'magician.call':
    'Un doigt pour sonder, deux pour protéger, trois pour sauver, quatre pour éliminer, cinq pour faire taire. Puis désigne quelqu’un.',
  'magician.signs':
    'Chaque tour ne sert qu’une fois. Pour attendre, fais non de la tête. Pouce levé, c’est un loup.',
  'magician.hint':
    'Touche le tour, puis le joueur. Chacun sert une fois. Pour un sauvetage, montre les victimes.',
  'magician.check.spent': 'Le tour pour sonder a déjà servi.',
  'magician.check.used': '{actor} a utilisé le tour {role_of} pour sonder.',
  'magician.guard.spent': 'Le tour pour protéger a déjà servi.',
  'magician.guard.used': '{actor} a utilisé le tour {role_of} pour protéger.',
  'magician.save.spent': 'Le tour pour sauver a déjà servi.',
  'magician.save.used': '{actor} a utilisé le tour {role_of} pour sauver.',
  'magician.kill.spent': 'Le tour pour tuer a déjà servi.',
  'magician.kill.used': '{actor} a utilisé le tour {role_of} pour tuer.',
  'magician.silence.spent': 'Le tour pour faire taire a déjà servi.',
  'magician.silence.used': '{actor} a utilisé le tour {role_of} pour faire taire.',
  'log.magician.vanished': '{actor}, {role_the}, a fait disparaître {target}.',

  'magistrate.hint': '{actor}, {role_the}, peut inverser ce vote. Laisse-lui un instant pour se manifester.',
  'magistrate.guide': '{role_The} peut inverser ce vote. Laisse-lui un instant pour se manifester.',
  'magistrate.overturn': 'Vote inversé',
  'magistrate.pass': 'Maintenu',
  'magistrate.ruling.spent': 'Le veto a déjà servi.',
  'magistrate.ruling.used': '{actor} a utilisé le veto {role_of}.',
  'log.magistrate.overturned': '{actor}, {role_the}, a inversé le vote.',

  'mamaWolf.call': 'Désigne le joueur que la Voyante prendra pour un loup.',

  'martyr.hint':
    '{actor}, {role_the}, peut offrir sa vie en échange. Attends un instant avant qu’une carte soit montrée.',
  'martyr.guide':
    '{role_The} peut offrir sa vie en échange. Attends un instant avant qu’une carte soit montrée.',
  'martyr.volunteer': 'Se dévoue',
  'martyr.pass': 'Pas d’offre',
  'martyr.sacrifice.spent': 'Le sacrifice a déjà eu lieu.',
  'martyr.sacrifice.used': '{actor} a accompli le sacrifice {role_of}.',
  'log.martyr.steppedForward': '{actor}, {role_the}, a offert sa vie.',
  'log.martyr.died': '{actor} a remplacé {target}.',

  'mason.hint': 'Laisse-leur un instant. Désormais, quiconque évoque les Francs-maçons meurt la nuit même.',
  'mason.signs':
    'Et vous tous, écoutez bien\u00a0: quiconque parle des Francs-maçons aura disparu le lendemain matin.',
  'mason.mentioned': 'Francs-maçons évoqués',
  'log.mason.mentioned': '{player} a évoqué les Francs-maçons, et ne devait pas passer la nuit.',
  'log.mason.spokeOf': '{target} a payé pour avoir parlé des Francs-maçons.',

  'log.masterTanner.won': '{actor} a tenu juste assez longtemps, puis a tiré sa révérence.',

  'matchmaker.call': 'Désigne ceux dont tu vas lier le sort.',
  'matchmaker.hint': 'Touche chaque joueur désigné. Le lien tient jusqu’à la fin de la nuit prochaine.',
  'log.matchmaker.tied': '{actor}, {role_the}, a uni {targets}.',

  'mayor.reminder':
    '{actor}, {role_the}, compte double, en secret. Si tu comptes de tête, ajoute cette voix de son côté. À égalité, personne ne meurt.',

  'mentalist.call': 'Désigne deux joueurs, et tu sauras s’ils sont du même camp.',

  'minion.call': 'Je vais te montrer les loups que tu sers.',
  'minion.hint': 'Montre-les un par un.',
  'minion.signs': 'La personne que je montre maintenant est à votre service.',
  'minion.reminder': '{actor}, {role_the}, sert la meute. Montre ce joueur aux loups.',

  'mortician.call': 'Veux-tu éliminer quelqu’un cette nuit\u00a0? Si oui, désigne ta cible.',
  'mortician.idle': 'Un loup est enterré\u00a0: son travail est fini.',
  'log.mortician.buried': '{actor}, {role_the}, a enterré {target}.',

  'mountainWolf.call': 'Désigne tes suspects, et tu sauras si la Voyante est parmi eux.',
  'mountainWolf.hint': 'Touche chaque choix, puis donne une seule réponse pour tous.',

  'mummer.call':
    'Désigne le joueur qui devra voter comme toi demain. Les autres, si je vous touche l’épaule, regardez qui vous devrez suivre.',

  'mysteryWolf.call': 'Désigne un joueur que la Voyante prendra pour un loup.',

  'mysticSeer.call': 'Désigne le joueur dont tu veux voir le rôle.',

  'necromancer.call': 'Désigne deux joueurs. Si l’un a quitté la partie à l’aube, l’autre aussi.',
  'necromancer.hint': 'Touche les deux.',
  'log.necromancer.bound': '{actor}, {role_the}, a lié {targets}.',

  'nosferatu.call': 'Désigne le joueur que tu vas mordre.',

  'nostradamus.call': 'Qui va gagner\u00a0? Montre-le-moi avec le pouce.',
  'nostradamus.hint': 'Touche le camp qu’indique son pouce.',
  'log.nostradamus.won': '{actor} l’avait prédit.',
  'log.nostradamus.foretold':
    '{actor}, {role_the}, a prédit la victoire {team, select, village {du village} werewolf {des loups-garous} other {des vampires}}.',

  'log.oldMan.died': '{actor}, {role_the}, avait fait son temps.',

  'oldWoman.call': 'Désigne le joueur qui passera la journée de demain loin du village.',
  'log.oldWoman.sentAway': '{actor}, {role_the}, a éloigné {targets} du village.',

  'oneEyedSeer.call': 'Désigne le joueur sur qui tu poses ton œil.',
  'oneEyedSeer.idle':
    'Pas de réponse\u00a0: {players} {players_count, plural, one {vit} other {vivent}} encore.',

  'oracle.call':
    'Veux-tu utiliser ta vision cette nuit, pour voir le rôle d’un joueur\u00a0? Si oui, désigne-le.',
  'oracle.hint': 'Touche son choix, puis montre cette carte à l’écran. Ce rôle peut passer.',
  'oracle.vision.spent': 'La vision a déjà servi.',
  'oracle.vision.used': '{actor} a utilisé la vision {role_of}.',

  'oracleWolf.call': 'Si un loup vient de tomber, désigne le joueur dont tu veux voir le rôle.',
  'oracleWolf.idle': 'Aucun loup ne vient de mourir.',

  'log.outcast.gone':
    'En perdant {actor}, {role_the}, le village a perdu tous ses pouvoirs pour la nuit suivante.',

  'outsiderWolf.call': 'Désigne ta propre victime.',

  'pacifist.reminder': '{actor}, {role_the}, doit voter pour épargner.',

  'paranormalInvestigator.call':
    'Veux-tu enquêter cette nuit\u00a0? Si oui, désigne un joueur, et tu sauras si lui ou l’un de ses voisins est un loup.',
  'paranormalInvestigator.hint':
    'Touche le joueur du milieu. Pouce levé\u00a0: un loup parmi les trois. Ce rôle peut passer.',
  'paranormalInvestigator.investigation.spent': 'L’enquête a déjà eu lieu.',
  'paranormalInvestigator.investigation.used': '{actor} a mené l’enquête {role_of}.',

  'petWolf.call': 'Désigne ton maître. Si tu quittes la partie, il te suivra.',
  'log.petWolf.chose': '{actor}, {role_the}, a choisi d’appartenir à {targets}.',

  'prairieWolf.call': 'Désigne le joueur qui, selon toi, est la Voyante.',

  'priest.call':
    'Veux-tu bénir un joueur, pour parer la prochaine attaque contre lui\u00a0? Si oui, désigne-le.',
  'priest.blessing.spent': 'La bénédiction a déjà servi.',
  'priest.blessing.used': '{actor} a utilisé la bénédiction {role_of}.',
  'log.priest.blessed': '{actor}, {role_the}, a béni {targets}.',

  'prince.pardon.spent': 'La grâce a déjà servi.',
  'prince.pardon.used': '{actor} a utilisé la grâce {role_of}.',
  'prince.warning':
    '{actor}, {role_the}, survit à un vote. Enregistre le verdict avant d’annoncer une élimination.',
  'log.prince.pardoned': '{player} est le Prince, et obtient sa grâce pour cette fois.',
  'log.prince.survived': 'Un Prince survit à un vote.',

  'log.professorImpatience.gone':
    'Sans {actor}, {role_the}, le rythme a doublé pour de bon\u00a0: deux éliminations par jour, et deux victimes par nuit.',

  'reactiveSeer.call': 'Si le village a perdu l’un des siens hier, tu peux désigner un joueur à sonder.',
  'reactiveSeer.idle': 'Personne n’est mort hier dans le camp du village.',

  'reanimator.ask': '{player} est entre la vie et la mort. Ne montrez pas encore de carte.',
  'reanimator.hint': '{actor}, {role_the}, peut se manifester maintenant, et mourir pour ramener ce joueur.',
  'reanimator.guide': '{role_The} peut se manifester maintenant, et mourir pour ramener ce joueur.',
  'reanimator.revive': 'Réanime',
  'reanimator.pass': 'Pas un mot',
  'reanimator.revival.spent': 'La réanimation a déjà servi.',
  'reanimator.revival.used': '{actor} a utilisé le pouvoir {role_of}.',
  'log.reanimator.revived': '{actor}, {role_the}, lui a rendu la vie.',
  'log.reanimator.died': '{actor} a donné sa vie pour {target}.',

  'redWolf.call': 'Désignez votre victime.',
  'log.redWolf.won': 'Leur meute ne craint plus aucun vote.',

  'revealer.call': 'Veux-tu tout risquer pour démasquer un loup cette nuit\u00a0? Si oui, désigne-le.',
  'log.revealer.unmasked': '{actor}, {role_the}, a démasqué {target}.',

  'reviler.call':
    'Veux-tu tout risquer pour trouver un villageois à rôle spécial cette nuit\u00a0? Si oui, désigne-le.',
  'log.reviler.struck': '{actor}, {role_the}, a foudroyé {target}.',

  'robber.call':
    'Désigne le joueur dont tu voles la carte. Les autres, si je vous touche l’épaule, regardez votre nouvelle carte.',
  'robber.hint': 'Touche son choix ici, puis échange les deux cartes.',
  'robber.theft.spent': 'Le vol a déjà eu lieu.',
  'robber.theft.used': '{actor} a commis le larcin {role_of}.',

  'savant.call': 'Tu peux désigner un simple Villageois, pour l’éliminer.',
  'savant.idle': 'L’Érudit ne tue que s’il y avait au moins trois loups au départ.',
  'savant.notPlain': '{player} n’est pas un simple Villageois.',
  'log.savant.killed': '{actor}, {role_the}, a supprimé {target}.',

  'seer.call': 'Désigne le joueur que tu veux sonder.',

  'sheepdog.reminder': '{actor}, {role_the}, doit voter pour éliminer, car le temps est écoulé.',

  'soothsayer.call': 'Désigne deux joueurs, et tu sauras s’ils sont du même camp.',

  'sorcererWolf.call': 'Si aucun loup n’est tombé, désigne le joueur qui, selon toi, est la Voyante.',
  'sorcererWolf.idle': 'Un loup est mort\u00a0: la recherche est finie.',

  'sorceress.call': 'Désigne le joueur qui, selon toi, est la Voyante.',

  'spellcaster.call': 'Désigne le joueur qui perdra la parole demain.',
  'spellcaster.hint': 'Touche le joueur désigné. Jamais deux fois le même.',

  'log.spoiler.won': '{actor} a tenu jusqu’au bout, et a volé la victoire.',

  'spy.call': 'Je vais te montrer le joueur que la Voyante a sondé cette nuit.',
  'spy.hint': 'Ne trahis ni la réponse ni la Voyante.',

  'starvingWolf.call':
    'Si le vote n’a éliminé personne hier, tu peux désigner un voisin de la victime de la meute.',
  'starvingWolf.idle': 'Il faut une journée où le vote n’élimine personne.',
  'log.starvingWolf.attacked': '{actor}, {role_the}, a aussi attaqué {target}.',

  'log.tanner.won': '{actor} ne demandait qu’à partir, depuis le début.',
  'tanner.warning': '{actor}, {role_the}, gagne en cas de condamnation. Ne laisse rien paraître.',

  'teenageWerewolf.reminder':
    '{actor}, {role_the}, doit dire «\u00a0loup\u00a0» ou «\u00a0loup-garou\u00a0» aujourd’hui. Tends l’oreille.',
  'teenageWerewolf.hint':
    '{actor}, {role_the}, devait dire «\u00a0loup\u00a0» ou «\u00a0loup-garou\u00a0» aujourd’hui. Le mot a-t-il été dit\u00a0?',
  'teenageWerewolf.guide':
    '{role_The} devait dire «\u00a0loup\u00a0» ou «\u00a0loup-garou\u00a0» aujourd’hui. Le mot a-t-il été dit\u00a0?',
  'teenageWerewolf.forgot': 'Mot oublié',
  'teenageWerewolf.pass': 'Mot dit',
  'teenageWerewolf.excused': 'Personne n’avait à dire le mot aujourd’hui.',
  'log.teenageWerewolf.died': '{actor}, {role_the}, n’a jamais dit le mot.',

  'theBlob.call': 'De quel côté vas-tu te répandre\u00a0? Montre ta gauche ou ta droite.',
  'theBlob.hint': 'Touche le côté indiqué. L’appli fait le reste chaque nuit.',
  'log.theBlob.won': '{actor} a absorbé tout le monde.',
  'log.theBlob.absorbed': '{actor}, {role_the}, a absorbé {targets}.',

  'theCount.call':
    'Je vais te montrer combien il y a de loups dans chaque moitié du cercle\u00a0: à ta gauche, puis à ta droite.',
  'theCount.hint': 'Montre la limite entre les deux moitiés, puis compte chaque côté sur tes doigts.',

  'theMummy.call':
    'Désigne le joueur qui votera comme toi demain. Les autres, si je vous touche l’épaule, regardez qui vous devrez suivre.',

  'theThing.call': 'Tu peux toucher la main d’un de tes voisins. Les voisins, gardez les yeux fermés.',
  'theThing.hint': 'Laisse-lui un instant. Il n’y a rien à noter.',

  'timeBandit.signs': 'Si je fais un compte à rebours sur mes doigts, choisissez avant la fin.',
  'log.timeBandit.hurried':
    '{actor}, {role_the}, a volé du temps, ne laissant que 5 secondes à la meute pour choisir.',
  'log.timeBandit.shortened':
    '{actor}, {role_the}, a volé du temps, réduisant les journées suivantes à 60 secondes.',

  'log.toughGirl.won': '{actor}, {role_the}, a tenu tête au dernier loup.',

  'troublemaker.call': 'Veux-tu provoquer un second vote demain\u00a0? Dans ce cas, fais oui de la tête.',
  'troublemaker.hint': 'Un oui de la tête donne deux éliminations demain.',
  'troublemaker.trouble.spent': 'Le second vote a déjà servi.',
  'troublemaker.trouble.used': '{actor} a utilisé le second vote {role_of}.',
  'troublemaker.nod': 'C’est oui',
  'log.troublemaker.stirred': '{actor}, {role_the}, a provoqué une seconde élimination.',

  'vampire.call': 'Désignez le joueur que vous allez mordre.',
  'vampire.knowKin': 'Regardez autour de vous, et reconnaissez les vôtres.',
  'log.vampire.immune': 'Les loups ne peuvent pas tuer un Vampire.',

  'vanillacabra.call': 'Désigne ta proie.',
  'vanillacabra.hint':
    'Touche chaque joueur désigné. Seuls les simples Villageois et simples Loups-garous meurent.',
  'log.vanillacabra.won': '{actor} a survécu à tous les simples Villageois et simples Loups-garous.',

  'villageIdiot.reminder': '{actor}, {role_the}, doit voter pour éliminer.',

  'virginiaWoolf.call': 'Désigne un joueur. Si tu quittes tôt la partie, il te suivra.',
  'log.virginiaWoolf.frightened': '{actor}, {role_the}, a fait peur à {targets}.',

  'warlock.call':
    'S’il y a une victime, je te l’indique. Pour la sauver, désigne-la, puis désigne qui part à sa place.',
  'warlock.hint': 'Touche la victime à sauver, puis qui meurt à sa place. Ce rôle peut passer.',
  'warlock.trade.spent': 'L’échange a déjà servi.',
  'warlock.trade.used': '{actor} a utilisé l’échange {role_of}.',
  'warlock.trade': 'Échanger',
  'log.warlock.traded': '{actor}, {role_the}, a sacrifié {target} pour sauver {other}.',

  'werewolf.call': 'Désignez votre victime de cette nuit.',
  'log.werewolf.attacked': 'Les loups-garous ont attaqué {target}.',

  'wiseOldMan.call': 'Je vais te montrer tous ceux qui ont un rôle spécial dans le camp du village.',
  'wiseOldMan.hint': 'Montre chaque joueur, sans révéler les rôles.',
  'log.wiseOldMan.died': '{actor}, {role_the}, n’avait plus rien à dire.',

  'witch.call':
    'S’il y a une victime, je te l’indique. Veux-tu la sauver, ou empoisonner quelqu’un d’autre\u00a0?',
  'witch.signs': 'Une seule fois\u00a0: désigne quelqu’un, ou fais non de la tête pour attendre.',
  'witch.potion.spent': 'La potion a déjà servi.',
  'witch.potion.used': '{actor} a utilisé la potion {role_of}.',
  'witch.cure.spent': 'La potion de vie a déjà servi.',
  'witch.cure.used': '{actor} a utilisé la potion de vie {role_of}.',
  'witch.poison.spent': 'Le poison a déjà servi.',
  'witch.poison.used': '{actor} a utilisé le poison {role_of}.',
  'witch.poison': 'Poison',
  'witch.cure.call': 'S’il y a une victime, je te l’indique. Pour utiliser ta potion de vie, désigne-la.',
  'witch.poison.call': 'Pour utiliser ton poison, désigne ta victime.',
  'log.witch.poisoned': '{actor}, {role_the}, a empoisonné {target}.',

  'log.wolfCub.gone': '{actor}, {role_the}, n’est plus. La meute fera deux victimes la nuit qui vient.',

  'zombie.call': 'Désigne le joueur que tu vas mordre. Il ne votera plus jamais.',
  'log.zombie.ate': '{actor}, {role_the}, a croqué {targets}.',
  'log.zombie.won': '{actor} a mordu tout le village.',
};
