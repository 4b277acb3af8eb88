export const games = {
  'games.title': 'Partida',
  'games.help': 'Como narrar',
  'games.none': 'Nenhuma partida ainda',
  'games.noneDetail': 'Distribua um baralho, e o Duskcaller guia você noite e dia.',
  'games.inProgress': 'Em andamento',
  'games.past': 'Partidas anteriores',
  'games.resume': 'Retomar partida',
  'games.continueSetUp': 'Continuar',
  'games.chooseDeck': 'Escolher baralho',
  'games.new': 'Nova partida',
  'games.playAgain': 'Jogar de novo',

  'games.settingUp': 'Em preparação',
  'games.scanned': '{deal} · {count, plural, =0 {# cartas lidas} one {# carta lida} other {# cartas lidas}}',
  'games.named': '{deal} · {count, number} com nome',

  'games.tableAndTime': '{table} · {time}',
  'games.winners': '{names}',
  'games.moreWinners': '{count, plural, other {mais #}}',
  'games.wins': 'Vitórias por time',
  'games.winsOf': '{team}: {count, plural, =0 {# vitórias} one {# vitória} other {# vitórias}}',
  'games.winner.lovers': 'Apaixonados',
  'games.winner.nobody': 'Ninguém',

  'games.delete': 'Excluir partida',
  'games.deleteQuestion.finished': 'Excluir esta partida?',
  'games.deleteQuestion.unfinished': 'Excluir esta partida inacabada?',
  'games.deleteQuestion.damaged': 'Excluir esta partida danificada?',
  'games.deleteDetail': 'O histórico e as fotos vão junto. Não dá para desfazer.',

  'games.notInPlay': 'Esta partida não está em andamento.',
  'games.reopenQuestion': 'Reabrir esta partida?',
  'games.reopenDetail':
    'O final é desfeito para sempre, e o resultado sai dos totais até ela terminar de novo.',
  'games.reopenSetsAside': 'Sua partida inacabada fica na aba Partida.',
  'games.reopen': 'Reabrir',
};
