import type { Grammar } from '../language';

export const ROLE_NAMES: Grammar['roles'] = {
  'alpha-wolf': {
    name: 'Lobo Alfa',
    article: 'o',
    description:
      'Caça com a alcateia. Uma vez por partida, na noite depois que um lobo morre de dia, pode transformar a vítima da alcateia em Lobisomem em vez de matá-la.',
  },
  'apprentice-exposer': {
    name: 'Aprendiz de Delator',
    article: 'o',
    description:
      'Uma vez por partida, à noite, escolhe uma pessoa cujo papel é anunciado de manhã. Se ela for lobo, nada é anunciado e a chance se perde.',
  },
  'apprentice-illusionist': {
    name: 'Aprendiz de Ilusionista',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Se a Vidente investigar esta pessoa, a resposta seguinte que receber será mentira.',
  },
  'apprentice-seer': {
    name: 'Aprendiz de Vidente',
    article: 'a',
    description:
      'Espera a sua vez. Quando a Vidente morre, vira a nova Vidente e investiga uma pessoa por noite.',
  },
  assassin: {
    name: 'Assassino',
    article: 'o',
    description: 'Uma vez por dia, pode matar um vizinho cruzando o olhar com ele.',
  },
  'assassin-wolf': {
    name: 'Lobo Assassino',
    article: 'o',
    description: 'Caça com a alcateia. Ao morrer, pode levar um vizinho junto.',
  },
  'aura-seer': {
    name: 'Vidente de Auras',
    article: 'a',
    description:
      'Toda noite, descobre se uma pessoa tem papel especial: qualquer um que não seja Aldeão ou Lobisomem comum.',
  },
  auracabra: {
    name: 'Auracabra',
    article: 'o',
    description:
      'Toda noite, ataca uma pessoa a menos que o número inicial de lobos, mas pelo menos uma. Morre quem tem papel especial. Vence sozinho, se ficar entre os dois últimos.',
  },
  beholder: {
    name: 'Observador',
    article: 'o',
    description: 'Descobre quem é a Vidente na primeira noite.',
  },
  'big-bad-wolf': {
    name: 'Lobo Mau',
    article: 'o',
    description:
      'Caça com a alcateia. Enquanto ele viver, a alcateia pode matar também um vizinho da vítima a cada noite.',
  },
  'black-cat': {
    name: 'Gato Preto',
    article: 'o',
    description:
      'Ao morrer, derruba uma pessoa do time culpado e passa para o outro lado. Se sobreviver, não vence.',
  },
  blighted: {
    name: 'Corrompido',
    article: 'o',
    description:
      'Começa com a aldeia. Se a alcateia o atacar, sobrevive como um novo lobo, que caça sozinho e faz uma vítima extra por noite.',
  },
  'blind-mary': {
    name: 'Maria Cega',
    article: 'a',
    description:
      'Não tem time até morrer; então passa para o lado contrário ao de quem a matou. Do túmulo, mata uma pessoa qualquer por noite. Se sobreviver, não vence.',
  },
  'bloody-mary': {
    name: 'Maria Sangrenta',
    article: 'a',
    description:
      'Quando morre, volta-se contra o time que a matou e leva uma pessoa dele por noite. Se sobreviver, vence com a aldeia.',
  },
  bodyguard: {
    name: 'Guarda-Costas',
    article: 'o',
    description:
      'Toda noite, protege uma pessoa até o amanhecer. Não pode escolher a mesma duas noites seguidas.',
  },
  bogeyman: {
    name: 'Bicho-Papão',
    article: 'o',
    description:
      'Escolhe a vítima sempre que os lobos demoram demais a decidir. Vence quando todos os outros que agem à noite estão mortos.',
  },
  chupacabra: {
    name: 'Chupa-Cabra',
    article: 'o',
    description:
      'Ataca uma pessoa por noite. Enquanto houver lobos, só lobo morre; depois, qualquer um. Vence se for o último vivo, e nenhum time vence antes de ele morrer.',
  },
  copycat: {
    name: 'Imitador',
    article: 'o',
    description:
      'Escolhe uma pessoa na primeira noite. Se ela morrer de dia, o Imitador herda o papel e o lado dela. Se ela morrer à noite, ele morre também.',
  },
  'count-dracula': {
    name: 'Conde Drácula',
    article: 'o',
    description:
      'Escolhe uma noiva por noite. Vence sozinho quando ele e três noivas sobrevivem a um dia e uma noite inteiros.',
  },
  'count-lycanthrope': {
    name: 'Conde Licantropo',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Na primeira noite, descobre quantos lobos há em cada metade da roda e em qual delas está a Vidente.',
  },
  'cult-leader': {
    name: 'Líder da Seita',
    article: 'o',
    description:
      'Toda noite, recruta em segredo uma pessoa a menos que o número inicial de lobos, mas pelo menos uma. Vence sozinho quando todos os outros vivos estão na seita.',
  },
  cupid: {
    name: 'Cupido',
    article: 'o',
    description:
      'Faz duas pessoas se apaixonarem na primeira noite: se uma morre, a outra também. Se forem de times diferentes, só vencem como as duas últimas vivas.',
  },
  cursed: {
    name: 'Amaldiçoado',
    article: 'o',
    description:
      'Começa com a aldeia. Se a alcateia o atacar, sobrevive, vira lobo e caça com ela a partir da noite seguinte.',
  },
  cutthroat: {
    name: 'Matador',
    article: 'o',
    description: 'Uma vez por partida, de dia, pode matar um vizinho cruzando o olhar com ele.',
  },
  'den-mother': {
    name: 'Guardiã do Covil',
    article: 'a',
    description:
      'Está do lado dos lobos, mas não é um deles. Toda noite, descobre se a Vidente achou um lobo, não achou ou está morta.',
  },
  devotee: {
    name: 'Devoto',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Conhece um novo lobo a cada noite, até não faltar nenhum.',
  },
  'dire-wolf': {
    name: 'Lobo Terrível',
    article: 'o',
    description:
      'Caça com a alcateia e escolhe uma companhia na primeira noite. Se ela morrer, o Lobo Terrível morre também, mas não o contrário.',
  },
  diseased: {
    name: 'Doente',
    article: 'o',
    description: 'Se os lobos matarem esta pessoa, adoecem e não podem matar na noite seguinte.',
  },
  doppelganger: {
    name: 'Sósia',
    article: 'o',
    description:
      'Escolhe uma pessoa na primeira noite e, quando ela morre, herda o papel e o lado dela. Até lá, joga pela aldeia.',
  },
  dreamwolf: {
    name: 'Lobo Sonhador',
    article: 'o',
    description:
      'Um lobo que dorme durante a caçada, sem que a alcateia o conheça. Acorda de vez quando outro lobo morre ou quando a alcateia o ataca, o que não lhe faz mal.',
  },
  drunk: {
    name: 'Bêbado',
    article: 'o',
    description:
      'No começo, joga como Aldeão. Fica sóbrio na terceira noite e descobre seu verdadeiro papel, que pode ser de qualquer lado.',
  },
  'elusive-seer': {
    name: 'Vidente Esquiva',
    article: 'a',
    description: 'Na primeira noite, descobre quem são todos os Aldeões comuns.',
  },
  empath: {
    name: 'Sensitiva',
    article: 'a',
    description: 'Toda noite, sente se há um lobo sentado ao lado da Vidente.',
  },
  'evil-empath': {
    name: 'Sensitiva Maligna',
    article: 'a',
    description:
      'Está do lado dos lobos, mas não é um deles. Toda noite, sente se há um lobo sentado ao lado da Vidente.',
  },
  'exploding-wolf': {
    name: 'Lobo Explosivo',
    article: 'o',
    description: 'Caça com a alcateia. Quando ele morre, os dois vizinhos morrem também.',
  },
  exposer: {
    name: 'Delator',
    article: 'o',
    description: 'Uma vez por partida, à noite, escolhe uma pessoa cujo papel é anunciado a todos de manhã.',
  },
  'eye-of-the-seer': {
    name: 'Olho da Vidente',
    article: 'o',
    description:
      'A visão da Vidente depende desta pessoa. Depois que ela morre, todos parecem inocentes para a Vidente.',
  },
  'fang-face': {
    name: 'Dentuço',
    article: 'o',
    description:
      'Um lobo que conhece a alcateia na primeira noite e depois dorme. Só acorda para caçar quando é o último lobo vivo.',
  },
  'father-time': {
    name: 'Senhor do Tempo',
    article: 'o',
    description:
      'Quer ver a aldeia enrolar. Vence quando o tempo do dia acaba três vezes, e o jogo continua.',
  },
  flipper: {
    name: 'Vira-Casaca',
    article: 'o',
    description:
      'Escolhe a aldeia ou os lobos na primeira noite. Precisa morrer para vencer com esse lado: se chegar vivo ao fim, sempre perde.',
  },
  'frankensteins-monster': {
    name: 'Monstro de Frankenstein',
    article: 'o',
    description: 'Acumula o poder de cada papel especial que morre, e fica sempre com a aldeia.',
  },
  'fruit-brute': {
    name: 'Lobo Vegetariano',
    article: 'o',
    description: 'Caça com a alcateia, mas não gosta de carne. Se for o último lobo vivo, não mata ninguém.',
  },
  furry: {
    name: 'Peludo',
    article: 'o',
    description:
      'Caça com a alcateia. Se o tempo do dia acabar antes de qualquer votação, tem de votar para poupar.',
  },
  gemini: {
    name: 'Gêmeo',
    article: 'um',
    plural: 'Gêmeos',
    description:
      'Um de dois gêmeos, que se conhecem na primeira noite e sabem que podem confiar um no outro.',
  },
  ghost: {
    name: 'Fantasma',
    article: 'o',
    description:
      'Morre na primeira noite e passa a assombrar a aldeia com uma pista de uma letra por dia. Nada de nomes nem iniciais.',
  },
  gladys: {
    name: 'Gladys',
    article: 'a',
    description:
      'Na noite após a morte de um vizinho, descobre se algum dos seus vizinhos de agora acordou naquela noite.',
  },
  'grave-robber': {
    name: 'Ladrão de Túmulos',
    article: 'o',
    description:
      'Engana a morte uma vez. Escolhe outra pessoa para morrer no lugar dele e segue vivo com o papel e o lado dela.',
  },
  hoodlum: {
    name: 'Malandro',
    article: 'o',
    description:
      'Na primeira noite, marca tantas pessoas quantos forem os lobos. Vence se viver mais que todas elas, e o jogo continua.',
  },
  hunter: {
    name: 'Caçador',
    article: 'o',
    description: 'Ao morrer, de dia ou de noite, pode dar um último tiro e levar junto uma pessoa qualquer.',
  },
  'hunter-wolf': {
    name: 'Lobo Caçador',
    article: 'o',
    description: 'Caça com a alcateia. Ao morrer, pode dar um último tiro e levar junto uma pessoa qualquer.',
  },
  huntress: {
    name: 'Caçadora',
    article: 'a',
    description: 'Uma vez por partida, à noite, pode matar uma pessoa qualquer.',
  },
  illuminati: {
    name: 'Illuminati',
    article: 'o',
    description: 'Descobre o papel de todos na primeira noite. Vence se ficar entre os três últimos vivos.',
  },
  'illusion-artist': {
    name: 'Mestre dos Disfarces',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Disfarça uma pessoa por noite: se a Vidente a investigar naquela noite, a resposta é mentira.',
  },
  illusionist: {
    name: 'Ilusionista',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Depois que a Vidente investiga esta pessoa, todas as respostas seguintes que recebe são mentira.',
  },
  infected: {
    name: 'Infectado',
    article: 'o',
    description:
      'Joga pela aldeia, que não pode vencer enquanto ele viver. Se os lobos o matarem, adoecem e não podem matar na noite seguinte.',
  },
  influencer: {
    name: 'Influenciador',
    article: 'o',
    description:
      'Pesa em todo veredito com um voto extra: para eliminar enquanto vive, e para poupar depois de morto.',
  },
  innocent: {
    name: 'Inocente',
    article: 'o',
    description:
      'No dia após a morte desta pessoa, a aldeia tem de continuar eliminando até pegar alguém do lado dos lobos.',
  },
  insomniac: {
    name: 'Insone',
    article: 'o',
    description:
      'Passa a noite em claro, escutando. Toda noite, descobre se pelo menos um vizinho acordou, mas não qual.',
  },
  investigator: {
    name: 'Detetive',
    article: 'o',
    description:
      'Na primeira noite, escolhe três pessoas sentadas lado a lado. Fica com a aldeia se uma delas for lobo; se não, fica do lado dos lobos.',
  },
  'kamikaze-wolf': {
    name: 'Lobo Kamikaze',
    article: 'o',
    description:
      'Caça com a alcateia. Se a Vidente o investigar, os dois morrem, a menos que ele seja o último lobo vivo.',
  },
  leprechaun: {
    name: 'Duende',
    article: 'o',
    description: 'Toda noite, vê a vítima da alcateia e pode desviar o ataque para um dos vizinhos dela.',
  },
  'lone-wolf': {
    name: 'Lobo Solitário',
    article: 'o',
    description:
      'Caça com a alcateia, mas não vence com ela. Vence sozinho se durar mais que os outros lobos e então dominar a aldeia.',
  },
  lycan: {
    name: 'Licano',
    article: 'o',
    description: 'Um aldeão leal, com sangue de lobo na família. Parece lobo para a Vidente, mas não é.',
  },
  'mad-bomber': {
    name: 'Dinamiteiro',
    article: 'o',
    description: 'Sai com um estrondo. Quando ele morre, os dois vizinhos morrem também.',
  },
  'mad-destroyer': {
    name: 'Destruidor Maluco',
    article: 'o',
    description:
      'Ao morrer, escolhe esquerda ou direita e derruba as pessoas mais próximas nessa direção: uma a menos que o número de lobos vivos.',
  },
  magician: {
    name: 'Mágico',
    article: 'o',
    description:
      'Tem cinco truques: investigar, proteger, salvar, matar e silenciar. Pode fazer um por noite, e cada um só uma vez.',
  },
  magistrate: {
    name: 'Juiz',
    article: 'o',
    description:
      'Uma vez por partida, pode inverter um veredito antes de se mostrar alguma carta, até no próprio julgamento.',
  },
  'mama-wolf': {
    name: 'Mamãe Loba',
    article: 'a',
    description:
      'Caça com a alcateia. Na primeira noite, escolhe uma pessoa que sempre vai parecer lobo para a Vidente.',
  },
  martyr: {
    name: 'Mártir',
    article: 'a',
    description:
      'Quando a aldeia condena uma pessoa, pode se oferecer, antes de a carta ser mostrada, para morrer no lugar dela.',
  },
  mason: {
    name: 'Maçom',
    article: 'um',
    plural: 'Maçons',
    description:
      'Os Maçons se conhecem na primeira noite. A ordem é secreta: quem sequer insinuar algo sobre ela morre naquela noite.',
  },
  'master-tanner': {
    name: 'Mestre Curtidor',
    article: 'o',
    description:
      'Quer sair, mas não cedo demais. Vence se for morto depois de durar um dia a mais que o número inicial de lobos, e o jogo continua.',
  },
  matchmaker: {
    name: 'Casamenteira',
    article: 'a',
    description:
      'Toda noite, une tantas pessoas quantos eram os lobos no início. Se uma morrer antes do fim da noite seguinte, morrem todas. Vence se ficar entre os dois últimos.',
  },
  mayor: {
    name: 'Prefeito',
    article: 'o',
    description: 'Em segredo, o voto desta pessoa vale por dois.',
  },
  mentalist: {
    name: 'Mentalista',
    article: 'o',
    description: 'Toda noite, escolhe duas pessoas e descobre se são do mesmo time.',
  },
  minion: {
    name: 'Lacaio',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Descobre quem são na primeira noite e nunca entra na caçada.',
  },
  mortician: {
    name: 'Coveiro',
    article: 'o',
    description: 'Pode matar uma pessoa por noite. Aposenta-se de vez depois de matar um lobo.',
  },
  'mountain-wolf': {
    name: 'Lobo da Montanha',
    article: 'o',
    description:
      'Caça com a alcateia. Na primeira noite, escolhe uma pessoa a menos que o número inicial de lobos, mas pelo menos uma, e descobre se a Vidente é uma delas.',
  },
  mummer: {
    name: 'Mímico',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Toda noite, escolhe uma pessoa que terá de votar como ele no dia seguinte.',
  },
  'mystery-wolf': {
    name: 'Lobo Misterioso',
    article: 'o',
    description:
      'Caça com a alcateia. Na segunda e na terceira noite, escolhe uma pessoa que sempre vai parecer lobo para a Vidente.',
  },
  'mystic-seer': {
    name: 'Vidente Mística',
    article: 'a',
    description: 'Toda noite, descobre o papel exato de uma pessoa.',
  },
  'mystic-wolf': {
    name: 'Lobo Místico',
    article: 'o',
    description:
      'Caça com a alcateia e depois, toda noite, acorda sozinho para descobrir o papel exato de uma pessoa.',
  },
  necromancer: {
    name: 'Necromante',
    article: 'o',
    description:
      'Toda noite, une os destinos de duas pessoas. Se uma morrer antes do amanhecer, a outra morre também.',
  },
  nosferatu: {
    name: 'Nosferatu',
    article: 'o',
    description:
      'Toda noite, morde uma pessoa a menos que o número inicial de lobos, mas pelo menos uma. Quem leva a mordida morre no dia seguinte se qualquer pessoa for acusada duas vezes. Vence se ficar entre os dois últimos.',
  },
  nostradamus: {
    name: 'Nostradamus',
    description: 'Prevê o time vencedor na primeira noite e vence, vivo ou morto, se a profecia se cumprir.',
  },
  'old-man': {
    name: 'Ancião',
    article: 'o',
    description: 'Tem os dias contados. Morre dormindo quando o número de noites passa o de lobos vivos.',
  },
  'old-woman': {
    name: 'Velha Senhora',
    article: 'a',
    description:
      'Toda noite, manda outra pessoa passar um dia fora da aldeia. Nesse dia, ela não fala nem vota, e ninguém pode matá-la.',
  },
  'one-eyed-seer': {
    name: 'Vidente de Um Olho Só',
    article: 'a',
    description:
      'Toda noite, descobre se uma pessoa é lobo. Depois de achar um, não investiga mais ninguém até essa pessoa morrer.',
  },
  oracle: {
    name: 'Oráculo',
    article: 'o',
    description: 'Uma vez por partida, à noite, descobre o papel exato de uma pessoa.',
  },
  'oracle-wolf': {
    name: 'Lobo Oráculo',
    article: 'o',
    description:
      'Caça com a alcateia. Na noite após a morte de um lobo, acorda sozinho para descobrir o papel exato de uma pessoa.',
  },
  outcast: {
    name: 'Pária',
    article: 'o',
    description: 'Quando esta pessoa morre, todos os poderes da aldeia falham na noite seguinte.',
  },
  'outsider-wolf': {
    name: 'Lobo Forasteiro',
    article: 'o',
    description:
      'Um lobo que nunca conhece a alcateia. Acorda sozinho toda noite para fazer uma vítima extra, que pode até ser outro lobo.',
  },
  pacifist: {
    name: 'Pacifista',
    article: 'o',
    description: 'Não quer sangue nas mãos, e sempre tem de votar para poupar.',
  },
  'paranormal-investigator': {
    name: 'Investigador Paranormal',
    article: 'o',
    description:
      'Uma vez por partida, à noite, escolhe uma pessoa e descobre se ela ou algum vizinho dela é lobo, mas não qual.',
  },
  'pet-wolf': {
    name: 'Lobo de Estimação',
    article: 'o',
    description:
      'Caça com a alcateia e escolhe um dono na primeira noite. Se o Lobo de Estimação morrer, o dono morre também, mas não o contrário.',
  },
  'prairie-wolf': {
    name: 'Lobo da Pradaria',
    article: 'o',
    description: 'Caça com a alcateia. Na primeira noite, escolhe uma pessoa e descobre se ela é a Vidente.',
  },
  priest: {
    name: 'Padre',
    article: 'o',
    description:
      'Uma vez por partida, à noite, abençoa outra pessoa. A bênção barra o próximo atentado contra ela, mesmo depois que o Padre se vai.',
  },
  prince: {
    name: 'Príncipe',
    article: 'o',
    description:
      'Na primeira vez que a aldeia o condena, mostra a carta e sobrevive. À noite, o título não serve de nada.',
  },
  'professor-impatience': {
    name: 'Professor Impaciência',
    article: 'o',
    description:
      'Depois que esta pessoa morre, tudo acelera de vez: duas eliminações por dia e duas vítimas da alcateia por noite.',
  },
  'reactive-seer': {
    name: 'Vidente Reativa',
    article: 'a',
    description:
      'Na noite depois que alguém do lado da aldeia morre de dia, pode descobrir se uma pessoa é lobo.',
  },
  reanimator: {
    name: 'Reanimador',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Uma vez por partida, pode trazer de volta quem acabou de morrer: morre no lugar dessa pessoa e passa para o lado da aldeia.',
  },
  'red-wolf': {
    name: 'Lobo Vermelho',
    article: 'um',
    plural: 'Lobos Vermelhos',
    description:
      'É de uma alcateia rival, que faz a própria vítima toda noite. Os Lobos Vermelhos vencem quando não restam outros lobos e eles igualam os demais em número.',
  },
  revealer: {
    name: 'Revelador',
    article: 'o',
    description:
      'Toda noite, pode desafiar uma pessoa. Se for lobo, ela morre; se não, quem morre é o Revelador.',
  },
  reviler: {
    name: 'Praguejador',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Toda noite, pode rogar praga em uma pessoa. Se ela for da aldeia e tiver papel especial, morre; se não, quem morre é o Praguejador.',
  },
  robber: {
    name: 'Ladrão',
    article: 'o',
    description:
      'Na primeira noite, rouba o papel e o lado de outra pessoa. A vítima fica na aldeia, sem poder.',
  },
  sasquatch: {
    name: 'Pé-Grande',
    article: 'o',
    description:
      'Começa com a aldeia. Na primeira vez que um dia termina sem eliminação, vira lobo e entra para a alcateia.',
  },
  savant: {
    name: 'Erudito',
    article: 'o',
    description:
      'Descobre o papel de todos na primeira noite. Toda noite, pode matar Aldeões comuns: dois a menos que o número inicial de lobos. Vence se viver até o fim ou ficar entre os três últimos.',
  },
  seer: {
    name: 'Vidente',
    article: 'a',
    description: 'Toda noite, escolhe uma pessoa e descobre se ela é lobo.',
  },
  sheepdog: {
    name: 'Cão Pastor',
    article: 'o',
    description:
      'Não deixa o rebanho parar. Se o tempo do dia acabar antes de qualquer votação, tem de votar para eliminar.',
  },
  soothsayer: {
    name: 'Cartomante',
    article: 'a',
    description: 'Na primeira noite, escolhe duas pessoas e descobre se são do mesmo time.',
  },
  'sorcerer-wolf': {
    name: 'Lobo Feiticeiro',
    article: 'o',
    description:
      'Caça com a alcateia. Até o primeiro lobo morrer, também acorda sozinho toda noite para descobrir se uma pessoa é a Vidente.',
  },
  sorceress: {
    name: 'Feiticeira',
    article: 'a',
    description:
      'Está do lado dos lobos, mas não é um deles nem sabe quem são. Toda noite, descobre se uma pessoa é a Vidente.',
  },
  spawn: {
    name: 'Cria',
    article: 'a',
    description:
      'Está do lado dos lobos, mas ainda não é um deles. Quando o último lobo morre, vira lobo e continua a caçada.',
  },
  spellcaster: {
    name: 'Conjurador',
    article: 'o',
    description:
      'Toda noite, silencia uma pessoa, que não pode falar, acusar nem votar no dia seguinte. Não pode escolher a mesma duas vezes na partida.',
  },
  spoiler: {
    name: 'Estraga-Prazeres',
    article: 'o',
    description: 'Só precisa sobreviver. Se chegar vivo ao fim, rouba a vitória de todos os outros.',
  },
  spy: {
    name: 'Espião',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Toda noite, descobre quem a Vidente investigou.',
  },
  'starving-wolf': {
    name: 'Lobo Faminto',
    article: 'o',
    description:
      'Caça com a alcateia. Depois de um dia em que ninguém sai no voto, pode matar também um vizinho da vítima da alcateia.',
  },
  tanner: {
    name: 'Curtidor',
    article: 'o',
    description: 'Quer sair do jogo, e só vence se for morto, de dia ou de noite.',
  },
  'teenage-werewolf': {
    name: 'Lobisomem Adolescente',
    article: 'o',
    description:
      'Caça com a alcateia. Tem de dizer “lobo” ou “lobisomem” em voz alta todo dia, senão morre ao anoitecer.',
  },
  'the-blob': {
    name: 'A Bolha',
    article: 'a',
    description:
      'Espalha-se pela roda e, toda noite, absorve uma pessoa a menos que o número inicial de lobos, mas pelo menos uma. As pessoas absorvidas continuam jogando. Vence sozinha quando todos os outros vivos foram absorvidos.',
  },
  'the-cloak': {
    name: 'O Manto',
    article: 'o',
    description:
      'Está do lado dos lobos, mas não é um deles. Enquanto o Manto viver, um lobo ou Licano sentado ao lado dele parece inocente para a Vidente.',
  },
  'the-count': {
    name: 'O Conde',
    article: 'o',
    description:
      'Na primeira noite, descobre quantos lobos há na metade da roda à sua esquerda e quantos há à direita.',
  },
  'the-mummy': {
    name: 'A Múmia',
    article: 'a',
    description: 'Toda noite, hipnotiza uma nova pessoa, que terá de votar como a Múmia no dia seguinte.',
  },
  'the-thing': {
    name: 'A Coisa',
    article: 'a',
    description:
      'Toda noite, pode esticar o braço e cutucar um vizinho, que assim sabe que a Coisa está ao lado dele.',
  },
  'time-bandit': {
    name: 'Bandido do Tempo',
    article: 'o',
    description:
      'Se morrer de dia, todos os dias seguintes duram um minuto. Se morrer à noite, os lobos passam a ter só cinco segundos para escolher. Ao morrer, passa para o lado que não teve culpa.',
  },
  'tough-girl': {
    name: 'Durona',
    article: 'a',
    description:
      'Se os lobos a atacarem, aguenta até a noite seguinte. Se amanhecer sozinha com um lobo, a aldeia vence.',
  },
  'tough-guy': {
    name: 'Durão',
    article: 'o',
    description: 'Se os lobos o atacarem, aguenta mais um dia e morre na noite seguinte.',
  },
  troublemaker: {
    name: 'Encrenqueira',
    article: 'a',
    description:
      'Uma vez por partida, à noite, agita a aldeia, que pode eliminar duas pessoas no dia seguinte.',
  },
  vampire: {
    name: 'Vampiro',
    article: 'um',
    plural: 'Vampiros',
    description:
      'Os Vampiros são um time à parte, e os lobos não podem matá-los. Toda noite, mordem uma pessoa, que morre no dia seguinte se qualquer um for acusado duas vezes.',
  },
  vanillacabra: {
    name: 'Vanillacabra',
    article: 'o',
    description:
      'Toda noite, ataca uma pessoa a menos que o número inicial de lobos, mas pelo menos uma. Morrem os Aldeões e Lobisomens comuns. Vence se viver mais que todos eles.',
  },
  'village-idiot': {
    name: 'Bobo da Aldeia',
    article: 'o',
    description: 'Adora um julgamento, e sempre tem de votar para eliminar.',
  },
  villager: {
    name: 'Aldeão',
    article: 'um',
    plural: 'Aldeões',
    description: 'Não tem poder além da voz e do voto. Vence ajudando a aldeia a achar todos os lobos.',
  },
  'virginia-woolf': {
    name: 'Virginia Woolf',
    description:
      'Escolhe uma pessoa na primeira noite. Se morrer cedo, leva essa pessoa junto. O vínculo dura um dia para cada lobo do início da partida.',
  },
  warlock: {
    name: 'Mago',
    article: 'o',
    description:
      'Vê quem está para morrer à noite. Uma vez por partida, pode poupar uma dessas pessoas e indicar outra para morrer no lugar dela.',
  },
  werewolf: {
    name: 'Lobisomem',
    article: 'um',
    plural: 'Lobisomens',
    description:
      'Acorda toda noite com a alcateia para escolher uma vítima. Os lobos vencem quando igualam os demais em número.',
  },
  'wise-old-man': {
    name: 'Velho Sábio',
    article: 'o',
    description:
      'Na primeira noite, descobre quem da aldeia tem papel especial. Morre no fim do segundo dia. Se a alcateia o atacar, a Vidente ganha uma investigação extra.',
  },
  witch: {
    name: 'Bruxa',
    article: 'a',
    description:
      'Vê quem está para morrer à noite. Sua poção pode salvar uma dessas pessoas ou envenenar outra, mas, uma vez usada, acaba.',
  },
  'wolf-cub': {
    name: 'Filhote de Lobo',
    article: 'o',
    description: 'Caça com a alcateia. Se o Filhote morrer, a alcateia faz duas vítimas na noite seguinte.',
  },
  'wolf-man': {
    name: 'Homem-Lobo',
    article: 'o',
    description: 'Caça com a alcateia, mas parece inocente para a Vidente.',
  },
  wolverine: {
    name: 'Carcaju',
    article: 'o',
    description:
      'Caça com a alcateia. Quando nenhum lobo está mais perto da vítima do que ele, todos ouvem o raspar de garras de metal.',
  },
  zombie: {
    name: 'Zumbi',
    article: 'o',
    description:
      'Toda noite, morde uma nova pessoa, que segue jogando, mas nunca mais vota. Vence sozinho se viver até ter mordido todos os outros vivos.',
  },
};
