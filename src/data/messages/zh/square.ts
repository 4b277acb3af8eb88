export const square = {
  'square.title': '村庄广场',
  'square.accused': '被指控',
  'square.runoff': '平票PK',
  'square.alive': '{count, plural, other {存活}}',
  'square.out': '{count, plural, other {出局}}',
  'square.votes': '{count, plural, other {放逐所需票数}}',
  'square.graveyard': '墓地',
  'square.olderGraves': '更早出局的',
  'square.goneHome': '已离场',
  'square.stillAmongYou': '还在你们当中',
  'square.notYetSeen': '尚未翻开的牌',
  'square.copies': '{role}×{count}',
};
