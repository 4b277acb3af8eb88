// What the phone or the browser shows for the app.
export const system = {
  // As iOS and a printed page know this language: pt-BR, zh-Hans.
  'system.languageTag': 'en',
  'system.cameraPermission':
    'Duskcaller uses the camera to scan cards, read name cards and take players’ photos. They stay on this phone.',
  'system.otherTab': 'Open in another tab',
  'system.otherTabDetail': 'Duskcaller runs in one tab at a time. Close the other, and this one takes over.',
  'system.reload': 'Reload',
} as const;
