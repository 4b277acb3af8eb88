export const odds = {
  'odds.title': 'Qui gagne le plus',
  'odds.none': 'Pas de pronostic pour une compo injouable',
  'odds.share.village': 'Village {percent}\u00a0%',
  'odds.share.werewolf': 'Loups-garous {percent}\u00a0%',
  'odds.share.vampire': 'Vampires {percent}\u00a0%',
  'odds.share.lovers': 'Amoureux {percent}\u00a0%',
  'odds.share.solo': 'Rôles solo {percent}\u00a0%',
  'odds.share.nobody': 'Personne {percent}\u00a0%',
  'odds.playing': 'Simulation de parties…',
  'odds.reading':
    '{verdict} · {days, plural, one {# jour} other {# jours}} · {games, plural, one {# simulation} other {# simulations}}',
  'odds.close': 'Partie serrée',
  'odds.favorsVillage': 'Avantage au village',
  'odds.favorsWolves': 'Avantage aux loups',
  'odds.favorsVampires': 'Avantage aux vampires',
  'odds.favorsLoners': 'Souvent gagnée en solo',
  'odds.tooEarly': 'Trop tôt pour le dire',
  'odds.noFaces': 'Les joueurs simulés ne lisent pas sur les visages.',
  'odds.noFacesNorCards':
    'Les joueurs simulés ne lisent pas sur les visages, et ne savent pas évaluer\u00a0: {cards}.',

  'odds.about': 'À propos du pronostic',
  'odds.about.who': 'Qui a joué',
  'odds.about.whoText':
    'Des joueurs simulés, avec ces cartes et tes règles maison. Chacun ne sait que ce que saurait un vrai joueur. Ils parlent quand ils trouvent un loup, et sinon votent au hasard.',
  'odds.about.miss': 'Ce qui leur échappe',
  'odds.about.missText':
    'Ils ne lisent pas sur les visages et ne bluffent jamais\u00a0: qui revendique un pouvoir est toujours cru. Des loups qui mentent bien feront mieux.',
  'odds.about.cards': 'Les cartes qu’ils évaluent mal',
  'odds.about.cardsText':
    '{cards}. Le pronostic ignore ce qu’une carte doit à la parole, aux votes partagés, aux chronos ou au bluff.',
  'odds.about.length': 'Jours et minutes',
  'odds.about.lengthText':
    'La moyenne des mêmes parties, chaque chrono allant jusqu’à zéro. Une table rapide finit plus tôt.',

  'odds.even': 'Équilibrer',
  'odds.evenHint': 'Le moins d’échanges possible, chacun testé en simulation',
  'odds.swap': 'Remplacer {removed} par {added}',
  'odds.noSwap':
    'Aucun échange n’aiderait. Détache une carte, ajoute un coffret ou change le nombre de joueurs.',
};
