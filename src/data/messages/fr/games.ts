export const games = {
  'games.title': 'Partie',
  'games.help': 'Guide du meneur',
  'games.none': 'Pas encore de partie',
  'games.noneDetail': 'Distribue une compo, et Duskcaller te guide, nuit après nuit et jour après jour.',
  'games.inProgress': 'En cours',
  'games.past': 'Parties passées',
  'games.resume': 'Reprendre la partie',
  'games.continueSetUp': 'Continuer',
  'games.chooseDeck': 'Choisir une compo',
  'games.new': 'Nouvelle partie',
  'games.playAgain': 'Rejouer',

  'games.settingUp': 'En préparation',
  'games.scanned': '{deal} · {count, plural, one {# scan} other {# scans}}',
  'games.named': '{deal} · {count, plural, one {# nom} other {# noms}}',

  'games.tableAndTime': '{table} · {time}',
  'games.winners': '{names}',
  'games.moreWinners': '{count, plural, one {# autre} other {# autres}}',
  'games.wins': 'Victoires par camp',
  'games.winsOf': '{team}\u00a0: {count, plural, one {# victoire} other {# victoires}}',
  'games.winner.lovers': 'Amoureux',
  'games.winner.nobody': 'Personne',

  'games.delete': 'Supprimer la partie',
  'games.deleteQuestion.finished': 'Supprimer cette partie\u00a0?',
  'games.deleteQuestion.unfinished': 'Supprimer cette partie inachevée\u00a0?',
  'games.deleteQuestion.damaged': 'Supprimer cette partie endommagée\u00a0?',
  'games.deleteDetail': 'Son journal et ses photos disparaissent avec elle. C’est définitif.',

  'games.notInPlay': 'Cette partie n’est pas en cours.',
  'games.reopenQuestion': 'Rouvrir cette partie\u00a0?',
  'games.reopenDetail':
    'Sa fin est annulée pour de bon, et son résultat sort des totaux jusqu’à ce qu’elle se termine à nouveau.',
  'games.reopenSetsAside': 'Ta partie inachevée reste dans l’onglet Partie.',
  'games.reopen': 'Rouvrir',
};
