export const backup = {
  'backup.section': 'Meus dados',
  'backup.outOfReach': 'Isso não apaga os arquivos de backup que você salvou: exclua-os por conta própria.',
  'backup.title': 'Backup',
  'backup.rowHint': 'Salve em um arquivo ou restaure de um',
  'backup.headline': 'Leve tudo com você',
  'backup.intro':
    'Um só arquivo guarda seus baralhos, partidas, pessoas, papéis, cartas e ajustes. Ele vai apenas para a pasta que você escolher.',
  'backup.faces': 'Incluir fotos de rosto',
  'backup.facesHint': 'Pergunte antes a quem joga',
  'backup.notLocked': 'O arquivo não tem senha: quem o tiver pode ler os nomes e as notas.',
  'backup.save': 'Salvar um backup',
  'backup.choose': 'Restaurar de um arquivo',

  'backup.work.saving': 'Salvando o backup',
  'backup.work.checking': 'Verificando o arquivo',
  'backup.work.restoring': 'Restaurando',
  'backup.percent': '{percent, number}%',
  'backup.keepOpen': 'Mantenha o app aberto.',
  'backup.stopping': 'Parando…',

  'backup.saved': 'Backup salvo',
  'backup.savedDetail': 'Guarde uma cópia fora deste celular, para o caso de perdê-lo.',
  'backup.preview': 'Este backup contém',
  'backup.savedAt': 'Salvo: {time}',
  'backup.onlySettings': 'Nenhum baralho, partida ou pessoa. Só ajustes.',
  'backup.adds':
    'Restaurar adiciona o que falta neste celular, até o que você excluiu depois. Tudo o que já está aqui fica como está.',
  'backup.settings': 'Restaurar os ajustes também',
  'backup.settingsHint': 'Os que você mudou neste celular ficam',
  'backup.restore': 'Restaurar',
  'backup.restored': 'Backup restaurado',
  'backup.added': 'Adicionado a este celular',
  'backup.settingsRestored': 'Seus ajustes estão de volta.',
  'backup.nothingAdded': 'Nada a adicionar',
  'backup.nothingAddedDetail': 'Este backup não tem nada de novo para este celular.',
  'backup.leftOut':
    '{count, plural, one {# item do backup está danificado e ficou de fora.} other {# itens do backup estão danificados e ficaram de fora.}}',

  'backup.count': '{count, number}',
  'backup.counted': '{thing}: {count, number}',
  'backup.thing.decks': '{count, plural, one {Baralho} other {Baralhos}}',
  'backup.thing.games': '{count, plural, one {Partida} other {Partidas}}',
  'backup.thing.people': '{count, plural, one {Pessoa} other {Pessoas}}',
  'backup.thing.groups': '{count, plural, one {Grupo} other {Grupos}}',
  'backup.thing.faces': '{count, plural, one {Foto de rosto} other {Fotos de rosto}}',
  'backup.thing.customRoles': '{count, plural, one {Papel próprio} other {Papéis próprios}}',
  'backup.thing.taughtCards': '{count, plural, one {Carta ensinada} other {Cartas ensinadas}}',
  'backup.thing.box': '{count, plural, one {Limite de cartas} other {Limites de cartas}}',
  'backup.thing.seating': '{count, plural, one {Preparação inacabada} other {Preparações inacabadas}}',

  'backup.failed.saving': 'Nenhum backup foi salvo',
  'backup.failed.checking': 'Não dá para restaurar este arquivo',
  'backup.failed.restoring': 'Nada foi restaurado',
  'backup.unchanged': 'Nada mudou neste celular.',
  'backup.refusal.notOurs':
    'Ele não é um backup do Duskcaller. Procure um arquivo cujo nome termine em “.backup”.',
  'backup.refusal.newer':
    'Ele foi salvo por uma versão mais nova do Duskcaller. Atualize o app e tente de novo.',
  'backup.refusal.cutShort': 'Ele está incompleto. Copie ou baixe de novo e espere terminar.',
  'backup.refusal.edited': 'Ele foi editado ou danificado depois de salvo. Tente outra cópia.',
  'backup.refusal.tooBig': 'Ele é grande demais. Um backup tem no máximo {megabytes, number} MB.',
  'backup.refusal.unreadable':
    'Não foi possível lê-lo. Se ele estiver na nuvem, copie para este celular e tente de novo.',
  'backup.refusal.unsavedChanges':
    'Suas últimas alterações ainda não foram salvas. Libere espaço neste celular e tente de novo.',
  'backup.refusal.tooMuchToSave':
    'Ele passaria do limite de {megabytes, number} MB. Deixe as fotos de fora ou exclua partidas antigas.',
  'backup.refusal.notWritten': 'Não foi possível gravar o arquivo. Libere espaço ou escolha outra pasta.',
  'backup.refusal.notRestored': 'O celular não conseguiu guardar os dados. Libere espaço e tente de novo.',
};
