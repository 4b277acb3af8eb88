export const system = {
  'system.languageTag': 'fr',
  'system.cameraPermission':
    'Duskcaller utilise l’appareil photo pour scanner les cartes, lire les noms et photographier les joueurs. Tout reste sur ce téléphone.',
  'system.otherTab': 'Ouvert dans un autre onglet',
  'system.otherTabDetail':
    'Duskcaller ne fonctionne que dans un onglet à la fois. Ferme l’autre, et celui-ci prendra le relais.',
  'system.reload': 'Recharger',
};
