export const games = {
  'games.title': 'Partida',
  'games.help': 'Cómo moderar',
  'games.none': 'Aún no hay partidas',
  'games.noneDetail': 'Reparte un mazo y Duskcaller te guiará cada noche y cada día.',
  'games.inProgress': 'En curso',
  'games.past': 'Partidas anteriores',
  'games.resume': 'Seguir jugando',
  'games.continueSetUp': 'Seguir el reparto',
  'games.chooseDeck': 'Elegir un mazo',
  'games.new': 'Nueva partida',
  'games.playAgain': 'Jugar otra',

  'games.settingUp': 'Repartiendo',
  'games.scanned': '{deal} · {count, number} con carta',
  'games.named': '{deal} · {count, number} con nombre',

  'games.tableAndTime': '{table} · {time}',
  'games.winners': '{names}',
  'games.moreWinners': '{count, plural, other {# más}}',
  'games.wins': 'Victorias por bando',
  'games.winsOf': '{team}: {count, plural, one {# victoria} other {# victorias}}',
  'games.winner.lovers': 'Enamorados',
  'games.winner.nobody': 'Nadie',

  'games.delete': 'Borrar partida',
  'games.deleteQuestion.finished': '¿Borrar esta partida?',
  'games.deleteQuestion.unfinished': '¿Borrar esta partida sin terminar?',
  'games.deleteQuestion.damaged': '¿Borrar esta partida dañada?',
  'games.deleteDetail': 'Se borran también su historial y sus fotos. No se puede deshacer.',

  'games.notInPlay': 'Esta partida no está en curso.',
  'games.reopenQuestion': '¿Reabrir esta partida?',
  'games.reopenDetail':
    'Su final se deshace para siempre, y su resultado sale de los totales hasta que vuelva a terminar.',
  'games.reopenSetsAside': 'Tu partida sin terminar se queda en la pestaña Partida.',
  'games.reopen': 'Reabrir',
};
