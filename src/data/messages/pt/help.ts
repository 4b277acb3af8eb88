export const help = {
  'help.howTo': 'Como narrar',
  'help.gotIt': 'Entendi',
  'help.gameTitle': 'O jogo',
  'help.game':
    'Alguns jogadores são lobisomens em segredo. Toda noite eles fazem uma vítima, e todo dia a mesa elimina alguém no voto. O narrador não joga: você sabe de tudo e não entrega nada.',
  'help.dealTitle': '1. As cartas',
  'help.deal':
    'Monte um baralho e toque em Jogo rápido. Sem ninguém ver, empilhe as cartas na ordem mostrada e distribua pela roda, viradas para baixo, a partir do lugar 1.',
  'help.nightTitle': '2. Noite',
  'help.night':
    'Todos fecham os olhos. Leia cada chamado em voz alta, marque na tela a pessoa apontada e responda só com as mãos.',
  'help.spokenSample': '“Falas como esta são para a mesa.”',
  'help.secretSample': 'O texto em caixa tracejada é só para você.',
  'help.dawnTitle': '3. Manhã',
  'help.dawn':
    'O app calcula quem morreu. Confira, leia as notícias e confirme. Quem morreu pode assistir, mas não falar.',
  'help.dayTitle': '4. Dia',
  'help.day':
    'Inicie o relógio e deixe o povo discutir. A pessoa acusada faz uma defesa curta, e as mãos se erguem: com mais da metade dos vivos, ela sai. Encerre o dia, e a noite cai de novo.',
  'help.endTitle': '5. O fim',
  'help.end':
    'A aldeia vence quando não resta nenhum lobo. Os lobos vencem quando igualam os demais em número. Alguns papéis têm objetivo próprio; o app acompanha todos.',
  'help.habitsTitle': 'Bons hábitos',
  'help.habits':
    'À noite, fique andando e fale para o meio da sala. Dê ao chamado de um papel morto o mesmo tempo que ao de um vivo. Tocou errado? Use Desfazer ou volte atrás pelo histórico.',
  'help.about': 'Sobre',
  'help.emblem': 'Um lobo uivando para a lua',
  'help.privacyTitle': 'Tudo fica neste celular',
  'help.privacy':
    'Sem conta, sem anúncios, sem rastreamento. O Duskcaller nunca envia seus baralhos, partidas, nomes ou fotos a lugar nenhum, e pede ao celular que os deixe fora dos backups na nuvem. Uma transferência direta para um celular novo ainda pode copiá-los.',
  'help.privacyPeople':
    'Ele guarda os nomes e os resultados de quem joga até você mandar esquecê-los. Uma foto de rosto é excluída junto com suas partidas.',
  'help.privacyBackup':
    'Um backup só é salvo quando você pede, na pasta que escolher, e só tem rostos se você marcar essa opção. Se a pasta estiver na nuvem, o arquivo também vai para lá. Esquecer uma pessoa e Excluir todos os dados não mexem nele.',
  'help.unofficialTitle': 'Um assistente não oficial',
  'help.unofficial':
    'O Duskcaller é um assistente não oficial de Ultimate Werewolf. A editora do jogo não o criou nem o endossa. Você precisa ter suas próprias cartas para jogar.',
  'help.openLicenses': 'Licenças de código aberto',
  'help.appName': 'Duskcaller',
  'help.version': 'Versão {version}',
  'help.licenses': 'Licenças',
  'help.licensesHint': 'As obras em que o Duskcaller se apoia',
};
