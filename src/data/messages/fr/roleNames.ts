import type { Grammar } from '../language';

export const ROLE_NAMES: Grammar['roles'] = {
  'alpha-wolf': {
    name: 'Loup alpha',
    article: 'le',
    description:
      'Chasse avec la meute. Une fois par partie, la nuit qui suit la mort d’un loup en journée, peut changer la victime de la meute en Loup-garou au lieu de la tuer.',
  },
  'apprentice-exposer': {
    name: 'Apprenti délateur',
    article: 'l',
    description:
      'Une fois par partie, la nuit, choisit un joueur dont le rôle sera annoncé au matin. Si c’est un loup, rien n’est annoncé et le pouvoir est perdu.',
  },
  'apprentice-illusionist': {
    name: 'Apprenti illusionniste',
    article: 'l',
    description:
      'Joue pour les loups sans en être un. Si la Voyante le sonde, la réponse suivante qu’elle reçoit est fausse.',
  },
  'apprentice-seer': {
    name: 'Apprentie voyante',
    article: 'l',
    description:
      'Attend son heure. À la mort de la Voyante, devient la nouvelle Voyante et sonde un joueur chaque nuit.',
  },
  assassin: {
    name: 'Assassin',
    article: 'l',
    description: 'Une fois par jour, peut tuer un voisin en croisant son regard.',
  },
  'assassin-wolf': {
    name: 'Loup assassin',
    article: 'le',
    description: 'Chasse avec la meute. Quand on le tue, peut emporter un voisin avec lui.',
  },
  'aura-seer': {
    name: 'Voyante des auras',
    article: 'la',
    description:
      'Chaque nuit, apprend si un joueur a un rôle spécial\u00a0: tout sauf simple Villageois ou simple Loup-garou.',
  },
  auracabra: {
    name: 'Auracabra',
    article: 'l',
    description:
      'Chaque nuit, traque un joueur de moins qu’il n’y avait de loups au départ, mais au moins un. Ceux qui ont un rôle spécial en meurent. Gagne en solo, en étant l’un des deux derniers.',
  },
  beholder: {
    name: 'Observateur',
    article: 'l',
    description: 'Apprend la première nuit qui est la Voyante.',
  },
  'big-bad-wolf': {
    name: 'Grand méchant loup',
    article: 'le',
    description:
      'Chasse avec la meute. Tant qu’il vit, la meute peut aussi tuer chaque nuit un voisin de sa victime.',
  },
  'black-cat': {
    name: 'Chat noir',
    article: 'le',
    description:
      'Quand on le tue, emporte un joueur du camp responsable et rejoint l’autre camp. S’il survit, il ne gagne pas.',
  },
  blighted: {
    name: 'Corrompu',
    article: 'le',
    description:
      'Commence avec le village. Si la meute l’attaque, il survit et devient un loup qui chasse seul, pour une victime de plus chaque nuit.',
  },
  'blind-mary': {
    name: 'Mary l’aveugle',
    article: 'none',
    description:
      'Sans camp jusqu’à sa mort, elle rejoint alors les adversaires de ceux qui l’ont tuée. De sa tombe, elle tue chaque nuit le joueur de son choix. Si elle survit, elle ne gagne pas.',
  },
  'bloody-mary': {
    name: 'Mary la sanglante',
    article: 'none',
    description:
      'À sa mort, elle se retourne contre le camp qui l’a tuée et lui prend un joueur chaque nuit. Si elle survit, elle gagne avec le village.',
  },
  bodyguard: {
    name: 'Garde du corps',
    article: 'le',
    description:
      'Chaque nuit, protège un joueur jusqu’à l’aube. Ne peut pas choisir le même deux nuits de suite.',
  },
  bogeyman: {
    name: 'Croque-mitaine',
    article: 'le',
    description:
      'Choisit la victime quand les loups tardent à s’accorder. Gagne quand tous les autres joueurs qui agissent la nuit sont morts.',
  },
  chupacabra: {
    name: 'Chupacabra',
    article: 'le',
    description:
      'Attaque un joueur chaque nuit. Tant qu’il reste des loups, seul un loup en meurt\u00a0; ensuite, n’importe qui. Gagne s’il est le dernier en vie, et aucun camp ne peut gagner avant sa mort.',
  },
  copycat: {
    name: 'Imitateur',
    article: 'l',
    description:
      'Choisit un joueur la première nuit. Si ce joueur meurt de jour, l’Imitateur prend son rôle et son camp. S’il meurt de nuit, l’Imitateur meurt aussi.',
  },
  'count-dracula': {
    name: 'Comte Dracula',
    article: 'le',
    description:
      'Chaque nuit, fait d’un joueur sa conquête. Gagne en solo quand lui et trois conquêtes ont tous survécu à un jour et une nuit entiers.',
  },
  'count-lycanthrope': {
    name: 'Comte Lycanthrope',
    article: 'le',
    description:
      'Joue pour les loups sans en être un. La première nuit, apprend combien de loups compte chaque moitié du cercle, et dans laquelle se trouve la Voyante.',
  },
  'cult-leader': {
    name: 'Gourou',
    article: 'le',
    description:
      'Chaque nuit, recrute en secret un joueur de moins qu’il n’y avait de loups au départ, mais au moins un. Gagne en solo quand tous les autres survivants sont dans la secte.',
  },
  cupid: {
    name: 'Cupidon',
    article: 'none',
    description:
      'Rend deux joueurs amoureux la première nuit\u00a0: si l’un meurt, l’autre aussi. Des amoureux de camps différents ne gagnent que s’ils sont les deux derniers en vie.',
  },
  cursed: {
    name: 'Maudit',
    article: 'le',
    description:
      'Commence avec le village. Si la meute l’attaque, il survit, devient un loup et chasse avec elle dès la nuit suivante.',
  },
  cutthroat: {
    name: 'Coupe-jarret',
    article: 'le',
    description: 'Une fois par partie, de jour, peut tuer un voisin en croisant son regard.',
  },
  'den-mother': {
    name: 'Nourrice des loups',
    article: 'la',
    description:
      'Joue pour les loups sans en être un. Chaque nuit, apprend si la Voyante a trouvé un loup, n’en a pas trouvé ou est morte.',
  },
  devotee: {
    name: 'Adepte',
    article: 'l',
    description:
      'Joue pour les loups sans en être un. Découvre un nouveau loup chaque nuit, jusqu’à les connaître tous.',
  },
  'dire-wolf': {
    name: 'Loup sinistre',
    article: 'le',
    description:
      'Chasse avec la meute et choisit un compagnon la première nuit. Si le compagnon meurt, le Loup sinistre aussi, mais pas l’inverse.',
  },
  diseased: {
    name: 'Pestiféré',
    article: 'le',
    description: 'Si les loups le tuent, ils tombent malades et ne peuvent pas tuer la nuit suivante.',
  },
  doppelganger: {
    name: 'Sosie',
    article: 'le',
    description:
      'Choisit un joueur la première nuit et, à sa mort, prend son rôle et son camp. D’ici là, joue pour le village.',
  },
  dreamwolf: {
    name: 'Loup rêveur',
    article: 'le',
    description:
      'Un loup qui dort pendant la chasse, inconnu de la meute. Se réveille pour de bon quand un autre loup meurt, ou quand la meute l’attaque, ce qui ne lui fait aucun mal.',
  },
  drunk: {
    name: 'Ivrogne',
    article: 'l',
    description:
      'Joue d’abord comme un Villageois. Dessoûle la troisième nuit et apprend son vrai rôle, qui peut être de n’importe quel camp.',
  },
  'elusive-seer': {
    name: 'Voyante furtive',
    article: 'la',
    description: 'La première nuit, apprend qui sont tous les simples Villageois.',
  },
  empath: {
    name: 'Empathe',
    article: 'l',
    description: 'Chaque nuit, sent si un loup est assis à côté de la Voyante.',
  },
  'evil-empath': {
    name: 'Empathe maléfique',
    article: 'l',
    description:
      'Joue pour les loups sans en être un. Chaque nuit, sent si un loup est assis à côté de la Voyante.',
  },
  'exploding-wolf': {
    name: 'Loup explosif',
    article: 'le',
    description: 'Chasse avec la meute. À sa mort, ses deux voisins meurent aussi.',
  },
  exposer: {
    name: 'Délateur',
    article: 'le',
    description: 'Une fois par partie, la nuit, choisit un joueur dont le rôle sera annoncé à tous au matin.',
  },
  'eye-of-the-seer': {
    name: 'Œil de la Voyante',
    article: 'l',
    description:
      'Le don de la Voyante dépend de ce joueur. Après sa mort, tout le monde paraît innocent à la Voyante.',
  },
  'fang-face': {
    name: 'Longs-Crocs',
    article: 'none',
    description:
      'Un loup qui rencontre la meute la première nuit, puis dort. Ne se réveille pour chasser que s’il est le dernier loup en vie.',
  },
  'father-time': {
    name: 'Maître du temps',
    article: 'le',
    description:
      'Veut voir le village tergiverser. Gagne quand le chrono du jour est arrivé trois fois à zéro, et la partie continue.',
  },
  flipper: {
    name: 'Girouette',
    article: 'la',
    description:
      'Choisit le village ou les loups la première nuit. Doit mourir pour partager la victoire de ce camp\u00a0: encore en vie à la fin, elle perd toujours.',
  },
  'frankensteins-monster': {
    name: 'Monstre de Frankenstein',
    article: 'le',
    description: 'Récupère le pouvoir de chaque rôle spécial qui meurt, et reste toujours avec le village.',
  },
  'fruit-brute': {
    name: 'Loup végétarien',
    article: 'le',
    description:
      'Chasse avec la meute, mais n’aime pas la viande. S’il est le dernier loup en vie, il ne peut tuer personne.',
  },
  furry: {
    name: 'Loup câlin',
    article: 'le',
    description:
      'Chasse avec la meute. Si le chrono du jour arrive à zéro avant tout vote, doit voter pour épargner.',
  },
  gemini: {
    name: 'Gémeau',
    article: 'un',
    plural: 'Gémeaux',
    description:
      'L’un des deux jumeaux, qui se découvrent la première nuit et savent qu’ils peuvent se faire confiance.',
  },
  ghost: {
    name: 'Fantôme',
    article: 'le',
    description:
      'Meurt la première nuit, puis hante le village avec un indice d’une lettre par jour. Ni noms ni initiales.',
  },
  gladys: {
    name: 'Gladys',
    article: 'none',
    description:
      'La nuit qui suit la mort d’un voisin, apprend si l’un de ses deux voisins actuels s’est réveillé cette nuit-là.',
  },
  'grave-robber': {
    name: 'Pilleur de tombes',
    article: 'le',
    description:
      'Trompe la mort une fois. Choisit un autre joueur qui meurt à sa place, et continue avec le rôle et le camp de ce joueur.',
  },
  hoodlum: {
    name: 'Voyou',
    article: 'le',
    description:
      'La première nuit, marque autant de joueurs qu’il y a de loups. Gagne s’il leur survit à tous, et la partie continue.',
  },
  hunter: {
    name: 'Chasseur',
    article: 'le',
    description:
      'Quand on le tue, de jour comme de nuit, peut tirer une dernière fois et emporter le joueur de son choix.',
  },
  'hunter-wolf': {
    name: 'Loup chasseur',
    article: 'le',
    description:
      'Chasse avec la meute. Quand on le tue, peut tirer une dernière fois et emporter le joueur de son choix.',
  },
  huntress: {
    name: 'Chasseresse',
    article: 'la',
    description: 'Une fois par partie, la nuit, peut tuer le joueur de son choix.',
  },
  illuminati: {
    name: 'Illuminati',
    article: 'l',
    description:
      'Apprend le rôle de chacun la première nuit. Gagne en étant parmi les trois derniers en vie.',
  },
  'illusion-artist': {
    name: 'Faiseur de mirages',
    article: 'le',
    description:
      'Joue pour les loups sans en être un. Déguise un joueur chaque nuit\u00a0: si la Voyante le sonde cette nuit-là, la réponse est fausse.',
  },
  illusionist: {
    name: 'Illusionniste',
    article: 'l',
    description:
      'Joue pour les loups sans en être un. Une fois que la Voyante l’a sondé, toutes les réponses qu’elle reçoit ensuite sont fausses.',
  },
  infected: {
    name: 'Infecté',
    article: 'l',
    description:
      'Joue pour le village, qui ne peut pas gagner tant qu’il vit. Si ce sont les loups qui le tuent, ils tombent malades et ne peuvent pas tuer la nuit suivante.',
  },
  influencer: {
    name: 'Influenceur',
    article: 'l',
    description:
      'Ajoute une voix à chaque verdict\u00a0: pour éliminer de son vivant, pour épargner après sa mort.',
  },
  innocent: {
    name: 'Innocent',
    article: 'l',
    description:
      'Le jour qui suit sa mort, le village doit enchaîner les éliminations jusqu’à toucher quelqu’un du camp des loups.',
  },
  insomniac: {
    name: 'Insomniaque',
    article: 'l',
    description:
      'Tend l’oreille dans le noir. Chaque nuit, apprend si au moins un voisin s’est réveillé, sans savoir lequel.',
  },
  investigator: {
    name: 'Enquêteur',
    article: 'l',
    description:
      'La première nuit, choisit trois joueurs assis côte à côte. Rejoint le village s’il y a un loup parmi eux, et sinon le camp des loups.',
  },
  'kamikaze-wolf': {
    name: 'Loup kamikaze',
    article: 'le',
    description:
      'Chasse avec la meute. Si la Voyante le sonde, tous deux meurent, sauf s’il est le dernier loup en vie.',
  },
  leprechaun: {
    name: 'Farfadet',
    article: 'le',
    description:
      'Chaque nuit, voit la victime de la meute et peut détourner l’attaque sur un voisin de celle-ci.',
  },
  'lone-wolf': {
    name: 'Loup solitaire',
    article: 'le',
    description:
      'Chasse avec la meute sans partager sa victoire. Gagne en solo s’il survit aux autres loups, puis vient à bout du village.',
  },
  lycan: {
    name: 'Lycan',
    article: 'le',
    description:
      'Un villageois loyal qui a du sang de loup. La Voyante le prend pour un loup, mais il n’en est pas un.',
  },
  'mad-bomber': {
    name: 'Dynamiteur fou',
    article: 'le',
    description: 'Part avec fracas. À sa mort, ses deux voisins meurent aussi.',
  },
  'mad-destroyer': {
    name: 'Destructeur fou',
    article: 'le',
    description:
      'Quand on le tue, choisit la gauche ou la droite et emporte les joueurs les plus proches de ce côté\u00a0: un de moins qu’il ne reste de loups en vie.',
  },
  magician: {
    name: 'Magicien',
    article: 'le',
    description:
      'Connaît cinq tours\u00a0: sonder, protéger, sauver, tuer et faire taire. Peut en faire un par nuit, et chacun une seule fois.',
  },
  magistrate: {
    name: 'Juge',
    article: 'le',
    description:
      'Une fois par partie, peut inverser un verdict avant qu’une carte soit montrée, même à son propre procès.',
  },
  'mama-wolf': {
    name: 'Maman louve',
    article: 'la',
    description:
      'Chasse avec la meute. La première nuit, choisit un joueur que la Voyante prendra toujours pour un loup.',
  },
  martyr: {
    name: 'Martyr',
    article: 'le',
    description:
      'Quand le village condamne quelqu’un, peut se dévouer avant que la carte soit montrée et mourir à sa place.',
  },
  mason: {
    name: 'Franc-maçon',
    article: 'un',
    plural: 'Francs-maçons',
    description:
      'Les Francs-maçons se découvrent la première nuit. Leur ordre est secret\u00a0: quiconque y fait la moindre allusion meurt la nuit même.',
  },
  'master-tanner': {
    name: 'Maître tanneur',
    article: 'le',
    description:
      'Veut partir, mais pas trop tôt. Gagne si on le tue après qu’il a tenu un jour de plus qu’il n’y avait de loups au départ, et la partie continue.',
  },
  matchmaker: {
    name: 'Entremetteuse',
    article: 'l',
    description:
      'Chaque nuit, lie autant de joueurs qu’il y avait de loups au départ. Si l’un meurt avant la fin de la nuit suivante, tous meurent. Gagne en étant parmi les deux derniers.',
  },
  mayor: { name: 'Maire', article: 'le', description: 'Sa voix compte double, en secret.' },
  mentalist: {
    name: 'Mentaliste',
    article: 'le',
    description: 'Chaque nuit, choisit deux joueurs et apprend s’ils sont du même camp.',
  },
  minion: {
    name: 'Sbire',
    article: 'le',
    description:
      'Joue pour les loups sans en être un. Apprend qui ils sont la première nuit, et ne chasse jamais.',
  },
  mortician: {
    name: 'Croque-mort',
    article: 'le',
    description: 'Peut tuer un joueur chaque nuit. S’arrête pour de bon après avoir tué un loup.',
  },
  'mountain-wolf': {
    name: 'Loup des montagnes',
    article: 'le',
    description:
      'Chasse avec la meute. La première nuit, choisit un joueur de moins qu’il n’y avait de loups au départ, mais au moins un, et apprend si la Voyante est parmi eux.',
  },
  mummer: {
    name: 'Mime',
    article: 'le',
    description:
      'Joue pour les loups sans en être un. Chaque nuit, choisit un joueur qui devra voter comme le Mime le lendemain.',
  },
  'mystery-wolf': {
    name: 'Loup masqué',
    article: 'le',
    description:
      'Chasse avec la meute. La deuxième nuit, puis la troisième, choisit un joueur que la Voyante prendra toujours pour un loup.',
  },
  'mystic-seer': {
    name: 'Voyante mystique',
    article: 'la',
    description: 'Chaque nuit, apprend le rôle exact d’un joueur.',
  },
  'mystic-wolf': {
    name: 'Loup mystique',
    article: 'le',
    description:
      'Chasse avec la meute, puis se réveille seul chaque nuit pour apprendre le rôle exact d’un joueur.',
  },
  necromancer: {
    name: 'Nécromancien',
    article: 'le',
    description: 'Chaque nuit, lie le sort de deux joueurs. Si l’un meurt avant l’aube, l’autre aussi.',
  },
  nosferatu: {
    name: 'Nosferatu',
    article: 'none',
    description:
      'Chaque nuit, mord un joueur de moins qu’il n’y avait de loups au départ, mais au moins un. Ses victimes meurent le lendemain si quelqu’un est accusé deux fois. Gagne en étant l’un des deux derniers.',
  },
  nostradamus: {
    name: 'Nostradamus',
    article: 'none',
    description:
      'Prédit le camp vainqueur la première nuit et gagne, mort ou vif, si sa prophétie se réalise.',
  },
  'old-man': {
    name: 'Vieil homme',
    article: 'le',
    description:
      'Ses jours sont comptés. Meurt dans son sommeil dès que le nombre de nuits dépasse celui des loups en vie.',
  },
  'old-woman': {
    name: 'Vieille femme',
    article: 'la',
    description:
      'Chaque nuit, éloigne du village un autre joueur pour une journée. Ce joueur ne peut ni parler ni voter, et personne ne peut le tuer ce jour-là.',
  },
  'one-eyed-seer': {
    name: 'Voyante borgne',
    article: 'la',
    description:
      'Chaque nuit, apprend si un joueur est un loup. Quand elle en trouve un, ne peut plus sonder personne tant qu’il vit.',
  },
  oracle: {
    name: 'Oracle',
    article: 'l',
    description: 'Une fois par partie, la nuit, apprend le rôle exact d’un joueur.',
  },
  'oracle-wolf': {
    name: 'Loup oracle',
    article: 'le',
    description:
      'Chasse avec la meute. La nuit qui suit la mort d’un loup, se réveille seul pour apprendre le rôle exact d’un joueur.',
  },
  outcast: {
    name: 'Paria',
    article: 'le',
    description: 'À sa mort, tous les pouvoirs du village échouent la nuit suivante.',
  },
  'outsider-wolf': {
    name: 'Loup errant',
    article: 'le',
    description:
      'Un loup qui ne rencontre jamais la meute. Se réveille seul chaque nuit pour faire une victime de plus, qui peut même être un autre loup.',
  },
  pacifist: {
    name: 'Pacifiste',
    article: 'le',
    description: 'Refuse d’avoir du sang sur les mains, et doit toujours voter pour épargner.',
  },
  'paranormal-investigator': {
    name: 'Détective du paranormal',
    article: 'le',
    description:
      'Une fois par partie, la nuit, choisit un joueur et apprend si ce joueur ou l’un de ses voisins est un loup, sans savoir lequel.',
  },
  'pet-wolf': {
    name: 'Loup apprivoisé',
    article: 'le',
    description:
      'Chasse avec la meute et choisit un maître la première nuit. Si le Loup apprivoisé meurt, son maître aussi, mais pas l’inverse.',
  },
  'prairie-wolf': {
    name: 'Loup des prairies',
    article: 'le',
    description: 'Chasse avec la meute. La première nuit, choisit un joueur et apprend si c’est la Voyante.',
  },
  priest: {
    name: 'Prêtre',
    article: 'le',
    description:
      'Une fois par partie, la nuit, bénit un autre joueur. La bénédiction pare la prochaine tentative de le tuer, même après la mort du Prêtre.',
  },
  prince: {
    name: 'Prince',
    article: 'le',
    description:
      'La première fois que le village le condamne, il montre sa carte et survit. Son titre ne lui sert à rien la nuit.',
  },
  'professor-impatience': {
    name: 'Professeur Impatience',
    article: 'le',
    description:
      'Après sa mort, tout s’accélère pour de bon\u00a0: deux éliminations par jour, et deux victimes par nuit pour la meute.',
  },
  'reactive-seer': {
    name: 'Voyante réactive',
    article: 'la',
    description:
      'La nuit qui suit la mort, en journée, d’un membre du camp du village, peut apprendre si un joueur est un loup.',
  },
  reanimator: {
    name: 'Réanimateur',
    article: 'le',
    description:
      'Joue pour les loups sans en être un. Une fois par partie, peut ramener un joueur qui vient de mourir, en mourant à sa place et en rejoignant le camp du village.',
  },
  'red-wolf': {
    name: 'Loup rouge',
    article: 'un',
    plural: 'Loups rouges',
    description:
      'Membre d’une meute rivale, qui fait sa propre victime chaque nuit. Les Loups rouges gagnent quand les autres loups ont disparu et qu’ils sont aussi nombreux que tous les autres joueurs.',
  },
  revealer: {
    name: 'Justicier',
    article: 'le',
    description:
      'Chaque nuit, peut défier un joueur. Un loup en meurt\u00a0; si ce n’est pas un loup, c’est le Justicier qui meurt.',
  },
  reviler: {
    name: 'Imprécateur',
    article: 'l',
    description:
      'Joue pour les loups sans en être un. Chaque nuit, peut maudire un joueur. Un villageois à rôle spécial en meurt\u00a0; pour tout autre joueur, c’est l’Imprécateur qui meurt.',
  },
  robber: {
    name: 'Voleur',
    article: 'le',
    description:
      'La première nuit, vole le rôle et le camp d’un autre joueur. Sa victime devient un villageois sans pouvoir.',
  },
  sasquatch: {
    name: 'Sasquatch',
    article: 'le',
    description:
      'Commence avec le village. La première fois qu’une journée s’achève sans élimination, devient un loup et rejoint la meute.',
  },
  savant: {
    name: 'Érudit',
    article: 'l',
    description:
      'Apprend le rôle de chacun la première nuit. Chaque nuit, peut tuer de simples Villageois\u00a0: deux de moins qu’il n’y avait de loups au départ. Gagne s’il est en vie à la fin, ou parmi les trois derniers.',
  },
  seer: {
    name: 'Voyante',
    article: 'la',
    description: 'Chaque nuit, sonde un joueur et apprend si c’est un loup.',
  },
  sheepdog: {
    name: 'Chien de berger',
    article: 'le',
    description:
      'Fait avancer le troupeau. Si le chrono du jour arrive à zéro avant tout vote, doit voter pour éliminer.',
  },
  soothsayer: {
    name: 'Devin',
    article: 'le',
    description: 'La première nuit, choisit deux joueurs et apprend s’ils sont du même camp.',
  },
  'sorcerer-wolf': {
    name: 'Loup sorcier',
    article: 'le',
    description:
      'Chasse avec la meute. Tant qu’aucun loup n’est mort, se réveille aussi seul chaque nuit pour apprendre si un joueur est la Voyante.',
  },
  sorceress: {
    name: 'Ensorceleuse',
    article: 'l',
    description:
      'Joue pour les loups sans en être un, et ignore qui ils sont. Chaque nuit, apprend si un joueur est la Voyante.',
  },
  spawn: {
    name: 'Rejeton',
    article: 'le',
    description:
      'Joue pour les loups sans en être encore un. À la mort du dernier loup, devient un loup et poursuit la chasse.',
  },
  spellcaster: {
    name: 'Jeteur de sorts',
    article: 'le',
    description:
      'Chaque nuit, fait taire un joueur, qui ne peut ni parler, ni accuser, ni voter le lendemain. Ne peut pas choisir deux fois le même dans une partie.',
  },
  spoiler: {
    name: 'Trouble-fête',
    article: 'le',
    description: 'N’a qu’à survivre. S’il est en vie à la fin, il vole la victoire à tous les autres.',
  },
  spy: {
    name: 'Espion',
    article: 'l',
    description: 'Joue pour les loups sans en être un. Chaque nuit, apprend quel joueur la Voyante a sondé.',
  },
  'starving-wolf': {
    name: 'Loup affamé',
    article: 'le',
    description:
      'Chasse avec la meute. Après une journée où le vote n’a éliminé personne, peut aussi tuer un voisin de la victime de la meute.',
  },
  tanner: {
    name: 'Tanneur',
    article: 'le',
    description: 'Veut quitter la partie, et ne gagne qu’en se faisant tuer, de jour comme de nuit.',
  },
  'teenage-werewolf': {
    name: 'Loup ado',
    article: 'le',
    description:
      'Chasse avec la meute. Doit dire «\u00a0loup\u00a0» ou «\u00a0loup-garou\u00a0» à voix haute chaque jour, sous peine de mourir au crépuscule.',
  },
  'the-blob': {
    name: 'Blob',
    article: 'le',
    description:
      'Se répand le long du cercle et absorbe chaque nuit un joueur de moins qu’il n’y avait de loups au départ, mais au moins un. Ses victimes continuent de jouer. Gagne en solo quand tous les autres survivants sont absorbés.',
  },
  'the-cloak': {
    name: 'Cape',
    article: 'la',
    description:
      'Joue pour les loups sans en être un. Tant que la Cape vit, un loup ou un Lycan assis à côté d’elle paraît innocent à la Voyante.',
  },
  'the-count': {
    name: 'Comte',
    article: 'le',
    description:
      'La première nuit, apprend combien de loups sont assis dans la moitié du cercle à sa gauche, et combien à sa droite.',
  },
  'the-mummy': {
    name: 'Momie',
    article: 'la',
    description: 'Chaque nuit, hypnotise un nouveau joueur, qui devra voter comme la Momie le lendemain.',
  },
  'the-thing': {
    name: 'Chose',
    article: 'la',
    description: 'Chaque nuit, peut toucher un voisin, qui sait alors que la Chose est à côté de lui.',
  },
  'time-bandit': {
    name: 'Bandit du temps',
    article: 'le',
    description:
      'S’il est tué de jour, chaque journée suivante dure une minute. S’il est tué de nuit, les loups n’ont plus que cinq secondes pour choisir. En mourant, il rejoint le camp qui ne l’a pas tué.',
  },
  'tough-girl': {
    name: 'Battante',
    article: 'la',
    description:
      'Si les loups l’attaquent, elle tient jusqu’à la nuit suivante. Si l’aube la trouve seule avec un loup, le village gagne.',
  },
  'tough-guy': {
    name: 'Dur à cuire',
    article: 'le',
    description: 'Si les loups l’attaquent, il tient un jour de plus et meurt la nuit suivante.',
  },
  troublemaker: {
    name: 'Agitateur',
    article: 'l',
    description:
      'Une fois par partie, la nuit, échauffe le village, qui pourra éliminer deux joueurs le lendemain.',
  },
  vampire: {
    name: 'Vampire',
    article: 'un',
    description:
      'Les Vampires forment leur propre camp, et les loups ne peuvent pas les tuer. Chaque nuit, ils mordent un joueur, qui meurt le lendemain si quelqu’un est accusé deux fois.',
  },
  vanillacabra: {
    name: 'Vanillacabra',
    article: 'le',
    description:
      'Chaque nuit, traque un joueur de moins qu’il n’y avait de loups au départ, mais au moins un. Les simples Villageois et les simples Loups-garous en meurent. Gagne s’il leur survit à tous.',
  },
  'village-idiot': {
    name: 'Idiot du village',
    article: 'l',
    description: 'Adore les procès, et doit toujours voter pour éliminer.',
  },
  villager: {
    name: 'Villageois',
    article: 'un',
    plural: 'Villageois',
    description:
      'N’a d’autre pouvoir que sa parole et son vote. Gagne en aidant le village à démasquer tous les loups.',
  },
  'virginia-woolf': {
    name: 'Virginia Woolf',
    article: 'none',
    description:
      'Choisit un joueur la première nuit. Si elle meurt tôt, il meurt aussi. Le lien dure autant de jours qu’il y avait de loups au départ.',
  },
  warlock: {
    name: 'Occultiste',
    article: 'l',
    description:
      'Voit qui va mourir pendant la nuit. Une fois par partie, peut épargner une victime et désigner un autre joueur pour mourir à sa place.',
  },
  werewolf: {
    name: 'Loup-garou',
    article: 'un',
    plural: 'Loups-garous',
    description:
      'Se réveille chaque nuit avec la meute pour choisir une victime. Les loups gagnent dès qu’ils sont aussi nombreux que tous les autres.',
  },
  'wise-old-man': {
    name: 'Vieux sage',
    article: 'le',
    description:
      'La première nuit, apprend quels villageois ont un rôle spécial. Meurt à la fin du deuxième jour. Si la meute l’attaque, la Voyante sonde un joueur de plus.',
  },
  witch: {
    name: 'Sorcière',
    article: 'la',
    description:
      'Voit qui va mourir pendant la nuit. Sa potion peut sauver une victime ou empoisonner quelqu’un d’autre, mais ne sert qu’une fois.',
  },
  'wolf-cub': {
    name: 'Louveteau',
    article: 'le',
    description: 'Chasse avec la meute. Si le Louveteau meurt, la meute fait deux victimes la nuit suivante.',
  },
  'wolf-man': {
    name: 'Homme-loup',
    article: 'l',
    description: 'Chasse avec la meute, mais paraît innocent à la Voyante.',
  },
  wolverine: {
    name: 'Carcajou',
    article: 'le',
    description:
      'Chasse avec la meute. Quand aucun loup n’est assis plus près de la victime, tout le monde entend crisser des griffes de métal.',
  },
  zombie: {
    name: 'Zombie',
    article: 'le',
    description:
      'Chaque nuit, mord un nouveau joueur, qui reste en jeu mais ne vote plus jamais. Gagne en solo s’il est en vie quand tous les autres survivants sont mordus.',
  },
};
