export const square = {
  'square.title': 'Praça da aldeia',
  'square.accused': 'Em julgamento',
  'square.runoff': 'Desempate',
  'square.alive': '{count, plural, other {em jogo}}',
  'square.out': '{count, plural, other {fora}}',
  'square.votes': '{count, plural, one {voto para eliminar} other {votos para eliminar}}',
  'square.graveyard': 'O cemitério',
  'square.olderGraves': 'Túmulos antigos',
  'square.goneHome': 'Foi embora',
  'square.stillAmongYou': 'Ainda entre vocês',
  'square.notYetSeen': 'Cartas ainda não vistas',
  'square.copies': '{role} × {count, number}',
};
