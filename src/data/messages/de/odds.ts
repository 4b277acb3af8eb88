export const odds = {
  'odds.title': 'Siegchancen',
  'odds.none': 'Chancen gibt es erst für ein spielbares Deck',
  'odds.share.village': 'Dorf {percent}\u00a0%',
  'odds.share.werewolf': 'Werwölfe {percent}\u00a0%',
  'odds.share.vampire': 'Vampire {percent}\u00a0%',
  'odds.share.lovers': 'Verliebte {percent}\u00a0%',
  'odds.share.solo': 'Solorollen {percent}\u00a0%',
  'odds.share.nobody': 'Niemand {percent}\u00a0%',
  'odds.playing': 'Partien werden simuliert\u00a0…',
  'odds.reading':
    '{verdict} · {days, plural, one {# Tag} other {# Tage}} · {games, plural, one {# Simulation} other {# Simulationen}}',
  'odds.close': 'Knappe Sache',
  'odds.favorsVillage': 'Vorteil Dorf',
  'odds.favorsWolves': 'Vorteil Wölfe',
  'odds.favorsVampires': 'Vorteil Vampire',
  'odds.favorsLoners': 'Oft ein Solosieg',
  'odds.tooEarly': 'Noch unklar',
  'odds.noFaces': 'Die Simulation liest keine Gesichter.',
  'odds.noFacesNorCards': 'Die Simulation liest keine Gesichter. Nicht einschätzen kann sie: {cards}.',
  'odds.about': 'Über diese Chancen',
  'odds.about.who': 'Wer gespielt hat',
  'odds.about.whoText':
    'Simulierte Personen, mit diesen Karten und deinen Hausregeln. Jede weiß nur, was sie auch am Tisch wüsste. Wer einen Wolf findet, sagt es. Sonst stimmen sie zufällig ab.',
  'odds.about.miss': 'Was ihnen entgeht',
  'odds.about.missText':
    'Sie lesen keine Gesichter und bluffen nie: Wer eine Fähigkeit behauptet, dem wird geglaubt. Wölfe, die gut lügen, schneiden besser ab.',
  'odds.about.cards': 'Karten, die sie nicht einschätzen können',
  'odds.about.cardsText':
    '{cards}. Was eine Karte durch Reden, geteilte Stimmen, Uhren oder Bluffs bewirkt, fließt nicht ein.',
  'odds.about.length': 'Tage und Minuten',
  'odds.about.lengthText':
    'Der Schnitt derselben Partien, wenn jede deiner Uhren ganz abläuft. Eine flotte Runde ist früher fertig.',
  'odds.even': 'Ausgleichen',
  'odds.evenHint': 'Möglichst wenig tauschen, jeder Tausch simuliert',
  'odds.swap': '{removed} gegen {added} tauschen',
  'odds.noSwap': 'Kein Tausch hilft. Löse eine Karte, nimm ein Kartenset dazu oder ändere die Personenzahl.',
};
