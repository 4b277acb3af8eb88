export const backup = {
  'backup.section': 'Meine Daten',
  'backup.outOfReach': 'Gespeicherte Backup-Dateien bleiben bestehen: Die musst du selbst löschen.',
  'backup.title': 'Backup',
  'backup.rowHint': 'Als Datei sichern oder wiederherstellen',
  'backup.headline': 'Nimm alles mit',
  'backup.intro':
    'Eine Datei enthält deine Decks, Partien, Leute, Rollen, Karten und Einstellungen. Sie landet nur in dem Ordner, den du wählst.',
  'backup.faces': 'Mit Porträtfotos',
  'backup.facesHint': 'Frag vorher deine Runde',
  'backup.notLocked': 'Die Datei hat kein Passwort: Wer sie hat, kann Namen und Notizen lesen.',
  'backup.save': 'Backup speichern',
  'backup.choose': 'Aus Datei laden',
  'backup.work.saving': 'Backup wird gespeichert',
  'backup.work.checking': 'Datei wird geprüft',
  'backup.work.restoring': 'Wird wiederhergestellt',
  'backup.percent': '{percent, number}\u00a0%',
  'backup.keepOpen': 'Lass die App geöffnet.',
  'backup.stopping': 'Wird abgebrochen\u00a0…',
  'backup.saved': 'Backup gespeichert',
  'backup.savedDetail': 'Bewahre eine Kopie woanders auf, falls das Handy verloren geht.',
  'backup.preview': 'Dieses Backup enthält',
  'backup.savedAt': 'Gespeichert: {time}',
  'backup.onlySettings': 'Keine Decks, Partien oder Leute. Nur Einstellungen.',
  'backup.adds':
    'Ergänzt wird, was auf diesem Handy fehlt, auch inzwischen Gelöschtes. Alles Vorhandene bleibt, wie es ist.',
  'backup.settings': 'Auch die Einstellungen',
  'backup.settingsHint': 'Was du auf diesem Handy geändert hast, bleibt',
  'backup.restore': 'Wiederherstellen',
  'backup.restored': 'Backup geladen',
  'backup.added': 'Neu auf diesem Handy',
  'backup.settingsRestored': 'Deine Einstellungen sind wieder da.',
  'backup.nothingAdded': 'Nichts zu ergänzen',
  'backup.nothingAddedDetail': 'Dieses Backup enthält nichts Neues für dieses Handy.',
  'backup.leftOut':
    '{count, plural, one {# Eintrag im Backup ist beschädigt und wurde ausgelassen.} other {# Einträge im Backup sind beschädigt und wurden ausgelassen.}}',
  'backup.count': '{count, number}',
  'backup.counted': '{thing}: {count, number}',
  'backup.thing.decks': '{count, plural, one {Deck} other {Decks}}',
  'backup.thing.games': '{count, plural, one {Partie} other {Partien}}',
  'backup.thing.people': '{count, plural, one {Person} other {Leute}}',
  'backup.thing.groups': '{count, plural, one {Gruppe} other {Gruppen}}',
  'backup.thing.faces': '{count, plural, one {Porträtfoto} other {Porträtfotos}}',
  'backup.thing.customRoles': '{count, plural, one {Eigene Rolle} other {Eigene Rollen}}',
  'backup.thing.taughtCards': '{count, plural, one {Angelernte Karte} other {Angelernte Karten}}',
  'backup.thing.box': '{count, plural, one {Kartenlimit} other {Kartenlimits}}',
  'backup.thing.seating': '{count, plural, one {Offener Aufbau} other {Offene Aufbauten}}',
  'backup.failed.saving': 'Kein Backup gespeichert',
  'backup.failed.checking': 'Diese Datei lässt sich nicht laden',
  'backup.failed.restoring': 'Nichts wiederhergestellt',
  'backup.unchanged': 'Auf diesem Handy hat sich nichts geändert.',
  'backup.refusal.notOurs':
    'Das ist kein Duskcaller-Backup. Suche eine Datei, deren Name auf „.backup“ endet.',
  'backup.refusal.newer':
    'Sie stammt aus einer neueren Version von Duskcaller. Aktualisiere die App und versuch es noch einmal.',
  'backup.refusal.cutShort':
    'Sie ist unvollständig. Kopiere oder lade sie erneut und warte, bis das fertig ist.',
  'backup.refusal.edited':
    'Sie wurde nach dem Speichern verändert oder beschädigt. Versuch es mit einer anderen Kopie.',
  'backup.refusal.tooBig': 'Sie ist zu groß. Ein Backup hat höchstens {megabytes, number}\u00a0MB.',
  'backup.refusal.unreadable':
    'Sie ließ sich nicht lesen. Liegt sie in der Cloud, kopiere sie aufs Handy und versuch es noch einmal.',
  'backup.refusal.unsavedChanges':
    'Deine letzten Änderungen sind noch nicht gespeichert. Gib Speicher auf dem Handy frei und versuch es noch einmal.',
  'backup.refusal.tooMuchToSave':
    'Es wäre größer als die erlaubten {megabytes, number}\u00a0MB. Lass die Porträtfotos weg oder lösche alte Partien.',
  'backup.refusal.notWritten':
    'Die Datei ließ sich nicht schreiben. Gib Speicher frei oder wähle einen anderen Ordner.',
  'backup.refusal.notRestored':
    'Das Handy konnte die Daten nicht speichern. Gib Speicher frei und versuch es noch einmal.',
};
