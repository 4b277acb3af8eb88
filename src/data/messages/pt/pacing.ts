export const pacing = {
  'pacing.time': 'Tempo',
  'pacing.shortMinutes': '{minutes, number} min',
  'pacing.setUpTitle': 'Quanto tempo vocês têm?',
  'pacing.thisGameOnly': 'Só para esta partida. Seus ajustes não mudam',
  'pacing.minutes': 'Minutos',
  'pacing.minutesLeft': 'Minutos restantes',
  'pacing.working': 'Simulando este baralho…',
  'pacing.fits':
    'Cerca de {likely, plural, one {# minuto} other {# minutos}}, raramente mais de {most, number}.',
  'pacing.nothingFits':
    'Nada cabe com certeza em {minutes, plural, one {# minuto} other {# minutos}}. A partida mais rápida leva cerca de {likely, number} e pode chegar a {most, number}.',
  'pacing.usualPaceHint': 'Uma vítima por noite e uma votação por dia',
  'pacing.quickPaceHint': 'Duas vítimas por noite e duas votações por dia',
  'pacing.use': 'Usar este plano',
  'pacing.useQuickest': 'Usar o mais rápido',
  'pacing.noLimit': 'Sem limite de tempo',
  'pacing.otherTable':
    'O tempo foi planejado para {count, plural, one {# jogador} other {# jogadores}}. Toque nele para planejar de novo.',

  'pacing.title': 'Tempo e ritmo',
  'pacing.played': '{played, plural, =0 {# minutos} one {# minuto} other {# minutos}} de jogo',
  'pacing.playedOf': '{played, number} de {minutes, plural, one {# minuto} other {# minutos}} de jogo',
  'pacing.onTime': 'No horário',
  'pacing.tight': 'Apertado',
  'pacing.late': 'Com atraso',
  'pacing.asItGoes':
    'Neste ritmo, ainda leva cerca de {likely, plural, =0 {# minutos} one {# minuto} other {# minutos}}, raramente mais de {most, number}.',
  'pacing.ownClocks':
    'A partida em andamento tem seus próprios relógios. Mude-os em Tempo e ritmo, no menu dela.',
  'pacing.quicken': 'Acelerar o ritmo',
};
