export const voting = {
  'opening.rule.voting':
    'Zum Abstimmen zeigen alle gleichzeitig auf jemanden. Wer die meisten Stimmen hat, scheidet aus.',
  'opening.rule.doubleUntil':
    'Solange mehr als {count} von euch im Spiel sind, holt das Rudel jede Nacht ein Opfer mehr, und jeden Tag gibt es eine Abstimmung mehr.',
  'opening.rule.firstNightKill': 'In der ersten Nacht wird niemand angegriffen.',
  'opening.rule.reveal.team': 'Wer ausscheidet, lässt die Karte verdeckt: Ich nenne nur die Seite.',
  'opening.rule.reveal.none': 'Wer ausscheidet, lässt die Karte verdeckt: Die Rolle bleibt geheim.',
  'opening.rule.witchUses': 'Die Hexe darf einmal retten und außerdem einmal vergiften.',
  'opening.rule.witchSeesVictim': 'Die Hexe erfährt nicht, wer angegriffen wurde.',
  'opening.rule.guardSelf': 'Wer andere beschützen kann, darf auch sich selbst wählen.',
  'opening.rule.tannerEndsGame': 'Gewinnt der Gerber, spielen die anderen weiter.',
  'rollCall.needed': 'Ohne diese Karte geht es nicht: Hat sie niemand, beende die Partie und teile neu aus.',
  'witch.blind.call':
    'Willst du heute Nacht deinen Trank einsetzen, um jemanden zu retten oder zu vergiften?',
  'witch.blind.signs':
    'Zeig auf jemanden. Dann Daumen hoch zum Retten, runter zum Vergiften. Willst du warten, schüttle den Kopf.',
  'witch.blind.cure.call':
    'Willst du deinen Heiltrank einsetzen, zeig auf die Person, die du heute Nacht retten möchtest.',
  'day.talkThenPoint': 'Beratet euch. Wer raus ist, schweigt. Danach zeigen alle gleichzeitig auf jemanden.',
  'day.extraVote': 'Heute gibt es eine Abstimmung mehr.',
  'day.stalled':
    'Seit zwei Runden ist niemand ausgeschieden. Wenn alle einverstanden sind, endet das Spiel unentschieden.',
  'day.draw': 'Remis',
  'day.recordAccusations': 'Trag jede Anklage ein.',
  'day.biteWaits':
    'Ein Biss wirkt noch, also trag jede Anklage ein: Er tötet, sobald irgendwer zweimal angeklagt wird.',
  'pointing.title': 'Fingerzeig',
  'pointing.runoff': 'Stichwahl',
  'pointing.call':
    'Auf drei zeigt ihr auf die Person, die gehen soll, und lasst den Arm oben. Eins, zwei, drei!',
  'pointing.again':
    '{players} liegen gleichauf. Auf drei zeigt ihr auf eine dieser Personen. Eins, zwei, drei!',
  'pointing.hold': 'Bleibt so, ich zähle.',
  'pointing.countFirst': 'Tippe eine Person an, um ihre Stimmen zu zählen.',
  'pointing.who': 'Wer zeigt auf {player}?',
  'pointing.count': '{count} gegen {player}',
  'pointing.most': 'Meiste Stimmen',
  'pointing.close': 'Fertig gezählt',
  'pointing.holdRunoff': 'Zur Stichwahl',
  'pointing.spareTied': 'Freispruch',
  'barred.pointsElsewhere': '{player} zeigt auf {target}.',
  'barred.notInRunoff': '{player} ist nicht in der Stichwahl.',
  'refusal.noAccusation': 'Gerade ist niemand angeklagt.',
  'refusal.pace': 'Gib eine Personenzahl von 0 bis {count} an.',
  'news.quickPace':
    'Gleich geht es schneller: jede Nacht ein Opfer mehr und jeden Tag eine Abstimmung mehr, solange mehr als {count} von euch im Spiel sind.',
  'news.usualPace': 'Gleich geht es im normalen Tempo weiter.',
  'event.voters': '{players} {players_count, plural, one {stimmte} other {stimmten}} gegen {player}.',
  'event.someVoters': 'Mitgezählt: {players}.',
  'event.pointedBy': '{players} {players_count, plural, one {zeigte} other {zeigten}} auf {player}.',
  'event.pointedAt':
    '{count, plural, =0 {Niemand zeigte} one {# Person zeigte} other {# Personen zeigten}} auf {player}.',
  'event.tied': '{players} lagen gleichauf und kamen in die Stichwahl.',
  'log.vote.swung': 'Verdeckte Rollen ändern das Ergebnis.',
  'log.vote.copies': '{player} stimmt so wie {actor}, {role_is}.',
  'log.vote.spares':
    '{actor}, {role_is}, darf nicht für die Verurteilung stimmen, weil die Zeit abgelaufen ist.',
  'log.vote.doubles': '{actor}, {role_is}, zählt doppelt.',
  'log.vote.addsFor': '{actor}, {role_is}, bringt eine Zusatzstimme für die Verurteilung.',
  'log.vote.addsAgainst': '{actor}, {role_is}, bringt eine Zusatzstimme für den Freispruch.',
  'log.drawn': 'Nach zwei Runden ohne Tote endet die Partie unentschieden.',
  'log.lastTwo': '{actor} ist unter den letzten zwei und hat nachts nichts mehr zu fürchten.',
  'log.allOut': 'Niemand ist mehr übrig.',
  'log.noWinnerLeft': 'Es ist niemand mehr da, der gewinnen könnte.',
};
