export const rulings = {
  'ruling.alpha-wolf':
    'A vítima se transforma na hora, protegida ou não. Um Vampiro não se transforma, e a mordida é gasta mesmo assim.',
  'ruling.apprentice-exposer': 'Indicar um lobo gasta o uso.',
  'ruling.apprentice-illusionist+illusionist':
    'A investigação sobre esta pessoa recebe a resposta verdadeira; a ilusão começa na seguinte.',
  'ruling.illusionist': 'Investigar o Ilusionista de novo não desfaz a ilusão.',
  'ruling.apprentice-seer':
    'Depois de promovida, a Aprendiz é a Vidente para todo papel que procure uma. Sem Vidente no baralho, não há promoção.',
  'ruling.assassin+cutthroat': 'A morte acontece de dia e não gasta a votação da aldeia.',
  'ruling.auracabra+matchmaker+nosferatu':
    'Vence se ficar entre os dois últimos, a menos que o outro ainda possa matar esta pessoa à noite; mordida conta. Nenhum time vence enquanto ela viver.',
  'ruling.big-bad-wolf':
    'O vizinho se soma a qualquer outra vítima extra. Duas pessoas com este papel ainda somam só um.',
  'ruling.black-cat':
    'O Gato Preto escolhe a vítima, e escolhe de novo se indicar alguém de fora do time. Se sobreviver, não vence.',
  'ruling.black-cat+blind-mary+bloody-mary':
    'Se a culpa da morte não for da aldeia nem dos lobisomens, não há novo time nem vítima.',
  'ruling.blighted+outsider-wolf':
    'Esta morte se soma à da alcateia, e cada ataque pode atingir os lobos do outro.',
  'ruling.blind-mary': 'Fora do próprio chamado, ela fica de olhos fechados. Se sobreviver, não vence.',
  'ruling.bloody-mary': 'Se sobreviver, ela vence quando a aldeia vencer.',
  'ruling.bogeyman':
    'Registre “Sem ação” se a alcateia demorar demais; a escolha do Bicho-Papão passa a valer como ataque da alcateia. Ele vence, vivo ou morto, quando nenhuma outra pessoa viva tem um papel chamado depois da noite 1, e o jogo continua.',
  'ruling.copycat': 'Uma morte depois do anúncio do amanhecer conta como morte de dia.',
  'ruling.count-dracula': 'A vitória é apurada ao amanhecer, com as noivas escolhidas antes do dia anterior.',
  'ruling.count-lycanthrope+the-count':
    'A roda é dividida no ponto oposto à pessoa, e quem está bem em frente conta na esquerda.',
  'ruling.cult-leader+the-blob':
    'Quem herda o papel continua a mesma lista. Quem tinha o papel e morreu ainda vence se todos os vivos estiverem nela.',
  'ruling.cupid':
    'Os times do casal são comparados no fim da partida, não quando ele se forma. Quem sobrevive ao seu par volta para o próprio time.',
  'ruling.cursed+blighted':
    'A transformação vem ao amanhecer, não importa quantos ataques da alcateia acertem; por isso, uma investigação na noite da mordida não acha lobo.',
  'ruling.cursed+blighted+diseased+infected+tough-guy+tough-girl':
    'Um ataque barrado por proteção, resgate ou escudo não tem efeito sobre este papel.',
  'ruling.den-mother': 'Ela fica sabendo o que foi mostrado à Vidente, seja verdade ou não.',
  'ruling.devotee': 'O lobo é sorteado entre os vivos.',
  'ruling.diseased+infected': 'Só adoecem os lobos que mataram. Eles perdem também qualquer vítima extra.',
  'ruling.drunk':
    'A carta verdadeira é um Lobisomem, ou uma carta da aldeia que ainda sirva na noite 3. Ela é citada entre os papéis em jogo e chamada desde a noite 1. Até a noite 3, só as investigações de lobo a enxergam.',
  'ruling.empath+evil-empath':
    'A resposta considera os lobos de verdade, e é não depois que a Vidente morre.',
  'ruling.father-time':
    'Só conta o relógio do debate, uma vez por dia. Ele vence vivo ou morto, e o jogo continua.',
  'ruling.flipper':
    'O Vira-Casaca morto tem o mesmo resultado do lado que escolheu. Se chegar vivo ao fim, perde.',
  'ruling.frankensteins-monster':
    'Os poderes ganhos se acumulam e são usados no chamado do papel morto. Times, formas de vencer, disfarces, obrigações e qualquer parte na caçada dos lobos não são herdados. O perdão do Príncipe é herdado sem o título. Na montagem do baralho, a carta vale +2.',
  'ruling.furry+sheepdog':
    'A obrigação vale para todas as votações de um dia cujo tempo acabou antes do primeiro veredito.',
  'ruling.gladys+oracle-wolf+reactive-seer': 'Cada morte dá uma noite de poder: a seguinte.',
  'ruling.grave-robber':
    'A pessoa indicada morre apesar de qualquer proteção, e o anúncio cita o papel que ela já tinha. À noite, o Ladrão de Túmulos é acordado com um toque.',
  'ruling.hoodlum':
    'A vitória vem assim que a última pessoa marcada morre com o Malandro vivo, e o jogo continua.',
  'ruling.illuminati+savant': 'A vitória vem com três vivos ou menos, e o jogo continua.',
  'ruling.infected':
    'Se a aldeia fosse vencer com esta pessoa viva, vencem os matadores que havia no baralho: os lobisomens e os vampiros ou, na falta de ambos, os lobos que jogam sozinhos.',
  'ruling.influencer': 'Quando todos apontam, nenhum voto é somado.',
  'ruling.investigator': 'Pode ser uma das três pessoas, e fica sabendo em que time caiu.',
  'ruling.kamikaze-wolf': 'Em uma primeira noite sem ataques, a investigação não mata ninguém.',
  'ruling.leprechaun': 'Vê as vítimas primeiro e desvia um ataque por noite.',
  'ruling.magician':
    'Os truques são ver se alguém é lobo, proteger, salvar, matar e silenciar, uma vez cada, à escolha de quem joga.',
  'ruling.magistrate':
    'A decisão inverte o veredito em qualquer sentido, antes de se mostrar alguma carta. Se uma eliminação for revertida, a aldeia pode votar de novo. O Juiz silenciado ainda pode decidir, com um gesto.',
  'ruling.mama-wolf+mystery-wolf':
    'A pessoa incriminada mantém papel e time, não é avisada e fica assim até o fim da partida.',
  'ruling.mason': 'Quem mencionar os Maçons morre naquela noite, e ainda tem o mesmo resultado do seu time.',
  'ruling.master-tanner': 'A vitória vale aconteça o que acontecer, e o jogo continua.',
  'ruling.matchmaker': 'Em um grupo cabem pelo menos duas pessoas.',
  'ruling.mentalist+soothsayer': 'Quem joga solo só é do mesmo time de quem tem o mesmo papel.',
  'ruling.minion': 'O Lacaio é mostrado aos lobos no primeiro chamado deles.',
  'ruling.minion+devotee': 'Não fica conhecendo os Lobos Vermelhos, que são rivais da alcateia.',
  'ruling.mummer+the-mummy':
    'O controle dura o dia seguinte, e o alvo vê a quem deve seguir. Entre dois controles sobre a mesma pessoa, ou mútuos, vale o último. O controle prevalece sobre a obrigação de votar de certo jeito.',
  'ruling.old-man': 'Ele morre na primeira noite cujo número for maior que o de lobos vivos.',
  'ruling.old-woman':
    'Tiro, mordida ou explosão de dia não afetam a pessoa ausente. Uma morte por vínculo ainda a alcança.',
  'ruling.outcast':
    'Os papéis da aldeia são chamados como sempre, não recebem resposta e não gastam nada. O feitiço já passou quando as mortes do amanhecer desencadeiam algo, e não impede mudança de lado.',
  'ruling.reanimator': 'É consultado antes de cada morte se confirmar, ao amanhecer ou de dia.',
  'ruling.red-wolf':
    'Os Lobos Vermelhos aparecem como lobos, precisam morrer para a aldeia vencer e vencem juntos quando igualam os demais em número e não há outro lobo vivo. Um Vampiro vivo impede a vitória deles, como a da alcateia.',
  'ruling.robber':
    'O Ladrão é chamado primeiro. A vítima recebe a carta do Ladrão, é avisada na hora e joga pela aldeia, sem poder.',
  'ruling.sasquatch': 'Qualquer morte durante o debate mantém o Pé-Grande humano naquele dia.',
  'ruling.seer': 'A Vidente investiga outra pessoa, nunca a si mesma.',
  'ruling.spawn+doppelganger':
    'As cartas são herdadas primeiro, então a Cria não se transforma se o último lobo tiver herdeiro. Quem herda a Cria se transforma na hora, se não restar lobo.',
  'ruling.starving-wolf+martyr':
    'A Mártir que morre pela pessoa condenada conta como eliminada no voto, então o Lobo Faminto não ganha a segunda vítima.',
  'ruling.teenage-werewolf':
    'A pergunta é feita ao narrador ao anoitecer. A pessoa silenciada ou ausente está dispensada, assim como quem herdou o papel e ainda não sabe.',
  'ruling.the-blob': 'A absorção começa na noite 1 e para quando a Bolha morre.',
  'ruling.the-cloak': 'Só esconde os vizinhos enquanto vive.',
  'ruling.time-bandit':
    'Ao morrer, entra para o time que não teve culpa. A alcateia que demora demais não mata ninguém.',
  'ruling.tough-girl':
    'O duelo final dela só é apurado ao amanhecer. Se uma votação a deixar sozinha com um lobo, os lobos vencem.',
  'ruling.vampire+nosferatu':
    'Se nada a ativar, a mordida perde o efeito ao anoitecer. Proteção não a impede; escudo, sim.',
  'ruling.vanillacabra':
    'Morrem tanto Lobisomens comuns quanto Aldeões comuns. A vitória vem quando não resta nenhum deles, e o jogo continua.',
  'ruling.virginia-woolf': 'O vínculo se desfaz no fim do seu último dia.',
  'ruling.warlock': 'A outra pessoa só morre se nada mais tiver salvado a primeira.',
  'ruling.wise-old-man':
    'Ele vê as pessoas, não os papéis. O ataque da alcateia ainda o mata, e a investigação extra da Vidente vem naquela noite.',
  'ruling.witch+warlock':
    'Vê todos os atacados até ali naquela noite, protegidos ou não. Salvar barra todos os ataques daquela noite contra a pessoa.',
  'ruling.wolverine':
    'A distância é contada em lugares de vivos, pelo caminho mais curto. No empate, há barulho. Só conta a escolha da própria alcateia, onde quer que o ataque vá parar.',
};
