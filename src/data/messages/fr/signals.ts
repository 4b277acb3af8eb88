export const signals = {
  'signs.yesOrNo': 'Si je lève le pouce, c’est oui\u00a0; si je le baisse, c’est non.',
  'signs.wolf': 'Si je lève le pouce, c’est un loup\u00a0; si je le baisse, ce n’en est pas un.',
  'signs.guess': 'Si je lève le pouce, tu as vu juste\u00a0; si je le baisse, tu te trompes.',
  'signs.noAnswer': 'Sans signe de ma part, pas de réponse cette nuit.',
  'signs.card': 'Je te montrerai sa carte sur mon écran.',
  'signs.nobody': 'Si je fais non de la tête, il n’y a personne à montrer.',
  'signs.halves':
    'Je montre la limite entre les deux moitiés, puis je compte sur mes doigts les loups de chacune.',
  'signs.pass': 'Pour passer, il suffit de faire non de la tête.',
  'signs.once': 'Cela ne marche qu’une fois par partie. Pour attendre, fais non de la tête.',
  'signs.agree': 'Mettez-vous d’accord sans un mot, et montrez tous le même joueur.',
  'signs.more': 'Chaque fois que je fais signe de continuer, on désigne un joueur de plus.',
  'signs.notTwiceRunning':
    'Jamais le même joueur deux fois de suite. Si je fais non de la tête, choisis-en un autre.',
  'signs.nobodyTwice': 'Un nouveau joueur chaque nuit. Si je fais non de la tête, choisis-en un autre.',
  'signs.side.village': 'Pouce levé pour le village.',
  'signs.side.werewolf': 'Pouce baissé pour les loups-garous.',
  'signs.side.vampire': 'Pouce de côté pour les vampires.',

  'gesture.yes': 'Pouce levé',
  'gesture.no': 'Pouce baissé',
  'gesture.role': 'Montre\u00a0: {role}',
  'gesture.everyRole': 'Montre chaque rôle',
  'gesture.players':
    '{players_count, plural, =0 {Non de la tête} =1 {Montre {players}} =2 {Montre {players}} other {Montre-les tous}}',
  'gesture.numbers': 'Doigts\u00a0: {left} à gauche, {right} à droite',
  'gesture.side.left': 'Indique sa gauche',
  'gesture.side.right': 'Indique sa droite',
  'gesture.noAnswer': 'Croise les bras',
  'gesture.tap': 'Touche {player} à l’épaule',
  'gesture.noise': 'Bruit de métal',
  'gesture.noNoise': 'Aucun bruit',

  'answer.wolf.yes':
    '{players_count, plural, =1 {{players} est un loup.} other {Il semble y avoir un loup parmi {players}.}}',
  'answer.wolf.no':
    '{players_count, plural, =1 {{players} n’est pas un loup.} other {Il ne semble pas y avoir de loup parmi {players}.}}',
  'answer.seer.yes':
    '{players_count, plural, =1 {{players} est la Voyante.} other {La Voyante est parmi {players}.}}',
  'answer.seer.no':
    '{players_count, plural, =1 {{players} n’est pas la Voyante.} other {La Voyante n’est pas parmi {players}.}}',
  'answer.special.yes': '{players} a un rôle spécial.',
  'answer.special.no': '{players} n’a pas de rôle spécial.',
  'answer.sameTeam.yes': '{players} sont du même camp.',
  'answer.sameTeam.no': '{players} sont de camps différents.',
  'answer.turned.yes': '{players} est désormais un loup.',
  'answer.turned.no': '{players} n’a pas subi de transformation.',
  'answer.wolfBesideSeer.yes': 'Un loup est à côté de la Voyante.',
  'answer.wolfBesideSeer.no': 'Aucun loup n’est à côté de la Voyante.',
  'answer.seerFoundWolf.yes': 'La Voyante a trouvé un loup.',
  'answer.seerFoundWolf.no': 'La Voyante n’a pas trouvé de loup.',
  'answer.neighborWoke.yes': 'Un voisin s’est réveillé cette nuit.',
  'answer.neighborWoke.no': 'Aucun voisin ne s’est réveillé cette nuit.',
  'answer.wolvesToBlame.yes': 'Le camp des loups-garous est responsable.',
  'answer.wolvesToBlame.no': 'Le camp du village est responsable.',

  'pointed.attacked': 'Victimes de cette nuit\u00a0: {players_count, plural, =0 {aucune} other {{players}}}.',
  'pointed.packVictims': 'Victime de la meute\u00a0: {players_count, plural, =0 {aucune} other {{players}}}.',
  'pointed.wolves':
    '{players_count, plural, =0 {Il n’y a aucun loup à montrer.} =1 {Le loup est {players}.} other {Les loups sont {players}.}}',
  'pointed.oneWolf':
    '{players_count, plural, =0 {Il n’y a aucun nouveau loup à montrer.} other {{players} est un loup.}}',
  'pointed.seer':
    '{players_count, plural, =0 {Il n’y a pas de Voyante à montrer.} =1 {La Voyante est {players}.} other {Les Voyantes sont {players}.}}',
  'pointed.checked':
    '{players_count, plural, =0 {La Voyante n’a sondé personne.} other {La Voyante a sondé {players}.}}',
  'pointed.villagers':
    '{players_count, plural, =0 {Il n’y a aucun simple Villageois à montrer.} =1 {{players} est un simple Villageois.} other {{players} sont de simples Villageois.}}',
  'pointed.specialVillagers':
    '{players_count, plural, =0 {Il n’y a aucun villageois à rôle spécial à montrer.} =1 {{players} a un rôle spécial du village.} other {{players} ont des rôles spéciaux du village.}}',

  'signal.misleading.yes': '{players} semble être un loup.',
  'signal.misleading.no': '{players} ne semble pas être un loup.',
  'signal.theRest': 'Les autres sont des Villageois.',
  'signal.numbers':
    '{left, plural, one {# loup} other {# loups}} à sa gauche, jusqu’à {player}, et {right} à sa droite.',
  'signal.side.left': 'La Voyante est à sa gauche.',
  'signal.side.right': 'La Voyante est à sa droite.',
  'signal.noAnswer': 'La Voyante est morte.',
  'signal.youAre': 'Montre-lui son nouveau rôle\u00a0: {role}.',
  'signal.follow': 'Montre-lui {player}, dont il faudra copier les votes.',
  'signal.nearest': 'Pour {target}, le loup le plus proche est {player}.',
  'signal.notNearest': 'Pour {target}, le loup le plus proche n’est pas {player}.',
};
