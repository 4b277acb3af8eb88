import type { Grammar } from '../language';

export const ROLE_NAMES: Grammar['roles'] = {
  'alpha-wolf': {
    name: 'Lobo alfa',
    article: 'el',
    description:
      'Caza con la manada. Una vez por partida, la noche después de que un lobo muera de día, puede convertir a la víctima de la manada en Hombre lobo en lugar de matarla.',
  },
  'apprentice-exposer': {
    name: 'Aprendiz de pregonero',
    article: 'el',
    description:
      'Una vez por partida, de noche, elige a alguien cuyo rol se anuncia por la mañana. Si es un lobo, no se anuncia nada y la oportunidad se pierde.',
  },
  'apprentice-illusionist': {
    name: 'Aprendiz de ilusionista',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Si la Vidente lo investiga, la siguiente respuesta que ella reciba será falsa.',
  },
  'apprentice-seer': {
    name: 'Aprendiz de vidente',
    article: 'el',
    description:
      'Espera su momento. Cuando muere la Vidente, ocupa su lugar e investiga a alguien cada noche.',
  },
  assassin: {
    name: 'Asesino',
    article: 'el',
    description: 'Una vez al día, puede matar a un vecino cruzando con él la mirada.',
  },
  'assassin-wolf': {
    name: 'Lobo asesino',
    article: 'el',
    description: 'Caza con la manada. Si lo matan, puede llevarse consigo a un vecino.',
  },
  'aura-seer': {
    name: 'Vidente de auras',
    article: 'la',
    description:
      'Cada noche averigua si alguien tiene un rol especial: cualquiera que no sea Aldeano ni Hombre lobo común.',
  },
  auracabra: {
    name: 'Auracabra',
    article: 'el',
    description:
      'Cada noche acecha a tantos jugadores como lobos se repartieron, menos uno (como mínimo, a uno). Mueren los que tienen un rol especial. Gana en solitario si queda entre los dos últimos.',
  },
  beholder: {
    name: 'Observador',
    article: 'el',
    description: 'La primera noche averigua quién es la Vidente.',
  },
  'big-bad-wolf': {
    name: 'Lobo feroz',
    article: 'el',
    description:
      'Caza con la manada. Mientras vive, la manada puede matar también cada noche a un vecino de su víctima.',
  },
  'black-cat': {
    name: 'Gato negro',
    article: 'el',
    description:
      'Si lo matan, se lleva a alguien del bando culpable y se une al contrario. Si sobrevive, no gana.',
  },
  blighted: {
    name: 'Corrompido',
    article: 'el',
    description:
      'Empieza con la aldea. Si la manada lo ataca, sobrevive convertido en un lobo que caza a solas y se cobra una víctima más cada noche.',
  },
  'blind-mary': {
    name: 'Mary la Ciega',
    description:
      'No tiene bando hasta que muere; entonces se une al contrario de quienes la mataron. Desde la tumba mata cada noche a quien quiera. Si sobrevive, no gana.',
  },
  'bloody-mary': {
    name: 'Mary la Sangrienta',
    description:
      'Al morir, se vuelve contra el bando que la mató y cada noche se lleva a uno de sus miembros. Si sobrevive, gana con la aldea.',
  },
  bodyguard: {
    name: 'Guardaespaldas',
    article: 'el',
    description:
      'Cada noche protege a alguien de todo daño hasta el amanecer. No puede elegir a la misma persona dos noches seguidas.',
  },
  bogeyman: {
    name: 'Coco',
    article: 'el',
    description:
      'Elige la víctima cuando los lobos tardan demasiado en ponerse de acuerdo. Gana cuando han muerto todos los demás que actúan de noche.',
  },
  chupacabra: {
    name: 'Chupacabras',
    article: 'el',
    description:
      'Ataca a alguien cada noche. Mientras haya lobos, solo mata si es un lobo; después, a cualquiera. Gana si es el último con vida, y ningún bando puede ganar hasta que muera.',
  },
  copycat: {
    name: 'Imitador',
    article: 'el',
    description:
      'La primera noche elige a alguien. Si esa persona muere de día, hereda su rol y su bando. Si muere de noche, el Imitador muere también.',
  },
  'count-dracula': {
    name: 'Conde Drácula',
    article: 'el',
    description:
      'Cada noche elige una novia. Gana en solitario cuando él y tres novias han sobrevivido un día y una noche enteros.',
  },
  'count-lycanthrope': {
    name: 'Conde Licántropo',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. La primera noche averigua cuántos lobos hay en cada mitad del círculo y en cuál está la Vidente.',
  },
  'cult-leader': {
    name: 'Líder de la secta',
    article: 'el',
    description:
      'Cada noche recluta en secreto a tantos jugadores como lobos se repartieron, menos uno (como mínimo, a uno). Gana en solitario cuando todos los demás vivos están en la secta.',
  },
  cupid: {
    name: 'Cupido',
    description:
      'La primera noche enamora a dos personas: si una muere, la otra también. Si son de bandos distintos, solo ganan siendo las dos últimas con vida.',
  },
  cursed: {
    name: 'Maldito',
    article: 'el',
    description:
      'Empieza con la aldea. Si la manada lo ataca, sobrevive convertido en lobo y caza con ella desde la noche siguiente.',
  },
  cutthroat: {
    name: 'Forajido',
    article: 'el',
    description: 'Una vez por partida, de día, puede matar a un vecino cruzando con él la mirada.',
  },
  'den-mother': {
    name: 'Guardiana del cubil',
    article: 'la',
    description:
      'Está con los lobos, pero no es uno de ellos. Cada noche averigua si la Vidente encontró un lobo, no lo encontró o está muerta.',
  },
  devotee: {
    name: 'Devoto',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Cada noche conoce a un lobo nuevo, hasta conocerlos a todos.',
  },
  'dire-wolf': {
    name: 'Lobo huargo',
    article: 'el',
    description:
      'Caza con la manada. La primera noche elige a un camarada. Si su camarada muere, el Lobo huargo también, pero no al revés.',
  },
  diseased: {
    name: 'Enfermo',
    article: 'el',
    description: 'Si los lobos lo matan, se contagian y no pueden matar la noche siguiente.',
  },
  doppelganger: {
    name: 'Doppelgänger',
    article: 'el',
    description:
      'La primera noche elige a alguien y, cuando esa persona muere, hereda su rol y su bando. Hasta entonces juega con la aldea.',
  },
  dreamwolf: {
    name: 'Lobo dormilón',
    article: 'el',
    description:
      'Un lobo que duerme durante la caza, sin que la manada lo conozca. Despierta para siempre cuando muere otro lobo, o cuando la manada lo ataca, cosa que no le hace daño.',
  },
  drunk: {
    name: 'Borracho',
    article: 'el',
    description:
      'Al principio juega como Aldeano. La tercera noche se despeja y descubre su verdadero rol, que puede ser de cualquier bando.',
  },
  'elusive-seer': {
    name: 'Vidente esquiva',
    article: 'la',
    description: 'La primera noche averigua quiénes son todos los Aldeanos comunes.',
  },
  empath: {
    name: 'Empático',
    article: 'el',
    description: 'Cada noche percibe si hay un lobo sentado junto a la Vidente.',
  },
  'evil-empath': {
    name: 'Empático malvado',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Cada noche percibe si hay un lobo sentado junto a la Vidente.',
  },
  'exploding-wolf': {
    name: 'Lobo explosivo',
    article: 'el',
    description: 'Caza con la manada. Cuando muere, mueren también sus dos vecinos.',
  },
  exposer: {
    name: 'Pregonero',
    article: 'el',
    description: 'Una vez por partida, de noche, elige a alguien cuyo rol se anuncia a todos por la mañana.',
  },
  'eye-of-the-seer': {
    name: 'Ojo de la Vidente',
    article: 'el',
    description:
      'De él dependen las visiones de la Vidente. Cuando muere, a ella todos le parecen inocentes.',
  },
  'fang-face': {
    name: 'Colmillos',
    description:
      'Un lobo que conoce a la manada la primera noche y luego duerme. Solo despierta a cazar cuando es el último lobo vivo.',
  },
  'father-time': {
    name: 'Padre Tiempo',
    article: 'el',
    description:
      'Quiere que la aldea no se decida. Gana cuando el reloj del día se ha agotado tres veces, y la partida sigue.',
  },
  flipper: {
    name: 'Tránsfuga',
    article: 'el',
    description:
      'La primera noche elige entre la aldea y los lobos. Debe morir para compartir la victoria de ese bando: si llega vivo al final, siempre pierde.',
  },
  'frankensteins-monster': {
    name: 'Monstruo de Frankenstein',
    article: 'el',
    description: 'Acumula el poder de cada rol especial que muere, y siempre sigue con la aldea.',
  },
  'fruit-brute': {
    name: 'Lobo vegetariano',
    article: 'el',
    description:
      'Caza con la manada, pero no le gusta la carne. Si es el último lobo vivo, no puede matar a nadie.',
  },
  furry: {
    name: 'Peludo',
    article: 'el',
    description:
      'Caza con la manada. Si el reloj del día se agota antes de la primera votación, debe votar por perdonar.',
  },
  gemini: {
    name: 'Gemelo',
    article: 'un',
    plural: 'Gemelos',
    description:
      'Uno de los dos gemelos, que se conocen la primera noche y saben que pueden confiar el uno en el otro.',
  },
  ghost: {
    name: 'Fantasma',
    article: 'el',
    description:
      'Muere la primera noche y luego ronda la aldea, dando cada día una letra como pista. No valen nombres ni iniciales.',
  },
  gladys: {
    name: 'Gladys',
    description:
      'La noche después de que muera un vecino suyo, averigua si alguna de las dos personas que ahora tiene al lado despertó esa noche.',
  },
  'grave-robber': {
    name: 'Saqueador de tumbas',
    article: 'el',
    description:
      'Burla a la muerte una vez. Elige a otra persona para que muera en su lugar, y sigue vivo con el rol y el bando de ella.',
  },
  hoodlum: {
    name: 'Matón',
    article: 'el',
    description:
      'La primera noche marca a tantas personas como lobos haya. Gana si sobrevive a todas ellas, y la partida sigue.',
  },
  hunter: {
    name: 'Cazador',
    article: 'el',
    description: 'Si lo matan, de día o de noche, puede hacer un último disparo y llevarse a quien quiera.',
  },
  'hunter-wolf': {
    name: 'Lobo cazador',
    article: 'el',
    description: 'Caza con la manada. Si lo matan, puede hacer un último disparo y llevarse a quien quiera.',
  },
  huntress: {
    name: 'Cazadora',
    article: 'la',
    description: 'Una vez por partida, de noche, puede matar a quien quiera.',
  },
  illuminati: {
    name: 'Illuminati',
    article: 'el',
    description: 'La primera noche averigua el rol de todos. Gana si queda entre los tres últimos con vida.',
  },
  'illusion-artist': {
    name: 'Tejedor de ilusiones',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Cada noche disfraza a alguien: si la Vidente investiga a esa persona esa noche, la respuesta es falsa.',
  },
  illusionist: {
    name: 'Ilusionista',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Si la Vidente lo investiga, todas las respuestas que ella reciba después serán falsas.',
  },
  infected: {
    name: 'Infectado',
    article: 'el',
    description:
      'Juega con la aldea, que no puede ganar mientras él viva. Si lo matan los lobos, se contagian y no pueden matar la noche siguiente.',
  },
  influencer: {
    name: 'Influencer',
    article: 'el',
    description:
      'Inclina cada veredicto con un voto extra: por eliminar mientras vive, y por perdonar una vez muerto.',
  },
  innocent: {
    name: 'Inocente',
    article: 'el',
    description:
      'El día después de su muerte, la aldea debe seguir eliminando hasta dar con alguien del bando de los lobos.',
  },
  insomniac: {
    name: 'Insomne',
    article: 'el',
    description:
      'Pasa la noche escuchando. Cada noche averigua si al menos uno de sus vecinos despertó, pero no cuál.',
  },
  investigator: {
    name: 'Investigador',
    article: 'el',
    description:
      'La primera noche elige a tres personas en asientos seguidos. Si hay un lobo entre ellas, se une a la aldea; si no, a los lobos.',
  },
  'kamikaze-wolf': {
    name: 'Lobo kamikaze',
    article: 'el',
    description:
      'Caza con la manada. Si la Vidente lo investiga, mueren los dos, salvo que sea el último lobo vivo.',
  },
  leprechaun: {
    name: 'Duende',
    article: 'el',
    description:
      'Cada noche ve a la víctima de la manada y puede desviar el ataque hacia un vecino de esa persona.',
  },
  'lone-wolf': {
    name: 'Lobo solitario',
    article: 'el',
    description:
      'Caza con la manada, pero no comparte su victoria. Gana él solo si sobrevive a los demás lobos y luego domina la aldea.',
  },
  lycan: {
    name: 'Licántropo',
    article: 'el',
    description:
      'Un aldeano leal con sangre de lobo en la familia. La Vidente lo ve como lobo, pero no lo es.',
  },
  'mad-bomber': {
    name: 'Dinamitero loco',
    article: 'el',
    description: 'Se despide a lo grande. Cuando muere, mueren también sus dos vecinos.',
  },
  'mad-destroyer': {
    name: 'Destructor loco',
    article: 'el',
    description:
      'Si lo matan, elige izquierda o derecha y se lleva a los más cercanos de ese lado: tantos como lobos queden vivos, menos uno.',
  },
  magician: {
    name: 'Mago',
    article: 'el',
    description:
      'Tiene cinco trucos: investigar, proteger, salvar, matar y silenciar. Puede hacer uno por noche, y cada uno una sola vez.',
  },
  magistrate: {
    name: 'Juez',
    article: 'el',
    description:
      'Una vez por partida, puede invertir un veredicto antes de que se muestre ninguna carta, incluso en su propio juicio.',
  },
  'mama-wolf': {
    name: 'Mamá Loba',
    description:
      'Caza con la manada. La primera noche elige a alguien a quien la Vidente verá siempre como lobo.',
  },
  martyr: {
    name: 'Mártir',
    article: 'el',
    description:
      'Cuando la aldea condena a alguien, puede ofrecerse antes de que se muestre la carta y morir en su lugar.',
  },
  mason: {
    name: 'Masón',
    article: 'un',
    plural: 'Masones',
    description:
      'Los Masones se conocen la primera noche. Su orden es secreta: quien haga la menor alusión a ella muere esa noche.',
  },
  'master-tanner': {
    name: 'Maestro curtidor',
    article: 'el',
    description:
      'Quiere irse, pero no muy pronto. Gana si lo matan tras aguantar tantos días como lobos se repartieron, más uno, y la partida sigue.',
  },
  matchmaker: {
    name: 'Casamentera',
    article: 'la',
    description:
      'Cada noche une a tantas personas como lobos se repartieron. Si una muere antes de que acabe la noche siguiente, mueren todas. Gana si queda entre los dos últimos.',
  },
  mayor: { name: 'Alcalde', article: 'el', description: 'Su voto vale doble, en secreto.' },
  mentalist: {
    name: 'Mentalista',
    article: 'el',
    description: 'Cada noche elige a dos personas y averigua si son del mismo bando.',
  },
  minion: {
    name: 'Esbirro',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. La primera noche averigua quiénes son, y nunca se une a la caza.',
  },
  mortician: {
    name: 'Sepulturero',
    article: 'el',
    description: 'Puede matar a alguien cada noche. Se retira para siempre cuando mata a un lobo.',
  },
  'mountain-wolf': {
    name: 'Lobo de montaña',
    article: 'el',
    description:
      'Caza con la manada. La primera noche elige a tantos jugadores como lobos se repartieron, menos uno (como mínimo, a uno), y averigua si la Vidente está entre ellos.',
  },
  mummer: {
    name: 'Titiritero',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Cada noche elige a alguien que al día siguiente debe votar igual que él.',
  },
  'mystery-wolf': {
    name: 'Lobo enigmático',
    article: 'el',
    description:
      'Caza con la manada. La segunda noche y la tercera, elige a alguien a quien la Vidente verá siempre como lobo.',
  },
  'mystic-seer': {
    name: 'Vidente mística',
    article: 'la',
    description: 'Cada noche averigua el rol exacto de alguien.',
  },
  'mystic-wolf': {
    name: 'Lobo místico',
    article: 'el',
    description:
      'Caza con la manada y luego, cada noche, despierta a solas para averiguar el rol exacto de alguien.',
  },
  necromancer: {
    name: 'Nigromante',
    article: 'el',
    description:
      'Cada noche une el destino de dos personas. Si una muere antes del amanecer, la otra también.',
  },
  nosferatu: {
    name: 'Nosferatu',
    description:
      'Cada noche muerde a tantos jugadores como lobos se repartieron, menos uno (como mínimo, a uno). Mueren al día siguiente si alguien recibe dos acusaciones. Gana si queda entre los dos últimos.',
  },
  nostradamus: {
    name: 'Nostradamus',
    description: 'La primera noche predice qué bando ganará. Si la profecía se cumple, gana, vivo o muerto.',
  },
  'old-man': {
    name: 'Anciano',
    article: 'el',
    description:
      'Tiene los días contados. Muere mientras duerme cuando el número de noches supera al de lobos vivos.',
  },
  'old-woman': {
    name: 'Anciana',
    article: 'la',
    description:
      'Cada noche echa a otra persona de la aldea por un día. Ese día no puede hablar ni votar, y nadie puede matarla.',
  },
  'one-eyed-seer': {
    name: 'Vidente tuerta',
    article: 'la',
    description:
      'Cada noche averigua si alguien es un lobo. Cuando encuentra uno, no puede investigar a nadie más hasta que esa persona muera.',
  },
  oracle: {
    name: 'Oráculo',
    article: 'el',
    description: 'Una vez por partida, de noche, averigua el rol exacto de alguien.',
  },
  'oracle-wolf': {
    name: 'Lobo oráculo',
    article: 'el',
    description:
      'Caza con la manada. La noche después de que muera un lobo, despierta a solas para averiguar el rol exacto de alguien.',
  },
  outcast: {
    name: 'Paria',
    article: 'el',
    description: 'Cuando muere, todos los poderes de la aldea fallan la noche siguiente.',
  },
  'outsider-wolf': {
    name: 'Lobo forastero',
    article: 'el',
    description:
      'Un lobo que nunca conoce a la manada. Cada noche despierta a solas y se cobra una víctima más, que hasta podría ser otro lobo.',
  },
  pacifist: {
    name: 'Pacifista',
    article: 'el',
    description: 'No quiere mancharse las manos de sangre: siempre debe votar por perdonar.',
  },
  'paranormal-investigator': {
    name: 'Investigador paranormal',
    article: 'el',
    description:
      'Una vez por partida, de noche, elige a alguien y averigua si esa persona o alguno de sus vecinos es un lobo, pero no cuál.',
  },
  'pet-wolf': {
    name: 'Lobo mascota',
    article: 'el',
    description:
      'Caza con la manada. La primera noche elige dueño. Si el Lobo mascota muere, su dueño también, pero no al revés.',
  },
  'prairie-wolf': {
    name: 'Lobo de la pradera',
    article: 'el',
    description: 'Caza con la manada. La primera noche elige a alguien y averigua si es la Vidente.',
  },
  priest: {
    name: 'Sacerdote',
    article: 'el',
    description:
      'Una vez por partida, de noche, bendice a otra persona. La bendición frena el siguiente intento de matarla, aunque el Sacerdote ya no esté.',
  },
  prince: {
    name: 'Príncipe',
    article: 'el',
    description:
      'La primera vez que la aldea vota por eliminarlo, muestra su carta y sobrevive. De noche, su título no le sirve de nada.',
  },
  'professor-impatience': {
    name: 'Profesor Impaciencia',
    article: 'el',
    description:
      'Cuando muere, todo se acelera para siempre: dos eliminaciones al día y dos víctimas de la manada cada noche.',
  },
  'reactive-seer': {
    name: 'Vidente reactiva',
    article: 'la',
    description:
      'La noche después de que alguien del bando de la aldea muera de día, puede averiguar si una persona es un lobo.',
  },
  reanimator: {
    name: 'Reanimador',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Una vez por partida, puede revivir a quien acaba de morir: muere en su lugar y pasa al bando de la aldea.',
  },
  'red-wolf': {
    name: 'Lobo rojo',
    article: 'un',
    plural: 'Lobos rojos',
    description:
      'Es de una manada rival, que elige su propia víctima cada noche. Los Lobos rojos ganan cuando no quedan otros lobos e igualan en número a los demás.',
  },
  revealer: {
    name: 'Revelador',
    article: 'el',
    description:
      'Cada noche puede desafiar a alguien. Si es un lobo, el lobo muere; si no, quien muere es el Revelador.',
  },
  reviler: {
    name: 'Difamador',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Cada noche puede maldecir a alguien. Si es un aldeano con rol especial, ese aldeano muere; si no, quien muere es el Difamador.',
  },
  robber: {
    name: 'Ladrón',
    article: 'el',
    description:
      'La primera noche le roba a otra persona el rol y el bando. La víctima pasa a ser de la aldea, sin ningún poder.',
  },
  sasquatch: {
    name: 'Pie Grande',
    description:
      'Empieza con la aldea. La primera vez que un día acaba sin eliminaciones, se convierte en lobo y se une a la manada.',
  },
  savant: {
    name: 'Erudito',
    article: 'el',
    description:
      'La primera noche averigua el rol de todos. Cada noche puede matar Aldeanos comunes: tantos como lobos se repartieron, menos dos. Gana si llega vivo al final o queda entre los tres últimos.',
  },
  seer: {
    name: 'Vidente',
    article: 'la',
    description: 'Cada noche elige a alguien y averigua si es un lobo.',
  },
  sheepdog: {
    name: 'Perro pastor',
    article: 'el',
    description:
      'No deja que el rebaño se detenga. Si el reloj del día se agota antes de la primera votación, debe votar por eliminar.',
  },
  soothsayer: {
    name: 'Adivino',
    article: 'el',
    description: 'La primera noche elige a dos personas y averigua si son del mismo bando.',
  },
  'sorcerer-wolf': {
    name: 'Lobo hechicero',
    article: 'el',
    description:
      'Caza con la manada. Hasta que muere el primer lobo, también despierta a solas cada noche para averiguar si alguien es la Vidente.',
  },
  sorceress: {
    name: 'Hechicera',
    article: 'la',
    description:
      'Está con los lobos, pero no es uno de ellos ni sabe quiénes son. Cada noche averigua si alguien es la Vidente.',
  },
  spawn: {
    name: 'Engendro',
    article: 'el',
    description:
      'Está con los lobos, pero aún no es uno de ellos. Cuando muere el último lobo, se convierte en lobo y continúa la caza.',
  },
  spellcaster: {
    name: 'Conjurador',
    article: 'el',
    description:
      'Cada noche silencia a alguien, que al día siguiente no puede hablar, acusar ni votar. No puede elegir a la misma persona dos veces en una partida.',
  },
  spoiler: {
    name: 'Aguafiestas',
    article: 'el',
    description: 'Solo tiene que sobrevivir. Si llega vivo al final, les roba la victoria a todos los demás.',
  },
  spy: {
    name: 'Espía',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Cada noche averigua a quién investigó la Vidente.',
  },
  'starving-wolf': {
    name: 'Lobo hambriento',
    article: 'el',
    description:
      'Caza con la manada. Tras un día en que no se elimina a nadie por votación, puede matar también a un vecino de la víctima de la manada.',
  },
  tanner: {
    name: 'Curtidor',
    article: 'el',
    description: 'Quiere salir del juego, y solo gana si lo matan, sea de día o de noche.',
  },
  'teenage-werewolf': {
    name: 'Lobo adolescente',
    article: 'el',
    description:
      'Caza con la manada. Cada día debe decir «lobo» u «hombre lobo» en voz alta; si no, muere al anochecer.',
  },
  'the-blob': {
    name: 'La Masa',
    article: 'la',
    description:
      'Se extiende por el círculo y cada noche absorbe a tantos jugadores como lobos se repartieron, menos uno (como mínimo, a uno), que siguen jugando. Gana en solitario cuando ha absorbido a todos los demás vivos.',
  },
  'the-cloak': {
    name: 'El Encapuchado',
    article: 'el',
    description:
      'Está con los lobos, pero no es uno de ellos. Mientras vive, la Vidente ve como inocente al lobo o Licántropo que se siente a su lado.',
  },
  'the-count': {
    name: 'El Conde',
    article: 'el',
    description:
      'La primera noche averigua cuántos lobos hay en la mitad del círculo que queda a su izquierda y cuántos en la de su derecha.',
  },
  'the-mummy': {
    name: 'La Momia',
    article: 'la',
    description:
      'Cada noche hipnotiza a una persona nueva, que al día siguiente debe votar igual que la Momia.',
  },
  'the-thing': {
    name: 'La Cosa',
    article: 'la',
    description:
      'Cada noche puede estirar la mano y tocar a un vecino, que así sabe que tiene a la Cosa al lado.',
  },
  'time-bandit': {
    name: 'Bandido del tiempo',
    article: 'el',
    description:
      'Si lo matan de día, los días siguientes duran un minuto. Si lo matan de noche, desde entonces los lobos solo tienen cinco segundos para elegir. Al morir, se une al bando que no lo mató.',
  },
  'tough-girl': {
    name: 'Chica dura',
    article: 'la',
    description:
      'Si los lobos la atacan, aguanta hasta la noche siguiente. Si al amanecer solo quedan ella y un lobo, gana la aldea.',
  },
  'tough-guy': {
    name: 'Tipo duro',
    article: 'el',
    description: 'Si los lobos lo atacan, aguanta un día más y muere la noche siguiente.',
  },
  troublemaker: {
    name: 'Alborotadora',
    article: 'la',
    description:
      'Una vez por partida, de noche, alborota a la aldea, que al día siguiente puede eliminar a dos personas.',
  },
  vampire: {
    name: 'Vampiro',
    article: 'un',
    plural: 'Vampiros',
    description:
      'Los Vampiros son un bando aparte, y los lobos no pueden matarlos. Cada noche muerden a una persona, que muere al día siguiente si alguien recibe dos acusaciones.',
  },
  vanillacabra: {
    name: 'Vainillacabra',
    article: 'el',
    description:
      'Cada noche acecha a tantos jugadores como lobos se repartieron, menos uno (como mínimo, a uno). Mueren los Aldeanos y Hombres lobo comunes. Gana si sobrevive a todos ellos.',
  },
  'village-idiot': {
    name: 'Tonto del pueblo',
    article: 'el',
    description: 'Le encanta un buen juicio: siempre debe votar por eliminar.',
  },
  villager: {
    name: 'Aldeano',
    article: 'un',
    plural: 'Aldeanos',
    description:
      'No tiene más poder que su voz y su voto. Gana ayudando a la aldea a encontrar a todos los lobos.',
  },
  'virginia-woolf': {
    name: 'Virginia Woolf',
    description:
      'La primera noche elige a alguien. Si ella muere pronto, esa persona también. El vínculo dura un día por cada lobo repartido.',
  },
  warlock: {
    name: 'Ocultista',
    article: 'el',
    description:
      'De noche ve quiénes van a morir. Una vez por partida, puede salvar a una de esas personas y elegir a otra para que muera en su lugar.',
  },
  werewolf: {
    name: 'Hombre lobo',
    article: 'un',
    plural: 'Hombres lobo',
    description:
      'Despierta cada noche con la manada para elegir una víctima. Los lobos ganan cuando igualan en número a los demás.',
  },
  'wise-old-man': {
    name: 'Viejo sabio',
    article: 'el',
    description:
      'La primera noche averigua qué aldeanos tienen un rol especial. Muere al acabar el segundo día. Si la manada lo ataca, la Vidente investiga una vez más.',
  },
  witch: {
    name: 'Bruja',
    article: 'la',
    description:
      'De noche ve quiénes van a morir. Con su poción puede salvar a una de esas personas o envenenar a otra, pero solo una vez.',
  },
  'wolf-cub': {
    name: 'Cachorro de lobo',
    article: 'el',
    description: 'Caza con la manada. Si muere, la manada se cobra dos víctimas la noche siguiente.',
  },
  'wolf-man': {
    name: 'Lobo humano',
    article: 'el',
    description: 'Caza con la manada, pero la Vidente lo ve como inocente.',
  },
  wolverine: {
    name: 'Lobo de acero',
    article: 'el',
    description:
      'Caza con la manada. Cuando ningún lobo se sienta más cerca de la víctima que él, todos oyen el chirrido de unas garras de metal.',
  },
  zombie: {
    name: 'Zombi',
    article: 'el',
    description:
      'Cada noche muerde a una persona nueva, que sigue jugando pero no vuelve a votar. Gana en solitario si vive hasta haber mordido a todos los demás vivos.',
  },
};
