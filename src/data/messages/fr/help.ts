export const help = {
  'help.howTo': 'Guide du meneur',
  'help.gotIt': 'Compris',
  'help.gameTitle': 'Le jeu',
  'help.game':
    'Quelques joueurs sont en secret des loups-garous. Chaque nuit, ils font une victime, et chaque jour, la table élimine quelqu’un par un vote. Toi, tu mènes le jeu\u00a0: tu sais tout, et tu ne laisses rien paraître.',
  'help.dealTitle': '1. La distribution',
  'help.deal':
    'Crée une compo et touche Jeu rapide. À l’abri des regards, empile les cartes dans l’ordre indiqué, puis distribue-les face cachée autour du cercle, à partir de la place 1.',
  'help.nightTitle': '2. La nuit',
  'help.night':
    'Tout le monde ferme les yeux. Lis chaque appel à voix haute, touche à l’écran le joueur que le rôle désigne, et ne réponds que par gestes.',
  'help.spokenSample': '«\u00a0Ces mots-là sont pour la table.\u00a0»',
  'help.secretSample': 'Les mots encadrés de pointillés ne sont que pour toi.',
  'help.dawnTitle': '3. L’aube',
  'help.dawn':
    'L’appli détermine qui est mort. Vérifie, annonce les nouvelles, puis confirme. Les morts peuvent regarder, mais pas parler.',
  'help.dayTitle': '4. Le jour',
  'help.day':
    'Lance le chrono et laisse-les débattre. La personne accusée se défend brièvement, puis on vote à main levée\u00a0: il faut plus de la moitié des vivants pour l’éliminer. Termine la journée, et la nuit retombe.',
  'help.endTitle': '5. La fin',
  'help.end':
    'Le village gagne quand il ne reste aucun loup. Les loups gagnent quand ils sont aussi nombreux que les autres. Certains rôles ont leur propre objectif\u00a0; l’appli les surveille tous.',
  'help.habitsTitle': 'Les bons réflexes',
  'help.habits':
    'La nuit, déplace-toi sans cesse et parle vers le centre de la pièce. Fais durer l’appel d’un rôle mort autant que celui d’un vivant. En cas d’erreur, touche Défaire, ou reviens en arrière depuis le journal.',
  'help.about': 'À propos',
  'help.emblem': 'Un loup qui hurle à la lune',
  'help.privacyTitle': 'Tout reste sur ce téléphone',
  'help.privacy':
    'Ni compte, ni publicité, ni pistage. Duskcaller n’envoie nulle part tes compos, parties, noms ou photos, et demande au téléphone de les exclure de ses sauvegardes en ligne. Un transfert direct vers un nouveau téléphone peut toutefois les copier.',
  'help.privacyPeople':
    'L’appli retient les noms et les résultats de tes joueurs jusqu’à ce que tu les lui fasses oublier. Un portrait est supprimé avec ses parties.',
  'help.privacyBackup':
    'Une sauvegarde n’est créée qu’à ta demande, dans le dossier de ton choix, et ne contient les portraits que si tu les coches. Si ce dossier est dans le cloud, le fichier y va aussi. Oublier un joueur ou effacer toutes les données ne touche pas à ce fichier.',
  'help.unofficialTitle': 'Un compagnon non officiel',
  'help.unofficial':
    'Duskcaller est un compagnon non officiel pour Ultimate Werewolf. L’éditeur du jeu ne l’a ni créé ni approuvé. Il te faut tes propres cartes pour jouer.',
  'help.openLicenses': 'Licences open source',
  'help.appName': 'Duskcaller',
  'help.version': 'Version {version}',
  'help.licenses': 'Licences',
  'help.licensesHint': 'Les projets sur lesquels repose Duskcaller',
};
