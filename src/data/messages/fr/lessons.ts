export const lessons = {
  'lesson.role.alpha-wolf':
    '{role_The} chasse avec la meute. Une seule fois, la nuit qui suit la perte d’un loup en journée, il peut changer la victime en loup.',
  'lesson.role.apprentice-exposer':
    'Une fois par partie, {role_the} me fait annoncer à tous le rôle de quelqu’un. Si c’est un loup, je ne dis rien.',
  'lesson.role.apprentice-illusionist':
    '{role_The} aide les loups. Si la Voyante le sonde, la réponse suivante que je donne à la Voyante est fausse.',
  'lesson.role.apprentice-seer':
    '{role_The} attend son heure, et prend la relève quand la Voyante n’est plus là.',
  'lesson.role.assassin':
    'Une fois par jour, {role_the} peut éliminer un voisin en croisant son regard, puis en me faisant un signe de tête.',
  'lesson.role.assassin-wolf':
    '{role_The} chasse avec la meute et, en quittant la partie, peut emmener un voisin.',
  'lesson.role.aura-seer':
    'Chaque nuit, {role_the} apprend si un joueur a un rôle spécial\u00a0: tout sauf simple Villageois ou simple Loup-garou.',
  'lesson.role.auracabra':
    '{role_The} chasse seul chaque nuit, n’atteint que les rôles spéciaux, et gagne s’il est l’un des deux derniers.',
  'lesson.role.beholder': '{role_The} apprend dès la première nuit qui est la Voyante.',
  'lesson.role.big-bad-wolf':
    'Tant que {role_the} est en jeu, la meute peut aussi emporter un voisin de sa victime.',
  'lesson.role.black-cat':
    '{role_The} porte malheur. Le camp qui l’élimine perd aussi un joueur, et le chat rejoint l’autre camp.',
  'lesson.role.blighted':
    '{role_The} commence avec le village, mais si la meute l’attaque, il devient un loup qui chasse seul.',
  'lesson.role.blind-mary':
    '{role_The} n’a pas de camp tant qu’elle est en jeu. Éliminée, elle se retourne contre les responsables, et emporte chaque nuit le joueur de son choix.',
  'lesson.role.bloody-mary':
    '{role_The} joue pour le village tant qu’elle est en jeu. Éliminée, elle emporte chaque nuit un joueur du camp responsable.',
  'lesson.role.bodyguard':
    '{role_The} protège un joueur chaque nuit, mais jamais le même deux fois de suite.',
  'lesson.role.bogeyman':
    'Quand les loups tardent à s’accorder, {role_the} choisit pour eux. Il gagne quand plus personne d’autre ne se réveille la nuit.',
  'lesson.role.chupacabra':
    '{role_The} chasse les loups la nuit, puis, quand il n’y en a plus, n’importe qui. Personne d’autre ne peut gagner tant qu’il est là.',
  'lesson.role.copycat':
    '{role_The} choisit un joueur la première nuit, et prend son rôle si ce joueur part de jour. Si c’est de nuit, ils partent tous les deux.',
  'lesson.role.count-dracula':
    '{role_The} fait une conquête chaque nuit, et gagne en solo s’il en garde trois en jeu pendant un jour et une nuit.',
  'lesson.role.count-lycanthrope':
    '{role_The} aide les loups. Il apprend combien il y en a dans chaque moitié du cercle, et de quel côté est la Voyante.',
  'lesson.role.cult-leader':
    '{role_The} recrute en secret chaque nuit, et gagne en solo quand tous ceux qui restent sont dans sa secte.',
  'lesson.role.cupid':
    '{role_The} désigne deux amoureux parmi vous. Si l’un quitte la partie, l’autre aussi. S’ils sont de camps différents, ils ne gagnent qu’en restant les deux derniers.',
  'lesson.role.cursed':
    '{role_The} commence avec le village, mais si les loups l’attaquent, il devient l’un des leurs.',
  'lesson.role.cutthroat':
    'Une fois par partie, de jour, {role_the} peut éliminer un voisin en croisant son regard, puis en me faisant un signe de tête.',
  'lesson.role.den-mother':
    '{role_The} aide la meute, et apprend chaque nuit si la Voyante a trouvé un loup.',
  'lesson.role.devotee': '{role_The} aide les loups, et en découvre un de plus chaque nuit.',
  'lesson.role.dire-wolf':
    '{role_The} chasse avec la meute, et choisit un compagnon la première nuit. Si le compagnon quitte la partie, ce loup le suit.',
  'lesson.role.diseased':
    'Si les loups emportent {role_the}, ils sont trop malades pour chasser la nuit suivante.',
  'lesson.role.doppelganger':
    '{role_The} choisit un joueur la première nuit, et reprend son rôle et son camp quand ce joueur quitte la partie.',
  'lesson.role.dreamwolf':
    '{role_The} dort pendant l’appel de la meute, jusqu’à ce qu’un autre loup tombe et que je lui touche l’épaule.',
  'lesson.role.drunk':
    '{role_The} joue comme un Villageois jusqu’à la troisième nuit, puis découvre son vrai rôle, dans un camp ou dans l’autre.',
  'lesson.role.elusive-seer': '{role_The} apprend la première nuit qui sont tous les simples Villageois.',
  'lesson.role.empath': '{role_The} sent chaque nuit si un loup est assis à côté de la Voyante.',
  'lesson.role.evil-empath':
    '{role_The} aide les loups, et sent chaque nuit si l’un d’eux est assis à côté de la Voyante.',
  'lesson.role.exploding-wolf':
    '{role_The} chasse avec la meute et, en quittant la partie, emmène ses deux voisins.',
  'lesson.role.exposer':
    'Une fois par partie, {role_the} choisit un joueur la nuit, et au matin je vous annonce son rôle.',
  'lesson.role.eye-of-the-seer': 'Si vous perdez {role_the}, elle ne trouvera plus jamais de loup.',
  'lesson.role.fang-face':
    '{role_The} rencontre la meute la première nuit, puis dort jusqu’à ce qu’il soit le dernier loup.',
  'lesson.role.father-time':
    '{role_The} veut vous voir hésiter, et gagne si le chrono du jour arrive trois fois à zéro.',
  'lesson.role.flipper':
    '{role_The} choisit un camp la première nuit, mais doit avoir quitté la partie pour partager sa victoire.',
  'lesson.role.frankensteins-monster':
    '{role_The} joue pour le village, et récupère le pouvoir de chaque rôle spécial éliminé.',
  'lesson.role.fruit-brute':
    '{role_The} chasse avec la meute, mais s’il est le dernier loup, il ne fait de mal à personne.',
  'lesson.role.furry':
    '{role_The} chasse avec la meute, et doit voter pour épargner si le chrono arrive à zéro avant un vote.',
  'lesson.role.gemini':
    'Les {role_plural} sont des jumeaux qui se découvrent la première nuit\u00a0: chacun sait donc à qui se fier.',
  'lesson.role.ghost':
    '{role_The} nous quitte dès le premier matin, mais peut vous donner une lettre par jour comme indice. Ni noms ni initiales.',
  'lesson.role.gladys':
    'La nuit qui suit la perte d’un voisin, {role_the} apprend si l’un des deux joueurs désormais à ses côtés s’est réveillé.',
  'lesson.role.grave-robber':
    '{role_The} en réchappe une fois\u00a0: il désigne quelqu’un pour partir à sa place, et lui prend son rôle. La nuit, je le préviens en lui touchant l’épaule.',
  'lesson.role.hoodlum':
    '{role_The} marque un joueur par loup la première nuit, et gagne s’il reste en jeu plus longtemps qu’eux tous.',
  'lesson.role.hunter':
    '{role_The} ne part jamais sans bruit\u00a0: s’il est éliminé, il peut emmener le joueur de son choix.',
  'lesson.role.hunter-wolf':
    '{role_The} fait partie de la meute et, s’il est éliminé, peut emmener le joueur de son choix.',
  'lesson.role.huntress': '{role_The} n’a qu’un seul tir, pour la nuit de son choix.',
  'lesson.role.illuminati':
    '{role_The} apprend le rôle de chacun la première nuit, et gagne s’il est parmi les trois derniers.',
  'lesson.role.illusion-artist':
    '{role_The} aide les loups en voilant un joueur chaque nuit. La Voyante reçoit une réponse fausse sur ce joueur.',
  'lesson.role.illusionist':
    '{role_The} aide les loups. Une fois que la Voyante l’a sondé, elle ne reçoit plus de moi que des réponses fausses.',
  'lesson.role.infected':
    'Le village ne peut pas gagner tant que {role_the} est parmi vous. Mais si les loups l’éliminent, ils sont trop malades pour chasser la nuit suivante.',
  'lesson.role.influencer':
    '{role_The} ajoute en secret une voix à chaque procès\u00a0: contre la personne accusée tant qu’il est en jeu, en sa faveur ensuite.',
  'lesson.role.innocent':
    'Le jour qui suit la perte {role_of}, vous devez voter jusqu’à éliminer quelqu’un du camp des loups.',
  'lesson.role.insomniac':
    '{role_The} ne trouve pas le sommeil, et apprend chaque nuit si un voisin s’est réveillé.',
  'lesson.role.investigator':
    '{role_The} sonde la première nuit trois joueurs côte à côte. S’il y a un loup, il rejoint le village\u00a0; sinon, les loups.',
  'lesson.role.kamikaze-wolf':
    '{role_The} chasse avec la meute. Si la Voyante le sonde, tous deux quittent la partie, sauf s’il est le dernier loup.',
  'lesson.role.leprechaun':
    '{role_The} voit chaque nuit la victime de la meute, et peut envoyer les loups chez un de ses voisins.',
  'lesson.role.lone-wolf': '{role_The} chasse avec la meute, mais ne gagne que s’il est le dernier loup.',
  'lesson.role.lycan': '{role_The} est un villageois loyal que la Voyante, hélas, prend pour un loup.',
  'lesson.role.mad-bomber': '{role_The} part avec fracas, et emmène ses deux voisins.',
  'lesson.role.mad-destroyer':
    'En quittant la partie, {role_the} montre sa gauche ou sa droite. Plus il reste de loups, plus il emmène de joueurs de ce côté.',
  'lesson.role.magician':
    '{role_The} a cinq tours, chacun pour une seule nuit\u00a0: sonder, protéger, sauver, éliminer ou faire taire un joueur.',
  'lesson.role.magistrate':
    'Une fois par partie, {role_the} peut prendre la parole juste après un vote, et l’inverser.',
  'lesson.role.mama-wolf':
    '{role_The} chasse avec la meute, et choisit un joueur que la Voyante prendra toujours pour un loup.',
  'lesson.role.martyr':
    'Juste après un vote, {role_the} peut prendre la parole, et partir à la place de la personne condamnée.',
  'lesson.role.mason':
    'Les {role_plural} se découvrent la première nuit. Leur ordre est secret\u00a0: quiconque y fait la moindre allusion aura disparu au matin.',
  'lesson.role.master-tanner':
    '{role_The} gagne en se faisant éliminer, mais doit d’abord tenir un jour de plus qu’il n’y a de loups.',
  'lesson.role.matchmaker':
    'Chaque nuit, {role_the} lie quelques-uns d’entre vous\u00a0: si l’un part, tous partent. Elle gagne si elle est parmi les deux derniers.',
  'lesson.role.mayor': '{role_The} a une voix qui compte double, en secret.',
  'lesson.role.mentalist': '{role_The} choisit deux joueurs chaque nuit, et apprend s’ils sont du même camp.',
  'lesson.role.minion': '{role_The} n’est pas un loup, mais il connaît les loups et gagne avec eux.',
  'lesson.role.mortician':
    '{role_The} peut éliminer un joueur chaque nuit, et prend sa retraite dès qu’il a eu un loup.',
  'lesson.role.mountain-wolf':
    '{role_The} chasse avec la meute, et apprend la première nuit si la Voyante est dans un groupe de son choix.',
  'lesson.role.mummer':
    '{role_The} aide les loups, et choisit chaque nuit un joueur qui devra voter comme lui le lendemain.',
  'lesson.role.mystery-wolf':
    '{role_The} chasse avec la meute. La deuxième nuit, puis la troisième, il fait passer un joueur pour un loup aux yeux de la Voyante.',
  'lesson.role.mystic-seer': '{role_The} apprend chaque nuit le rôle exact d’un joueur.',
  'lesson.role.mystic-wolf':
    '{role_The} chasse avec la meute, puis se réveille seul pour apprendre le rôle exact d’un joueur.',
  'lesson.role.necromancer':
    '{role_The} lie deux joueurs chaque nuit. Si l’un a disparu à l’aube, l’autre aussi.',
  'lesson.role.nosferatu':
    '{role_The} mord la nuit, et gagne s’il est l’un des deux derniers. Ses victimes partent le lendemain, dès que quelqu’un est accusé deux fois.',
  'lesson.role.nostradamus':
    '{role_The} prédit le camp vainqueur la première nuit, et gagne s’il a vu juste.',
  'lesson.role.old-man': '{role_The} s’en va dans son sommeil, dès qu’on compte plus de nuits que de loups.',
  'lesson.role.old-woman':
    'Chaque nuit, {role_the} éloigne quelqu’un pour une journée\u00a0: ni parole, ni vote, ni danger.',
  'lesson.role.one-eyed-seer':
    '{role_The} sonde un joueur chaque nuit, mais quand elle trouve un loup, elle ne voit plus rien tant qu’il est en jeu.',
  'lesson.role.oracle': 'Une fois par partie, {role_the} apprend le rôle exact d’un joueur.',
  'lesson.role.oracle-wolf':
    '{role_The} chasse avec la meute, et apprend le rôle exact d’un joueur chaque fois qu’un loup vient de tomber.',
  'lesson.role.outcast': 'Perdez {role_the}, et tous les pouvoirs du village s’éteignent pour une nuit.',
  'lesson.role.outsider-wolf':
    '{role_The} dort pendant l’appel de la meute, et se réveille seul pour faire une victime de plus.',
  'lesson.role.pacifist': '{role_The} ne peut jamais voter pour éliminer quelqu’un.',
  'lesson.role.paranormal-investigator':
    'Une fois par partie, {role_the} apprend si un joueur ou l’un de ses deux voisins est un loup.',
  'lesson.role.pet-wolf':
    '{role_The} chasse avec la meute, et choisit un maître la première nuit. Si ce loup quitte la partie, son maître le suit.',
  'lesson.role.prairie-wolf':
    '{role_The} chasse avec la meute, et a un essai, la première nuit, pour trouver la Voyante.',
  'lesson.role.priest':
    'Une fois par partie, {role_the} bénit un autre joueur, et la prochaine attaque contre ce joueur échoue.',
  'lesson.role.prince':
    'Condamnez {role_the}, et vous aurez une royale surprise\u00a0: la première fois, ça ne compte pas.',
  'lesson.role.professor-impatience':
    'Quand {role_the} n’est plus là, tout va deux fois plus vite\u00a0: deux votes par jour, et deux victimes par nuit.',
  'lesson.role.reactive-seer':
    '{role_The} peut savoir si un joueur est un loup, mais seulement après une journée où le village a perdu l’un des siens.',
  'lesson.role.reanimator':
    '{role_The} aide les loups mais, une fois par partie, il peut demander à partir à la place de quelqu’un, et rejoint alors le village.',
  'lesson.role.red-wolf':
    'Les {role_plural} sont une meute rivale, avec son propre appel et sa propre victime. Ils ne gagnent qu’une fois les autres loups éliminés.',
  'lesson.role.revealer':
    '{role_The} peut défier un joueur chaque nuit. Si c’est un loup, le loup est éliminé\u00a0; sinon, c’est l’auteur du défi.',
  'lesson.role.reviler':
    '{role_The} aide les loups, et peut maudire un joueur chaque nuit. Un villageois à rôle spécial est éliminé\u00a0; sur tout autre, le sort se retourne contre son auteur.',
  'lesson.role.robber':
    '{role_The} dérobe la carte de quelqu’un la première nuit, et prend son rôle et son camp. Sa victime continue pour le village, sans pouvoir.',
  'lesson.role.sasquatch':
    '{role_The} commence avec le village, mais rejoint la meute si une journée s’achève sans élimination.',
  'lesson.role.savant':
    '{role_The} connaît le rôle de chacun, peut éliminer de simples Villageois dans une grande partie, et gagne s’il tient jusqu’au bout.',
  'lesson.role.seer':
    '{role_The} se réveille chaque nuit pour sonder un joueur\u00a0: elle le désigne, et je lui indique si c’est un loup.',
  'lesson.role.sheepdog': '{role_The} doit voter pour éliminer si le chrono arrive à zéro avant un vote.',
  'lesson.role.soothsayer':
    '{role_The} choisit deux joueurs la première nuit, et apprend s’ils sont du même camp.',
  'lesson.role.sorcerer-wolf':
    '{role_The} chasse avec la meute, et cherche la Voyante chaque nuit, tant qu’aucun loup n’est tombé.',
  'lesson.role.sorceress': '{role_The} aide les loups sans les connaître, et cherche la Voyante chaque nuit.',
  'lesson.role.spawn': '{role_The} aide les loups, et en devient un quand le dernier a disparu.',
  'lesson.role.spellcaster':
    '{role_The} fait taire un joueur différent chaque nuit. Le lendemain, ce joueur ne peut ni parler ni voter.',
  'lesson.role.spoiler': '{role_The} n’a qu’à tenir jusqu’au bout pour vous voler la victoire à tous.',
  'lesson.role.spy': '{role_The} aide les loups, et apprend chaque nuit qui la Voyante a sondé.',
  'lesson.role.starving-wolf':
    '{role_The} chasse avec la meute. Après une journée où le vote n’a éliminé personne, il peut aussi emporter un voisin de la victime.',
  'lesson.role.tanner':
    '{role_The} veut avoir l’air coupable, et ne gagne qu’en se faisant éliminer, de jour comme de nuit.',
  'lesson.role.teenage-werewolf':
    '{role_The} chasse avec la meute, et doit dire “loup” ou “loup-garou” à voix haute chaque jour, sinon il est éliminé le soir.',
  'lesson.role.the-blob':
    '{role_The} se répand le long du cercle, nuit après nuit. Vous ne sentirez rien, mais s’il vous absorbe tous, il gagne.',
  'lesson.role.the-cloak':
    '{role_The} aide les loups. Un loup assis à côté d’elle paraît inoffensif à la Voyante.',
  'lesson.role.the-count':
    '{role_The} apprend la première nuit combien il y a de loups dans chaque moitié du cercle.',
  'lesson.role.the-mummy':
    '{role_The} hypnotise chaque nuit un nouveau joueur, qui devra voter comme elle le lendemain.',
  'lesson.role.the-thing':
    '{role_The} peut toucher un voisin pendant la nuit\u00a0: il sait alors qu’il a une alliée à côté de lui.',
  'lesson.role.time-bandit':
    'Perdez {role_the} de jour, et chaque journée suivante durera une minute. Si c’est de nuit, les loups n’auront plus que cinq secondes pour choisir.',
  'lesson.role.tough-girl':
    '{role_The} tient encore un jour après l’attaque des loups, et fait gagner le village si l’aube la trouve seule avec l’un d’eux.',
  'lesson.role.tough-guy': '{role_The} tient encore un jour après l’attaque des loups.',
  'lesson.role.troublemaker':
    'Une fois par partie, {role_the} sème la zizanie, et il y a deux votes le lendemain.',
  'lesson.role.vampire':
    'Les {role_plural} forment leur propre camp, et résistent aux attaques des loups. Le joueur qu’ils mordent part le lendemain, dès que quelqu’un est accusé deux fois.',
  'lesson.role.vanillacabra':
    '{role_The} chasse seul chaque nuit, n’atteint que les simples Villageois et les simples Loups-garous, et gagne s’il tient plus longtemps qu’eux tous.',
  'lesson.role.village-idiot': '{role_The} adore les procès, et doit toujours voter pour éliminer.',
  'lesson.role.villager':
    'Les {role_plural} dorment toute la nuit. Le jour, ils ont leur parole, leur vote et leur flair.',
  'lesson.role.virginia-woolf':
    '{role_The} choisit un joueur la première nuit. Si elle est éliminée tôt dans la partie, il la suit.',
  'lesson.role.warlock':
    '{role_The} voit qui a subi une attaque. Une fois par partie, il peut sauver cette personne en désignant quelqu’un pour partir à sa place.',
  'lesson.role.werewolf':
    'Les {role_plural} forment la meute. Chaque nuit, ils se réveillent pour choisir une victime, et le jour, ils font comme si de rien n’était.',
  'lesson.role.wise-old-man':
    '{role_The} apprend quels villageois ont un rôle spécial, mais nous quitte à la fin du deuxième jour.',
  'lesson.role.witch':
    '{role_The} voit qui a subi une attaque. Une fois par partie, elle peut sauver cette personne, ou bien en empoisonner une autre.',
  'lesson.role.wolf-cub':
    '{role_The} chasse avec la meute. S’il est éliminé, elle fait deux victimes la nuit suivante.',
  'lesson.role.wolf-man': '{role_The} chasse avec la meute, mais paraît inoffensif à la Voyante.',
  'lesson.role.wolverine':
    '{role_The} chasse avec la meute. Quand il est le loup le plus proche de la victime, vous entendez tous des griffes de métal.',
  'lesson.role.zombie':
    '{role_The} mord chaque nuit quelqu’un, qui ne votera plus jamais. Il gagne en solo quand tous ceux qui restent sont mordus.',

  'lesson.described': 'Il y a aussi {role_the}. {role_description}',

  'lesson.side.village': '{role_The} joue pour le village.',
  'lesson.side.werewolf': '{role_The} chasse avec la meute.',
  'lesson.side.ally': '{role_The} n’est pas un loup, mais gagne avec les loups.',
  'lesson.side.vampire': '{role_The} gagne avec les vampires, mais ne mord pas avec eux.',
  'lesson.side.neutral': '{role_The} joue en solo, et gagne en tenant jusqu’au bout.',
  'lesson.every-night.none': 'Ce joueur se réveille chaque nuit.',
  'lesson.every-night.kill': 'Chaque nuit, ce joueur peut éliminer quelqu’un.',
  'lesson.every-night.protect': 'Chaque nuit, ce joueur protège quelqu’un.',
  'lesson.every-night.inspect': 'Chaque nuit, ce joueur apprend si quelqu’un est un loup.',
  'lesson.every-night.mark': 'Chaque nuit, ce joueur laisse sa marque sur quelqu’un.',
  'lesson.first-night.none': 'Ce joueur se réveille la première nuit.',
  'lesson.first-night.kill': 'La première nuit, ce joueur peut éliminer quelqu’un.',
  'lesson.first-night.protect': 'La première nuit, ce joueur protège quelqu’un.',
  'lesson.first-night.inspect': 'La première nuit, ce joueur apprend si quelqu’un est un loup.',
  'lesson.first-night.mark': 'La première nuit, ce joueur laisse sa marque sur quelqu’un.',
  'lesson.revenge': 'En quittant la partie, ce joueur peut emmener qui il veut.',
};
