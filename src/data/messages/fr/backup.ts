export const backup = {
  'backup.section': 'Mes données',
  'backup.outOfReach': 'Tes fichiers de sauvegarde ne sont pas touchés\u00a0: supprime-les toi-même.',
  'backup.title': 'Sauvegarde',
  'backup.rowHint': 'Créer un fichier, ou en restaurer un',
  'backup.headline': 'Emporte tout avec toi',
  'backup.intro':
    'Un seul fichier contient tes compos, parties, joueurs, rôles, cartes et réglages. Il ne va que dans le dossier de ton choix.',
  'backup.faces': 'Inclure les portraits',
  'backup.facesHint': 'Demande d’abord à tes joueurs',
  'backup.notLocked':
    'Le fichier n’a pas de mot de passe\u00a0: quiconque le possède peut y lire les noms et les notes.',
  'backup.save': 'Créer une sauvegarde',
  'backup.choose': 'Restaurer un fichier',

  'backup.work.saving': 'Sauvegarde en cours',
  'backup.work.checking': 'Vérification du fichier',
  'backup.work.restoring': 'Restauration',
  'backup.percent': '{percent, number}\u00a0%',
  'backup.keepOpen': 'Laisse l’appli ouverte.',
  'backup.stopping': 'Arrêt…',

  'backup.saved': 'Sauvegarde créée',
  'backup.savedDetail': 'Gardes-en une copie ailleurs, au cas où tu perdrais ce téléphone.',
  'backup.preview': 'Cette sauvegarde contient',
  'backup.savedAt': 'Date\u00a0: {time}',
  'backup.onlySettings': 'Ni compos, ni parties, ni joueurs. Seulement des réglages.',
  'backup.adds':
    'La restauration ajoute ce qui manque à ce téléphone, même ce que tu as supprimé depuis. Ce qui s’y trouve déjà ne change pas.',
  'backup.settings': 'Restaurer aussi les réglages',
  'backup.settingsHint': 'Ceux que tu as modifiés sur ce téléphone restent',
  'backup.restore': 'Restaurer',
  'backup.restored': 'Sauvegarde restaurée',
  'backup.added': 'Ajouté à ce téléphone',
  'backup.settingsRestored': 'Tes réglages sont rétablis.',
  'backup.nothingAdded': 'Rien à ajouter',
  'backup.nothingAddedDetail': 'Cette sauvegarde n’apporte rien de nouveau à ce téléphone.',
  'backup.leftOut':
    '{count, plural, one {# élément de la sauvegarde est endommagé, et a été ignoré.} other {# éléments de la sauvegarde sont endommagés, et ont été ignorés.}}',

  'backup.count': '{count, number}',
  'backup.counted': '{thing}\u00a0: {count, number}',
  'backup.thing.decks': '{count, plural, one {Compo} other {Compos}}',
  'backup.thing.games': '{count, plural, one {Partie} other {Parties}}',
  'backup.thing.people': '{count, plural, one {Personne} other {Personnes}}',
  'backup.thing.groups': '{count, plural, one {Groupe} other {Groupes}}',
  'backup.thing.faces': '{count, plural, one {Portrait} other {Portraits}}',
  'backup.thing.customRoles': '{count, plural, one {Rôle maison} other {Rôles maison}}',
  'backup.thing.taughtCards': '{count, plural, one {Carte mémorisée} other {Cartes mémorisées}}',
  'backup.thing.box': '{count, plural, one {Limite de cartes} other {Limites de cartes}}',
  'backup.thing.seating': '{count, plural, one {Préparation en cours} other {Préparations en cours}}',

  'backup.failed.saving': 'Aucune sauvegarde n’a été créée',
  'backup.failed.checking': 'Impossible de restaurer ce fichier',
  'backup.failed.restoring': 'Rien n’a été restauré',
  'backup.unchanged': 'Rien n’a changé sur ce téléphone.',
  'backup.refusal.notOurs':
    'Ce n’est pas une sauvegarde Duskcaller. Cherche un fichier dont le nom finit par «\u00a0.backup\u00a0».',
  'backup.refusal.newer':
    'Il vient d’une version plus récente de Duskcaller. Mets l’appli à jour, et réessaie.',
  'backup.refusal.cutShort': 'Il est incomplet. Copie-le ou télécharge-le de nouveau, jusqu’au bout.',
  'backup.refusal.edited': 'Il a été modifié ou endommagé depuis sa création. Essaie une autre copie.',
  'backup.refusal.tooBig': 'Il est trop gros. Une sauvegarde fait {megabytes, number} Mo au plus.',
  'backup.refusal.unreadable':
    'Il n’a pas pu être lu. S’il est dans le cloud, copie-le sur ce téléphone et réessaie.',
  'backup.refusal.unsavedChanges':
    'Tes dernières modifications ne sont pas encore enregistrées. Libère de l’espace sur ce téléphone, et réessaie.',
  'backup.refusal.tooMuchToSave':
    'Elle dépasserait la limite de {megabytes, number} Mo. Exclus les portraits, ou supprime d’anciennes parties.',
  'backup.refusal.notWritten':
    'Le fichier n’a pas pu être écrit. Libère de l’espace, ou choisis un autre dossier.',
  'backup.refusal.notRestored':
    'Le téléphone n’a pas pu stocker les données. Libère de l’espace, et réessaie.',
};
