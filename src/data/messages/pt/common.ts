export const common = {
  'common.players': '{count, plural, =0 {# jogadores} one {# jogador} other {# jogadores}}',
  'common.cancel': 'Cancelar',
  'common.close': 'Fechar',
  'common.back': 'Voltar',
  'common.done': 'Pronto',
  'common.save': 'Salvar',
  'common.delete': 'Excluir',
  'common.discard': 'Descartar',
  'common.retry': 'Repetir',
};
