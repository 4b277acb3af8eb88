export const backup = {
  'backup.section': 'Mis datos',
  'backup.outOfReach': 'No afecta a las copias de seguridad que hayas guardado: bórralas tú.',
  'backup.title': 'Copia de seguridad',
  'backup.rowHint': 'Guarda en un archivo o restaura desde uno',
  'backup.headline': 'Llévatelo todo',
  'backup.intro':
    'Un solo archivo guarda tus mazos, partidas, personas, roles, cartas y ajustes. Solo va a la carpeta que elijas.',
  'backup.faces': 'Incluir las fotos',
  'backup.facesHint': 'Pregunta antes a tus jugadores',
  'backup.notLocked': 'El archivo no tiene contraseña: quien lo tenga puede leer sus nombres y notas.',
  'backup.save': 'Guardar una copia',
  'backup.choose': 'Restaurar un archivo',

  'backup.work.saving': 'Guardando la copia',
  'backup.work.checking': 'Revisando el archivo',
  'backup.work.restoring': 'Restaurando',
  'backup.percent': '{percent, number}\u00a0%',
  'backup.keepOpen': 'No cierres la app.',
  'backup.stopping': 'Deteniendo…',

  'backup.saved': 'Copia guardada',
  'backup.savedDetail': 'Guarda otra fuera de este teléfono, por si lo pierdes.',
  'backup.preview': 'Esta copia contiene',
  'backup.savedAt': 'Guardada: {time}',
  'backup.onlySettings': 'No hay mazos, partidas ni personas. Solo ajustes.',
  'backup.adds':
    'Restaurar añade lo que falta en este teléfono, incluso lo que hayas borrado después. Lo que ya hay no cambia.',
  'backup.settings': 'Restaurar también los ajustes',
  'backup.settingsHint': 'Se conservan los que cambiaste en este teléfono',
  'backup.restore': 'Restaurar',
  'backup.restored': 'Copia restaurada',
  'backup.added': 'Se añadió a este teléfono',
  'backup.settingsRestored': 'Tus ajustes están de vuelta.',
  'backup.nothingAdded': 'Nada que añadir',
  'backup.nothingAddedDetail': 'Esta copia no tiene nada nuevo para este teléfono.',
  'backup.leftOut':
    '{count, plural, one {# elemento de la copia está dañado y se omitió.} other {# elementos de la copia están dañados y se omitieron.}}',

  'backup.count': '{count, number}',
  'backup.counted': '{thing}: {count, number}',
  'backup.thing.decks': '{count, plural, one {Mazo} other {Mazos}}',
  'backup.thing.games': '{count, plural, one {Partida} other {Partidas}}',
  'backup.thing.people': '{count, plural, one {Persona} other {Personas}}',
  'backup.thing.groups': '{count, plural, one {Grupo} other {Grupos}}',
  'backup.thing.faces': '{count, plural, one {Foto} other {Fotos}}',
  'backup.thing.customRoles': '{count, plural, one {Rol propio} other {Roles propios}}',
  'backup.thing.taughtCards': '{count, plural, one {Carta registrada} other {Cartas registradas}}',
  'backup.thing.box': '{count, plural, one {Límite de cartas} other {Límites de cartas}}',
  'backup.thing.seating': '{count, plural, one {Reparto a medias} other {Repartos a medias}}',

  'backup.failed.saving': 'No se guardó la copia',
  'backup.failed.checking': 'No se puede restaurar este archivo',
  'backup.failed.restoring': 'No se restauró nada',
  'backup.unchanged': 'No ha cambiado nada en este teléfono.',
  'backup.refusal.notOurs':
    'No es una copia de Duskcaller. Busca un archivo cuyo nombre termine en «.backup».',
  'backup.refusal.newer':
    'Se guardó con una versión más nueva de Duskcaller. Actualiza la app e inténtalo de nuevo.',
  'backup.refusal.cutShort': 'Está incompleto. Vuelve a copiarlo o descargarlo, y espera a que termine.',
  'backup.refusal.edited': 'Se modificó o se dañó después de guardarlo. Prueba con otra copia.',
  'backup.refusal.tooBig': 'Es demasiado grande. Una copia ocupa {megabytes, number} MB como máximo.',
  'backup.refusal.unreadable':
    'No se pudo leer. Si está en la nube, cópialo a este teléfono e inténtalo de nuevo.',
  'backup.refusal.unsavedChanges':
    'Tus últimos cambios aún no se han guardado. Libera espacio en el teléfono e inténtalo de nuevo.',
  'backup.refusal.tooMuchToSave':
    'Superaría el límite de {megabytes, number} MB. No incluyas las fotos, o borra partidas antiguas.',
  'backup.refusal.notWritten': 'No se pudo escribir el archivo. Libera espacio o elige otra carpeta.',
  'backup.refusal.notRestored': 'El teléfono no pudo guardarla. Libera espacio e inténtalo de nuevo.',
};
