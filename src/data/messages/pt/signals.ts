export const signals = {
  'signs.yesOrNo': 'Meu polegar para cima é sim; para baixo é não.',
  'signs.wolf': 'Meu polegar para cima: é lobo. Para baixo: não é lobo.',
  'signs.guess': 'Meu polegar para cima: você acertou. Para baixo: errou.',
  'signs.noAnswer': 'Se eu não fizer sinal, não há resposta esta noite.',
  'signs.card': 'Vou mostrar a carta dessa pessoa na minha tela.',
  'signs.nobody': 'Se eu fizer que não com a cabeça, não há ninguém para mostrar.',
  'signs.halves': 'Vou apontar onde as metades se encontram e mostrar nos dedos o número de cada uma.',
  'signs.pass': 'Para passar a vez, faça que não com a cabeça.',
  'signs.once': 'Vale uma vez por partida. Para esperar, faça que não com a cabeça.',
  'signs.agree': 'Combinem sem falar e apontem todos para a mesma pessoa.',
  'signs.more': 'Sempre que eu pedir com a mão, é para apontar mais uma pessoa.',
  'signs.notTwiceRunning':
    'Nunca a mesma pessoa duas vezes seguidas. Se eu fizer que não com a cabeça, escolha de novo.',
  'signs.nobodyTwice': 'Uma pessoa nova a cada noite. Se eu fizer que não com a cabeça, escolha de novo.',
  'signs.side.village': 'Polegar para cima: a aldeia.',
  'signs.side.werewolf': 'Polegar para baixo: os lobisomens.',
  'signs.side.vampire': 'Polegar de lado: os vampiros.',

  'gesture.yes': 'Polegar para cima',
  'gesture.no': 'Polegar para baixo',
  'gesture.role': 'Mostre: {role}',
  'gesture.everyRole': 'Mostre os papéis',
  'gesture.players':
    '{players_count, plural, =0 {Negue com a cabeça} =1 {Aponte para {players}} =2 {Aponte para {players}} other {Aponte cada pessoa}}',
  'gesture.numbers': 'Dedos: {left} à esquerda, {right} à direita',
  'gesture.side.left': 'Acene à esquerda da pessoa',
  'gesture.side.right': 'Acene à direita da pessoa',
  'gesture.noAnswer': 'Cruze os braços',
  'gesture.tap': 'Toque no ombro de {player}',
  'gesture.noise': 'Faça som de metal',
  'gesture.noNoise': 'Não faça barulho',

  'answer.wolf.yes':
    '{players_count, plural, =1 {{players} é lobo.} other {Parece haver um lobo no grupo de {players}.}}',
  'answer.wolf.no':
    '{players_count, plural, =1 {{players} não é lobo.} other {Parece não haver lobo no grupo de {players}.}}',
  'answer.seer.yes':
    '{players_count, plural, =1 {{players} é a Vidente.} other {A Vidente está no grupo de {players}.}}',
  'answer.seer.no':
    '{players_count, plural, =1 {{players} não é a Vidente.} other {A Vidente não está no grupo de {players}.}}',
  'answer.special.yes': '{players} tem papel especial.',
  'answer.special.no': '{players} não tem papel especial.',
  'answer.sameTeam.yes': '{players} são do mesmo time.',
  'answer.sameTeam.no': '{players} são de times diferentes.',
  'answer.turned.yes': '{players} virou lobo.',
  'answer.turned.no': '{players} não virou lobo.',
  'answer.wolfBesideSeer.yes': 'Há um lobo sentado ao lado da Vidente.',
  'answer.wolfBesideSeer.no': 'Não há lobo sentado ao lado da Vidente.',
  'answer.seerFoundWolf.yes': 'A Vidente achou um lobo.',
  'answer.seerFoundWolf.no': 'A Vidente não achou lobo.',
  'answer.neighborWoke.yes': 'Um vizinho acordou esta noite.',
  'answer.neighborWoke.no': 'Nenhum vizinho acordou esta noite.',
  'answer.wolvesToBlame.yes': 'A culpa é do lado dos lobisomens.',
  'answer.wolvesToBlame.no': 'A culpa é do lado da aldeia.',

  'pointed.attacked':
    'Quem sofreu ataque esta noite: {players_count, plural, =0 {ninguém} other {{players}}}.',
  'pointed.packVictims': 'Quem a alcateia atacou: {players_count, plural, =0 {ninguém} other {{players}}}.',
  'pointed.wolves':
    '{players_count, plural, =0 {Não há lobo para mostrar.} =1 {O lobo é {players}.} other {Os lobos são {players}.}}',
  'pointed.oneWolf': '{players_count, plural, =0 {Não há lobo novo para mostrar.} other {{players} é lobo.}}',
  'pointed.seer':
    '{players_count, plural, =0 {Não há Vidente para mostrar.} =1 {A Vidente é {players}.} other {As Videntes são {players}.}}',
  'pointed.checked':
    '{players_count, plural, =0 {A Vidente não investigou ninguém.} other {A Vidente investigou {players}.}}',
  'pointed.villagers':
    '{players_count, plural, =0 {Não há Aldeão comum para mostrar.} =1 {{players} tem o papel de Aldeão comum.} other {{players} têm o papel de Aldeão comum.}}',
  'pointed.specialVillagers':
    '{players_count, plural, =0 {Não há papel especial da aldeia para mostrar.} =1 {{players} tem um papel especial da aldeia.} other {{players} têm papéis especiais da aldeia.}}',

  'signal.misleading.yes': '{players} parece ser lobo.',
  'signal.misleading.no': '{players} não parece ser lobo.',
  'signal.theRest': 'Os demais são Aldeões.',
  'signal.numbers':
    '{left, plural, =0 {# lobos} one {# lobo} other {# lobos}} à esquerda da pessoa, até {player}, e {right} à direita dela.',
  'signal.side.left': 'A Vidente está à esquerda da pessoa.',
  'signal.side.right': 'A Vidente está à direita da pessoa.',
  'signal.noAnswer': 'A Vidente morreu.',
  'signal.youAre': 'Mostre à pessoa que agora ela é {role_the}.',
  'signal.follow': 'Aponte para {player}, cujos votos a pessoa tem de copiar.',
  'signal.nearest': '{player} é o lobo mais perto de {target}.',
  'signal.notNearest': '{player} não é o lobo mais perto de {target}.',
};
