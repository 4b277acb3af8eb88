export const lessons = {
  'lesson.role.alpha-wolf':
    '{role_The} caça com a alcateia. Uma única vez, na noite depois que um lobo sai de dia, pode transformar a vítima da alcateia em lobo.',
  'lesson.role.apprentice-exposer':
    'Uma vez por partida, {role_the} me faz contar a todos o papel de alguém. Se for um lobo, eu não digo nada.',
  'lesson.role.apprentice-illusionist':
    '{role_The} ajuda os lobos. Se a Vidente investigar essa pessoa, minha resposta seguinte à Vidente será mentira.',
  'lesson.role.apprentice-seer': '{role_The} espera, e assume o posto quando a Vidente sai.',
  'lesson.role.assassin':
    'Uma vez por dia, {role_the} pode tirar um vizinho do jogo: basta cruzar o olhar com ele e me fazer que sim com a cabeça.',
  'lesson.role.assassin-wolf': '{role_The} caça com a alcateia e, ao sair, pode levar um vizinho junto.',
  'lesson.role.aura-seer':
    'Toda noite, {role_the} descobre se uma pessoa tem papel especial: qualquer um que não seja Aldeão ou Lobisomem comum.',
  'lesson.role.auracabra':
    '{role_The} caça sozinho toda noite, só atinge papéis especiais e vence se ficar entre os dois últimos.',
  'lesson.role.beholder': '{role_The} descobre na primeira noite quem é a Vidente.',
  'lesson.role.big-bad-wolf':
    'Enquanto {role_the} estiver em jogo, a alcateia pode levar também um vizinho da vítima.',
  'lesson.role.black-cat':
    'Cruzar com {role_the} dá azar. O lado que tirar o gato do jogo também perde alguém, e o gato passa para o outro.',
  'lesson.role.blighted':
    '{role_The} começa com a aldeia, mas, se a alcateia o atacar, vira um lobo que caça sozinho.',
  'lesson.role.blind-mary':
    '{role_The} não tem lado até sair. Aí ela se volta contra os culpados e leva uma pessoa qualquer por noite.',
  'lesson.role.bloody-mary':
    '{role_The} joga pela aldeia enquanto vive. Depois que sai, leva toda noite alguém do lado culpado.',
  'lesson.role.bodyguard': '{role_The} protege uma pessoa por noite, mas nunca a mesma duas vezes seguidas.',
  'lesson.role.bogeyman':
    'Quando os lobos demoram a decidir, {role_the} escolhe por eles. Vence quando não sobra mais ninguém para acordar à noite.',
  'lesson.role.chupacabra':
    '{role_The} caça lobos à noite e, depois deles, qualquer um. Ninguém mais vence enquanto ele estiver em jogo.',
  'lesson.role.copycat':
    '{role_The} escolhe uma pessoa na primeira noite e herda o papel dela se ela sair de dia. Se ela sair à noite, saem os dois.',
  'lesson.role.count-dracula':
    '{role_The} escolhe uma noiva por noite e vence sozinho se mantiver três em jogo por um dia e uma noite.',
  'lesson.role.count-lycanthrope':
    '{role_The} ajuda os lobos e descobre quantos há em cada metade da roda, e em qual delas está a Vidente.',
  'lesson.role.cult-leader':
    '{role_The} recruta em segredo toda noite e vence sozinho quando todos os que restam estão na seita.',
  'lesson.role.cupid':
    '{role_The} faz duas pessoas se apaixonarem. Se uma sai, a outra sai também. Um casal de lados diferentes só vence se não sobrar mais ninguém.',
  'lesson.role.cursed': '{role_The} começa com a aldeia, mas, se os lobos o atacarem, vira um deles.',
  'lesson.role.cutthroat':
    'Uma vez por partida, de dia, {role_the} pode tirar um vizinho do jogo: basta cruzar o olhar com ele e me fazer que sim com a cabeça.',
  'lesson.role.den-mother': '{role_The} ajuda os lobos e descobre toda noite se a Vidente achou algum.',
  'lesson.role.devotee': '{role_The} ajuda os lobos e conhece mais um deles a cada noite.',
  'lesson.role.dire-wolf':
    '{role_The} caça com a alcateia e escolhe uma companhia na primeira noite. Se ela sair, esse lobo sai também.',
  'lesson.role.diseased': 'Se os lobos pegarem {role_the}, passam mal e não caçam na noite seguinte.',
  'lesson.role.doppelganger':
    '{role_The} escolhe uma pessoa na primeira noite e, quando ela sai, herda o papel e o lado dela.',
  'lesson.role.dreamwolf':
    '{role_The} dorme durante o chamado da alcateia. Só acorda quando outro lobo sai, com um toque meu no ombro.',
  'lesson.role.drunk':
    '{role_The} joga como Aldeão até a terceira noite, quando descobre seu verdadeiro papel, que pode ser de qualquer lado.',
  'lesson.role.elusive-seer': '{role_The} descobre na primeira noite quem são todos os Aldeões comuns.',
  'lesson.role.empath': '{role_The} sente toda noite se há um lobo sentado ao lado da Vidente.',
  'lesson.role.evil-empath':
    '{role_The} ajuda os lobos e sente toda noite se há um sentado ao lado da Vidente.',
  'lesson.role.exploding-wolf': '{role_The} caça com a alcateia e, ao sair, leva os dois vizinhos junto.',
  'lesson.role.exposer':
    'Uma vez por partida, {role_the} escolhe uma pessoa à noite, e de manhã eu conto a todos o papel dela.',
  'lesson.role.eye-of-the-seer': 'Depois que {role_the} sai, a Vidente nunca mais acha um lobo.',
  'lesson.role.fang-face':
    '{role_The} conhece a alcateia na primeira noite, depois dorme até não restar outro lobo.',
  'lesson.role.father-time':
    '{role_The} quer ver vocês enrolarem, e vence se o tempo do dia acabar três vezes.',
  'lesson.role.flipper':
    '{role_The} escolhe um lado na primeira noite, mas precisa estar fora do jogo para vencer com ele.',
  'lesson.role.frankensteins-monster':
    '{role_The} joga pela aldeia e ganha o poder de cada papel especial que sai.',
  'lesson.role.fruit-brute':
    '{role_The} caça com a alcateia, mas, se for o último lobo, não faz mal a ninguém.',
  'lesson.role.furry':
    '{role_The} caça com a alcateia e tem de votar para poupar se o tempo acabar antes de uma votação.',
  'lesson.role.gemini':
    'Os {role_plural} se conhecem na primeira noite, e assim cada um tem em quem confiar.',
  'lesson.role.ghost':
    '{role_The} sai já na primeira manhã, mas pode dar uma letra por dia como pista. Nada de nomes nem iniciais.',
  'lesson.role.gladys':
    'Na noite depois de perder um vizinho, {role_the} descobre se algum dos seus vizinhos de agora acordou.',
  'lesson.role.grave-robber':
    '{role_The} escapa uma vez: aponta uma pessoa para sair no lugar dele e fica com o papel dela. À noite, o sinal é o meu toque.',
  'lesson.role.hoodlum':
    '{role_The} marca uma pessoa para cada lobo na primeira noite, e vence se durar mais que todas elas.',
  'lesson.role.hunter':
    '{role_The} nunca sai quieto: quando deixa o jogo, pode levar junto quem quiser, uma pessoa só.',
  'lesson.role.hunter-wolf':
    '{role_The} caça com a alcateia e, ao sair, pode levar junto uma pessoa qualquer.',
  'lesson.role.huntress': '{role_The} tem um único tiro, para usar na noite que quiser.',
  'lesson.role.illuminati':
    '{role_The} descobre o papel de todos na primeira noite e vence se ficar entre os três últimos.',
  'lesson.role.illusion-artist':
    '{role_The} ajuda os lobos disfarçando uma pessoa por noite. A Vidente recebe a resposta errada sobre ela.',
  'lesson.role.illusionist':
    '{role_The} ajuda os lobos. Depois que a Vidente investigar essa pessoa, todas as minhas respostas à Vidente serão mentira.',
  'lesson.role.infected':
    'A aldeia não vence com {role_the} entre vocês. Mas os lobos que o pegarem passam mal e não caçam na noite seguinte.',
  'lesson.role.influencer':
    '{role_The} soma um voto secreto a cada julgamento: contra a pessoa acusada enquanto está em jogo, e a favor dela depois.',
  'lesson.role.innocent':
    'No dia depois de perder {role_the}, vocês têm de continuar votando até pegar alguém do lado dos lobos.',
  'lesson.role.insomniac': '{role_The} não prega o olho, e descobre toda noite se algum vizinho acordou.',
  'lesson.role.investigator':
    '{role_The} investiga três pessoas lado a lado na primeira noite. Se houver lobo entre elas, fica com a aldeia; se não, com os lobos.',
  'lesson.role.kamikaze-wolf':
    '{role_The} caça com a alcateia. Se a Vidente o investigar, saem os dois, a menos que ele seja o último lobo.',
  'lesson.role.leprechaun':
    '{role_The} vê a vítima da alcateia toda noite e pode desviar os lobos para um vizinho dela.',
  'lesson.role.lone-wolf': '{role_The} caça com a alcateia, mas só vence se for o último lobo.',
  'lesson.role.lycan': '{role_The} é leal à aldeia, mas, por azar, parece lobo para a Vidente.',
  'lesson.role.mad-bomber': '{role_The} sai com um estrondo e leva os dois vizinhos junto.',
  'lesson.role.mad-destroyer':
    'Ao sair, {role_the} aponta para a esquerda ou a direita. Quanto mais lobos restarem, mais gente sai naquela direção.',
  'lesson.role.magician':
    '{role_The} tem cinco truques, cada um para uma noite só: investigar, proteger, salvar, eliminar ou silenciar alguém.',
  'lesson.role.magistrate':
    'Uma vez por partida, {role_the} pode se manifestar logo após uma votação e inverter o resultado.',
  'lesson.role.mama-wolf':
    '{role_The} caça com a alcateia e escolhe uma pessoa que sempre vai parecer lobo para a Vidente.',
  'lesson.role.martyr':
    'Logo após uma votação, {role_the} pode se manifestar e sair no lugar da pessoa condenada.',
  'lesson.role.mason':
    'Os {role_plural} se conhecem na primeira noite. A ordem é secreta: quem sequer insinuar algo sobre ela sai até de manhã.',
  'lesson.role.master-tanner':
    '{role_The} vence se sair do jogo, mas antes precisa durar um dia a mais que o número de lobos.',
  'lesson.role.matchmaker':
    'Toda noite, {role_the} une algumas pessoas: se uma sai, saem todas. Vence se ficar entre os dois últimos.',
  'lesson.role.mayor': '{role_The} tem um voto que, em segredo, vale por dois.',
  'lesson.role.mentalist': '{role_The} escolhe duas pessoas por noite e descobre se estão do mesmo lado.',
  'lesson.role.minion': '{role_The} não é lobo, mas sabe quem são os lobos e vence com eles.',
  'lesson.role.mortician':
    '{role_The} pode tirar uma pessoa do jogo por noite, e se aposenta quando pega um lobo.',
  'lesson.role.mountain-wolf':
    '{role_The} caça com a alcateia e, na primeira noite, descobre se a Vidente está num grupo que ele escolher.',
  'lesson.role.mummer':
    '{role_The} ajuda os lobos e escolhe toda noite alguém que terá de copiar os votos dele no dia seguinte.',
  'lesson.role.mystery-wolf':
    '{role_The} caça com a alcateia e, na segunda e na terceira noite, faz uma pessoa parecer lobo para a Vidente.',
  'lesson.role.mystic-seer': '{role_The} descobre o papel exato de uma pessoa por noite.',
  'lesson.role.mystic-wolf':
    '{role_The} caça com a alcateia, depois acorda sozinho para descobrir o papel exato de uma pessoa.',
  'lesson.role.necromancer':
    '{role_The} une duas pessoas por noite. Se uma sair até o amanhecer, a outra sai também.',
  'lesson.role.nosferatu':
    '{role_The} morde à noite e vence se ficar entre os dois últimos. Quem leva a mordida sai no dia seguinte, assim que qualquer pessoa for acusada duas vezes.',
  'lesson.role.nostradamus': '{role_The} prevê na primeira noite qual lado vai ganhar, e vence se acertar.',
  'lesson.role.old-man': '{role_The} se vai durante o sono, quando o número de noites passa o de lobos.',
  'lesson.role.old-woman':
    'Toda noite, {role_the} manda alguém passar um dia fora: sem voz, sem voto e sem perigo.',
  'lesson.role.one-eyed-seer':
    '{role_The} investiga uma pessoa por noite, mas, quando acha um lobo, não vê mais nada até ele sair.',
  'lesson.role.oracle': 'Uma vez por partida, {role_the} descobre o papel exato de uma pessoa.',
  'lesson.role.oracle-wolf':
    '{role_The} caça com a alcateia e descobre o papel exato de uma pessoa sempre que um lobo acaba de sair.',
  'lesson.role.outcast': 'Se vocês perderem {role_the}, todos os poderes da aldeia falham por uma noite.',
  'lesson.role.outsider-wolf':
    '{role_The} dorme durante o chamado da alcateia e acorda sozinho para fazer mais uma vítima.',
  'lesson.role.pacifist': '{role_The} nunca pode votar para eliminar ninguém.',
  'lesson.role.paranormal-investigator':
    'Uma vez por partida, {role_the} descobre se há um lobo no trio formado por uma pessoa e os dois vizinhos dela.',
  'lesson.role.pet-wolf':
    '{role_The} caça com a alcateia e escolhe um dono na primeira noite. Se o bicho sair, o dono sai também.',
  'lesson.role.prairie-wolf':
    '{role_The} caça com a alcateia e, na primeira noite, tem um palpite para achar a Vidente.',
  'lesson.role.priest':
    'Uma vez por partida, {role_the} abençoa outra pessoa, e o próximo ataque contra ela falha.',
  'lesson.role.prince': 'Condenem {role_the} e terão uma surpresa da realeza: a primeira vez não vale.',
  'lesson.role.professor-impatience':
    'Depois que {role_the} sai, tudo dobra: duas votações por dia e duas vítimas por noite.',
  'lesson.role.reactive-seer':
    '{role_The} pode ver se uma pessoa é lobo, mas só depois de um dia em que a aldeia perdeu um dos seus.',
  'lesson.role.reanimator':
    '{role_The} ajuda os lobos, mas, uma vez por partida, pode se oferecer para sair no lugar de alguém, e assim passa para a aldeia.',
  'lesson.role.red-wolf':
    'Os {role_plural} são uma alcateia rival, com chamado e vítima próprios. Só vencem depois que os outros lobos saem.',
  'lesson.role.revealer':
    '{role_The} pode desafiar uma pessoa por noite. Se for lobo, ela sai; se não for, sai quem desafiou.',
  'lesson.role.reviler':
    '{role_The} ajuda os lobos e pode rogar uma praga por noite. Quem é da aldeia e tem papel especial sai; nos outros, a praga volta contra ele.',
  'lesson.role.robber':
    '{role_The} rouba a carta de alguém na primeira noite, com o papel e o lado. Quem perde a carta segue jogando pela aldeia, sem poder.',
  'lesson.role.sasquatch':
    '{role_The} começa com a aldeia, mas entra para a alcateia se algum dia terminar sem ninguém sair.',
  'lesson.role.savant':
    '{role_The} sabe o papel de todos, pode eliminar Aldeões comuns numa partida grande e vence se durar até o fim.',
  'lesson.role.seer':
    '{role_The} acorda toda noite, aponta para uma pessoa, e eu mostro se ela é lobo ou não.',
  'lesson.role.sheepdog': '{role_The} tem de votar para eliminar se o tempo acabar antes de uma votação.',
  'lesson.role.soothsayer':
    '{role_The} escolhe duas pessoas na primeira noite e descobre se estão do mesmo lado.',
  'lesson.role.sorcerer-wolf':
    '{role_The} caça com a alcateia e procura a Vidente toda noite, até o primeiro lobo sair.',
  'lesson.role.sorceress': '{role_The} ajuda os lobos sem saber quem são, e procura a Vidente toda noite.',
  'lesson.role.spawn': '{role_The} ajuda os lobos e vira um deles quando o último sai.',
  'lesson.role.spellcaster':
    '{role_The} silencia uma pessoa diferente a cada noite. No dia seguinte, ela não fala nem vota.',
  'lesson.role.spoiler': '{role_The} só precisa durar até o fim para roubar a vitória de todos vocês.',
  'lesson.role.spy': '{role_The} ajuda os lobos e descobre toda noite quem a Vidente investigou.',
  'lesson.role.starving-wolf':
    '{role_The} caça com a alcateia e, depois de um dia em que ninguém sai no voto, pode levar também um vizinho da vítima.',
  'lesson.role.tanner':
    '{role_The} quer parecer culpado, e só vence se for tirado do jogo, de dia ou de noite.',
  'lesson.role.teenage-werewolf':
    '{role_The} caça com a alcateia e tem de dizer ‘lobo’ ou ‘lobisomem’ em voz alta todo dia, senão sai ao anoitecer.',
  'lesson.role.the-blob':
    '{role_The} se espalha pela roda noite após noite. Vocês não sentem nada, mas, quando ela pega todo mundo, vence.',
  'lesson.role.the-cloak':
    '{role_The} ajuda os lobos. Um lobo sentado ao lado dele parece inofensivo para a Vidente.',
  'lesson.role.the-count': '{role_The} descobre na primeira noite quantos lobos há em cada metade da roda.',
  'lesson.role.the-mummy':
    '{role_The} hipnotiza uma nova pessoa por noite, que terá de votar como {role_the} no dia seguinte.',
  'lesson.role.the-thing':
    '{role_The} pode cutucar um vizinho à noite, que assim sabe que tem gente amiga ao lado.',
  'lesson.role.time-bandit':
    'Se {role_the} sair de dia, todos os dias seguintes duram um minuto. Se sair à noite, os lobos ficam com só cinco segundos para escolher.',
  'lesson.role.tough-girl':
    '{role_The} aguenta um dia depois do ataque dos lobos, e dá a vitória à aldeia se amanhecer sozinha com um deles.',
  'lesson.role.tough-guy': '{role_The} aguenta mais um dia depois do ataque dos lobos.',
  'lesson.role.troublemaker':
    'Uma vez por partida, {role_the} arma confusão, e o dia seguinte tem duas votações.',
  'lesson.role.vampire':
    'Os {role_plural} são um lado à parte, imune aos lobos. Quem eles mordem sai no dia seguinte, assim que qualquer pessoa for acusada duas vezes.',
  'lesson.role.vanillacabra':
    '{role_The} caça sozinho toda noite, só atinge Aldeões e Lobisomens comuns e vence se durar mais que todos eles.',
  'lesson.role.village-idiot': '{role_The} adora um julgamento, e sempre tem de votar para eliminar.',
  'lesson.role.villager':
    'Os {role_plural} dormem a noite toda. De dia, contam com a voz, o voto e a esperteza.',
  'lesson.role.virginia-woolf':
    '{role_The} escolhe uma pessoa na primeira noite. Se sair no começo da partida, leva essa pessoa junto.',
  'lesson.role.warlock':
    '{role_The} vê quem sofreu ataque e, uma vez por partida, pode salvar essa pessoa indicando outra para sair no lugar dela.',
  'lesson.role.werewolf':
    'Os {role_plural} são a alcateia. Acordam toda noite para escolher uma vítima, e passam o dia agindo como todo mundo.',
  'lesson.role.wise-old-man':
    '{role_The} descobre quem da aldeia tem papel especial, mas sai quando o segundo dia termina.',
  'lesson.role.witch':
    '{role_The} vê quem sofreu ataque e, uma vez por partida, pode salvar essa pessoa ou envenenar outra.',
  'lesson.role.wolf-cub':
    '{role_The} caça com a alcateia. Se o filhote sair, a alcateia faz duas vítimas na noite seguinte.',
  'lesson.role.wolf-man': '{role_The} caça com a alcateia, mas parece inofensivo para a Vidente.',
  'lesson.role.wolverine':
    '{role_The} caça com a alcateia. Quando ele for o lobo mais perto da vítima, vocês vão ouvir garras de metal.',
  'lesson.role.zombie':
    '{role_The} morde uma pessoa por noite, que nunca mais vota. Vence sozinho quando tiver mordido todos os que restam.',

  'lesson.described': 'Temos também {role_the}. {role_description}',

  'lesson.side.village': '{role_The} joga pela aldeia.',
  'lesson.side.werewolf': '{role_The} caça com a alcateia.',
  'lesson.side.ally': '{role_The} não é lobo, mas vence com os lobos.',
  'lesson.side.vampire': '{role_The} vence com os vampiros, mas não participa da mordida.',
  'lesson.side.neutral': '{role_The} joga por conta própria e vence se durar até o fim.',
  'lesson.every-night.none': 'Essa pessoa acorda toda noite.',
  'lesson.every-night.kill': 'Toda noite, essa pessoa pode tirar alguém do jogo.',
  'lesson.every-night.protect': 'Toda noite, essa pessoa protege alguém.',
  'lesson.every-night.inspect': 'Toda noite, essa pessoa escolhe outra e descobre se ela é lobo.',
  'lesson.every-night.mark': 'Toda noite, essa pessoa deixa uma marca em alguém.',
  'lesson.first-night.none': 'Essa pessoa acorda na primeira noite.',
  'lesson.first-night.kill': 'Na primeira noite, essa pessoa pode tirar alguém do jogo.',
  'lesson.first-night.protect': 'Na primeira noite, essa pessoa protege alguém.',
  'lesson.first-night.inspect': 'Na primeira noite, essa pessoa escolhe outra e descobre se ela é lobo.',
  'lesson.first-night.mark': 'Na primeira noite, essa pessoa deixa uma marca em alguém.',
  'lesson.revenge': 'Ao sair, essa pessoa pode levar alguém junto.',
};
