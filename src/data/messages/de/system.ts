export const system = {
  'system.languageTag': 'de',
  'system.cameraPermission':
    'Duskcaller nutzt die Kamera, um Karten zu scannen, Namensschilder zu lesen und die Mitspielenden zu fotografieren. Alles bleibt auf diesem Handy.',
  'system.otherTab': 'In einem anderen Tab geöffnet',
  'system.otherTabDetail':
    'Duskcaller läuft immer nur in einem Tab. Schließ den anderen, dann übernimmt dieser.',
  'system.reload': 'Neu laden',
};
