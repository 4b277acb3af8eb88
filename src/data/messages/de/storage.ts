export const storage = {
  'storage.couldNotSave': 'Speichern fehlgeschlagen',
  'storage.notSavedYet': 'Solange die App offen bleibt, geht nichts verloren. Sie versucht es weiter.',
  'storage.notDeletedYet':
    'Es ist noch nicht gelöscht und kommt zurück, wenn die App schließt. Sie versucht es weiter.',
  'storage.gamesUnread': 'Frühere Partien nicht lesbar',
  'storage.languageUnread': 'Sprache konnte nicht geladen werden',
  'storage.gameDamaged': 'Eine gespeicherte Partie ist beschädigt',
  'storage.gameDamagedDetail': 'Sie ließ sich nicht öffnen. Alles andere ist in Ordnung.',
  'storage.photoMissing': 'Ein Foto fehlt',
  'storage.photoMissingDetail': 'Die Person wird ohne Foto gezeigt.',
  'storage.damaged': 'Einige Daten sind beschädigt',
  'storage.damagedDetail': 'Nicht lesbar: {losses}. Alles andere ist in Ordnung.',
  'storage.lost.decks': '{count, plural, one {# Deck} other {# Decks}}',
  'storage.lost.customRoles': '{count, plural, one {# eigene Rolle} other {# eigene Rollen}}',
  'storage.lost.taughtCards': '{count, plural, one {# angelernte Karte} other {# angelernte Karten}}',
  'storage.lost.box': '{count, plural, one {# Kartenlimit} other {# Kartenlimits}}',
  'storage.lost.people': '{count, plural, one {# Person} other {# Personen}}',
  'storage.lost.groups': '{count, plural, one {# Gruppe} other {# Gruppen}}',
  'storage.lost.seating': '{count, plural, one {# offener Aufbau} other {# offene Aufbauten}}',
  'storage.lost.viewpoints': '{count, plural, one {# Spielbrett-Ansicht} other {# Spielbrett-Ansichten}}',
  'storage.opening': 'Deine Partien werden geöffnet',
  'storage.openingDetail':
    'Nach einem Update kann das bei vielen Partien einmalig ein paar Minuten dauern. Lass Duskcaller geöffnet.',
  'storage.broken': 'Deine Daten lassen sich nicht öffnen',
  'storage.brokenDetail':
    'Nichts wurde gelöscht. Ist der Speicher knapp, gib etwas frei und versuch es noch einmal.',
  'storage.newer': 'Aktualisiere Duskcaller',
  'storage.newerDetail':
    'Eine neuere Version hat deine Decks und Partien gespeichert. Sie sind unversehrt und öffnen sich nach dem Update.',
  'storage.tryAgain': 'Erneut versuchen',
  'storage.crash': 'Etwas ist schiefgegangen',
  'storage.crashDetail': 'Diese Ansicht ließ sich nicht zeigen. Nichts Gespeichertes ist verloren.',
  'storage.crashDetailInGame':
    'Diese Ansicht ließ sich nicht zeigen. Deine Partie ist, wie du sie verlassen hast.',
  'storage.backToDecks': 'Zurück zu den Decks',
  'storage.backToGame': 'Zurück zur Partie',
};
