export const help = {
  'help.howTo': 'So leitest du',
  'help.gotIt': 'Alles klar',
  'help.gameTitle': 'Das Spiel',
  'help.game':
    'Ein paar in der Runde sind heimlich Werwölfe. Jede Nacht holen sie ein Opfer, jeden Tag verurteilt das Dorf jemanden. Als Spielleitung spielst du nicht mit: Du weißt alles und verrätst nichts.',
  'help.dealTitle': '1. Austeilen',
  'help.deal':
    'Bau ein Deck und tippe auf „Blitzstart“. Staple die Karten unbeobachtet in der gezeigten Reihenfolge und teile sie ab Platz 1 reihum verdeckt aus.',
  'help.nightTitle': '2. Nacht',
  'help.night':
    'Alle schließen die Augen. Lies jeden Aufruf vor, tippe an, auf wen die Rolle zeigt, und antworte nur mit den Händen.',
  'help.spokenSample': '„Solche Sätze sind für die Runde.“',
  'help.secretSample': 'Was im gestrichelten Kasten steht, ist nur für dich.',
  'help.dawnTitle': '3. Morgen',
  'help.dawn':
    'Die App ermittelt, wer gestorben ist. Prüfe es, lies es vor und bestätige. Die Toten dürfen zusehen, aber nicht reden.',
  'help.dayTitle': '4. Tag',
  'help.day':
    'Starte die Uhr und lass sie streiten. Wer angeklagt ist, darf sich kurz verteidigen, dann gehen die Hände hoch: Mehr als die Hälfte der Lebenden reicht zur Verurteilung. Beende den Tag, und es wird wieder Nacht.',
  'help.endTitle': '5. Das Ende',
  'help.end':
    'Das Dorf gewinnt, wenn kein Wolf mehr übrig ist. Die Wölfe gewinnen, wenn sie so viele sind wie der Rest. Manche Rollen haben ein eigenes Ziel. Die App behält alle im Blick.',
  'help.habitsTitle': 'Gute Gewohnheiten',
  'help.habits':
    'Bleib nachts in Bewegung und sprich zur Raummitte. Lass toten Rollen so viel Zeit wie lebenden. Hast du dich vertippt, nimm „Rückgängig“ oder spul im Protokoll zurück.',
  'help.about': 'Über die App',
  'help.emblem': 'Ein Wolf heult den Mond an',
  'help.privacyTitle': 'Alles bleibt auf diesem Handy',
  'help.privacy':
    'Kein Konto, keine Werbung, kein Tracking. Duskcaller sendet deine Decks, Partien, Namen und Fotos nirgendwohin und bittet das Handy, sie aus Cloud-Backups herauszuhalten. Beim direkten Umzug auf ein neues Handy können sie trotzdem kopiert werden.',
  'help.privacyPeople':
    'Die App merkt sich Namen und Ergebnisse deiner Leute, bis du „Vergessen“ wählst. Ein Porträtfoto wird mit seinen Partien gelöscht.',
  'help.privacyBackup':
    'Ein Backup entsteht nur auf deinen Wunsch, im Ordner deiner Wahl, und enthält Fotos nur, wenn du das anhakst. Liegt der Ordner in der Cloud, landet auch die Datei dort. „Vergessen“ und „Alle Daten löschen“ erreichen sie nicht.',
  'help.unofficialTitle': 'Eine inoffizielle Begleit-App',
  'help.unofficial':
    'Duskcaller ist eine inoffizielle Begleit-App zu Ultimate Werewolf. Der Verlag des Spiels hat sie weder entwickelt noch gebilligt. Zum Spielen brauchst du eigene Karten.',
  'help.openLicenses': 'Open-Source-Lizenzen',
  'help.appName': 'Duskcaller',
  'help.version': 'Version {version}',
  'help.licenses': 'Lizenzen',
  'help.licensesHint': 'Worauf Duskcaller aufbaut',
};
