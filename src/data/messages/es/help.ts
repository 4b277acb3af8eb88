export const help = {
  'help.howTo': 'Cómo moderar',
  'help.gotIt': 'Entendido',
  'help.gameTitle': 'El juego',
  'help.game':
    'Algunos jugadores son hombres lobo en secreto. Cada noche se cobran una víctima, y cada día la mesa elimina a alguien por votación. Tú no juegas: lo sabes todo y no revelas nada.',
  'help.dealTitle': '1. Reparto',
  'help.deal':
    'Crea un mazo y toca Juego rápido. Sin que te vean, apila las cartas en el orden indicado y repártelas boca abajo por el círculo, desde el asiento 1.',
  'help.nightTitle': '2. Noche',
  'help.night':
    'Todos cierran los ojos. Lee cada turno en voz alta, toca en la pantalla a la persona que el rol señale y responde solo con las manos.',
  'help.spokenSample': '«Las frases como esta son para la mesa».',
  'help.secretSample': 'Lo que va en un recuadro discontinuo es solo para ti.',
  'help.dawnTitle': '3. Amanecer',
  'help.dawn':
    'La app calcula quién murió. Revísalo, lee las noticias y confirma. Los muertos pueden mirar, pero no hablar.',
  'help.dayTitle': '4. Día',
  'help.day':
    'Pon el reloj en marcha y deja que discutan. La persona acusada se defiende brevemente y se levantan las manos: con más de la mitad de los vivos, queda fuera. Termina el día y vuelve a caer la noche.',
  'help.endTitle': '5. El final',
  'help.end':
    'La aldea gana cuando no quedan lobos. Los lobos ganan cuando igualan a los demás. Algunos roles tienen su propio objetivo; la app los vigila todos.',
  'help.habitsTitle': 'Buenas costumbres',
  'help.habits':
    'De noche, no dejes de caminar y habla hacia el centro de la sala. Dedica a un rol muerto el mismo tiempo que a uno vivo. Si tocas donde no era, usa Deshacer o retrocede desde el historial.',
  'help.about': 'Acerca de',
  'help.emblem': 'Un lobo aullando a la luna',
  'help.privacyTitle': 'Todo se queda en este teléfono',
  'help.privacy':
    'Sin cuenta, sin anuncios y sin rastreo. Duskcaller nunca envía tus mazos, partidas, nombres ni fotos a ninguna parte, y le pide al teléfono que no los incluya en sus copias en la nube. Aun así, pueden copiarse al transferir los datos directamente a un teléfono nuevo.',
  'help.privacyPeople':
    'Recuerda los nombres y resultados de tus jugadores hasta que le pidas olvidarlos. Cada foto se borra con sus partidas.',
  'help.privacyBackup':
    'Solo se guarda una copia de seguridad cuando la pides, en la carpeta que elijas, y solo lleva fotos si las marcas. Si esa carpeta está en la nube, el archivo también va allí. Ni olvidar a una persona ni Borrar todos los datos afectan a ese archivo.',
  'help.unofficialTitle': 'Un asistente no oficial',
  'help.unofficial':
    'Duskcaller es un asistente no oficial para Ultimate Werewolf. La editorial del juego no lo ha creado ni lo respalda. Necesitas tus propias cartas para jugar.',
  'help.openLicenses': 'Licencias de código abierto',
  'help.appName': 'Duskcaller',
  'help.version': 'Versión {version}',
  'help.licenses': 'Licencias',
  'help.licensesHint': 'El trabajo en el que se apoya Duskcaller',
};
