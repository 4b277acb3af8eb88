export const system = {
  'system.languageTag': 'es',
  'system.cameraPermission':
    'Duskcaller usa la cámara para escanear cartas, leer tarjetas de nombre y sacar fotos de los jugadores. Todo se queda en este teléfono.',
  'system.otherTab': 'Abierta en otra pestaña',
  'system.otherTabDetail':
    'Duskcaller funciona en una sola pestaña a la vez. Cierra la otra y seguirá en esta.',
  'system.reload': 'Recargar',
};
