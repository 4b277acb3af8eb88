export const roles = {
  'alphaWolf.call':
    'Se um lobo saiu ontem de dia, você pode apontar para a vítima da alcateia, e ela vira lobo em vez de sair.',
  'alphaWolf.hint': 'Toque na vítima para transformá-la. Pode passar a vez.',
  'alphaWolf.bite.spent': 'A mordida já foi usada.',
  'alphaWolf.bite.used': '{actor} já usou a mordida {role_of}.',
  'alphaWolf.idle': 'Nenhum lobo morreu ontem de dia.',
  'alphaWolf.turn': 'Converter',
  'alphaWolf.notVictim': '{player} não é a vítima da alcateia.',

  'assassin.onceADay': 'Uma vez por dia.',

  'assassinWolf.ask': 'Silêncio, por favor. {actor}, você pode levar um vizinho junto. Aponte agora.',
  'log.assassinWolf.tookDown': '{actor}, {role_the}, derrubou {target}.',

  'auraSeer.call': 'Aponte para uma pessoa e descubra se ela tem papel especial.',
  'auraSeer.hint': 'Toque na pessoa escolhida. Polegar para cima é papel especial.',

  'auracabra.call': 'Aponte para a sua presa.',
  'auracabra.hint': 'Toque em cada pessoa apontada. Só papéis especiais morrem.',

  'beholder.call': 'Vou apontar para a Vidente.',
  'beholder.hint': 'Aponte com clareza, sem sair do lugar.',

  'bigBadWolf.reminder': '{actor}, {role_the}, permite à alcateia somar um vizinho da primeira vítima.',
  'bigBadWolf.signs': 'Se eu pedir mais com a mão, vocês podem somar um vizinho da vítima.',

  'blackCat.ask': 'Silêncio, por favor. {actor}, aponte para alguém do lado que tirou você do jogo.',
  'blackCat.blame': '{team, select, werewolf {Foi o lado dos lobisomens.} other {Foi o lado da aldeia.}}',
  'log.blackCat.jinxed': '{actor}, {role_the}, trouxe azar para {target}.',

  'blighted.call': 'Se a alcateia transformou você em lobo, aponte para a sua vítima.',
  'blighted.idle': 'Ainda não virou lobo.',

  'blindMary.call': 'Se você está fora do jogo, aponte para quem vai assombrar.',

  'bloodyMary.call': 'Se você está fora do jogo, aponte para alguém do lado culpado.',
  'bloodyMary.signs': 'Meu polegar para cima quer dizer que foram os lobos; para baixo, a aldeia.',
  'log.bloodyMary.won': '{actor} sobreviveu com a aldeia.',

  'bodyguard.call': 'Aponte para quem você vai proteger esta noite.',
  'bodyguard.hint': 'Toque na pessoa apontada. Nunca a mesma duas vezes seguidas.',

  'bogeyman.call': 'Aponte para a sua vítima, caso a alcateia tenha demorado demais.',
  'bogeyman.hint': 'Toque na pessoa apontada. Só vale se a alcateia não escolheu.',
  'bogeyman.reminder': 'Se a alcateia demorar, toque em “Sem ação”: aí {actor}, {role_the}, escolhe.',
  'log.bogeyman.setPackOn': '{actor}, {role_the}, atiçou a alcateia indecisa contra {target}.',
  'log.bogeyman.won': 'A noite ficou só para {actor}.',

  'chupacabra.call': 'Aponte para a sua presa.',
  'chupacabra.hint': 'Toque na pessoa apontada. Enquanto houver lobo vivo, só lobo morre.',

  'copycat.call': 'Aponte para quem você vai imitar.',
  'log.copycat.followed': '{actor}, {role_the}, seguiu {target} até o túmulo.',

  'countDracula.call': 'Aponte para a sua próxima noiva.',
  'log.countDracula.courted': '{actor}, {role_the}, cortejou {targets}.',
  'log.countDracula.won': '{actor} manteve três noivas vivas por um dia e uma noite.',

  'countLycanthrope.call':
    'Vou mostrar quantos lobos há em cada metade da roda e acenar para a metade da Vidente.',
  'countLycanthrope.hint': 'Aponte onde as metades se encontram e faça os dois sinais.',

  'cultLeader.call': 'Aponte para quem você vai recrutar esta noite.',
  'cultLeader.hint': 'Toque em cada pessoa apontada. Os recrutas não são avisados.',
  'log.cultLeader.recruited': '{actor}, {role_the}, recrutou {targets}.',
  'log.cultLeader.won': '{actor} atraiu todo mundo para a seita.',

  'cupid.call': 'Aponte para duas pessoas que vão se apaixonar.',
  'cupid.hint': 'Toque nas duas pessoas. O Cupido pode ser uma delas.',
  'cupid.lovers': 'Apaixonados',
  'cupid.lovers.lead': 'Se eu tocar no seu ombro agora, você faz parte do casal.',
  'cupid.lovers.call': 'Olhem-se bem. Se alguém do casal sair do jogo, seu par sai também.',
  'cupid.lovers.hint': 'Dê a volta na roda inteira e toque no ombro das duas pessoas.',
  'log.cupid.paired': '{actor}, {role_the}, fez {targets} se apaixonarem.',

  'cursed.call': 'Vou mostrar se você virou lobo.',
  'cursed.signs': 'Polegar para baixo: ainda não. Polegar para cima: agora você acorda com a alcateia.',
  'cursed.hint': 'Polegar para cima quer dizer que agora acorda com a alcateia.',

  'cutthroat.kill.spent': 'O golpe já foi usado.',
  'cutthroat.kill.used': '{actor} já usou o golpe {role_of}.',

  'denMother.call': 'Vou mostrar se a Vidente achou um lobo esta noite.',
  'denMother.signs': 'Polegar para cima é sim; para baixo, não. Braços cruzados: a Vidente saiu.',
  'denMother.hint':
    'Polegar para cima se achou lobo, para baixo se não, braços cruzados se a Vidente morreu.',

  'devotee.call': 'Vou apontar para um lobo que você ainda não viu.',
  'devotee.hint': 'O painel escolhe qual lobo mostrar.',

  'direWolf.call': 'Aponte para a sua companhia. Se ela sair do jogo, você sai também.',
  'log.direWolf.chose': '{actor}, {role_the}, escolheu {targets} como companhia.',

  'doppelganger.call': 'Aponte para uma pessoa. Quando ela sair, você fica com o papel dela.',

  'dreamwolf.reminder': '{actor}, {role_the}, agora caça. Toque no ombro se não abrir os olhos.',
  'dreamwolf.signs': 'Se eu tocar em alguém que está dormindo, esse lobo acorda e se junta a vocês.',
  'log.dreamwolf.woke': 'Isso só acordou o Lobo Sonhador, que se juntou à alcateia.',

  'drunk.call': 'A bebedeira passou. Veja quem você é de verdade.',
  'drunk.hint': 'Mostre a carta que ficou de fora.',

  'elusiveSeer.call': 'Vou apontar para cada Aldeão comum.',
  'elusiveSeer.hint': 'Aponte para um de cada vez.',

  'empath.call': 'Vou mostrar se há um lobo sentado ao lado da Vidente.',
  'empath.hint': 'Polegar para cima quer dizer que há.',

  'exposer.call': 'Quer que eu conte a todos o papel de alguém de manhã? Se sim, aponte.',
  'exposer.exposure.spent': 'A revelação já foi usada.',
  'exposer.exposure.used': '{actor} já usou a revelação {role_of}.',
  'log.exposer.chose': '{actor}, {role_the}, decidiu expor {targets}.',

  'log.eyeOfTheSeer.gone': 'Sem {actor}, {role_the}, a Vidente ficou para sempre cega para os lobos.',

  'fangFace.reminder': '{actor}, {role_the}, é o último lobo. Toque no ombro se não abrir os olhos.',

  'fatherTime.reminder': '{actor}, {role_the}, precisa de dias cronometrados: use o relógio do debate.',
  'log.fatherTime.won': '{actor} viu o tempo do dia acabar três vezes.',

  'flipper.call': 'Escolha o seu lado e me mostre com o polegar.',
  'flipper.hint': 'Toque no lado escolhido.',

  'log.fruitBrute.alone': 'O Lobo Vegetariano não mata sozinho.',

  'furry.reminder': '{actor}, {role_the}, tem de votar para poupar, pois o tempo acabou.',

  'gemini.hint': 'Dê um instante para se encontrarem.',

  'ghost.reminder':
    '{actor}, {role_the}, pode dar uma letra à mesa hoje: sem nomes nem iniciais. Peça a letra.',
  'log.ghost.died': '{actor}, {role_the}, nunca foi muito deste mundo.',

  'gladys.call':
    'Se você acabou de perder um vizinho, vou mostrar se algum dos seus vizinhos acordou esta noite.',
  'gladys.hint': 'Polegar para cima quer dizer que algum acordou.',
  'gladys.idle': 'Nenhum vizinho acabou de morrer, então não faça sinal.',

  'graveRobber.ask': '{actor}, aponte para quem vai no seu lugar.',
  'graveRobber.hint':
    '{actor}, {role_the}, está para morrer. Peça que aponte outra pessoa; à noite, toque no ombro antes.',
  'graveRobber.guide':
    '{role_The} está para morrer. Peça que aponte outra pessoa; à noite, toque no ombro antes.',
  'graveRobber.escape.spent': 'A fuga já foi usada.',
  'graveRobber.escape.used': '{actor} já usou a fuga {role_of}.',
  'log.graveRobber.escaped': 'O Ladrão de Túmulos pôs {target} na cova em seu lugar.',
  'log.graveRobber.robbed': '{actor}, {role_the}, tomou o lugar de {target}.',

  'hoodlum.call': 'Aponte para quem deve sair antes de você: uma pessoa para cada lobo.',
  'hoodlum.hint': 'Toque em cada escolha e peça mais com a mão até completar.',
  'log.hoodlum.won': '{actor} durou mais que todas as pessoas marcadas.',

  'hunter.ask': 'Silêncio, por favor. {actor}, você pode levar uma pessoa junto. Aponte para ela agora.',

  'huntress.call': 'Vai usar o seu tiro esta noite? Se sim, aponte.',
  'huntress.shot.spent': 'O tiro já foi usado.',
  'huntress.shot.used': '{actor} já usou o tiro {role_of}.',

  'illusionArtist.call':
    'Aponte para uma pessoa. Esta noite, a Vidente vai receber a resposta errada sobre ela.',
  'log.illusionArtist.veiled': '{actor}, {role_the}, disfarçou {targets}.',

  'log.infected.won': '{actor}, {role_the}, sobreviveu, e a doença se espalhou.',

  'influencer.eliminates':
    '{actor}, {role_the}, soma um voto para eliminar. Se contar de cabeça, inclua esse voto. No empate, ninguém morre.',
  'influencer.spares':
    '{actor}, {role_the}, soma um voto para poupar. Se contar de cabeça, inclua esse voto. No empate, ninguém morre.',

  'log.innocent.gone':
    'A perda de {actor}, {role_the}, forçou um dia de votações até sair alguém do lado dos lobisomens.',

  'insomniac.call': 'Vou mostrar se algum dos seus vizinhos acordou esta noite.',
  'insomniac.hint': 'Polegar para cima quer dizer que algum acordou.',

  'investigator.call': 'Aponte para três pessoas sentadas lado a lado.',
  'investigator.signs':
    'Meu polegar para cima: há um lobo entre elas, e você fica com a aldeia. Para baixo: você fica com os lobos.',
  'investigator.hint': 'Toque nas três. Polegar para cima: fica com a aldeia. Para baixo: com os lobisomens.',
  'investigator.inARow': 'As três têm de estar lado a lado. Escolha uma vizinha da outra.',

  'log.kamikazeWolf.struck': '{actor}, {role_the}, sentiu a investigação e se lançou sobre {target}.',
  'log.kamikazeWolf.fell': '{actor}, {role_the}, caiu junto com {target}.',

  'leprechaun.call':
    'Se a alcateia tiver uma vítima, vou apontar para ela. Para desviar os lobos, aponte para um vizinho dela.',
  'leprechaun.divert': 'Desviar',
  'log.leprechaun.diverted': '{actor}, {role_the}, desviou os lobisomens de {other} para {target}.',

  'log.loneWolf.won': '{actor} é o último lobo, e já não perde no voto.',

  'madDestroyer.ask':
    'Silêncio, por favor. {actor}, aponte para a sua esquerda ou para a sua direita. Quem está nessa direção pode sair com você.',
  'madDestroyer.hint':
    '{actor}, {role_the}, leva uma pessoa a menos que o número de lobos. Toque na direção apontada.',
  'madDestroyer.guide':
    '{role_The} leva uma pessoa a menos que o número de lobos. Toque na direção apontada.',
  'log.madDestroyer.destroyed': '{actor}, {role_the}, destruiu {target}.',

  'magician.call':
    'Um dedo para investigar, dois para proteger, três para salvar, quatro para eliminar, cinco para silenciar. Depois, aponte.',
  'magician.signs':
    'Cada truque vale uma vez. Para esperar, faça que não com a cabeça. Polegar para cima é lobo.',
  'magician.hint':
    'Toque no truque e depois na pessoa. Cada um vale uma vez. Se for salvar, aponte quem sofreu ataque.',
  'magician.check.spent': 'O truque de investigar já foi usado.',
  'magician.check.used': '{actor} já usou o truque de investigar {role_of}.',
  'magician.guard.spent': 'O truque de proteger já foi usado.',
  'magician.guard.used': '{actor} já usou o truque de proteger {role_of}.',
  'magician.save.spent': 'O truque de salvar já foi usado.',
  'magician.save.used': '{actor} já usou o truque de salvar {role_of}.',
  'magician.kill.spent': 'O truque de matar já foi usado.',
  'magician.kill.used': '{actor} já usou o truque de matar {role_of}.',
  'magician.silence.spent': 'O truque de silenciar já foi usado.',
  'magician.silence.used': '{actor} já usou o truque de silenciar {role_of}.',
  'log.magician.vanished': '{actor}, {role_the}, fez {target} desaparecer.',

  'magistrate.hint': '{actor}, {role_the}, pode inverter esta votação. Dê um instante para que se manifeste.',
  'magistrate.guide': '{role_The} pode inverter esta votação. Dê um instante para que se manifeste.',
  'magistrate.overturn': 'Inverteu',
  'magistrate.pass': 'Fica valendo',
  'magistrate.ruling.spent': 'A decisão já foi usada.',
  'magistrate.ruling.used': '{actor} já usou a decisão {role_of}.',
  'log.magistrate.overturned': '{actor}, {role_the}, inverteu a votação.',

  'mamaWolf.call': 'Aponte para quem a Vidente vai confundir com um lobo.',

  'martyr.hint':
    '{actor}, {role_the}, pode se oferecer para morrer no lugar da pessoa condenada. Espere um instante antes de mostrarem qualquer carta.',
  'martyr.guide':
    '{role_The} pode se oferecer para morrer no lugar da pessoa condenada. Espere um instante antes de mostrarem qualquer carta.',
  'martyr.volunteer': 'Se ofereceu',
  'martyr.pass': 'Sem oferta',
  'martyr.sacrifice.spent': 'O sacrifício já foi usado.',
  'martyr.sacrifice.used': '{actor} já usou o sacrifício {role_of}.',
  'log.martyr.steppedForward': '{actor}, {role_the}, deu um passo à frente.',
  'log.martyr.died': '{actor} tomou o lugar de {target}.',

  'mason.hint': 'Dê um instante a eles. De agora em diante, quem mencionar os Maçons morre naquela noite.',
  'mason.signs': 'E atenção, todos: quem falar dos Maçons sai do jogo até a manhã seguinte.',
  'mason.mentioned': 'Citaram os Maçons',
  'log.mason.mentioned': '{player} mencionou os Maçons, e sua morte ficou marcada para a noite.',
  'log.mason.spokeOf': '{target} pagou por falar dos Maçons.',

  'log.masterTanner.won': '{actor} durou o bastante, e então conseguiu sair.',

  'matchmaker.call': 'Aponte para as pessoas cujos destinos você vai unir.',
  'matchmaker.hint': 'Toque em cada pessoa apontada. O laço dura até o fim da noite de amanhã.',
  'log.matchmaker.tied': '{actor}, {role_the}, uniu {targets}.',

  'mayor.reminder':
    'O voto de {actor}, {role_the}, vale dois, em segredo. Se contar de cabeça, some o voto a esse lado. No empate, ninguém morre.',

  'mentalist.call': 'Aponte para duas pessoas e descubra se estão do mesmo lado.',

  'minion.call': 'Vou apontar para os lobos a quem você serve.',
  'minion.hint': 'Aponte para um de cada vez.',
  'minion.signs': 'A pessoa que eu apontar agora ajuda vocês.',
  'minion.reminder': '{actor}, {role_the}, serve à alcateia. Mostre aos lobos quem é.',

  'mortician.call': 'Vai tirar alguém do jogo esta noite? Se sim, aponte.',
  'mortician.idle': 'Já enterrou um lobo, então seu trabalho acabou.',
  'log.mortician.buried': '{actor}, {role_the}, enterrou {target}.',

  'mountainWolf.call': 'Aponte para os seus suspeitos e descubra se a Vidente está entre eles.',
  'mountainWolf.hint': 'Toque em cada escolha e dê uma resposta só para todas.',

  'mummer.call':
    'Aponte para quem vai copiar os seus votos amanhã. Quem sentir meu toque no ombro, olhe para ver a quem deve seguir.',

  'mysteryWolf.call': 'Aponte para alguém que a Vidente vai confundir com um lobo.',

  'mysticSeer.call': 'Aponte para a pessoa cujo papel você quer ver.',

  'necromancer.call': 'Aponte para duas pessoas. Se uma sair até o amanhecer, a outra sai também.',
  'necromancer.hint': 'Toque nas duas pessoas.',
  'log.necromancer.bound': '{actor}, {role_the}, amarrou os destinos de {targets}.',

  'nosferatu.call': 'Aponte para quem você vai morder.',

  'nostradamus.call': 'Quem vai vencer? Mostre com o polegar.',
  'nostradamus.hint': 'Toque no lado que o polegar indicar.',
  'log.nostradamus.won': '{actor} já sabia.',
  'log.nostradamus.foretold':
    '{actor}, {role_the}, previu a vitória {team, select, village {da aldeia} werewolf {dos lobisomens} other {dos vampiros}}.',

  'log.oldMan.died': '{actor}, {role_the}, chegou ao fim dos seus dias.',

  'oldWoman.call': 'Aponte para quem vai passar o dia de amanhã longe da aldeia.',
  'log.oldWoman.sentAway': '{actor}, {role_the}, mandou {targets} para longe.',

  'oneEyedSeer.call': 'Aponte para quem o seu olho vai examinar.',
  'oneEyedSeer.idle': 'Sem resposta enquanto {players} {players_count, plural, one {viver} other {viverem}}.',

  'oracle.call': 'Vai usar a sua visão esta noite, para ver o papel de alguém? Se sim, aponte.',
  'oracle.hint': 'Toque na pessoa escolhida e mostre a carta dela na tela. Pode passar a vez.',
  'oracle.vision.spent': 'A visão já foi usada.',
  'oracle.vision.used': '{actor} já usou a visão {role_of}.',

  'oracleWolf.call': 'Se um lobo acabou de sair, aponte para a pessoa cujo papel você quer ver.',
  'oracleWolf.idle': 'Nenhum lobo acabou de morrer.',

  'log.outcast.gone': 'A perda de {actor}, {role_the}, custou à aldeia todos os poderes na noite seguinte.',

  'outsiderWolf.call': 'Aponte para uma vítima só sua.',

  'pacifist.reminder': '{actor}, {role_the}, tem de votar para poupar.',

  'paranormalInvestigator.call':
    'Vai investigar esta noite? Se sim, aponte para uma pessoa e descubra se ela ou um vizinho dela é lobo.',
  'paranormalInvestigator.hint':
    'Toque na pessoa do meio. Polegar para cima é lobo entre as três. Pode passar a vez.',
  'paranormalInvestigator.investigation.spent': 'A investigação já foi usada.',
  'paranormalInvestigator.investigation.used': '{actor} já usou a investigação {role_of}.',

  'petWolf.call': 'Aponte para quem vai adotar você. Se você sair do jogo, essa pessoa sai também.',
  'log.petWolf.chose': '{actor}, {role_the}, escolheu ser o bicho de estimação de {targets}.',

  'prairieWolf.call': 'Aponte para quem você acha que é a Vidente.',

  'priest.call': 'Vai abençoar uma pessoa, para barrar o próximo ataque contra ela? Se sim, aponte.',
  'priest.blessing.spent': 'A bênção já foi usada.',
  'priest.blessing.used': '{actor} já usou a bênção {role_of}.',
  'log.priest.blessed': '{actor}, {role_the}, abençoou {targets}.',

  'prince.pardon.spent': 'O perdão já foi usado.',
  'prince.pardon.used': '{actor} já usou o perdão {role_of}.',
  'prince.warning':
    '{actor}, {role_the}, sobrevive a uma votação. Registre o veredito antes de dizer que alguém saiu.',
  'log.prince.pardoned': '{player} é o Príncipe, e recebe o perdão só desta vez.',
  'log.prince.survived': 'Um Príncipe sobrevive a uma votação.',

  'log.professorImpatience.gone':
    'A perda de {actor}, {role_the}, dobrou o ritmo de vez: duas eliminações por dia e duas vítimas por noite.',

  'reactiveSeer.call':
    'Se a aldeia perdeu um dos seus ontem de dia, você pode apontar alguém para investigar.',
  'reactiveSeer.idle': 'Ninguém do lado da aldeia morreu ontem de dia.',

  'reanimator.ask': '{player} está por um fio. Não mostrem carta nenhuma ainda.',
  'reanimator.hint': '{actor}, {role_the}, pode se manifestar agora e morrer para trazer a pessoa de volta.',
  'reanimator.guide': '{role_The} pode se manifestar agora e morrer para trazer a pessoa de volta.',
  'reanimator.revive': 'Traz de volta',
  'reanimator.pass': 'Ninguém fala',
  'reanimator.revival.spent': 'A reanimação já foi usada.',
  'reanimator.revival.used': '{actor} já usou a reanimação {role_of}.',
  'log.reanimator.revived': '{actor}, {role_the}, trouxe a vítima de volta.',
  'log.reanimator.died': '{actor} deu a vida por {target}.',

  'redWolf.call': 'Apontem para a vítima de vocês.',
  'log.redWolf.won': 'Já não dá para vencer essa alcateia no voto.',

  'revealer.call': 'Vai arriscar tudo para indicar um lobo esta noite? Se sim, aponte.',
  'log.revealer.unmasked': '{actor}, {role_the}, desmascarou {target}.',

  'reviler.call':
    'Vai arriscar tudo para indicar alguém da aldeia com papel especial esta noite? Se sim, aponte.',
  'log.reviler.struck': '{actor}, {role_the}, fulminou {target}.',

  'robber.call':
    'Aponte para a pessoa cuja carta você vai roubar. Quem sentir meu toque no ombro, olhe para ver a nova carta.',
  'robber.hint': 'Toque aqui na pessoa escolhida e troque as duas cartas.',
  'robber.theft.spent': 'O roubo já foi usado.',
  'robber.theft.used': '{actor} já usou o roubo {role_of}.',

  'savant.call': 'Você pode apontar para um Aldeão comum, para tirá-lo do jogo.',
  'savant.idle': 'O Erudito só mata se a partida começou com três lobos ou mais.',
  'savant.notPlain': '{player} não tem o papel de Aldeão comum.',
  'log.savant.killed': '{actor}, {role_the}, deu cabo de {target}.',

  'seer.call': 'Aponte para quem você quer investigar.',

  'sheepdog.reminder': '{actor}, {role_the}, tem de votar para eliminar, pois o tempo acabou.',

  'soothsayer.call': 'Aponte para duas pessoas e descubra se estão do mesmo lado.',

  'sorcererWolf.call': 'Se nenhum lobo saiu, aponte para quem você acha que é a Vidente.',
  'sorcererWolf.idle': 'Um lobo morreu, então a busca acabou.',

  'sorceress.call': 'Aponte para quem você acha que é a Vidente.',

  'spellcaster.call': 'Aponte para quem vai perder a voz amanhã.',
  'spellcaster.hint': 'Toque na pessoa apontada. Nunca a mesma duas vezes.',

  'log.spoiler.won': '{actor} viveu até o fim e roubou a vitória.',

  'spy.call': 'Vou apontar para quem a Vidente investigou esta noite.',
  'spy.hint': 'Não entregue a resposta nem a Vidente.',

  'starvingWolf.call':
    'Se ninguém saiu no voto ontem, você pode apontar para um vizinho da vítima da alcateia.',
  'starvingWolf.idle': 'Só depois de um dia em que ninguém sai no voto.',
  'log.starvingWolf.attacked': '{actor}, {role_the}, atacou também {target}.',

  'log.tanner.won': '{actor} queria sair desde o começo.',
  'tanner.warning': '{actor}, {role_the}, vence se sair no voto. Faça cara de paisagem.',

  'teenageWerewolf.reminder': '{actor}, {role_the}, tem de dizer “lobo” ou “lobisomem” hoje. Preste atenção.',
  'teenageWerewolf.hint': '{actor}, {role_the}, tinha de dizer “lobo” ou “lobisomem” hoje. Disse?',
  'teenageWerewolf.guide': '{role_The} tinha de dizer “lobo” ou “lobisomem” hoje. Disse?',
  'teenageWerewolf.forgot': 'Esqueceu',
  'teenageWerewolf.pass': 'Disse',
  'teenageWerewolf.excused': 'Ninguém precisava dizer a palavra hoje.',
  'log.teenageWerewolf.died': '{actor}, {role_the}, não disse a palavra.',

  'theBlob.call': 'Para onde você vai se espalhar? Aponte para a sua esquerda ou para a sua direita.',
  'theBlob.hint': 'Toque na direção apontada. O painel faz o resto a cada noite.',
  'log.theBlob.won': '{actor} absorveu todo mundo.',
  'log.theBlob.absorbed': '{actor}, {role_the}, absorveu {targets}.',

  'theCount.call': 'Vou mostrar quantos lobos há em cada metade da roda: à sua esquerda e à sua direita.',
  'theCount.hint': 'Aponte onde as metades se encontram e mostre nos dedos o número de cada uma.',

  'theMummy.call':
    'Aponte para quem vai votar como você amanhã. Quem sentir meu toque no ombro, olhe para ver a quem deve seguir.',

  'theThing.call':
    'Você pode esticar o braço e tocar a mão de um vizinho. Vizinhos, continuem de olhos fechados.',
  'theThing.hint': 'Espere um instante. Não há nada a registrar.',

  'timeBandit.signs': 'Se eu fizer contagem regressiva nos dedos, escolham antes de eu terminar.',
  'log.timeBandit.hurried':
    '{actor}, {role_the}, roubou o tempo e deixou a alcateia com 5 segundos para escolher.',
  'log.timeBandit.shortened':
    '{actor}, {role_the}, roubou o tempo e reduziu os dias seguintes a 60 segundos.',

  'log.toughGirl.won': '{actor}, {role_the}, encarou o último lobo e levou a melhor.',

  'troublemaker.call': 'Vai provocar uma segunda votação amanhã? Se vai, faça que sim com a cabeça.',
  'troublemaker.hint': 'Se fizer que sim com a cabeça, amanhã há duas eliminações.',
  'troublemaker.trouble.spent': 'A segunda votação já foi usada.',
  'troublemaker.trouble.used': '{actor} já usou a segunda votação {role_of}.',
  'troublemaker.nod': 'Fez que sim',
  'log.troublemaker.stirred': '{actor}, {role_the}, provocou uma segunda eliminação.',

  'vampire.call': 'Apontem para quem vocês vão morder.',
  'vampire.knowKin': 'Olhem em volta e conheçam o seu clã.',
  'log.vampire.immune': 'Lobos não conseguem matar um Vampiro.',

  'vanillacabra.call': 'Aponte para a sua presa.',
  'vanillacabra.hint': 'Toque em cada pessoa apontada. Só Aldeões e Lobisomens comuns morrem.',
  'log.vanillacabra.won': '{actor} durou mais que todos os Aldeões e Lobisomens comuns.',

  'villageIdiot.reminder': '{actor}, {role_the}, tem de votar para eliminar.',

  'virginiaWoolf.call': 'Aponte para uma pessoa. Se você sair cedo do jogo, ela sai também.',
  'log.virginiaWoolf.frightened': '{actor}, {role_the}, meteu medo em {targets}.',

  'warlock.call':
    'Se houver vítima, vou apontar. Para salvá-la, aponte para ela e depois para quem sai no lugar dela.',
  'warlock.hint': 'Toque na vítima a salvar e depois em quem morre no lugar dela. Pode passar a vez.',
  'warlock.trade.spent': 'A troca já foi usada.',
  'warlock.trade.used': '{actor} já usou a troca {role_of}.',
  'warlock.trade': 'Trocar',
  'log.warlock.traded': '{actor}, {role_the}, trocou a vida de {target} pela de {other}.',

  'werewolf.call': 'Apontem para a vítima desta noite.',
  'log.werewolf.attacked': 'Os lobisomens atacaram {target}.',

  'wiseOldMan.call': 'Vou apontar para todos do lado da aldeia que têm papel especial.',
  'wiseOldMan.hint': 'Aponte para cada pessoa, sem mostrar os papéis.',
  'log.wiseOldMan.died': '{actor}, {role_the}, não tinha mais nada a dizer.',

  'witch.call': 'Se houver vítima, vou apontar. Você quer salvá-la, ou envenenar outra pessoa?',
  'witch.signs': 'É uma vez só. Aponte ou, para esperar, faça que não com a cabeça.',
  'witch.potion.spent': 'A poção já foi usada.',
  'witch.potion.used': '{actor} já usou a poção {role_of}.',
  'witch.cure.spent': 'A cura já foi usada.',
  'witch.cure.used': '{actor} já usou a cura {role_of}.',
  'witch.poison.spent': 'O veneno já foi usado.',
  'witch.poison.used': '{actor} já usou o veneno {role_of}.',
  'witch.poison': 'Veneno',
  'witch.cure.call': 'Se houver vítima, vou apontar. Para usar a sua cura, aponte para ela.',
  'witch.poison.call': 'Para usar o seu veneno, aponte para quem vai tomá-lo.',
  'log.witch.poisoned': '{actor}, {role_the}, envenenou {target}.',

  'log.wolfCub.gone': '{actor}, {role_the}, se foi. A alcateia faz duas vítimas na próxima noite.',

  'zombie.call': 'Aponte para quem você vai morder. Essa pessoa nunca mais vota.',
  'log.zombie.ate': '{actor}, {role_the}, deu uma mordida em {targets}.',
  'log.zombie.won': '{actor} mordeu a aldeia inteira.',
};
